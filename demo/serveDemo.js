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

const DATA_DIR = inProject('demo-data');

const makeUp = async () => {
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
};

/**
 * Serves a made-up organization, made anew each day so that it fits today, and gives its address.
 * It takes no other setting than these: the demo must never reach a real database or mailbox.
 */
export const serveDemo = async ({ HOST, PORT = '3001' }) => {
  const stamp = `${DATA_DIR}/made-on`;
  const today = dayIn(Date.now(), DEMO_ZONE);
  if (!holds(stamp, today)) {
    await makeUp();
    writeFileSync(stamp, today);
  }
  const address = await serve({ ...readSettings({ HOST, PORT, DATA_DIR }), demo: true });
  console.log(`
Sign in with the password "${DEMO_PASSWORD}" as
  admin@example.com     the administrator
  owner@example.com     an owner
  manager@example.com   the manager of Harbor View`);
  return address;
};
