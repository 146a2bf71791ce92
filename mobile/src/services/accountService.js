// The calls that need the network at once, and so do not go through the outbox.
import { parseOrRefuse, Refusal } from '../../../core/rules/refusal.js';
import { REQUESTS } from '../../../core/rules/requests.js';
import { CallFailed } from './apiClient.js';
import { REPLIES } from './replies.js';

// How long a sign-out waits for the outbox to go, with the next user standing by.
const PATIENCE_MS = 5000;

export const createAccountService = ({ api, sessions, clock }) => {
  let signIns = 0;

  const post = async (path, schema, values, options) =>
    api.post(path, parseOrRefuse(schema, values), options);

  const revoke = ({ refresh_token }, everywhere = false) =>
    api.post('/auth/sign-out', { refresh_token, everywhere }, { expect: 204 });

  // The token is thrown away either way; if the server does not hear, the session lapses by itself.
  const abandon = (session) => void revoke(session).catch(() => {});

  const signIn = async (path, schema, values) => {
    const attempt = (signIns += 1);
    const session = await post(path, schema, values, { reply: REPLIES.session });
    // Someone else has started to sign in since, and the phone is theirs.
    if (attempt !== signIns) return abandon(session);
    const previous = sessions.store.getState().session && sessions.turn().session();
    await sessions.begin(session);
    if (previous) abandon(previous);
  };

  /** Posts as the present session, and gives its turn. */
  const postAsUser = async (path, schema, values, options) => {
    const turn = sessions.turn();
    await post(path, schema, values, { ...options, as: turn.as });
    return turn;
  };

  /** Tries to send the outbox. Gives what is left, or null if the session turned out to be over. */
  const sendBeforeSignOut = async () => {
    const turn = sessions.turn();
    const { desk } = sessions.store.getState();
    if (!desk) return { unsent: 0, offline: false };
    const tooSlow = new Promise((resolve) => clock.setTimeout(() => resolve(true), PATIENCE_MS));
    const gaveUp = await Promise.race([desk.sync.syncNow(), tooSlow]);
    if (turn.isOver()) return null;
    const { waiting, stuck } = desk.records.store.getState();
    return {
      unsent: waiting.length + stuck.length,
      offline: gaveUp || desk.sync.store.getState().offline,
    };
  };

  return {
    signIn: (values) => signIn('/auth/sign-in', REQUESTS.signIn, values),
    redeemCode: (values) => signIn('/auth/magic-link/redeem', REQUESTS.redeemCode, values),
    redeemLink: (token) => signIn('/auth/magic-link/redeem', REQUESTS.redeemLink, { token }),

    async sendCode(email) {
      const options = { expect: 202, reply: REPLIES.mailSent };
      const sent = await post('/auth/magic-link', REQUESTS.address, { email }, options);
      return { ...sent, at: clock.now() };
    },

    reload: () => sessions.turn().reload(),

    async setPassword(values) {
      const turn = await postAsUser('/auth/password', REQUESTS.password, values, { expect: 204 });
      // The password is set. If this fails, Profile catches up at the next refresh.
      await turn.reload().catch(() => {});
    },

    sendBeforeSignOut,

    /** Ending every session needs the server. Ending this one does not. */
    async signOut({ everywhere = false } = {}) {
      const turn = sessions.turn();
      if (everywhere) await revoke(turn.session(), true);
      else abandon(turn.session());
      await sessions.end(turn);
    },

    async createOrganization(values) {
      const options = { expect: 201, reply: REPLIES.member };
      await (await postAsUser('/organizations', REQUESTS.organization, values, options)).reload();
    },

    async join(member_id) {
      const options = { reply: REPLIES.member };
      await (await postAsUser('/members/accept', REQUESTS.accept, { member_id }, options)).reload();
    },

    async invite(values) {
      const { desk } = sessions.store.getState();
      await postAsUser('/members/invite', REQUESTS.invite, values, {
        expect: 201,
        reply: REPLIES.member,
      });
      await desk.sync.syncNow();
    },

    async requestOrganizationDeletion(values) {
      const path = '/organization/deletion-request';
      const turn = await postAsUser(path, REQUESTS.organizationDeletion, values, { expect: 202 });
      await sessions.end(turn, { code: 'organization_deleted' });
    },

    async requestAccountDeletion(values) {
      // The outbox goes with the account, so nothing may be left in it.
      const left = await sendBeforeSignOut();
      if (left?.offline) throw new CallFailed();
      if (left?.unsent > 0) {
        throw new Refusal(
          'in_use',
          'Some of your changes are not sent. Deal with them in Sync status first.',
        );
      }
      const path = '/account/deletion-request';
      const turn = await postAsUser(path, REQUESTS.address, values, { expect: 202 });
      await sessions.end(turn, { forget: true });
    },
  };
};
