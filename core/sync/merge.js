// Last write wins, field by field. A row's `stamps` say when it was created and when each field
// was last set after that.
import { later } from '../rules/days.js';
import { SCHEMAS, TABLES } from '../rules/schemas.js';

/** Fields of a stay that make sense only together, and so win or lose together. */
const BOOKING_FIELDS = ['unit_id', 'check_in_date', 'check_out_date', 'rate_kind', 'total'];

const FIELDS = Object.fromEntries(
  TABLES.map((table) => [table, Object.keys(SCHEMAS[table].shape)]),
);

// The one value that a push may ask for in a field that is otherwise the server's.
const REQUESTABLE = { stays: ['state', 'cancelled'], members: ['status', 'removed'] };

/** The part of a payload that a user may set. */
export const settableFields = (table, payload) => {
  const fields = {};
  for (const name of FIELDS[table]) if (payload[name] !== undefined) fields[name] = payload[name];
  const [guarded, allowed] = REQUESTABLE[table] ?? [];
  if (guarded && fields[guarded] !== allowed) delete fields[guarded];
  return fields;
};

const stampName = (table, name) =>
  table === 'stays' && BOOKING_FIELDS.includes(name) ? 'booking' : name;

const stampOf = (row, name) => row.stamps?.[name] ?? row.stamps?.created ?? '';

/** Splits fields edited at `at` into those that win and the names of those that lose. */
export const contest = (table, before, fields, at) => {
  const winners = {};
  const superseded = [];
  for (const name of Object.keys(fields)) {
    if (before && at < stampOf(before, stampName(table, name))) superseded.push(name);
    else winners[name] = fields[name];
  }
  return { winners, superseded };
};

/** The row with a record that these fields were set at `at`. */
export const stamped = (table, row, names, at) => {
  const stamps = { ...row.stamps };
  for (const name of names.map((each) => stampName(table, each))) {
    stamps[name] = later(stampOf(row, name), at);
  }
  return { ...row, stamps, updated_at: later(row.updated_at, at) };
};

/** What an edit must send: the fields that differ, with a stay's booking as a whole. */
export const changedFields = (table, before, after) => {
  const differs = (name) =>
    after[name] !== undefined && JSON.stringify(after[name]) !== JSON.stringify(before[name]);
  const rebooked = table === 'stays' && BOOKING_FIELDS.some(differs);
  const names = FIELDS[table].filter(
    (name) => differs(name) || (rebooked && BOOKING_FIELDS.includes(name)),
  );
  return Object.fromEntries(
    names.map((name) => [name, name in after ? after[name] : before[name]]),
  );
};
