import { copyFileSync, existsSync, mkdirSync, renameSync, rmSync, chmodSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { SetupError } from '../settings.js';
import { findMembers, replaceViews } from './members.js';
import { migrate } from './migrations.js';
import { databaseFile, openDatabase, sqliteAt } from './open.js';

const SQLITE_SUFFIXES = ['', '-wal', '-shm'];

const sqliteFileOf = (settings) => {
  if (settings.DATABASE_URL) {
    throw new SetupError('With DATABASE_URL, use pg_dump and pg_restore, then after-restore.');
  }
  return databaseFile(settings);
};

const withSqlite = async (file, work) => {
  const database = new Sqlite(file, { fileMustExist: true, timeout: 1000 });
  try {
    return await work(database);
  } finally {
    database.close();
  }
};

export const backUp = async (settings, file) => {
  const source = sqliteFileOf(settings);
  if (!existsSync(source)) throw new SetupError(`DATA_DIR has no database: ${source}`);
  if (existsSync(file)) throw new SetupError(`${file} exists already. Name a new file.`);
  // Renamed last, so that an interrupted backup is never taken for a whole one.
  const partial = `${file}.partial`;
  rmSync(partial, { force: true });
  await withSqlite(source, (database) => {
    database.pragma('synchronous = FULL');
    database.prepare('vacuum into ?').run(partial);
  }).catch((error) => {
    throw new SetupError(`The backup failed: ${error.message}`);
  });
  renameSync(partial, file);
};

/** Phones hold rows, cursors and tokens from a future that the database no longer has. */
const forgetPhones = async (db) => {
  await db.transaction().execute(async (trx) => {
    await trx.deleteFrom('sessions').where('ended', 'is', null).execute();
    await trx.deleteFrom('sign_in_codes').execute();
    const members = await findMembers(trx, {});
    await replaceViews(
      trx,
      members.map((member) => member.id),
    );
  });
};

const closing = (db, work) => work(db).finally(() => db.destroy());

export const afterRestore = async (settings) => closing(await openDatabase(settings), forgetPhones);

// A damaged database fails here in other ways, and is just what a restore is for.
const isInUse = (file) =>
  withSqlite(file, (database) => {
    database.pragma('locking_mode = EXCLUSIVE');
    database.exec('begin exclusive; commit');
    return false;
  }).catch((error) => error.code === 'SQLITE_BUSY');

const stage = async (file, staged) => {
  copyFileSync(file, staged);
  chmodSync(staged, 0o600);
  await withSqlite(staged, (database) => {
    database.prepare('select name from kysely_migration').get();
    if (database.pragma('integrity_check', { simple: true }) !== 'ok')
      throw new Error('it is damaged');
  });
  await closing(sqliteAt(staged), async (db) => forgetPhones(await migrate(db)));
};

/** Puts a backup in the database's place, and gives the name that the old database now has. */
export const restore = async (settings, file) => {
  const target = sqliteFileOf(settings);
  if (await isInUse(target)) throw new SetupError('The server is running. Stop it, then restore.');

  mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const staged = `${target}.restoring`;
  const unstage = () => SQLITE_SUFFIXES.forEach((end) => rmSync(staged + end, { force: true }));
  unstage();
  await stage(file, staged).catch((error) => {
    unstage();
    throw new SetupError(`Cannot restore ${file}, so nothing was changed: ${error.message}`);
  });

  const keptAs = `${target}.replaced-${Date.now()}`;
  const old = SQLITE_SUFFIXES.filter((end) => existsSync(target + end));
  for (const end of old) renameSync(target + end, keptAs + end);
  renameSync(staged, target);
  return old.length > 0 ? keptAs : null;
};
