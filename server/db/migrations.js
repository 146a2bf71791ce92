import { Migrator, sql } from 'kysely';

// Times are milliseconds since 1970. The same statements run on SQLite and PostgreSQL.
// A released migration never changes: add another.
const STATEMENTS = {
  '001_first_release': [
    `create table users (
      id text primary key,
      email text not null unique,
      password_hash text
    )`,
    `create table sessions (
      id text primary key,
      user_id text references users on delete set null,
      generation integer not null,
      created_at bigint not null,
      refreshed_at bigint not null,
      proved_at bigint,
      ended text
    )`,
    'create index sessions_by_user on sessions (user_id)',
    `create table sign_in_codes (
      email text primary key,
      link_hash text not null unique,
      code_hash text not null,
      tries integer not null,
      expires_at bigint not null
    )`,
    `create table attempts (
      key text primary key,
      count integer not null,
      expires_at bigint not null
    )`,
    `create table organizations (
      id text primary key,
      name text not null,
      currency text not null,
      timezone text not null,
      created_at text not null,
      deletion_requested_at text,
      last_stamp bigint not null
    )`,
    `create table members (
      id text primary key,
      org_id text not null references organizations on delete cascade,
      user_id text,
      email text,
      role text not null,
      residence_ids text not null,
      status text not null,
      invited_at bigint,
      updated_at text not null,
      view text not null,
      stamps text,
      stamp bigint not null,
      unique (org_id, email)
    )`,
    "create unique index one_organization_per_user on members (user_id) where status = 'active'",
    'create index members_by_email on members (email)',
    `create table records (
      org_id text not null references organizations on delete cascade,
      table_name text not null,
      id text not null,
      stamp bigint not null,
      parent_id text,
      tenant_id text,
      live_until text,
      stamps text,
      data text,
      primary key (org_id, table_name, id)
    )`,
    'create index records_by_stamp on records (org_id, stamp)',
    `create index records_by_parent on records (org_id, table_name, parent_id, live_until)
      where parent_id is not null`,
    `create index stays_by_tenant on records (org_id, table_name, tenant_id)
      where tenant_id is not null`,
    `create table receipts (
      org_id text not null references organizations on delete cascade,
      user_id text not null,
      mutation_id text not null,
      outcome text not null,
      primary key (org_id, user_id, mutation_id)
    )`,
  ],
};

const migrationOf = (statements) => {
  const run = async (db) => {
    for (const statement of statements) await sql.raw(statement).execute(db);
  };
  // Kysely opens the transaction itself on PostgreSQL only.
  return { up: (db) => (db.isTransaction ? run(db) : db.transaction().execute(run)) };
};

const getMigrations = async () =>
  Object.fromEntries(Object.entries(STATEMENTS).map(([name, list]) => [name, migrationOf(list)]));

export const migrate = async (db) => {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new Error('it was written by a newer release. Upgrade furnished-rentals to open it.');
  }
  if (error) throw error;
  return db;
};
