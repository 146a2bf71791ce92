import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { inProject } from '../../scripts/fingerprint.js';
import { openHarbor } from '../support/harbor.js';
import { scratchFolder, startServerProcess } from '../support/serverProcess.js';

test('the packed package installs in an empty folder, and serves the app and a booking', async (t) => {
  const folder = scratchFolder();
  const npm = (args, cwd) => execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: 'pipe' });
  const packed = npm(['pack', '--pack-destination', folder], inProject(''))
    .trim()
    .split('\n')
    .at(-1);
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(['install', `./${packed}`], folder);
  assert.deepEqual(
    ['react-native', 'expo', 'react'].filter((name) =>
      existsSync(join(folder, 'node_modules', name)),
    ),
    [],
  );

  const server = await startServerProcess({}, [
    join(folder, 'node_modules/.bin/furnished-rentals'),
  ]);
  t.after(() => server.stop());
  const get = (path) => fetch(server.origin + path).then((reply) => reply.text());
  const files = [...(await get('/sw.js')).matchAll(/url:"([^"]+)"/g)].map(([, path]) => path);
  assert.ok(files.some((path) => path.includes('Inter_400')));
  for (const path of files)
    assert.equal((await fetch(`${server.origin}/${path}`, { method: 'HEAD' })).status, 200, path);

  const { book } = await openHarbor(server);
  assert.equal((await book('2026-04-15', '2026-04-18')).state, 'booked');
});
