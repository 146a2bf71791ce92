import { parseOrRefuse } from '../../core/rules/refusal.js';
import { REQUESTS } from '../../core/rules/requests.js';
import { OPEN } from './guard.js';

export const authRoutes = (app, { codes, passwords, sessions, mail }) => {
  app.post('/auth/sign-in', OPEN, ({ body, ip }) =>
    passwords.signIn(parseOrRefuse(REQUESTS.signIn, body), ip),
  );

  app.post('/auth/magic-link', OPEN, async ({ body, ip }, reply) => {
    await codes.send(parseOrRefuse(REQUESTS.address, body).email, ip);
    return reply.code(202).send({ delivery: mail.delivery });
  });

  app.post('/auth/magic-link/redeem', OPEN, ({ body, ip }) =>
    body?.token === undefined
      ? codes.redeemCode(parseOrRefuse(REQUESTS.redeemCode, body), ip)
      : codes.redeemLink(parseOrRefuse(REQUESTS.redeemLink, body).token, ip),
  );

  app.post('/auth/refresh', OPEN, ({ body }) =>
    sessions.refresh(parseOrRefuse(REQUESTS.refresh, body).refresh_token),
  );

  app.post('/auth/sign-out', OPEN, async ({ body }, reply) => {
    await sessions.signOut(parseOrRefuse(REQUESTS.signOut, body));
    return reply.code(204).send();
  });

  app.post('/auth/password', async ({ body, caller }, reply) => {
    await passwords.set(caller, parseOrRefuse(REQUESTS.password, body));
    return reply.code(204).send();
  });
};
