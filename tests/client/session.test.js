import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import { ApiUser, upsert } from '../../demo/apiUser.js';
import { DAY, MINUTE } from '../support/backends.js';
import { noAnswer, TestPhone } from '../support/TestPhone.js';
import { titlesOf, withPhone } from './withPhone.js';

const expireTokens = (server) => (server.time.now += 16 * MINUTE);
const revoke = (server, phone) =>
  server.transport({
    method: 'POST',
    path: '/auth/sign-out',
    body: { refresh_token: phone.state.session.refresh_token },
  });
const onPath = (path, meddle) => (request, deliver) =>
  request.path === path ? meddle(deliver) : deliver();

withPhone(
  'a token that expires in mid-form is renewed unnoticed',
  async ({ server, phone, stay, stored }) => {
    const { desk } = phone.state;
    expireTokens(server);
    await phone.pay(stay.id, '100');
    await phone.sync();
    assert.equal((await stored('payments')).length, 1);
    assert.deepEqual([phone.state.desk, phone.syncStatus.offline, phone.toasts], [desk, false, []]);
  },
);

withPhone(
  'an outbox waits through another user’s turn, and arrives once as its own',
  async ({ server, admin, phone, stay, stored }) => {
    const { email, id } = admin.session.user;
    const other = await admin.bringIn('b@example.com', 'owner');
    await phone.pay(stay.id, '100');
    await revoke(server, phone);
    await phone.sync();
    assert.deepEqual(
      [phone.state.status, phone.state.ended, phone.state.waiting],
      ['signedOut', { code: 'expired', email }, [{ email, count: 1 }]],
    );
    assert.deepEqual([phone.storage.keys('tables'), phone.storage.keys('session')], [[], []]);

    await phone.signIn(other);
    assert.deepEqual(
      [phone.view.shown.all('payments'), phone.view.waiting, phone.state.stranded],
      [[], [], []],
    );
    await phone.pay(stay.id, '7');
    assert.deepEqual(await phone.account.sendBeforeSignOut(), { unsent: 0, offline: false });
    await phone.account.signOut();
    await phone.start();
    assert.deepEqual(phone.state.waiting, [{ email, count: 1 }]);

    await phone.signIn(admin);
    assert.deepEqual(
      (await stored('payments')).map((row) => [row.amount, row.by_user]),
      [
        ['7.00', other.session.user.id],
        ['100.00', id],
      ],
    );
    assert.deepEqual(phone.storage.keys('outbox'), []);
  },
);

withPhone(
  'the app starts offline with an expired token, and the desk works',
  async ({ server, phone, stay }) => {
    expireTokens(server);
    phone.offline = true;
    await phone.start();
    await phone.save('log_entries', {
      stay_id: stay.id,
      kind: 'check_in',
      at: '2027-06-15T12:00:00Z',
    });
    await phone.sync();
    assert.deepEqual(
      [
        phone.view.shown.get('stays', stay.id).state,
        phone.view.marks.get(stay.id),
        phone.syncStatus.offline,
      ],
      ['checked_in', 'pending', true],
    );
    assert.deepEqual(await phone.account.sendBeforeSignOut(), { unsent: 1, offline: true });
  },
);

withPhone('a link stays usable however often it is opened', async ({ server, admin, phone }) => {
  const { token } = await server.codeFor(admin.session.user.email);
  for (const time of [1, 2])
    await server.app.inject({
      url: `/link?${time}#token=${token}`,
      headers: { accept: 'text/html' },
    });
  await phone.account.signOut();
  await phone.account.redeemLink(token);
  assert.equal(phone.state.status, 'signedIn');
});

withPhone('20 calls that meet a 401 together share one refresh', async ({ server, phone }) => {
  expireTokens(server);
  await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      phone.account.invite({ email: `m${index}@example.com`, role: 'owner' }),
    ),
  );
  assert.deepEqual(
    [phone.callsTo('/auth/refresh').length, phone.callsTo('/members/invite').length],
    [1, 40],
  );
});

withPhone(
  'a call that is refused again after a refresh is not tried a third time',
  async ({ phone }) => {
    phone.requests = [];
    phone.meddle = onPath('/sync', () => ({
      status: 401,
      body: { code: 'expired', message: 'No.' },
    }));
    await phone.sync();
    assert.deepEqual(
      phone.requests.map(({ path }) => path),
      ['/sync', '/auth/refresh', '/sync'],
    );
    assert.equal(phone.state.status, 'signedIn');
  },
);

const BAD_REFRESHES = {
  'a lost reply': (deliver) => deliver().then(noAnswer),
  'a timeout': () => Promise.reject(Object.assign(new Error('timeout'), { code: 'ECONNABORTED' })),
  'a 500': () => ({ status: 500, body: { code: 'internal', message: 'Broken.' } }),
  'a 429': () => ({ status: 429, body: { code: 'too_many', message: 'Wait.' } }),
  'a portal’s HTML 401': () => ({ status: 401, body: '<html>Hotel Wi-Fi</html>' }),
  'a portal’s JSON 401': () => ({
    status: 401,
    body: { code: 'login_required', message: 'Pay first.' },
  }),
  'a portal’s 200': () => ({ status: 200, body: '<html>Welcome</html>' }),
};

for (const [trouble, meddle] of Object.entries(BAD_REFRESHES)) {
  withPhone(`${trouble} to a refresh signs nobody out`, async ({ server, phone }) => {
    expireTokens(server);
    phone.meddle = onPath('/auth/refresh', meddle);
    for (let tries = 0; tries < 3; tries += 1) await phone.sync();
    assert.deepEqual([phone.state.status, phone.syncStatus.offline], ['signedIn', true]);
    phone.meddle = null;
    await phone.sync();
    assert.deepEqual([phone.state.status, phone.syncStatus.offline], ['signedIn', false]);
  });
}

withPhone(
  'a kill or a full device before the new token is stored signs nobody out',
  async ({ server, phone }) => {
    expireTokens(server);
    phone.life.writesLeft = 0;
    await Promise.race([phone.sync(), phone.life.ended]);
    await phone.start();
    phone.storage.full = true;
    for (let refreshes = 0; refreshes < 3; refreshes += 1) {
      expireTokens(server);
      await phone.sync();
    }
    phone.storage.full = false;
    await phone.start();
    await phone.sync();
    assert.deepEqual([phone.state.status, phone.syncStatus.offline], ['signedIn', false]);
  },
);

for (const path of ['/sync', '/sync/push', '/auth/refresh']) {
  withPhone(
    `a slow ${path} that lands after a switch of user changes nothing`,
    async ({ server, admin, phone, stay, addAnnex }) => {
      const manager = await admin.bringIn('b@example.com', 'manager', [
        (await addAnnex()).residence.id,
      ]);
      await phone.pay(stay.id, '100');
      expireTokens(server);
      let syncing;
      const release = await new Promise((held) => {
        phone.meddle = onPath(path, async (deliver) => {
          const reply = await deliver();
          if (reply.status === 200) await new Promise(held);
          return reply;
        });
        syncing = phone.sync();
      });
      phone.meddle = null;
      await phone.account.signOut();
      await phone.signIn(manager);

      const snapshot = () => [
        phone.state,
        phone.view,
        phone.storage.text(),
        phone.toasts.length,
        phone.requests.length,
      ];
      const before = snapshot();
      release();
      await syncing;
      await setImmediate();
      assert.deepEqual(snapshot(), before);
      assert.deepEqual(phone.view.shown.all('stays'), []);
    },
  );
}

withPhone(
  'a removed member sees their unsent changes, and can discard them',
  async ({ server, admin, stay, stored }) => {
    const owner = await admin.bringIn('owner@example.com', 'owner');
    const phone = await TestPhone.signedIn(server, owner);
    await phone.pay(stay.id, '100');
    await admin.push(upsert('members', { status: 'removed' }, owner.session.member.id));
    await phone.sync();
    assert.equal(phone.state.ended.code, 'removed');

    await phone.signIn(owner);
    const [outbox] = phone.state.stranded;
    assert.deepEqual(
      [phone.state.desk, outbox.organizationName, titlesOf(outbox.items)],
      [null, 'Harbor Rentals', ['Payment of 100.00 for A1']],
    );
    await phone.sessions.discardStranded(outbox);
    assert.deepEqual(
      [phone.state.stranded, phone.storage.keys('outbox'), await stored('payments')],
      [[], [], []],
    );
  },
);

withPhone(
  'a deleted organization is wiped from the phone, with every user’s outbox',
  async ({ admin, phone, stay }) => {
    const owner = await admin.bringIn('owner@example.com', 'owner');
    await phone.pay(stay.id, '1');
    await phone.signIn(owner);
    await phone.pay(stay.id, '2');
    await admin.post('/organization/deletion-request', { name: 'Harbor Rentals' });
    await phone.sync();
    assert.deepEqual(
      [phone.state.ended.code, phone.storage.keys('').sort()],
      ['organization_deleted', ['ended', 'format']],
    );
  },
);

withPhone(
  'an account is not deleted while it has changes that were never accepted',
  async ({ server, admin, booking }) => {
    const phone = await TestPhone.signedIn(
      server,
      await admin.bringIn('owner@example.com', 'owner'),
    );
    await phone.save('stays', booking('2027-07-01', '2027-07-02'));
    await admin.add('stays', booking('2027-07-01', '2027-07-02'));
    const request = () => phone.account.requestAccountDeletion({ email: 'owner@example.com' });
    await assert.rejects(request, /not sent/);
    await phone.records.discard(phone.view.held[0]);
    await request();
    assert.deepEqual(phone.storage.keys(''), ['format']);
  },
);

withPhone(
  'a phone that was signed out is wiped at the next sign-in, or can be after the purge',
  async ({ server, admin, phone, stay }) => {
    const late = await TestPhone.signedIn(server, admin);
    for (const each of [phone, late]) {
      await each.pay(stay.id, '1');
      await each.account.signOut();
    }
    await admin.post('/organization/deletion-request', { name: 'Harbor Rentals' });
    await phone.signIn(admin);
    assert.deepEqual(phone.storage.keys('outbox'), []);

    server.time.now += 30 * DAY;
    await server.app.keepHouse();
    await late.signIn(admin);
    assert.equal(late.state.stranded.length, 1);
  },
);

withPhone(
  'deleting one organization wipes no outbox of another',
  async ({ server, admin, phone, stay }) => {
    const owner = await admin.bringIn('owner@example.com', 'owner');
    await phone.pay(stay.id, '100');
    await phone.signIn(owner);
    await admin.push(upsert('members', { status: 'removed' }, owner.session.member.id));
    const founder = await ApiUser.found(server, 'owner@example.com', { name: 'Other' });
    await founder.post('/organization/deletion-request', { name: 'Other' });
    await phone.sync();
    assert.deepEqual([phone.state.ended.code, phone.state.waiting.length], ['removed', 1]);
  },
);
