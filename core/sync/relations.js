/** For each table, the fields that point to a parent, and that parent's table. */
export const PARENTS = {
  residences: [],
  units: [['residence_id', 'residences']],
  tenants: [],
  stays: [
    ['unit_id', 'units'],
    ['tenant_id', 'tenants'],
  ],
  log_entries: [['stay_id', 'stays']],
  payments: [['stay_id', 'stays']],
  members: [],
};

export const NOUNS = {
  residences: 'residence',
  units: 'unit',
  tenants: 'tenant',
  stays: 'stay',
  log_entries: 'log entry',
  payments: 'payment',
  members: 'member',
};

/** The first parent that a row names and the set lacks, as `[field, table]`. */
export const missingParent = (records, table, row) =>
  PARENTS[table].find(([field, parentTable]) => !records.get(parentTable, row[field]));

export const staysOfUnits = (records, units) =>
  units.flatMap((unit) => records.where('stays', 'unit_id', unit.id));
