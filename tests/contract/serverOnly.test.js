// What the real server adds to the contract: limits, secrecy at rest, and the purge.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '../../core/rules/limits.js';
import { ApiUser, removal, signInMailIn } from '../../demo/apiUser.js';
import { DAY, dumpOf, MINUTE, startServer } from '../support/backends.js';
import { openHarbor } from '../support/harbor.js';
import { answered, refused } from './eachBackend.js';

const PASSWORD = 'a lantern on the quay';

const withHarbor = (title, check) =>
  test(title, async (t) => {
    const server = await startServer();
    t.after(server.close);
    const harbor = await openHarbor(server);
    const post = (path, body) => server.transport({ method: 'POST', path, body });
    await check({ server, post, email: harbor.admin.session.user.email, ...harbor });
  });

withHarbor(
  'guessing a password is slowed, and a code gets the owner back in',
  async ({ server, post, admin, email }) => {
    await admin.setPassword(PASSWORD);
    const signIn = (password) => post('/auth/sign-in', { email, password });
    const guesses = await Promise.all(
      Array.from({ length: 25 }, (_, index) => signIn(`guess ${index}`)),
    );
    assert.equal(guesses.filter(({ status }) => status === 401).length, 10);
    const blocked = await signIn(PASSWORD);
    assert.deepEqual([blocked.status, blocked.headers['retry-after']], [429, '900']);
    await ApiUser.signUp(server, email);
    await answered(signIn(PASSWORD));
  },
);

withHarbor('a mailbox cannot be flooded', async ({ server, post }) => {
  const ask = () => post('/auth/magic-link', { email: 'awa@example.com' });
  for (let count = 0; count < 5; count += 1) await answered(ask(), 202);
  await refused(ask(), '429 too_many');
  server.time.now += 15 * MINUTE;
  await answered(ask(), 202);
});

withHarbor('one client may sign in all day, but not guess all day', async ({ server, post }) => {
  for (let count = 0; count < 210; count += 1)
    await ApiUser.signUp(server, `guest${count % 7}@example.com`);
  const guess = (index) =>
    post('/auth/magic-link/redeem', { email: `other${index}@example.com`, code: '12345678' });
  for (let count = 0; count < 200; count += 1) await refused(guess(count), '401 wrong_code');
  await refused(guess(200), '429 too_many');
});

withHarbor(
  'a stranger who uses up every limit cannot lock an owner out',
  async ({ server, post, email }) => {
    for (let count = 0; count < 12; count += 1) {
      await post('/auth/magic-link', { email });
      await post('/auth/sign-in', { email, password: 'a guess' });
      await post('/auth/magic-link/redeem', { email, code: '00000000' });
    }
    await answered(
      post('/auth/magic-link/redeem', { token: signInMailIn(server.readMail(), email).token }),
    );
  },
);

withHarbor('common passwords are refused', async ({ admin, email }) => {
  for (const password of [
    'passwordpassword',
    '123456789012345',
    'aaaaaaaaaaaaaaaa',
    'qwertyuiopasdfgh',
    email,
  ]) {
    assert.match(
      (await refused(admin.post('/auth/password', { password }), '422 invalid')).fields.password,
      /common/,
    );
  }
});

withHarbor(
  'the database holds no password, code, link or token',
  async ({ server, admin, email }) => {
    await admin.setPassword(PASSWORD);
    const { code, token } = await server.codeFor(email);
    const dump = await dumpOf(server.db);
    assert.match(dump, /\$argon2id\$v=19\$m=19456,t=2/);
    for (const secret of [
      PASSWORD,
      `"${code}"`,
      token,
      admin.session.refresh_token,
      admin.session.access_token,
    ]) {
      assert.ok(!dump.includes(secret.split('.').at(-1)), secret);
    }
  },
);

withHarbor('an oversized or unreadable body is refused', async ({ server, post, admin }) => {
  await refused(post('/auth/sign-in', { email: 'x'.repeat(LIMITS.bodyBytes) }), '413 too_large');
  await refused(
    admin.post('/sync/push-batch', { items: ['x'.repeat(LIMITS.pushBytes)] }),
    '413 too_large',
  );
  for (const payload of ['{', '[]', 'null', '{"__proto__":{"a":1}}']) {
    const reply = await server.app.inject({
      method: 'POST',
      url: '/auth/sign-in',
      payload,
      headers: { 'content-type': 'application/json' },
    });
    assert.deepEqual([reply.statusCode, reply.json().code], [422, 'invalid']);
  }
});

withHarbor(
  'past the request rate an address is refused, and a signed-in user is not',
  async ({ server, admin }) => {
    const knock = () => server.transport({ method: 'GET', path: '/sync' });
    for (let count = 0; count < LIMITS.requestsPerMinute; count += 1) await knock();
    assert.ok((await refused(knock(), '429 too_many')).retry_after > 0);
    await answered(admin.send('GET', '/sync'));
  },
);

withHarbor('a local server refuses forwarded requests', async ({ server }) => {
  const reply = await server.app.inject({
    url: '/health',
    headers: { 'x-forwarded-for': '127.0.0.2' },
  });
  assert.match(reply.json().message, /TRUST_PROXY/);
});

withHarbor('a deleted tenant’s details are in no table', async ({ server, admin }) => {
  const tenant = await admin.add('tenants', {
    full_name: 'Zéphyrine Quist',
    id_doc_number: 'ZQ-90210',
  });
  assert.match(await dumpOf(server.db), /Quist/);
  await answered(admin.push(removal('tenants', tenant.id)));
  assert.doesNotMatch(await dumpOf(server.db), /Quist|ZQ-90210/);
});

withHarbor(
  'the purge leaves nothing of an organization, and all of its neighbour',
  async ({ server, post, admin, email, book, tenant }) => {
    const neighbour = await openHarbor(server, { name: 'Next Door' });
    const owner = await admin.bringIn('owner@example.com', 'owner');
    await admin.bringIn('moves-on@example.com', 'manager');
    const stay = await book('2027-04-15', '2027-04-18');
    const gone = await admin.add('tenants', { full_name: 'Gone Before' });
    await admin.push(removal('tenants', gone.id));
    await answered(admin.post('/organization/deletion-request', { name: 'Harbor Rentals' }), 202);
    const mover = await neighbour.admin.bringIn('moves-on@example.com', 'owner');
    const before = await neighbour.admin.pull();

    server.time.now += 30 * DAY;
    await Promise.all([server.app.keepHouse(), server.app.keepHouse()]);

    const dump = await dumpOf(server.db);
    const { organization, user } = admin.session;
    for (const trace of [
      organization.id,
      organization.name,
      user.id,
      email,
      'owner@example.com',
      stay.id,
      tenant.id,
      gone.id,
    ]) {
      assert.ok(!dump.includes(trace), trace);
    }
    assert.deepEqual(await neighbour.admin.pull(), before);
    assert.deepEqual((await mover.pull()).tables, before.tables);
    await refused(
      post('/auth/refresh', { refresh_token: owner.session.refresh_token }),
      '401 organization_deleted',
    );
  },
);
