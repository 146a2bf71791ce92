const ROLES_BY_RIGHT = {
  seeEverything: ['admin', 'owner'],
  editProperty: ['admin', 'owner'],
  deleteHistory: ['admin', 'owner'],
  administer: ['admin'],
};

export const can = (member, right) => ROLES_BY_RIGHT[right].includes(member.role);

const RIGHT_TO_DELETE = {
  residences: 'editProperty',
  units: 'editProperty',
  payments: 'deleteHistory',
  log_entries: 'deleteHistory',
};

export const mayDelete = (member, table) =>
  table === 'tenants' || (table in RIGHT_TO_DELETE && can(member, RIGHT_TO_DELETE[table]));

/** Whether the role allows setting these fields. `before` is undefined for a new record. */
export const mayWrite = (member, table, before, fields) => {
  if (table === 'members') return can(member, 'administer') && before !== undefined;
  if (table !== 'residences' && table !== 'units') return true;
  if (can(member, 'editProperty')) return true;
  return (
    table === 'units' &&
    before !== undefined &&
    Object.keys(fields).every((field) => field === 'status' || fields[field] === before[field])
  );
};

export const isLastAdministrator = (members, member) => {
  const administrators = members.filter(
    (each) => each.status === 'active' && each.role === 'admin',
  );
  return administrators.length === 1 && administrators[0].id === member.id;
};

export const LAST_ADMINISTRATOR =
  'The organization needs an administrator. Make another member administrator first.';
