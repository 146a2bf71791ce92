import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import pg from 'pg';
import { SetupError } from '../settings.js';
import { migrate } from './migrations.js';

const CACHED_SQL_CHARACTERS = 200_000;

export const databaseFile = (settings) => join(settings.DATA_DIR, 'desk.sqlite');

export const sqliteAt = (file) => {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // Without this, WAL mode acknowledges commits that a power cut would lose.
  database.pragma('synchronous = FULL');
  // A deleted tenant's details must not linger in free pages.
  database.pragma('secure_delete = ON');
  // A full batch fills the default 1,000 pages by itself, and would wait for a checkpoint each time.
  database.pragma('wal_autocheckpoint = 5000');

  // Kysely prepares each query afresh, which takes longer than running most of them.
  const statements = new LRUCache({
    max: 500,
    maxSize: CACHED_SQL_CHARACTERS,
    sizeCalculation: (statement, text) => text.length,
    memoMethod: (text) => database.prepare(text),
  });
  const cached = { prepare: (text) => statements.memo(text), close: () => database.close() };
  return new Kysely({ dialect: new SqliteDialect({ database: cached }) });
};

const postgresAt = (connectionString) => {
  // Every big integer here is a time in milliseconds or a count.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // A lost connection fails the query that is using it; unheard, it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
};

export const openDatabase = async (settings) => {
  let db;
  try {
    if (!settings.DATABASE_URL) mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
    db = settings.DATABASE_URL
      ? postgresAt(settings.DATABASE_URL)
      : sqliteAt(databaseFile(settings));
    return await migrate(db);
  } catch (error) {
    await db?.destroy();
    const setting = settings.DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR';
    throw new SetupError(`Cannot use the database in ${setting}: ${error.message || error.code}`);
  }
};
