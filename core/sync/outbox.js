// An outbox item waits to be sent unless its `state` is 'held' (refused, to be fixed, retried or
// discarded) or 'dropped' (never to be sent, kept as a read-only copy).
import { PARENTS } from './relations.js';

export const isHeld = (item) => item.state === 'held';
export const isDropped = (item) => item.state === 'dropped';

const arrivalOf = (stayId) => `check_in ${stayId}`;

const needsOf = ({ table, record_id, op, payload }) => {
  if (op === 'delete') return [];
  const needs = [record_id, ...PARENTS[table].map(([field]) => payload[field])];
  if (table === 'log_entries' && payload.kind === 'check_out')
    needs.push(arrivalOf(payload.stay_id));
  return needs;
};

/** What an item would bring into being that the server does not have. */
const suppliesOf = (synced, { table, record_id, payload, is_new }) => {
  if (!is_new || synced.get(table, record_id)) return [];
  if (table !== 'log_entries' || payload.kind !== 'check_in') return [record_id];
  const arrived = synced.get('stays', payload.stay_id)?.state === 'checked_in';
  return arrived ? [record_id] : [record_id, arrivalOf(payload.stay_id)];
};

/** The items that cannot stand without an earlier one for which `isStuck` holds. */
export const waitingBehind = (synced, items, isStuck = isHeld) => {
  const lacking = new Set();
  const behind = new Set();
  for (const item of items) {
    if (isDropped(item)) continue;
    if (lacking.size > 0 && needsOf(item).some((need) => lacking.has(need))) behind.add(item);
    if (behind.has(item) || isStuck(item)) {
      for (const supply of suppliesOf(synced, item)) lacking.add(supply);
    }
  }
  return behind;
};

export const dependentsOf = (synced, items, roots) => [
  ...waitingBehind(synced, items, (item) => roots.includes(item)),
];

/** The edit's time: the phone's clock, or just past the version edited if that is later. */
export const editTime = (now, row) =>
  new Date(Math.max(now, row ? Date.parse(row.updated_at) + 1 : 0)).toISOString();

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

export const backoffMs = (failures) =>
  Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
