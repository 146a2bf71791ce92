import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { runCommand } from '../support/command.js';
import { openHarbor } from '../support/harbor.js';
import { assertAllStored, startWriting } from '../support/load.js';
import { scratchFolder, startServerProcess } from '../support/serverProcess.js';
import { assertRecoversFromRestore } from './restoreStory.js';

test('the server killed 20 times under load loses no acknowledged write', async (t) => {
  let server = await startServerProcess();
  t.after(() => server.stop());
  const { admin, stored } = await openHarbor(server);
  const acknowledged = [];
  for (let kills = 0; kills < 20; kills += 1) {
    const load = startWriting(admin, acknowledged);
    await load.after(30 + 7 * kills);
    await server.stop('SIGKILL');
    await load.stop();
    server = await startServerProcess(server.env);
  }
  assertAllStored(acknowledged, await stored('tenants'));
});

test('a backup made under load restores elsewhere, and a phone with an outbox converges', async (t) => {
  const file = join(scratchFolder(), 'desk.backup');
  // Shared, so that it is the restore and not a new secret that ends the sessions.
  const TOKEN_SECRET = 's'.repeat(32);
  await assertRecoversFromRestore(t, {
    settings: { TOKEN_SECRET },
    backUp: async (env) => assert.equal((await runCommand(['backup', file], env)).code, 0),
    restore: async (env) => {
      const elsewhere = { ...env, DATA_DIR: join(scratchFolder(), 'new') };
      assert.equal((await runCommand(['restore', file], elsewhere)).code, 0);
      return elsewhere;
    },
  });
});

test('backup and restore refuse whatever would lose data', async (t) => {
  const server = await startServerProcess();
  t.after(() => server.stop());
  const [file, junk, empty] = ['good', 'junk', 'empty'].map((name) => join(scratchFolder(), name));
  writeFileSync(junk, 'not a database, but long enough to be read as one');
  writeFileSync(empty, '');
  const says = async (...args) => (await runCommand(args, server.env)).output;

  assert.match(await says('backup', file), /Backed up/);
  assert.match(await says('backup', file), /exists already/);
  assert.match(await says('restore', file), /server is running/);
  await server.stop();
  for (const bad of [junk, empty, `${file}.missing`])
    assert.match(await says('restore', bad), /nothing was changed/);
  writeFileSync(join(server.env.DATA_DIR, 'desk.sqlite'), 'a database damaged beyond reading');
  assert.match(await says('restore', file), /Restored[^]*kept as/);
});
