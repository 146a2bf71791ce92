import { Refusal } from '../rules/refusal.js';
import { TRANSITIONS, undoProblem } from '../rules/stays.js';
import { moveStay, refuseTransition, write } from './consequences.js';
import { stamped } from './merge.js';
import { staysOfUnits } from './relations.js';

export const tombstone = (table, id) => ({ table, id, row: null });

const unitsOf = (records, table, row) =>
  table === 'units' ? [row] : records.where('units', 'residence_id', row.id);

/** Whether a residence or unit has stays, and so is archived instead of deleted. */
export const hasHistory = (records, table, row) =>
  staysOfUnits(records, unitsOf(records, table, row)).length > 0;

export const tenantDeletionProblem = (records, id) =>
  records.where('stays', 'tenant_id', id).length > 0
    ? 'This tenant has stays, which the books must keep. You can edit their details instead.'
    : null;

export const writesToDelete = (records, table, row, at) => {
  const gone = tombstone(table, row.id);
  if (table === 'residences' || table === 'units') {
    if (hasHistory(records, table, row)) {
      return [write(table, stamped(table, { ...row, archived: true }, ['archived'], at))];
    }
    return [gone, ...unitsOf(records, table, row).map((unit) => tombstone('units', unit.id))];
  }
  const inUse = table === 'tenants' && tenantDeletionProblem(records, row.id);
  if (inUse) throw new Refusal('in_use', inUse);
  if (table === 'log_entries') {
    const stay = records.get('stays', row.stay_id);
    refuseTransition(undoProblem(row, stay));
    return [gone, ...moveStay(records, stay, TRANSITIONS[row.kind].from, 'available', at)];
  }
  return [gone];
};
