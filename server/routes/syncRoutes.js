import { LIMITS } from '../../core/rules/limits.js';
import { requireOrganization } from '../../core/rules/membership.js';
import { parseOrRefuse } from '../../core/rules/refusal.js';
import { REQUESTS } from '../../core/rules/requests.js';

export const syncRoutes = (app, { pulls, pushes }) => {
  const forMembers = { preParsing: async ({ caller }) => requireOrganization(caller) };

  app.get('/sync', forMembers, async ({ query, caller }, reply) => {
    const page = await pulls.pageAsJson(caller, parseOrRefuse(REQUESTS.pull, query));
    return reply.type('application/json').send(page);
  });

  app.post('/sync/push', forMembers, async ({ body, caller }, reply) => {
    const [{ status, ...result }] = await pushes.push(caller, [body]);
    return reply.code(status).send(result);
  });

  const forBatches = { ...forMembers, bodyLimit: LIMITS.pushBytes };
  app.post('/sync/push-batch', forBatches, async ({ body, caller }) => ({
    results: await pushes.push(caller, parseOrRefuse(REQUESTS.batch, body).items),
  }));
};
