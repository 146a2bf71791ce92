import { createAccountService } from './accountService.js';
import { createApiClient } from './apiClient.js';
import { createSessionService } from './sessionService.js';

const SYSTEM_CLOCK = {
  now: () => Date.now(),
  setTimeout: (work, ms) => setTimeout(work, ms),
  clearTimeout: (timer) => clearTimeout(timer),
};

/** The app without its screens. All that belongs to a device is passed in, so it runs in Node too. */
export const createServices = ({
  storage,
  baseURL,
  transport,
  newId,
  notify,
  clock = SYSTEM_CLOCK,
}) => {
  const api = createApiClient({ baseURL, transport });
  const sessions = createSessionService({ storage, api, clock, newId, notify });
  return { sessions, account: createAccountService({ api, sessions, clock }), newId, clock };
};
