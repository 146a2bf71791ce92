import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import { decodeJwt } from 'jose';
import { noAnswer } from '../support/TestPhone.js';

const NOT_OUR_API = [
  { status: 500, body: { code: 'internal', message: 'Broken.' } },
  { status: 429, body: { code: 'too_many', message: 'Wait.' } },
  { status: 401, body: '<html>Sign in to the hotel Wi-Fi</html>' },
  { status: 200, body: '<html>Welcome</html>' },
];

/** Carries phones' requests badly, and watches what really reaches the server. */
export class Network {
  reliable = false;
  inFlight = 0;
  late = [];
  faults = [];
  /** Which user made each id, and the server's first answer to each mutation. */
  makers = new Map();
  outcomes = new Map();
  deleted = new Set();
  revoked = new Set();

  constructor(server, dice) {
    Object.assign(this, { server, dice });
  }

  watch({ path, body, authorization }, reply) {
    if (path === '/auth/sign-out') this.revoked.add(body.refresh_token.split('.')[0]);
    if (!path.startsWith('/sync/push')) return;
    const sender = decodeJwt(authorization.slice('Bearer '.length)).sub;
    for (const [index, item] of (body.items ?? [body]).entries()) {
      assert.equal(sender, this.makers.get(item.mutation_id), 'an item was sent as another user');
      if (reply.status === 401) continue;
      const { status } = reply.body.results?.[index] ?? reply;
      assert.notEqual(status, 500, 'the server failed');
      assert.equal(
        this.outcomes.get(item.mutation_id) ?? status,
        status,
        'one change got two different answers',
      );
      this.outcomes.set(item.mutation_id, status);
      if (item.op === 'delete' && status === 200) this.deleted.add(item.record_id);
    }
  }

  async deliver(request) {
    this.inFlight += 1;
    const reply = await this.server.transport(request);
    try {
      this.watch(request, reply);
    } catch (fault) {
      // Thrown from here, the phone would take it for a lost connection.
      this.faults.push(fault);
    }
    this.inFlight -= 1;
    return reply;
  }

  async carry(request) {
    const fate = this.reliable ? Infinity : this.dice.int(0, 24);
    if (fate === 0) return noAnswer();
    if (fate === 1) return this.dice.pick(NOT_OUR_API);
    if (fate === 2 && request.path.startsWith('/sync/push')) {
      this.late.push(() => this.deliver(request));
      return noAnswer();
    }
    const reply = await this.deliver(request);
    if (fate === 3 || fate === 4) return noAnswer();
    if (fate === 5) return this.deliver(request);
    if (fate === 6) await new Promise((resolve) => this.late.push(resolve));
    return reply;
  }

  releaseOne() {
    if (this.late.length > 0) this.late.splice(this.dice.int(0, this.late.length - 1), 1)[0]();
  }

  /** Waits until nothing moves but what is being held back. */
  async quiet() {
    for (let calm = 0; calm < 2; calm = this.inFlight === 0 ? calm + 1 : 0) await setImmediate();
    if (this.faults.length > 0) throw this.faults[0];
  }
}
