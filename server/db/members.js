import { randomUUID } from 'node:crypto';
import { inChunks, takeNew } from './chunks.js';

export const MEMBER_COLUMNS = [
  'id',
  'org_id',
  'user_id',
  'email',
  'role',
  'residence_ids',
  'status',
  'invited_at',
  'updated_at',
  'view',
  'stamps',
  'stamp',
];

export const toMember = (row) => ({
  ...row,
  residence_ids: JSON.parse(row.residence_ids),
  stamps: JSON.parse(row.stamps),
});

/** Members whose columns equal those of `match`. */
export const findMembers = async (db, match) => {
  const rows = await db
    .selectFrom('members')
    .select(MEMBER_COLUMNS)
    .where((eb) => eb.and(match))
    .execute();
  return rows.map(toMember);
};

const toColumns = ({ row, stamp }) => ({
  ...Object.fromEntries(MEMBER_COLUMNS.map((column) => [column, row[column] ?? null])),
  residence_ids: JSON.stringify(row.residence_ids),
  stamps: row.stamps ? JSON.stringify(row.stamps) : null,
  view: row.view ?? randomUUID(),
  stamp,
});

export const writeMembers = (trx, writes) =>
  inChunks(writes, (chunk) =>
    trx
      .insertInto('members')
      .values(chunk.map(toColumns))
      .onConflict((conflict) => conflict.column('id').doUpdateSet(takeNew(MEMBER_COLUMNS))),
  );

/** Makes these members' phones replace their tables at the next pull. */
export const replaceViews = async (trx, memberIds) => {
  for (const id of memberIds) {
    await trx.updateTable('members').set({ view: randomUUID() }).where('id', '=', id).execute();
  }
};
