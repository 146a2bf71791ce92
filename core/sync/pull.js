import { publicOrganization, recordFor } from './visibility.js';

/** Where a pull starts. A view that is no longer the member's starts it over. */
export const startOf = ({ since, view }, member) => {
  const reset = !since || (view !== null && view !== member.view);
  return { reset, after: reset ? 0 : Date.parse(since) };
};

/** The stamp for the next row written: the time, but always later than the one before. */
export const nextStamp = (lastStamp, now) => Math.max(lastStamp + 1, now);

/** Sorts changed rows, given as `{table, id}`, into those the member gets and those to drop. */
export const sortChanges = (records, member, changed) => {
  const changes = {};
  const deleted = {};
  for (const { table, id } of changed) {
    const record = recordFor(records, member, table, id);
    if (record) (changes[table] ??= []).push(record);
    // Only a tenant leaves a member's sight by itself; all else is deleted or goes by a reset.
    else if (table === 'tenants' || !records.get(table, id)) (deleted[table] ??= []).push(id);
  }
  return { changes, deleted };
};

/** All of a page but its rows. `stamp` is the last one that the page covers. */
export const pageEnvelope = ({ member, organization }, { stamp, reset, more }) => ({
  organization: publicOrganization(organization),
  since: new Date(stamp).toISOString(),
  view: member.view,
  reset,
  more,
});
