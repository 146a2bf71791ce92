import { openOutbox } from './outboxStore.js';
import { createRecordsService } from './recordsService.js';
import { leaseStorage } from './storageLease.js';
import { createSyncService } from './syncService.js';
import { openTables } from './tableStore.js';

/** Whose tables and outbox a session uses, or null while it has no organization. */
export const ownerOf = ({ user, organization }) =>
  organization && {
    userId: user.id,
    orgId: organization.id,
    email: user.email,
    organizationName: organization.name,
  };

/** One user's records and sync in one organization, opened from the device alone. */
export const openDesk = async ({ storage, api, clock, newId, notify }, turn) => {
  const lease = leaseStorage(storage);
  const owner = ownerOf(turn.session());
  const [tables, outbox] = await Promise.all([openTables(lease, owner), openOutbox(lease, owner)]);

  const records = createRecordsService({
    tables,
    outbox,
    membership: turn.session,
    clock,
    newId,
    onSaved: () => sync.syncSoon(),
  });
  const sync = createSyncService({ api, as: turn.as, records, tables, clock, notify });
  sync.syncSoon();

  return {
    owner,
    records,
    sync,
    close: () => {
      sync.stop();
      return lease.end();
    },
  };
};
