// An outbox item waits to be sent unless its `state` is 'held' (refused, to be fixed, retried or
// discarded) or 'dropped' (never to be sent, kept as a read-only copy).
import { PARENTS } from './relations.js';

export const isHeld = (item) => item.state === 'held';
export const isDropped = (item) => item.state === 'dropped';

const arrivalOf = (stayId) => `check_in ${stayId}`;
const placeOf = (stayId, unitId) => `${stayId} in ${unitId}`;

const needsOf = ({ table, record_id, op, payload }) => {
  if (op === 'delete') return [];
  const needs = [record_id, ...PARENTS[table].map(([field]) => payload[field])];
  if (table !== 'log_entries') return needs;
  const { kind, stay_id, unit_id } = payload;
  return [...needs, kind === 'check_out' ? arrivalOf(stay_id) : placeOf(stay_id, unit_id)];
};

/** What an item would bring about that the server does not have. */
const suppliesOf = (synced, { table, record_id, payload, is_new }) => {
  const stored = synced.get(table, record_id);
  if (table === 'stays' && stored && payload.unit_id && payload.unit_id !== stored.unit_id)
    return [placeOf(record_id, payload.unit_id)];
  if (!is_new || stored) return [];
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
    } else if (lacking.size > 0 && !isHeld(item)) {
      for (const supply of suppliesOf(synced, item)) lacking.delete(supply);
    }
  }
  return behind;
};

export const dependentsOf = (synced, items, roots) => [
  ...waitingBehind(synced, items, (item) => roots.includes(item)),
];

export const fieldsOf = (item) => Object.keys(item.payload).filter((name) => name !== 'updated_at');

/** What is left of a refused edit once later ones of the same record were accepted, or null. */
export const remainderOf = (refused, accepted) => {
  const newer = accepted.filter(
    (item) => item.record_id === refused.record_id && item.id > refused.id,
  );
  if (refused.is_new || refused.op === 'delete' || newer.length === 0) return refused;
  const payload = { ...refused.payload };
  for (const name of newer.flatMap(fieldsOf)) delete payload[name];
  const remainder = { ...refused, payload };
  return fieldsOf(remainder).length > 0 ? remainder : null;
};

/** The edit's time: the phone's clock, or just past the version edited if that is later. */
export const editTime = (now, row) =>
  new Date(Math.max(now, row ? Date.parse(row.updated_at) + 1 : 0)).toISOString();

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

export const backoffMs = (failures) =>
  Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
