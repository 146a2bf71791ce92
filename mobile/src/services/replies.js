// The shapes of the API's replies. Anything else did not come from our server.
import { z } from 'zod';

const text = z.string();
const maybe = text.nullable();
const money = text.regex(/^\d+\.\d\d$/);
const row = (shape) => z.object({ id: text, ...shape, updated_at: text });

const member = row({
  org_id: text,
  user_id: maybe,
  email: maybe,
  role: z.enum(['admin', 'owner', 'manager']),
  residence_ids: z.array(text),
  status: text,
});

const ROWS = {
  residences: row({
    org_id: text,
    name: text,
    address: maybe,
    city: maybe,
    notes: maybe,
    archived: z.boolean(),
  }),
  units: row({
    residence_id: text,
    label: text,
    type: text,
    capacity: z.number(),
    nightly_rate: money.nullable(),
    monthly_rate: money.nullable(),
    status: text,
    archived: z.boolean(),
  }),
  tenants: row({
    org_id: text,
    full_name: text,
    phone: maybe,
    email: maybe,
    nationality: maybe,
    id_doc_type: maybe,
    id_doc_number: maybe,
    notes: maybe,
    by_user: text,
  }),
  stays: row({
    unit_id: text,
    tenant_id: text,
    check_in_date: text,
    check_out_date: text,
    rate_kind: text,
    total: money,
    deposit: money,
    channel: text,
    notes: maybe,
    state: text,
    cancellation_fee: money.nullable(),
    cancelled_on: maybe,
  }),
  log_entries: row({
    stay_id: text,
    kind: text,
    at: text,
    meter_reading: maybe,
    keys: z.number().nullable(),
    condition_notes: maybe,
    damage_charge: money.nullable(),
    by_user: text,
  }),
  payments: row({
    stay_id: text,
    kind: text,
    amount: money,
    paid_on: text,
    method: text,
    note: maybe,
    by_user: text,
  }),
  members: member,
};

const byTable = (listOf) =>
  z.object(Object.fromEntries(Object.keys(ROWS).map((table) => [table, listOf(table).optional()])));

const organization = z.object({ id: text, name: text, currency: text, timezone: text });
const refusal = z.looseObject({ code: text, message: text });
const accepted = z.object({ record: z.object({ id: text }).nullable(), superseded: z.array(text) });

export const REPLIES = {
  refusal,
  accepted,
  session: z.object({
    access_token: text,
    refresh_token: text,
    user: z.object({ id: text, email: text }),
    has_password: z.boolean(),
    deleted_organization_ids: z.array(text).default([]),
    member: member.nullable(),
    organization: organization.nullable(),
    invitations: z.array(z.object({ member_id: text, organization_name: text, role: text })),
  }),
  mailSent: z.object({ delivery: z.enum(['mail', 'terminal']) }),
  member: z.object({ member }),
  batch: z.object({
    results: z.array(
      z.union([
        accepted.extend({ status: z.literal(200) }),
        refusal.extend({ status: z.number() }),
      ]),
    ),
  }),
  page: z.object({
    changes: byTable((table) => z.array(ROWS[table])),
    deleted: byTable(() => z.array(text)),
    since: text,
    view: text,
    reset: z.boolean(),
    more: z.boolean(),
  }),
};
