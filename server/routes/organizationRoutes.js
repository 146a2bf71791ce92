import { requireOrganization } from '../../core/rules/membership.js';
import { parseOrRefuse } from '../../core/rules/refusal.js';
import { REQUESTS } from '../../core/rules/requests.js';

export const organizationRoutes = (app, { organizations, deletions }) => {
  app.post('/organizations', async ({ body, caller }, reply) => {
    const created = await organizations.create(caller, parseOrRefuse(REQUESTS.organization, body));
    return reply.code(201).send(created);
  });

  app.post('/members/invite', async ({ body, caller }, reply) => {
    requireOrganization(caller);
    const invited = await organizations.invite(caller, parseOrRefuse(REQUESTS.invite, body));
    return reply.code(201).send(invited);
  });

  app.post('/members/accept', ({ body, caller }) =>
    organizations.accept(caller, parseOrRefuse(REQUESTS.accept, body).member_id),
  );

  app.post('/organization/deletion-request', async ({ body, caller }, reply) => {
    requireOrganization(caller);
    const { name } = parseOrRefuse(REQUESTS.organizationDeletion, body);
    await deletions.deleteOrganization(caller, name);
    return reply.code(202).send({});
  });

  app.post('/account/deletion-request', async ({ body, caller }, reply) => {
    await deletions.closeAccount(caller, parseOrRefuse(REQUESTS.address, body).email);
    return reply.code(202).send({});
  });
};
