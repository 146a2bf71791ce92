import { randomUUID } from 'node:crypto';
import { createServices } from '../../mobile/src/services/createServices.js';
import { FakeStorage } from './FakeStorage.js';

export const noAnswer = () => Promise.reject(new Error('no answer'));

/** The app's real services on fake storage. Its timers never fire: a test syncs when it chooses. */
export class TestPhone {
  storage = new FakeStorage();
  requests = [];
  toasts = [];
  skew = 0;
  offline = false;
  /** Stands between phone and server when set: `(request, deliver) => reply`. */
  meddle = null;

  constructor(backend, { newId = randomUUID } = {}) {
    Object.assign(this, { backend, newId });
  }

  static async signedIn(backend, user) {
    const phone = new TestPhone(backend);
    await phone.start();
    await phone.signIn(user);
    return phone;
  }

  /** Starts the app, killing it first if it is running. */
  start() {
    this.life?.kill();
    const life = { writesLeft: Infinity, dead: false };
    life.ended = new Promise((resolve) => {
      life.kill = () => resolve((life.dead = true) && undefined);
    });
    this.life = life;

    const transport = async (request) => {
      if (life.dead || this.offline) return noAnswer();
      this.requests.push(request);
      const deliver = () => this.backend.transport(request);
      return this.meddle ? this.meddle(request, deliver) : deliver();
    };
    const clock = {
      now: () => (this.backend.time?.now ?? Date.now()) + this.skew,
      setTimeout: (work, ms) => (this.timer = { work, ms }),
      clearTimeout: () => {},
    };
    const notify = (toast) => this.toasts.push(toast);
    Object.assign(
      this,
      createServices({
        storage: this.storage.seenBy(life),
        transport,
        clock,
        newId: this.newId,
        notify,
      }),
    );
    return this.sessions.open();
  }

  get state() {
    return this.sessions.store.getState();
  }

  get records() {
    return this.state.desk.records;
  }

  get view() {
    return this.records.store.getState();
  }

  get syncStatus() {
    return this.state.desk.sync.store.getState();
  }

  sync() {
    return this.state.desk?.sync.syncNow();
  }

  async signIn(user) {
    const { email } = user.session.user;
    await this.account.redeemCode({ email, code: (await this.backend.codeFor(email)).code });
    await this.sync();
  }

  /** Saves one record, new unless `id` is given, and gives its id. */
  async save(table, values, id = this.newId()) {
    await this.records.save([{ table, id, values }]);
    return id;
  }

  pay(stay_id, amount) {
    return this.save('payments', { stay_id, amount, paid_on: '2027-06-15' });
  }

  callsTo(path) {
    return this.requests.filter((request) => request.path === path);
  }
}
