import { can } from '../rules/access.js';
import { PARENTS } from './relations.js';

const managerSees = (records, member, table, row) => {
  if (!row) return false;
  if (table === 'members') return true;
  if (table === 'residences') return member.residence_ids.includes(row.id);
  if (table === 'units') return member.residence_ids.includes(row.residence_id);
  if (table === 'tenants') {
    if (row.by_user === member.user_id) return true;
    const stays = records.where('stays', 'tenant_id', row.id);
    return stays.length === 0 || stays.some((stay) => managerSees(records, member, 'stays', stay));
  }
  const [field, parentTable] = PARENTS[table][0];
  return managerSees(records, member, parentTable, records.get(parentTable, row[field]));
};

export const maySee = (records, member, table, row) =>
  can(member, 'seeEverything') || managerSees(records, member, table, row);

export const publicMember = (row) => {
  const { id, org_id, user_id, email, role, residence_ids, status, updated_at } = row;
  return { id, org_id, user_id, email, role, residence_ids, status, updated_at };
};

export const publicOrganization = (row) => {
  const { id, name, currency, timezone, created_at, deletion_requested_at } = row;
  return { id, name, currency, timezone, created_at, deletion_requested_at };
};

export const membershipReply = (organization, member) => ({
  organization: organization && publicOrganization(organization),
  member: member && publicMember(member),
});

/** A row without the server's bookkeeping. A manager is not told where others work. */
export const publicRow = (member, table, row) => {
  if (table !== 'members') {
    const { stamps, ...record } = row;
    return record;
  }
  const hidden = !can(member, 'seeEverything') && row.id !== member.id;
  return publicMember(hidden ? { ...row, residence_ids: [] } : row);
};

/** The record as this member gets it, or null if it is gone or not theirs to see. */
export const recordFor = (records, member, table, id) => {
  const row = records.get(table, id);
  return row && maySee(records, member, table, row) ? publicRow(member, table, row) : null;
};

/** The members whose tables must be replaced after a write, as what they see changed wholesale. */
export const rescopedBy = (records, { table, id, row }) => {
  const before = records.get(table, id);
  if (!before || !row) return [];
  if (table === 'members') {
    const same = row.role === before.role && `${row.residence_ids}` === `${before.residence_ids}`;
    return same ? [] : [id];
  }
  if (table !== 'stays' || row.unit_id === before.unit_id) return [];
  return records
    .all('members')
    .filter((each) => maySee(records, each, table, row) !== maySee(records, each, table, before))
    .map((each) => each.id);
};
