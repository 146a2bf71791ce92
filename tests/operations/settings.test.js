import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { openDatabase } from '../../server/db/open.js';
import { readSettings, requireSafeToServe } from '../../server/settings.js';
import { startServer } from '../support/backends.js';
import { runCommand } from '../support/command.js';
import { openHarbor } from '../support/harbor.js';
import { scratchFolder, startServerProcess } from '../support/serverProcess.js';

const PUBLIC = {
  HOST: '0.0.0.0',
  PUBLIC_URL: 'https://desk.example.com',
  SMTP_URL: 'smtp://127.0.0.1',
  TRUST_PROXY: '127.0.0.1',
};

test('a wrong or unsafe setting is named', () => {
  requireSafeToServe(readSettings(PUBLIC));
  for (const [environment, name] of [
    [{ PORT: 'eighty' }, 'PORT'],
    [{ ACCESS_TOKEN_SECONDS: '0' }, 'ACCESS_TOKEN_SECONDS'],
    [{ TOKEN_SECRET: 'short' }, 'TOKEN_SECRET'],
    [{ DATABASE_URL: 'mysql://x' }, 'DATABASE_URL'],
    [{ DATABASE_URL: 'postgres://127.0.0.1/desk' }, 'TOKEN_SECRET'],
    [{ PUBLIC_URL: 'desk.example.com' }, 'PUBLIC_URL'],
    [{ PUBLIC_URL: 'https://example.com/desk' }, 'PUBLIC_URL'],
    [{ TLS_CERT_FILE: '/no/such/file' }, 'TLS_CERT_FILE'],
    [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY'],
    [{ TRUST_PROXY: '127.0.0.1' }, 'SMTP_URL'],
    [{ ...PUBLIC, SMTP_URL: '' }, 'SMTP_URL'],
    [{ ...PUBLIC, PUBLIC_URL: 'http://desk.example.com' }, 'PUBLIC_URL'],
    [{ ...PUBLIC, TRUST_PROXY: '' }, 'TLS_CERT_FILE'],
  ]) {
    assert.throws(() => requireSafeToServe(readSettings(environment)), {
      message: new RegExp(`^${name} `),
    });
  }
});

test('the command explains itself, and its refusals', async () => {
  assert.match((await runCommand(['--help'])).output, /backup <file>[^]*SMTP_URL/);
  assert.match((await runCommand(['--version'])).output, /^\d+\.\d+\.\d+\n$/);
  assert.deepEqual(await runCommand([], { PORT: 'x' }), {
    code: 1,
    output: 'PORT must be a whole number from 0 to 65535.\n',
  });
});

test('data is private, logs are clean, and a restart keeps records and sessions', async () => {
  const server = await startServerProcess({ DATA_DIR: join(scratchFolder(), 'data') });
  const { admin, stored } = await openHarbor(server);
  const { DATA_DIR } = server.env;
  for (const name of ['.', ...readdirSync(DATA_DIR)])
    assert.equal(statSync(join(DATA_DIR, name)).mode & 0o077, 0, name);
  assert.match((await runCommand([], server.env)).output, /Cannot listen on HOST and PORT/);
  assert.equal(await server.stop(), 0);
  for (const secret of ['Diallo', admin.session.access_token, admin.session.refresh_token])
    assert.ok(!server.output().includes(secret));

  const again = await startServerProcess(server.env);
  const tenants = await stored('tenants').finally(again.stop);
  assert.equal(tenants[0].full_name, 'Céline Diallo');
});

test('every commit is synced to disk, and a newer database is refused unharmed', async () => {
  const env = { DATA_DIR: scratchFolder(), PORT: '0' };
  const db = await openDatabase(env);
  assert.deepEqual((await sql`pragma synchronous`.execute(db)).rows, [{ synchronous: 2 }]);
  await db.destroy();

  const file = join(env.DATA_DIR, 'desk.sqlite');
  new Sqlite(file).exec("insert into kysely_migration values ('999_future', '2099-01-01')").close();
  const before = readFileSync(file);
  const { code, output } = await runCommand([], env);
  assert.equal(code, 1);
  assert.match(output, /newer release/);
  assert.ok(readFileSync(file).equals(before));
});

test('/health fails when the database does', async () => {
  const server = await startServer();
  const health = async () => (await server.transport({ method: 'GET', path: '/health' })).status;
  assert.equal(await health(), 200);
  await server.db.destroy();
  assert.equal(await health(), 503);
  await server.app.close();
});
