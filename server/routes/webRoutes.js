import { createReadStream, existsSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import serveFiles from '@fastify/static';
import { Refusal } from '../../core/rules/refusal.js';
import { OPEN } from './guard.js';

const WEB_BUILD = fileURLToPath(new URL('../../web', import.meta.url));
const PAGE = join(WEB_BUILD, 'index.html');

export const webRoutes = async (app, { db }) => {
  app.get('/health', OPEN, async () => {
    try {
      await db.selectFrom('organizations').select('id').limit(1).execute();
    } catch {
      throw new Refusal('unavailable', 'The database is not answering.');
    }
    return { status: 'ok' };
  });

  const built = existsSync(PAGE);
  if (built) {
    await app.register(async (files) => {
      files.addHook('onRoute', (route) => {
        route.config = { ...route.config, ...OPEN.config };
      });
      await files.register(serveFiles, { root: WEB_BUILD });
    });
  }

  // The app has its own addresses, like /stays/<id>, which all load the same page.
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (built && wantsPage) return reply.type('text/html').send(createReadStream(PAGE));
    throw new Refusal('not_found', 'There is no such call.');
  });
};
