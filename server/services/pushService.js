import { applyBatch, readItems } from '../../core/sync/applyBatch.js';
import { inChunks } from '../db/chunks.js';
import { replaceViews } from '../db/members.js';
import { rowsForPush } from '../db/neededRows.js';
import { asMember } from '../db/organizationLock.js';
import { endSessions } from './sessionService.js';

const loadReceipts = async (trx, { org_id, user_id }, items) => {
  const ids = items.map((item) => item.mutation_id).filter(Boolean);
  const rows = await inChunks(ids, (chunk) =>
    trx
      .selectFrom('receipts')
      .select(['mutation_id', 'outcome'])
      .where((eb) => eb.and({ org_id, user_id }))
      .where('mutation_id', 'in', chunk),
  );
  return new Map(rows.map((row) => [row.mutation_id, JSON.parse(row.outcome)]));
};

const keepReceipts = (trx, { org_id, user_id }, receipts) =>
  inChunks([...receipts], (chunk) =>
    trx.insertInto('receipts').values(
      chunk.map(([mutation_id, outcome]) => ({
        org_id,
        user_id,
        mutation_id,
        outcome: JSON.stringify(outcome),
      })),
    ),
  );

export const createPushService = ({ db, now }) => ({
  /** Applies items in one transaction and gives a result for each. */
  push(caller, pushed) {
    const entries = readItems(pushed);
    const items = entries.map((entry) => entry.value).filter(Boolean);

    return asMember(db, caller, now(), async ({ trx, member, members, organization, save }) => {
      const stored = await rowsForPush(trx, member, items);
      for (const row of members) stored.put('members', row.id, row);
      const receipts = await loadReceipts(trx, member, items);

      const context = { member, organization, now: now(), receipts };
      const batch = applyBatch(stored, entries, context);

      await save(batch.writes);
      await keepReceipts(trx, member, batch.newReceipts);
      await replaceViews(trx, batch.rescoped);
      await endSessions(trx, batch.removed, 'removed');
      return batch.results;
    });
  },
});
