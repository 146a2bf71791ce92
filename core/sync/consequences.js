// For each table: what a valid row must also satisfy among the others, and the writes it leads to.
import { isLastAdministrator, LAST_ADMINISTRATOR } from '../rules/access.js';
import { showDates } from '../rules/days.js';
import { ZERO } from '../rules/money.js';
import { invalidFields, Refusal } from '../rules/refusal.js';
import * as stays from '../rules/stays.js';
import { fold } from '../rules/text.js';
import { dayIn } from '../rules/zones.js';
import { stamped } from './merge.js';

export const write = (table, row) => ({ table, id: row.id, row });

export const refuseTransition = (problem, field) => {
  if (problem) throw new Refusal('transition', problem, field && { fields: { [field]: problem } });
};

/** Moves a stay to `state`, and its unit to `emptyStatus` unless a guest is in it afterwards. */
export const moveStay = (records, stay, state, emptyStatus, at) => {
  const occupied = state === 'checked_in' || stays.otherGuestIn(records, stay);
  const unit = {
    ...records.get('units', stay.unit_id),
    status: occupied ? 'occupied' : emptyStatus,
  };
  return [
    write('stays', stamped('stays', { ...stay, state }, [], at)),
    write('units', stamped('units', unit, ['status'], at)),
  ];
};

const storeUnit = (records, unit, before) => {
  if (before && before.residence_id !== unit.residence_id) {
    throw invalidFields({ residence_id: 'A unit cannot move to another residence.' });
  }
  refuseTransition(stays.statusProblem(before?.status, unit.status), 'status');
  if (unit.label !== before?.label) {
    const label = fold(unit.label);
    const twin = records
      .where('units', 'residence_id', unit.residence_id)
      .find((other) => other.id !== unit.id && fold(other.label) === label);
    if (twin) throw invalidFields({ label: `This residence already has a unit ${twin.label}.` });
  }
  return [write('units', unit)];
};

const refuseOverlap = (records, stay) => {
  const other = stays.findOverlap(records, stay);
  if (!other) return;
  // Receipts keep this message, so it names no tenant.
  const { label } = records.get('units', stay.unit_id);
  const message = `This overlaps another stay in ${label}, ${showDates(other)}.`;
  throw new Refusal('overlap', message, { stay_id: other.id });
};

const storeStay = (records, stay, before, { at, timezone }) => {
  const changed = (name) => stay[name] !== before?.[name];
  if (before && changed('state')) refuseTransition(stays.cancelProblem(before));
  if (before && changed('unit_id') && stays.unitIsFixed(before)) {
    refuseTransition('To change unit after check-in, check out and book a new stay.', 'unit_id');
  }
  const cancelled = stay.state === 'cancelled';
  if (!cancelled && ['unit_id', 'check_in_date', 'check_out_date'].some(changed)) {
    refuseOverlap(records, stay);
  }
  const stored = {
    ...stay,
    cancellation_fee: cancelled ? (stay.cancellation_fee ?? ZERO) : null,
    cancelled_on: cancelled ? (stay.cancelled_on ?? dayIn(at, timezone)) : null,
  };
  // Who may see a tenant follows from their stays, so managers must pull these tenants again.
  const tenantIds = changed('tenant_id') ? [stay.tenant_id, before?.tenant_id] : [];
  const tenants = tenantIds.map((id) => records.get('tenants', id)).filter(Boolean);
  return [write('stays', stored), ...tenants.map((tenant) => write('tenants', tenant))];
};

const storeLogEntry = (records, entry, before, { at, timezone, payload }) => {
  const stay = records.get('stays', entry.stay_id);
  const unit = records.get('units', stay.unit_id);
  // A check-in that follows a move names its unit: were the move refused, it would occupy the old one.
  if (payload.unit_id && payload.unit_id !== unit.id)
    refuseTransition(`This stay is still in ${unit.label}.`);
  refuseTransition(stays.entryProblem(entry.kind, stay, unit, dayIn(entry.at, timezone)));
  const state = stays.TRANSITIONS[entry.kind].to;
  return [write('log_entries', entry), ...moveStay(records, stay, state, 'cleaning', at)];
};

const storeMember = (records, member, before) => {
  const stepsDown = member.role !== 'admin' || member.status !== 'active';
  if (stepsDown && isLastAdministrator(records.all('members'), before)) {
    throw invalidFields({ role: LAST_ADMINISTRATOR });
  }
  return [write('members', member)];
};

const STORE = {
  units: storeUnit,
  stays: storeStay,
  log_entries: storeLogEntry,
  members: storeMember,
};

export const writesToStore = (records, table, row, before, context) =>
  STORE[table]?.(records, row, before, context) ?? [write(table, row)];
