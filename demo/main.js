// Serves a made-up organization from its own folder, made anew each day so that it fits today.
import { randomUUID } from 'node:crypto';
import { rmSync, writeFileSync } from 'node:fs';
import { dayIn } from '../core/rules/zones.js';
import { holds, inProject } from '../scripts/fingerprint.js';
import { createApp } from '../server/app.js';
import { openDatabase } from '../server/db/open.js';
import { serve } from '../server/serve.js';
import { readSettings } from '../server/settings.js';
import { backendOf, injectInto } from './apiUser.js';
import { DEMO_PASSWORD, DEMO_ZONE, seedOrganization } from './seed.js';

process.umask(0o077);

// Only these are taken from the environment: the demo must never reach a real database or mailbox.
const { PORT = '3001', HOST, PUBLIC_URL } = process.env;
const DATA_DIR = inProject('demo-data');
const stamp = `${DATA_DIR}/made-on`;
const today = dayIn(Date.now(), DEMO_ZONE);

if (!holds(stamp, today)) {
  console.log('Making up two years of stays…');
  rmSync(DATA_DIR, { recursive: true, force: true });
  const settings = readSettings({ DATA_DIR, PUBLIC_URL: 'http://localhost' });
  const db = await openDatabase(settings);
  let mail = '';
  const app = await createApp({
    settings,
    db,
    secret: randomUUID(),
    print: (text) => (mail += text),
  });
  await seedOrganization(backendOf(injectInto(app), () => mail));
  await app.close();
  await db.destroy();
  writeFileSync(stamp, today);
}

await serve({ ...readSettings({ PORT, HOST, PUBLIC_URL, DATA_DIR }), demo: true });
console.log(`
Sign in with the password "${DEMO_PASSWORD}" as
  admin@example.com     the administrator
  owner@example.com     an owner
  manager@example.com   the manager of Harbor View`);
