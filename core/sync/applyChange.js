import { mayDelete, mayWrite } from '../rules/access.js';
import { earlier, later } from '../rules/days.js';
import { Refusal } from '../rules/refusal.js';
import { lastAllowedDay, validateRecord } from '../rules/schemas.js';
import { dayIn } from '../rules/zones.js';
import { writesToStore } from './consequences.js';
import { tombstone, writesToDelete } from './deletions.js';
import { contest, settableFields, stamped } from './merge.js';
import { missingParent, NOUNS, PARENTS } from './relations.js';
import { maySee } from './visibility.js';

const WRITTEN_ONCE = ['payments', 'log_entries'];
const SIGNED = [...WRITTEN_ONCE, 'tenants'];

const forbid = (message) => {
  throw new Refusal('forbidden', message);
};

const requireInScope = (records, member, table, row) =>
  maySee(records, member, table, row) || forbid(`This ${NOUNS[table]} is outside your residences.`);

const requireParents = (records, member, table, row) => {
  const missing = missingParent(records, table, row);
  if (missing) {
    const [field, parentTable] = missing;
    const message = `Its ${NOUNS[parentTable]} is not on record.`;
    throw new Refusal('missing_parent', message, { fields: { [field]: message } });
  }
  for (const [field, parentTable] of PARENTS[table]) {
    requireInScope(records, member, parentTable, records.get(parentTable, row[field]));
  }
};

/** Who makes the changes, where and when: worked out once for any number of them. */
export const contextFor = ({ member, organization }, now) => ({
  member,
  organization,
  now: new Date(now).toISOString(),
  lastDay: lastAllowedDay(dayIn(now, organization.timezone)),
});

/** The row that an item creates, before it is held against any other row. */
export const newRow = ({ table, record_id, payload }, context, at = payload.updated_at) => {
  const fields = validateRecord(table, settableFields(table, payload), context.lastDay);
  const row = { id: record_id, ...fields, updated_at: at, stamps: { created: at } };
  if (PARENTS[table].length === 0) row.org_id = context.organization.id;
  if (SIGNED.includes(table)) row.by_user = context.member.user_id;
  return row;
};

const editedRow = (table, before, winners, context, at) => {
  const fields = validateRecord(table, { ...before, ...winners }, context.lastDay);
  return stamped(table, { ...before, ...fields }, Object.keys(winners), at);
};

const applyUpsert = (records, item, before, context, at) => {
  const { table } = item;
  const { member, organization } = context;
  const fields = settableFields(table, item.payload);
  if (before === null) return { writes: [], superseded: Object.keys(fields) };
  if (!mayWrite(member, table, before, fields)) {
    forbid(`Your role cannot ${before ? 'change' : 'add'} this ${NOUNS[table]}.`);
  }

  if (before && WRITTEN_ONCE.includes(table)) {
    const again = editedRow(table, before, fields, context, at);
    if (Object.keys(fields).some((name) => again[name] !== before[name])) {
      forbid(`A ${NOUNS[table]} cannot be changed once it is saved.`);
    }
    return { writes: [], superseded: [] };
  }

  const { winners, superseded } = contest(table, before, fields, at);
  if (before && Object.keys(winners).length === 0) return { writes: [], superseded };

  const row = before ? editedRow(table, before, winners, context, at) : newRow(item, context, at);
  requireParents(records, member, table, row);
  const { timezone } = organization;
  return {
    writes: writesToStore(records, table, row, before, { at, timezone, payload: item.payload }),
    superseded,
  };
};

/**
 * The one road that every change takes, on the phone, the server and the stand-in. It reads
 * `records`, changes nothing, and gives `{writes, superseded}` or throws a Refusal.
 */
export const applyChange = (records, item, context) => {
  const { table, record_id, op, payload } = item;
  const before = records.lookUp(table, record_id);
  if (before) requireInScope(records, context.member, table, before);

  // A phone whose clock runs ahead must not win every later edit.
  const ceiling = later(context.now, before?.updated_at ?? '');
  const at = earlier(payload.updated_at ?? ceiling, ceiling);
  if (op === 'upsert') return applyUpsert(records, item, before, context, at);

  if (!mayDelete(context.member, table)) forbid(`Your role cannot delete this ${NOUNS[table]}.`);
  // An unknown id gets a tombstone too: its creation may be held on the phone and come later.
  const writes = before
    ? writesToDelete(records, table, before, at)
    : [tombstone(table, record_id)];
  return { writes, superseded: [] };
};
