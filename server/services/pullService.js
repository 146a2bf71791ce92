import { can } from '../../core/rules/access.js';
import { LIMITS } from '../../core/rules/limits.js';
import { TABLES } from '../../core/rules/schemas.js';
import { pageEnvelope, sortChanges, startOf } from '../../core/sync/pull.js';
import { publicRow } from '../../core/sync/visibility.js';
import { findMembers } from '../db/members.js';
import { rowsForScope } from '../db/neededRows.js';
import { joinedRecordsAfter, recordsAfter } from '../db/records.js';

const RECORD_TABLES = TABLES.filter((table) => table !== 'members');

const listOf = (table, rows) => `"${table}":${JSON.stringify(rows)}`;

export const createPullService = ({ db }) => {
  /** For those who see everything, stored records go out as they are, without being parsed. */
  const wholePage = async (member, after) => {
    const page = await joinedRecordsAfter(db, member.org_id, after, RECORD_TABLES);
    const deleted = {};
    for (const tombstone of page.tombstones?.split(',') ?? []) {
      const [table, id] = tombstone.split(' ');
      (deleted[table] ??= []).push(id);
    }
    const lists = RECORD_TABLES.filter((table) => page[table]).map(
      (table) => `"${table}":[${page[table]}]`,
    );
    return { lists, deleted, count: page.count, last: page.stamp };
  };

  const scopedPage = async (member, after) => {
    const changed = await recordsAfter(db, member.org_id, after);
    const records = await rowsForScope(db, member.org_id, changed);
    const { changes, deleted } = sortChanges(records, member, changed);
    const lists = Object.entries(changes).map(([table, rows]) => listOf(table, rows));
    return { lists, deleted, count: changed.length, last: changed.at(-1)?.stamp };
  };

  return {
    async pageAsJson(caller, cursor) {
      const { member, organization } = caller;
      const { reset, after } = startOf(cursor, member);
      if (after >= organization.last_stamp) {
        const envelope = pageEnvelope(caller, { stamp: after, reset, more: false });
        return JSON.stringify({ changes: {}, deleted: {}, ...envelope });
      }

      const readPage = can(member, 'seeEverything') ? wholePage : scopedPage;
      const { lists, deleted, count, last } = await readPage(member, after);
      const more = count === LIMITS.pageRows;
      const stamp = Math.max(last ?? 0, more ? 0 : organization.last_stamp);

      // Read after the records: a member written meanwhile is sent twice, never skipped.
      const members = (await findMembers(db, { org_id: organization.id }))
        .filter((row) => row.stamp > after && (!more || row.stamp <= stamp))
        .map((row) => publicRow(member, 'members', row));
      if (members.length > 0) lists.push(listOf('members', members));

      const rest = JSON.stringify({ deleted, ...pageEnvelope(caller, { stamp, reset, more }) });
      return `{"changes":{${lists}},${rest.slice(1)}`;
    },
  };
};
