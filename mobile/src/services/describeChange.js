import { showDates, showDay } from '../../../core/rules/days.js';
import { showAmount } from '../../../core/rules/money.js';
import { LABELS } from '../utils/labels.js';

const unitOf = (records, stay) => records.get('units', stay.unit_id)?.label ?? 'a deleted unit';
const guestOf = (records, stay) => records.get('tenants', stay.tenant_id)?.full_name;
const stayOf = (records, row) => records.get('stays', row.stay_id);

const DESCRIPTIONS = {
  residences: (records, row) => [`Residence ${row.name}`, row.city],
  units: (records, row) => [`Unit ${row.label}`, records.get('residences', row.residence_id)?.name],
  tenants: (records, row) => [`Tenant ${row.full_name}`, row.phone],
  members: (records, row) => [`Member ${row.email}`, LABELS.role[row.role]],
  stays: (records, row) => [
    `Stay in ${unitOf(records, row)}`,
    guestOf(records, row),
    showDates(row),
    `total ${showAmount(row.total)}`,
  ],
  log_entries: (records, row) => [
    `${LABELS.entryKind[row.kind]} for ${unitOf(records, stayOf(records, row))}`,
    guestOf(records, stayOf(records, row)),
    row.damage_charge && `damage ${showAmount(row.damage_charge)}`,
  ],
  payments: (records, row) => [
    `${LABELS.paymentKind[row.kind]} of ${showAmount(row.amount)} for ${unitOf(records, stayOf(records, row))}`,
    guestOf(records, stayOf(records, row)),
    showDay(row.paid_on),
    LABELS.method[row.method],
  ],
};

const suffixOf = ({ op, is_new, payload }) => {
  if (op === 'delete') return ', deleted';
  if (payload.state === 'cancelled') return ', cancelled';
  return is_new ? '' : ', changed';
};

/** An item in the desk's words. It is stored with the item, which can outlive the tables. */
export const describeChange = (records, item, row) => {
  const [title, ...details] = DESCRIPTIONS[item.table](records, row);
  return { title: title + suffixOf(item), details: details.filter(Boolean).join(' · ') };
};
