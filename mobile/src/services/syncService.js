import { createStore } from 'zustand/vanilla';
import { backoffMs } from '../../../core/sync/outbox.js';
import { CallFailed, TIMEOUT_MS } from './apiClient.js';
import { createPushService } from './pushService.js';
import { REPLIES } from './replies.js';

const RHYTHM_MS = 30_000;
const LONGEST_TIMEOUT_MS = 16 * TIMEOUT_MS;
const LONGEST_RETRY_AFTER_MS = 5 * 60_000;

const rowsIn = (page) => Object.values(page.changes).reduce((sum, rows) => sum + rows.length, 0);

// Lets a request leave, and the screen draw, before a long piece of work.
const breathe = () => new Promise((resolve) => setTimeout(resolve));

/** The loop: push, then pull; again after a save, every 30 s, or after a backoff. */
export const createSyncService = ({ api, as, records, tables, clock, notify }) => {
  const pusher = createPushService({ api, records, notify });
  const store = createStore(() => ({
    offline: false,
    syncing: false,
    // A failure on this device, such as full storage, in words for the user.
    problem: null,
    received: 0,
    syncedAt: tables.cursor()?.syncedAt ?? null,
  }));

  let failures = 0;
  // Doubles each time that it runs out, so that a large page gets through a slow link in the end.
  let timeout = TIMEOUT_MS;
  let [timer, running, requests] = [];
  let [again, stopped] = [false, false];

  const pull = async (options) => {
    const fetchAfter = (from) => {
      const params = from && { since: from.since, view: from.view };
      return api.get('/sync', { ...options, params, reply: REPLIES.page });
    };
    let page = await fetchAfter(tables.position());
    while (page.more) {
      const current = page;
      store.setState(({ received }) => ({ received: received + rowsIn(current) }));
      // Each page is stored while the next is on its way.
      const stored = breathe().then(() => tables.receive(current));
      page = await fetchAfter(current).finally(() => stored);
    }
    await tables.receive(page);
    await records.land([...pusher.accepted]);
    pusher.accepted.clear();
    store.setState({ received: 0, syncedAt: clock.now() });
  };

  const exchange = async () => {
    requests = new AbortController();
    const options = { as, timeout, signal: requests.signal };
    try {
      await pusher.pushAll(options);
    } catch (error) {
      // One change that the server chokes on is no reason to miss everyone else's.
      if (error.item || error.code === 'storage') await pull(options);
      if (error.item) await pusher.blame(error);
      throw error;
    }
    await pull(options);
  };

  /** Runs one exchange and gives the time until the next. */
  const attempt = async () => {
    try {
      await exchange();
      [failures, timeout] = [0, TIMEOUT_MS];
      store.setState({ offline: false, problem: null });
      return RHYTHM_MS;
    } catch (error) {
      if (!requests.signal.aborted) failures += 1;
      if (error.timedOut) timeout = Math.min(timeout * 2, LONGEST_TIMEOUT_MS);
      const offline = error instanceof CallFailed;
      store.setState(offline ? { offline } : { offline, problem: error.message });
      return Math.max(
        backoffMs(failures),
        Math.min(error.retryAfterMs ?? 0, LONGEST_RETRY_AFTER_MS),
      );
    }
  };

  const loop = async () => {
    clock.clearTimeout(timer);
    store.setState({ syncing: true });
    let wait;
    do {
      again = false;
      wait = await attempt();
    } while (again && !stopped);
    running = null;
    store.setState({ syncing: false });
    if (!stopped) timer = clock.setTimeout(run, wait);
  };

  /** Resolves, and never rejects, when an exchange that began after this call has ended. */
  const run = () => {
    if (stopped) return Promise.resolve();
    again = true;
    return (running ??= loop());
  };

  const syncNow = () => {
    failures = 0;
    return run();
  };

  return {
    store,
    syncNow,

    /** Syncs on the next turn, so that the screen answers the tap first. */
    syncSoon() {
      clock.clearTimeout(timer);
      again = true;
      if (!running && !stopped) timer = clock.setTimeout(run, 0);
    },

    networkChanged(connected) {
      if (!connected) return store.setState({ offline: true });
      // A request made on the network that went away would wait out its timeout.
      requests?.abort();
      return syncNow();
    },

    stop() {
      stopped = true;
      clock.clearTimeout(timer);
      requests?.abort();
    },
  };
};
