import { SESSION_ENDINGS } from '../../../core/rules/signIn.js';
import { CallFailed } from './apiClient.js';
import { REPLIES } from './replies.js';

/**
 * One session's turn on the phone: its tokens, and the one refresh that all its calls share.
 * `onRenewed` stores a new session; `onRefused` hears that the API has ended this one.
 */
export const startTurn = (first, { api, onRenewed, onRefused }) => {
  let session = first;
  let over = false;
  let renewing = null;

  const requireLive = () => {
    if (over)
      throw new CallFailed({ body: { code: 'signed_out', message: 'You are signed out.' } });
  };

  const refresh = async () => {
    const { refresh_token } = session;
    let renewed;
    try {
      renewed = await api.post('/auth/refresh', { refresh_token }, { reply: REPLIES.session });
    } catch (error) {
      // Only the API's own word ends a session: never a timeout, a 5xx or a portal's page.
      if (error.status === 401 && Object.hasOwn(SESSION_ENDINGS, error.code))
        await onRefused(error.code);
      throw error;
    }
    await onRenewed(renewed);
    requireLive();
  };

  /** Gets past `staleToken`, unless another call already has. */
  const renew = async (staleToken) => {
    requireLive();
    if (staleToken !== session.access_token) return;
    await (renewing ??= refresh().finally(() => (renewing = null)));
  };

  return {
    session: () => session,
    isOver: () => over,
    adopt: (next) => (session = next),
    end: () => (over = true),

    as: () => {
      requireLive();
      return { accessToken: session.access_token, renew };
    },

    /** Asks the server for the session as it is now. A refresh under way may predate a change. */
    async reload() {
      await renewing?.catch(() => {});
      await renew(session.access_token);
    },
  };
};
