import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { isDropped } from '../../../core/sync/outbox.js';
import { openDesk, ownerOf } from './deskService.js';
import { listOutboxes, wipeOutboxes } from './outboxStore.js';
import { REPLIES } from './replies.js';
import { leaseStorage, readJson, requireKnownFormat } from './storageLease.js';
import { wipeTables } from './tableStore.js';
import { startTurn } from './turn.js';

const NOBODY = { session: null, desk: null, stranded: [] };

const sameOwner = (a, b) => a?.userId === b?.userId && a?.orgId === b?.orgId;

/**
 * Who has the phone. `status` is 'opening', 'signedOut', 'signedIn' or, with a `problem`, 'failed'.
 * When a session ends its tokens and tables go, and its outbox stays for that user.
 */
export const createSessionService = (device) => {
  const { api } = device;
  const storage = leaseStorage(device.storage);
  // Starts, renewals and ends of sessions never interleave.
  const inOrder = pLimit(1);
  const store = createStore(() => ({ status: 'opening', ...NOBODY }));
  let turn = null;

  /** A step that leaves the screens with nothing to show if storage fails. */
  const orFail = (step) =>
    step().catch((error) =>
      store.setState({ status: 'failed', problem: error.message, ...NOBODY }),
    );

  const closeDesk = () => store.getState().desk?.close();

  const showSignedOut = async () => {
    await wipeTables(storage);
    const waiting = (await listOutboxes(storage))
      .map(({ email, items }) => ({
        email,
        count: items.filter((item) => !isDropped(item)).length,
      }))
      .filter(({ count }) => count > 0);
    const ended = readJson(await storage.getItem('ended'));
    store.setState({ status: 'signedOut', ...NOBODY, waiting, ended });
  };

  /** The user's outboxes that can no longer be sent. A purge or a restore can change their id, not their address. */
  const strandedFor = async (session) =>
    (await listOutboxes(storage)).filter(
      (outbox) => outbox.email === session.user.email && !sameOwner(outbox, ownerOf(session)),
    );

  const showSignedIn = async () => {
    const session = turn.session();
    const owner = ownerOf(session);
    await closeDesk();
    await wipeTables(storage, owner);
    const desk = owner && (await openDesk(device, turn));
    store.setState({ status: 'signedIn', session, desk, stranded: await strandedFor(session) });
  };

  const end = (ending, { code, forget } = {}) =>
    inOrder(async () => {
      if (ending.isOver()) return;
      ending.end();
      await closeDesk();
      const { user, organization } = ending.session();
      await orFail(async () => {
        const deleted = code === 'organization_deleted';
        if (deleted && organization) await wipeOutboxes(storage, { orgId: organization.id });
        if (forget) await wipeOutboxes(storage, { userId: user.id });
        await storage.multiRemove(['session', 'ended']);
        // Only a courtesy for the next screen, so a full device does not stop the sign-out.
        const note = JSON.stringify({ code, email: deleted ? '' : user.email });
        if (code) await storage.setItem('ended', note).catch(() => {});
        await showSignedOut();
      });
    });

  const keepRenewed = (renewing, session) =>
    inOrder(async () => {
      if (renewing.isOver()) return;
      const { refresh_token } = renewing.session();
      // If the new refresh token cannot be stored, keep using the stored one: rotating further
      // would make it look stolen after a restart.
      await storage.setItem('session', JSON.stringify(session)).then(
        () => renewing.adopt(session),
        () => renewing.adopt({ ...session, refresh_token }),
      );
      if (sameOwner(ownerOf(session), store.getState().desk?.owner)) store.setState({ session });
      else await orFail(showSignedIn);
    });

  const take = (session) => {
    const next = startTurn(session, {
      api,
      onRenewed: (renewed) => keepRenewed(next, renewed),
      onRefused: (code) => end(next, { code }),
    });
    turn?.end();
    turn = next;
    return showSignedIn();
  };

  return {
    store,
    turn: () => turn,
    end,

    /** Opens what is on the device. It waits for no network, whatever the token's age. */
    open: () =>
      inOrder(() =>
        orFail(async () => {
          await requireKnownFormat(storage);
          const { data: session } = REPLIES.session.safeParse(
            readJson(await storage.getItem('session')),
          );
          await (session ? take(session) : showSignedOut());
        }),
      ),

    /** Hands the phone to a session just granted. */
    begin: (session) =>
      inOrder(async () => {
        await storage.setItem('session', JSON.stringify(session));
        await orFail(async () => {
          for (const orgId of session.deleted_organization_ids)
            await wipeOutboxes(storage, { orgId });
          await take(session);
          await storage.multiRemove(['ended']);
        });
      }),

    discardStranded: (outbox) =>
      inOrder(async () => {
        await wipeOutboxes(storage, outbox);
        store.setState({ stranded: await strandedFor(turn.session()) });
      }),

    /** Lets go of the device's storage, for good, without signing out. */
    async stop() {
      turn?.end();
      await Promise.all([closeDesk(), storage.end()]);
    },
  };
};
