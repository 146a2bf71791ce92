import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import closeWithGrace from 'close-with-grace';
import { createApp } from './app.js';
import { openDatabase } from './db/open.js';
import { requireSafeToServe, SetupError } from './settings.js';

const HOUSEKEEPING_MS = 60 * 60_000;

// Kept beside the database, never in it: a copy of the database must yield no token.
const keptSecret = (folder) => {
  const file = join(folder, 'token-secret');
  if (!existsSync(file)) {
    writeFileSync(file, randomBytes(32).toString('hex'), { flag: 'wx', mode: 0o600, flush: true });
  }
  return readFileSync(file, 'utf8');
};

export const serve = async (settings) => {
  requireSafeToServe(settings);
  const db = await openDatabase(settings);
  const secret = settings.TOKEN_SECRET ?? keptSecret(settings.DATA_DIR);
  const app = await createApp({ settings, db, secret });

  await app.listen({ port: settings.PORT, host: settings.HOST }).catch((error) => {
    throw new SetupError(`Cannot listen on HOST and PORT: ${error.message}`);
  });
  const keepHouse = () => app.keepHouse().catch((err) => app.log.error({ err }, 'purge failed'));
  let housekeeping = keepHouse();
  const timer = setInterval(() => (housekeeping = keepHouse()), HOUSEKEEPING_MS);

  closeWithGrace({ delay: 10_000, logger: app.log }, async ({ err }) => {
    if (err) app.log.error({ err }, 'stopping after a fault');
    clearInterval(timer);
    await Promise.all([app.close(), housekeeping]);
    await db.destroy();
  });

  console.log(`Furnished Rentals is running. Open ${app.publicUrl()}`);
  if (!settings.DATABASE_URL) console.log(`Data is kept in ${settings.DATA_DIR}`);
  if (!settings.SMTP_URL) console.log('Sign-in mail is printed here.');
  return app.publicUrl();
};
