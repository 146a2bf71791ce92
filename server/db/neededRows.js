// Loads the rows that core's rules will read. The contract suite runs the same changes here and on
// the stand-in, which holds every row, to show that nothing needed is left out.
import { can } from '../../core/rules/access.js';
import { earlier } from '../../core/rules/days.js';
import { TABLES } from '../../core/rules/schemas.js';
import { RecordSet } from '../../core/sync/RecordSet.js';
import { PARENTS } from '../../core/sync/relations.js';
import { findRecords } from './records.js';

const CHILDREN_FIRST = ['payments', 'log_entries', 'stays', 'units', 'tenants', 'residences'];
const ONLY_GUESTS_IN_HOUSE = '9999-12-30';

// Payloads are not validated yet, so anything may stand where an id or a day belongs.
const asKey = (value) =>
  typeof value === 'string' && /^[\w-]+$/.test(value) ? [value.toLowerCase()] : [];

const createLoader = (db, orgId) => {
  const records = new RecordSet();
  const load = async (table, column, values, liveAfter) =>
    records.putAll(await findRecords(db, orgId, table, column, values, liveAfter));

  /** Loads `wanted` ids by table, and the parents of every row in the set. */
  const loadWithParents = async (wanted = {}) => {
    const ids = Object.fromEntries(TABLES.map((table) => [table, [...(wanted[table] ?? [])]]));
    for (const table of CHILDREN_FIRST) {
      const unknown = ids[table].filter((id) => records.lookUp(table, id) === undefined);
      await load(table, 'id', unknown);
      for (const [field, parentTable] of PARENTS[table]) {
        for (const row of records.all(table)) ids[parentTable].push(row[field]);
      }
    }
  };

  /** A manager sees a tenant by where that tenant's stays are. */
  const loadStaysOfTenants = async (tenantIds) => {
    await load('stays', 'tenant_id', tenantIds);
    await loadWithParents();
  };
  return { records, load, loadWithParents, loadStaysOfTenants };
};

export const rowsForPush = async (trx, member, items) => {
  const { records, load, loadWithParents, loadStaysOfTenants } = createLoader(trx, member.org_id);
  const of = (table, op) => items.filter((item) => item.table === table && (!op || item.op === op));
  const idsOf = (list) => list.map((item) => item.record_id);
  /** A field as each item sends it and as it is stored. */
  const valuesOf = (list, field) =>
    list.flatMap(({ table, record_id, payload }) => [
      ...asKey(payload[field]),
      ...asKey(records.get(table, record_id)?.[field]),
    ]);

  const wanted = Object.fromEntries(TABLES.map((table) => [table, idsOf(of(table))]));
  for (const table of TABLES) {
    for (const [field, parentTable] of PARENTS[table]) {
      wanted[parentTable].push(...valuesOf(of(table), field));
    }
  }
  await loadWithParents(wanted);

  const closing = idsOf(of('residences', 'delete'));
  await load('units', 'parent_id', [...valuesOf(of('units'), 'residence_id'), ...closing]);
  const closingUnits = closing.flatMap((id) => records.where('units', 'residence_id', id));
  await load('stays', 'parent_id', [
    ...idsOf(of('units', 'delete')),
    ...closingUnits.map((unit) => unit.id),
  ]);

  const firstNight = valuesOf(of('stays'), 'check_in_date').reduce(earlier, ONLY_GUESTS_IN_HOUSE);
  await load('stays', 'parent_id', valuesOf(of('stays'), 'unit_id'), firstNight);
  const movedInOrOut = valuesOf(of('log_entries'), 'stay_id').flatMap((id) =>
    asKey(records.get('stays', id)?.unit_id),
  );
  await load('stays', 'parent_id', movedInOrOut, ONLY_GUESTS_IN_HOUSE);

  // An administrator can step down to manager within a batch.
  if (can(member, 'seeEverything') && of('members').length === 0) {
    await load('stays', 'tenant_id', idsOf(of('tenants', 'delete')));
  } else {
    await loadStaysOfTenants([...wanted.tenants, ...valuesOf(of('stays'), 'tenant_id')]);
  }
  return records;
};

/** The changed rows of a page, with all that decides whether a manager sees them. */
export const rowsForScope = async (db, orgId, changed) => {
  const { records, loadStaysOfTenants } = createLoader(db, orgId);
  for (const { table, id, data } of changed) records.put(table, id, JSON.parse(data));
  await loadStaysOfTenants(records.all('tenants').map((tenant) => tenant.id));
  return records;
};
