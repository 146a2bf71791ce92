import { readFileSync } from 'node:fs';
import compress from '@fastify/compress';
import Fastify from 'fastify';
import { LIMITS } from '../core/rules/limits.js';
import { authRoutes } from './routes/authRoutes.js';
import { answerErrors, safeError } from './routes/errors.js';
import { guard } from './routes/guard.js';
import { organizationRoutes } from './routes/organizationRoutes.js';
import { syncRoutes } from './routes/syncRoutes.js';
import { webRoutes } from './routes/webRoutes.js';
import { createDeletionService } from './services/deletionService.js';
import { createMailService } from './services/mailService.js';
import { createOrganizationService } from './services/organizationService.js';
import { createPasswordService } from './services/passwordService.js';
import { createPullService } from './services/pullService.js';
import { createPushService } from './services/pushService.js';
import { createSessionService } from './services/sessionService.js';
import { createSignInCodeService } from './services/signInCodeService.js';
import { createThrottleService } from './services/throttleService.js';
import { createTokenService } from './services/tokenService.js';

const SLOWEST_REQUEST_MS = 300_000;

/** The whole server, not yet listening. Tests pass their own clock and printer. */
export const createApp = async ({ settings, db, secret, now = Date.now, print = console.log }) => {
  const app = Fastify({
    https: settings.TLS_CERT_FILE && {
      cert: readFileSync(settings.TLS_CERT_FILE),
      key: readFileSync(settings.TLS_KEY_FILE),
    },
    trustProxy: settings.TRUST_PROXY ?? false,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: SLOWEST_REQUEST_MS,
    logger: { level: 'warn', serializers: { err: safeError } },
  });
  const publicUrl = () => settings.PUBLIC_URL ?? app.listeningOrigin;

  const base = { settings, db, now };
  const tokens = await createTokenService({ ...base, secret });
  const throttle = createThrottleService({ ...base, tokens });
  const mail = createMailService({ settings, publicUrl, print, log: app.log });
  const sessions = createSessionService({ ...base, tokens });
  const parts = { ...base, tokens, throttle, mail, sessions };
  const services = {
    ...parts,
    codes: createSignInCodeService(parts),
    passwords: createPasswordService(parts),
    organizations: createOrganizationService(parts),
    deletions: createDeletionService(base),
    pushes: createPushService(base),
    pulls: createPullService(base),
  };

  answerErrors(app);
  await guard(app, services);
  // The lightest gzip shrinks a page fivefold; heavier settings cost more time than they save.
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  for (const routes of [authRoutes, organizationRoutes, syncRoutes, webRoutes]) {
    await routes(app, services);
  }
  app.decorate('publicUrl', publicUrl);
  app.decorate('keepHouse', services.deletions.purge);
  return app;
};
