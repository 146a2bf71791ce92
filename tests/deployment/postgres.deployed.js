import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { plusDays } from '../../core/rules/days.js';
import { ApiUser, upsert } from '../../demo/apiUser.js';
import { assertRecoversFromRestore } from '../operations/restoreStory.js';
import { newPostgresDatabase } from '../support/backends.js';
import { runCommand } from '../support/command.js';
import { openHarbor } from '../support/harbor.js';
import { assertAllStored, startWriting } from '../support/load.js';
import { scratchFolder, startServerProcess } from '../support/serverProcess.js';

const run = promisify(execFile);
const onNewDatabase = async () => ({
  DATABASE_URL: await newPostgresDatabase(),
  TOKEN_SECRET: 's'.repeat(32),
});

/** Two processes started together on an empty database, so that their migrations race. */
const startPair = async (t) => {
  const settings = await onNewDatabase();
  const servers = await Promise.all([startServerProcess(settings), startServerProcess(settings)]);
  t.after(() => Promise.all(servers.map((server) => server.stop())));
  const harbor = await openHarbor(servers[0]);
  const clients = servers.map((backend) =>
    Object.assign(new ApiUser(), { backend, session: harbor.admin.session }),
  );
  return { servers, clients, ...harbor };
};

test('20 clients racing through two processes make one booking, and a puller misses nothing', async (t) => {
  const { clients, booking, stored } = await startPair(t);
  const seen = new Set();
  let [cursor, racing] = [undefined, true];
  const pull = async (client) => {
    const page = await client.pull(cursor);
    cursor = page.cursor;
    for (const row of [...page.tables.stays, ...page.tables.tenants]) seen.add(row.id);
  };
  const pulling = (async () => {
    for (let turn = 0; racing; turn += 1) await pull(clients[turn % 2]);
  })();

  try {
    for (let night = 0; night < 30; night += 1) {
      const stay = booking(plusDays('2026-01-01', night), plusDays('2026-01-01', night + 1));
      const book = (_, index) =>
        clients[index % 2].post('/sync/push-batch', {
          items: [upsert('stays', stay), upsert('tenants', { full_name: 'In The Race' })],
        });
      const replies = await Promise.all(Array.from({ length: 20 }, book));
      assert.deepEqual(replies.map(({ body }) => body.results[0].status).sort(), [
        200,
        ...Array(19).fill(409),
      ]);
    }
  } finally {
    racing = false;
    await pulling;
  }
  await pull(clients[0]);
  assert.deepEqual([(await stored('stays')).length, seen.size], [30, 30 + 601]);
});

test('killing one process loses no acknowledged write', async (t) => {
  const { servers, clients, stored } = await startPair(t);
  const acknowledged = [];
  const [kept, doomed] = clients.map((client) => startWriting(client, acknowledged));
  await doomed.after(400);
  await servers[1].stop('SIGKILL');
  await kept.after(200);
  await Promise.all([kept.stop(), doomed.stop()]);
  assertAllStored(acknowledged, await stored('tenants'));
});

test('sign-in limits and token rotation hold across processes', async (t) => {
  const { clients, admin } = await startPair(t);
  const onBoth = (path, body) =>
    Promise.all(
      Array.from({ length: 20 }, (_, index) => clients[index % 2].send('POST', path, body)),
    );
  const guesses = await onBoth('/auth/sign-in', { email: 'awa@example.com', password: 'guess' });
  assert.equal(guesses.filter(({ status }) => status === 401).length, 10);
  const refreshes = await onBoth('/auth/refresh', admin.session);
  assert.deepEqual(
    [...new Set(refreshes.map(({ body }) => body.refresh_token?.split('.')[1]))],
    ['2'],
  );
});

test('pg_dump, pg_restore and after-restore bring a phone back', async (t) => {
  const file = join(scratchFolder(), 'desk.dump');
  await assertRecoversFromRestore(t, {
    settings: await onNewDatabase(),
    backUp: ({ DATABASE_URL }) =>
      run('pg_dump', ['--format=custom', `--file=${file}`, DATABASE_URL]),
    restore: async (env) => {
      const elsewhere = { ...env, ...(await onNewDatabase()) };
      await run('pg_restore', ['--single-transaction', `--dbname=${elsewhere.DATABASE_URL}`, file]);
      assert.equal((await runCommand(['after-restore'], elsewhere)).code, 0);
      return elsewhere;
    },
  });
});
