#!/usr/bin/env node
import { createRequire } from 'node:module';
import { Command } from 'commander';
import { afterRestore, backUp, restore } from './db/backup.js';
import { serve } from './serve.js';
import { readSettings, SetupError } from './settings.js';

const { version, description } = createRequire(import.meta.url)('../package.json');

const SETTINGS_HELP = `
Settings are environment variables:
  PORT, HOST                   where to listen (3000, 127.0.0.1)
  DATA_DIR                     folder of the SQLite database and the token secret
  DATABASE_URL                 use PostgreSQL instead; needs TOKEN_SECRET
  PUBLIC_URL                   the https address that users open
  SMTP_URL, MAIL_FROM          your mail server, and the sender of sign-in mail
  TLS_CERT_FILE, TLS_KEY_FILE  serve TLS directly, or
  TRUST_PROXY                  the addresses of the proxy that serves it
  TOKEN_SECRET                 signs tokens; made once and kept in DATA_DIR if not set
  ACCESS_TOKEN_SECONDS         life of an access token (900)`;

// Whatever the server writes holds tenants' details, so only its owner may read it.
process.umask(0o077);

const settings = () => readSettings(process.env);
const program = new Command('furnished-rentals')
  .description(description)
  .version(version)
  .addHelpText('after', SETTINGS_HELP);

program
  .command('serve', { isDefault: true })
  .description('serve the API and the web app (the default)')
  .action(() => serve(settings()));

program
  .command('backup <file>')
  .description('copy the SQLite database to a new file; safe while serving')
  .action(async (file) => {
    await backUp(settings(), file);
    console.log(`Backed up to ${file}`);
  });

program
  .command('restore <file>')
  .description('replace the SQLite database with a backup; stop the server first')
  .action(async (file) => {
    const keptAs = await restore(settings(), file);
    console.log(`Restored ${file}. Everyone must sign in again.`);
    if (keptAs) console.log(`The database that it replaced is kept as ${keptAs}`);
  });

program
  .command('after-restore')
  .description('after restoring PostgreSQL with its own tools: end sessions, make phones reload')
  .action(async () => {
    await afterRestore(settings());
    console.log('Sessions are ended and phones will reload. Everyone must sign in again.');
  });

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  program.error(error.message);
}
