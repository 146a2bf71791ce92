// What every request passes before its body is read.
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { LIMITS } from '../../core/rules/limits.js';
import { Refusal } from '../../core/rules/refusal.js';
import { tooMany } from '../services/throttleService.js';

const FORWARDING_HEADERS = ['forwarded', 'x-forwarded-for', 'x-forwarded-host', 'x-real-ip'];
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Route options for a call that needs no access token. Every other route needs one. */
export const OPEN = { config: { open: true } };

const transportProblem = (request, settings) => {
  if (settings.demo) return null;
  if (settings.local) {
    const forwarded = FORWARDING_HEADERS.some((name) => name in request.headers);
    return forwarded && 'This server is set up for one machine. To use a proxy, set TRUST_PROXY.';
  }
  const exempt = request.routeOptions.url === '/health';
  return request.protocol !== 'https' && !exempt && 'This server answers over https only.';
};

export const guard = async (app, { settings, tokens, sessions }) => {
  const plainHttp = settings.local || settings.demo;
  await app.register(helmet, {
    strictTransportSecurity: !plainHttp,
    contentSecurityPolicy: {
      directives: {
        'font-src': ["'self'"],
        'style-src': ["'self'", "'unsafe-inline'"],
        'upgrade-insecure-requests': null,
      },
    },
  });
  // Lets Expo's development server, on another port, call a local API.
  if (settings.local) await app.register(cors, { origin: LOOPBACK_ORIGIN });

  await app.register(rateLimit, { global: false });
  const countRequest = app.createRateLimit({
    max: LIMITS.requestsPerMinute,
    timeWindow: 60_000,
    keyGenerator: (request) => request.claims?.sub ?? request.ip,
  });

  app.decorateRequest('claims', null);
  app.decorateRequest('caller', null);
  app.addHook('onRequest', async (request, reply) => {
    reply.header('Cache-Control', 'no-store');
    const problem = transportProblem(request, settings);
    if (problem) throw new Refusal('insecure', problem);

    const open = request.is404 || request.routeOptions.config.open;
    if (!open) request.claims = await tokens.readAccessToken(request.headers.authorization);
    const rate = await countRequest(request);
    if (rate.isExceeded) throw tooMany(rate.ttl);
    if (!open) request.caller = await sessions.callerOf(request.claims);
  });
};
