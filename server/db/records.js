// The synced tables share one database table. A row's `data` is the record as the API gives it, or
// null for a tombstone; the other columns only find rows. So one index orders a pull across all
// tables, and a page is sent without being parsed.
import { sql } from 'kysely';
import { LIMITS } from '../../core/rules/limits.js';
import { PARENTS } from '../../core/sync/relations.js';
import { inChunks, takeNew } from './chunks.js';

/** A guest in house holds the unit whatever the dates say. */
const WHILE_IN_HOUSE = '9999-12-31';

const CHANGING_COLUMNS = ['stamp', 'parent_id', 'tenant_id', 'live_until', 'stamps', 'data'];

const liveUntil = (stay) => {
  if (stay.state === 'cancelled') return null;
  return stay.state === 'checked_in' ? WHILE_IN_HOUSE : stay.check_out_date;
};

const toColumns = (org_id, { table, id, row, stamp }) => {
  const { stamps, ...record } = row ?? {};
  // Rules look up a residence's units and a unit's stays; no others are found by their parent.
  const foundByParent = row && (table === 'units' || table === 'stays');
  return {
    org_id,
    table_name: table,
    id,
    stamp,
    parent_id: foundByParent ? row[PARENTS[table][0][0]] : null,
    tenant_id: record.tenant_id ?? null,
    live_until: row && table === 'stays' ? liveUntil(row) : null,
    stamps: row && JSON.stringify(stamps),
    data: row && JSON.stringify(record),
  };
};

export const writeRecords = (trx, orgId, writes) =>
  inChunks(writes, (chunk) =>
    trx
      .insertInto('records')
      .values(chunk.map((write) => toColumns(orgId, write)))
      .onConflict((conflict) =>
        conflict.columns(['org_id', 'table_name', 'id']).doUpdateSet(takeNew(CHANGING_COLUMNS)),
      ),
  );

/** Rows whose `column` has one of `values`, as writes for a RecordSet. */
export const findRecords = async (db, orgId, table, column, values, liveAfter) => {
  const found = await inChunks([...new Set(values)], (chunk) =>
    db
      .selectFrom('records')
      .select(['id', 'data', 'stamps'])
      .where('org_id', '=', orgId)
      .where('table_name', '=', table)
      .where(column, 'in', chunk)
      .$if(liveAfter !== undefined, (query) => query.where('live_until', '>', liveAfter)),
  );
  return found.map(({ id, data, stamps }) => {
    const row = JSON.parse(data);
    if (row) row.stamps = JSON.parse(stamps);
    return { table, id, row };
  });
};

const pageAfter = (db, orgId, stamp) =>
  db
    .selectFrom('records')
    .select(['table_name as table', 'id', 'stamp', 'data'])
    .where('org_id', '=', orgId)
    .where('stamp', '>', stamp)
    .orderBy('stamp')
    .limit(LIMITS.pageRows);

export const recordsAfter = (db, orgId, stamp) => pageAfter(db, orgId, stamp).execute();

/** The same page as one row: its size, its last stamp, and each table's records and tombstones joined by commas. */
export const joinedRecordsAfter = (db, orgId, stamp, tables) =>
  db
    .selectFrom(pageAfter(db, orgId, stamp).as('page'))
    .select([
      sql`count(*)`.as('count'),
      sql`max(stamp)`.as('stamp'),
      sql`string_agg("table" || ' ' || id, ',') filter (where data is null)`.as('tombstones'),
      ...tables.map((table) =>
        sql`string_agg(data, ',') filter (where "table" = ${sql.lit(table)})`.as(table),
      ),
    ])
    .executeTakeFirst();
