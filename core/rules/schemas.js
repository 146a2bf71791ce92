// The fields that a user may set on each table. Forms and the server check against the same ones.
import { z } from 'zod';
import { PAYMENT_EFFECTS } from './balances.js';
import { plusMonths } from './days.js';
import * as field from './fields.js';
import { LIMITS } from './limits.js';
import { ZERO } from './money.js';
import { invalidFields, parseOrRefuse } from './refusal.js';

const TENANT_NAME = `Enter a name of 2 to ${LIMITS.name} characters.`;
const archived = z.boolean('This must be true or false.').default(false);

export const role = field.oneOf(['admin', 'owner', 'manager']);
export const residenceIds = z
  .array(field.id(), 'This must be a list of residence ids.')
  .max(LIMITS.assignedResidences, `Assign ${LIMITS.assignedResidences} residences at most.`)
  .overwrite((ids) => [...new Set(ids)].sort())
  .default([]);

export const SCHEMAS = {
  residences: z.object({
    name: field.line(LIMITS.name, 'Enter a name.'),
    address: field.optionalLine(LIMITS.address),
    city: field.optionalLine(LIMITS.shortText),
    notes: field.notes,
    archived,
  }),
  units: z.object({
    residence_id: field.id('Choose a residence.'),
    label: field.line(LIMITS.shortText, 'Enter a label, like A1.'),
    type: field.oneOf(['studio', '1-bed', '2-bed', '3-bed+', 'other']).default('studio'),
    capacity: field.wholeNumber(1, 30).default(2),
    nightly_rate: field.optional(field.amount),
    monthly_rate: field.optional(field.amount),
    status: field.oneOf(['available', 'occupied', 'cleaning', 'maintenance']).default('available'),
    archived,
  }),
  tenants: z.object({
    full_name: field.line(LIMITS.name, TENANT_NAME).min(2, TENANT_NAME),
    phone: field.optionalLine(LIMITS.shortText),
    email: field.optional(field.email),
    nationality: field.optionalLine(LIMITS.shortText),
    id_doc_type: field.optionalLine(LIMITS.shortText),
    id_doc_number: field.optionalLine(LIMITS.shortText),
    notes: field.notes,
  }),
  stays: z
    .object({
      unit_id: field.id('Choose a unit.'),
      tenant_id: field.id('Choose a tenant.'),
      check_in_date: field.day,
      check_out_date: field.day,
      rate_kind: field.oneOf(['nightly', 'monthly']).default('nightly'),
      total: field.amount,
      deposit: field.amount.default(ZERO),
      channel: field.oneOf(['direct', 'agency', 'platform', 'other']).default('direct'),
      notes: field.notes,
      state: z.string().default('booked'),
      cancellation_fee: field.optional(field.amount),
      cancelled_on: field.optional(field.day),
    })
    .refine((stay) => stay.check_out_date > stay.check_in_date, {
      path: ['check_out_date'],
      error: 'Check-out must be at least one night after check-in.',
      when: ({ value }) =>
        [value.check_in_date, value.check_out_date].every((day) => day && typeof day === 'string'),
    }),
  log_entries: z.object({
    stay_id: field.id('Choose a stay.'),
    kind: field.oneOf(['check_in', 'check_out']),
    at: field.moment,
    meter_reading: field.optionalLine(LIMITS.shortText),
    keys: field.optional(field.wholeNumber(0, LIMITS.keys)),
    condition_notes: field.notes,
    damage_charge: field.optional(field.amount),
  }),
  payments: z.object({
    stay_id: field.id('Choose a stay.'),
    kind: field.oneOf(Object.keys(PAYMENT_EFFECTS)).default('payment'),
    amount: field.amount.refine((amount) => amount !== ZERO, 'Enter an amount above 0.'),
    paid_on: field.day,
    method: field.oneOf(['cash', 'transfer', 'card', 'other']).default('cash'),
    note: field.notes,
  }),
  members: z.object({ role, residence_ids: residenceIds, status: z.string() }),
};

export const TABLES = Object.keys(SCHEMAS);

const DATED_FIELDS = {
  stays: ['check_in_date', 'check_out_date', 'cancelled_on'],
  log_entries: ['at'],
  payments: ['paid_on'],
};

export const isPeriod = ({ from, to }, lastDay) =>
  [from, to].every((day) => field.day.safeParse(day).success) && from <= to && to <= lastDay;

export const areStayDates = ({ check_in_date: from, check_out_date: to }, lastDay) =>
  from !== to && isPeriod({ from, to }, lastDay);

export const lastAllowedDay = (today) => plusMonths(today, 12 * LIMITS.yearsAhead);

/** The clean fields of a record, or a refusal that names each field at fault. */
export const validateRecord = (table, input, lastDay) => {
  const record = parseOrRefuse(SCHEMAS[table], input);
  const tooFar = DATED_FIELDS[table]?.filter((name) => record[name]?.slice(0, 10) > lastDay);
  if (tooFar?.length) {
    const message = `Dates cannot be more than ${LIMITS.yearsAhead} years ahead.`;
    throw invalidFields(Object.fromEntries(tooFar.map((name) => [name, message])));
  }
  return record;
};
