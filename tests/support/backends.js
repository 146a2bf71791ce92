import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { createStandIn } from '../../core/standIn/standIn.js';
import { backendOf, injectInto } from '../../demo/apiUser.js';
import { createApp } from '../../server/app.js';
import { migrate } from '../../server/db/migrations.js';
import { openDatabase, sqliteAt } from '../../server/db/open.js';
import { readSettings } from '../../server/settings.js';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

/** The address of a new, empty database on the PostgreSQL server in TEST_DATABASE_URL. */
export const newPostgresDatabase = async () => {
  const { TEST_DATABASE_URL } = process.env;
  if (!TEST_DATABASE_URL) throw new Error('Set TEST_DATABASE_URL to a scratch PostgreSQL server.');
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(name, TEST_DATABASE_URL).href;
};

/** A clock that stands still until a test moves it, and a mailbox. */
const surroundings = () => {
  const time = { now: Date.parse('2027-06-15T12:00:00Z') };
  let mail = '';
  const KEPT = 20_000;
  return {
    time,
    now: () => time.now,
    print: (text) => (mail = `${mail.slice(-KEPT)}${text}\n`),
    readMail: () => mail,
  };
};

/** The real server in this process: on SQLite in memory, or on PostgreSQL if TEST_DATABASE_URL is set. */
export const startServer = async (environment) => {
  const { time, now, print, readMail } = surroundings();
  const DATABASE_URL = process.env.TEST_DATABASE_URL && (await newPostgresDatabase());
  const settings = readSettings({ PUBLIC_URL: 'http://localhost', DATABASE_URL, ...environment });
  const db = await (DATABASE_URL ? openDatabase(settings) : migrate(sqliteAt(':memory:')));
  const app = await createApp({ settings, db, secret: randomUUID(), now, print });
  const close = () => app.close().then(() => db.destroy());
  return { ...backendOf(injectInto(app), readMail), time, app, db, close };
};

export const startStandIn = async () => {
  const { time, now, print, readMail } = surroundings();
  const { transport, setTrouble } = createStandIn({ newId: randomUUID, now, print });
  return { ...backendOf(transport, readMail), time, setTrouble, close: async () => {} };
};

export const BACKENDS = { server: startServer, 'stand-in': startStandIn };

/** Every row of every table, as text. */
export const dumpOf = async (db) => {
  const tables = await db.introspection.getTables();
  return JSON.stringify(
    await Promise.all(tables.map(({ name }) => db.selectFrom(name).selectAll().execute())),
  );
};
