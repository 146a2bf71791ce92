import { existsSync } from 'node:fs';
import { isIP } from 'node:net';
import envPaths from 'env-paths';
import { z } from 'zod';
import { isLoopback } from '../core/rules/addresses.js';

/** A fault that the operator can mend, shown without a stack trace. */
export class SetupError extends Error {}

const wholeNumber = (least, most) => {
  const message = `must be a whole number from ${least} to ${most}`;
  return z.coerce.number(message).int(message).min(least, message).max(most, message);
};
const address = (protocol, example) =>
  z.url({ protocol, abort: true, error: `must be an address like ${example}` });
const file = z.string().refine(existsSync, 'names a file that does not exist');

const ENVIRONMENT = z.object({
  PORT: wholeNumber(0, 65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(envPaths('furnished-rentals', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user@host/database')
    .optional(),
  PUBLIC_URL: address(/^https?$/, 'https://desk.example.com')
    .refine((url) => new URL(url).href === `${new URL(url).origin}/`, 'must have no path')
    .transform((url) => new URL(url).origin)
    .optional(),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: z.string().includes('@', 'must be an email address').optional(),
  TOKEN_SECRET: z.string().min(32, 'must have at least 32 characters').optional(),
  ACCESS_TOKEN_SECONDS: wholeNumber(1, 86_400).default(900),
  TLS_CERT_FILE: file.optional(),
  TLS_KEY_FILE: file.optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .refine(
      (list) => list.every((entry) => isIP(entry.replace(/\/\d+$/, ''))),
      'must list the addresses of your proxy, like 127.0.0.1',
    )
    .optional(),
});

const refuse = (problems) => {
  if (problems.length > 0) throw new SetupError(problems.join('\n'));
};

/** The settings by their variables' names, with `local`: whether only this machine can connect. */
export const readSettings = (environment) => {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = ENVIRONMENT.safeParse(Object.fromEntries(given));
  refuse(error?.issues.map((issue) => `${issue.path[0]} ${issue.message}.`) ?? []);
  const publicHost = data.PUBLIC_URL ? new URL(data.PUBLIC_URL).hostname : data.HOST;
  return { ...data, local: isLoopback(data.HOST) && isLoopback(publicHost) && !data.TRUST_PROXY };
};

/** Refuses settings that are each valid but together unsafe to serve with. */
export const requireSafeToServe = (settings) => {
  const reachable = !settings.local && !settings.demo;
  const why = 'when other machines can reach the server';
  refuse(
    [
      Boolean(settings.TLS_CERT_FILE) !== Boolean(settings.TLS_KEY_FILE) &&
        'TLS_CERT_FILE and TLS_KEY_FILE must be set together.',
      settings.DATABASE_URL &&
        !settings.TOKEN_SECRET &&
        'TOKEN_SECRET must be set with DATABASE_URL, to the same value in every process.',
      reachable && !settings.SMTP_URL && `SMTP_URL must be set ${why}.`,
      reachable &&
        !settings.PUBLIC_URL?.startsWith('https:') &&
        `PUBLIC_URL must be an https address ${why}.`,
      reachable &&
        !settings.TLS_CERT_FILE &&
        !settings.TRUST_PROXY &&
        `TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY, must be set ${why}.`,
    ].filter(Boolean),
  );
};
