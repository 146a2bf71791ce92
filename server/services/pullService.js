import { can } from '../../core/rules/access.js';
import { LIMITS } from '../../core/rules/limits.js';
import { pageEnvelope, sortChanges, startOf } from '../../core/sync/pull.js';
import { publicRow } from '../../core/sync/visibility.js';
import { findMembers } from '../db/members.js';
import { rowsForScope } from '../db/neededRows.js';
import { recordsAfter } from '../db/records.js';

const jsonLists = (lists) =>
  `{${Object.entries(lists).map(([table, texts]) => `"${table}":[${texts.join(',')}]`)}}`;

/** For those who see everything, stored records go out as they are, without being parsed. */
const sortStored = (changed) => {
  const texts = {};
  const deleted = {};
  for (const { table, id, data } of changed) {
    if (data === null) (deleted[table] ??= []).push(id);
    else (texts[table] ??= []).push(data);
  }
  return { texts, deleted };
};

export const createPullService = ({ db }) => {
  const sortScoped = async (member, changed) => {
    const records = await rowsForScope(db, member.org_id, changed);
    const { changes, deleted } = sortChanges(records, member, changed);
    const texts = {};
    for (const [table, rows] of Object.entries(changes)) {
      texts[table] = rows.map((row) => JSON.stringify(row));
    }
    return { texts, deleted };
  };

  return {
    async pageAsJson(caller, cursor) {
      const { member, organization } = caller;
      const { reset, after } = startOf(cursor, member);
      if (after >= organization.last_stamp) {
        const envelope = pageEnvelope(caller, { stamp: after, reset, more: false });
        return JSON.stringify({ changes: {}, deleted: {}, ...envelope });
      }

      const changed = await recordsAfter(db, organization.id, after, LIMITS.pageRows);
      const more = changed.length === LIMITS.pageRows;
      const stamp = Math.max(changed.at(-1)?.stamp ?? 0, more ? 0 : organization.last_stamp);
      const { texts, deleted } = can(member, 'seeEverything')
        ? sortStored(changed)
        : await sortScoped(member, changed);

      // Read after the records: a member written meanwhile is sent twice, never skipped.
      for (const row of await findMembers(db, { org_id: organization.id })) {
        if (row.stamp <= after || (more && row.stamp > stamp)) continue;
        (texts.members ??= []).push(JSON.stringify(publicRow(member, 'members', row)));
      }
      const rest = JSON.stringify({ deleted, ...pageEnvelope(caller, { stamp, reset, more }) });
      return `{"changes":${jsonLists(texts)},${rest.slice(1)}`;
    },
  };
};
