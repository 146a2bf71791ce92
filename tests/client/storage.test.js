import assert from 'node:assert/strict';
import { plusDays } from '../../core/rules/days.js';
import { LIMITS } from '../../core/rules/limits.js';
import { upsert } from '../../demo/apiUser.js';
import { startStandIn } from '../support/backends.js';
import { noAnswer } from '../support/TestPhone.js';
import { withPhone } from './withPhone.js';

const restartOffline = (phone) => {
  phone.offline = true;
  return phone.start();
};

withPhone(
  '50,000 stays are stored in pieces, and a change rewrites only its own',
  async ({ admin, phone, booking, addUnit }) => {
    const nights = Array.from({ length: 126 }, (_, index) => plusDays('2026-01-01', index));
    for (let index = 0; index < 400; index += 1) {
      const unit_id = (await addUnit(`U${index}`)).id;
      await admin.pushAll(
        nights
          .slice(1)
          .map((day, night) => upsert('stays', booking(nights[night], day, { unit_id }))),
      );
    }
    await phone.sync();
    await restartOffline(phone);
    assert.equal(phone.view.shown.all('stays').length, 50_001);

    phone.offline = false;
    await phone.sync();
    phone.storage.written = [];
    await phone.save('stays', { notes: 'Changed' }, phone.view.shown.all('stays')[25_000].id);
    await phone.sync();
    assert.deepEqual(
      phone.storage.written.map((key) => /^outbox|stays:\d+$|cursor$/.exec(key)[0]),
      ['outbox', 'stays:125', 'cursor', 'outbox'],
    );
  },
  startStandIn,
);

withPhone(
  '10,000 waiting changes survive a restart, and all arrive',
  async ({ phone, stay, stored }) => {
    for (let count = 0; count < 10_000; count += 1) await phone.pay(stay.id, '0.01');
    await phone.start();
    assert.equal(phone.view.waiting.length, 10_000);
    await phone.sync();
    assert.deepEqual(
      [(await stored('payments')).length, phone.storage.keys('outbox')],
      [10_000, []],
    );
  },
);

withPhone(
  'the largest valid records fit Android’s limit, in the outbox and the tables',
  async ({ phone }) => {
    const text = (length) => '語'.repeat(length);
    const short = text(LIMITS.shortText);
    const tenant = {
      full_name: text(LIMITS.name),
      phone: short,
      nationality: short,
      id_doc_type: short,
      id_doc_number: short,
      notes: text(LIMITS.notes),
    };
    for (let count = 0; count < LIMITS.batchItems; count += 1) await phone.save('tenants', tenant);
    await phone.start();
    await phone.sync();
    await restartOffline(phone);
    assert.deepEqual([phone.view.shown.all('tenants').length, phone.view.waiting], [1001, []]);
  },
);

withPhone('a kill between any two writes loses nothing', async ({ admin, phone, stay, stored }) => {
  let kills = 0;
  for (let survived = false; !survived; kills += 1) {
    await admin.add('tenants', { full_name: `Tenant ${kills}` });
    await phone.pay(stay.id, '1');
    phone.life.writesLeft = kills;
    await Promise.race([phone.sync(), phone.life.ended]);
    survived = !phone.life.dead;
    await restartOffline(phone);
    assert.equal(phone.view.shown.all('payments').length, kills + 1);
    phone.offline = false;
    await phone.sync();
    assert.deepEqual(
      [phone.view.shown.all('tenants'), phone.view.shown.all('payments')],
      [await stored('tenants'), await stored('payments')],
    );
  }
  assert.ok(kills > 4);
});

withPhone(
  'a full device says so, and shows nothing as saved that is not',
  async ({ admin, phone, stay }) => {
    phone.storage.full = true;
    await assert.rejects(phone.pay(stay.id, '1'), /device is full/);
    assert.deepEqual(phone.view.shown.all('payments'), []);
    await admin.add('tenants', { full_name: 'Arrives Later' });
    await phone.sync();
    assert.match(phone.syncStatus.problem, /device is full/);

    phone.storage.full = false;
    await phone.sync();
    await restartOffline(phone);
    assert.equal(phone.view.shown.all('tenants').length, 2);
  },
);

withPhone('an unreadable table is pulled again', async ({ phone }) => {
  phone.storage.values.set(
    phone.storage.keys('tables').find((key) => key.includes(':stays:')),
    '[{"id',
  );
  await phone.start();
  assert.equal(phone.view.loaded, false);
  await phone.sync();
  assert.equal(phone.view.shown.all('stays').length, 1);
});

withPhone('an unreadable outbox is reported and left alone', async ({ phone, stay, stored }) => {
  await phone.pay(stay.id, '1');
  const [key] = phone.storage.keys('outbox');
  phone.storage.values.set(key, '{"ite');
  await phone.start();
  await phone.pay(stay.id, '2');
  await phone.sync();
  assert.deepEqual(
    [phone.view.unreadable, phone.storage.values.get(key), (await stored('payments')).length],
    [1, '{"ite', 1],
  );
});

withPhone('storage from a newer release is left untouched', async ({ phone }) => {
  phone.storage.values.set('format', '2');
  const before = phone.storage.text();
  await phone.start();
  assert.match(phone.state.problem, /newer release/);
  assert.equal(phone.storage.text(), before);
});

withPhone('half a pull is never shown, and is not fetched twice', async ({ admin, phone }) => {
  await admin.pushAll(
    Array.from({ length: LIMITS.pageRows + 5 }, () =>
      upsert('tenants', { full_name: 'One Of Many' }),
    ),
  );
  phone.requests = [];
  phone.meddle = (request, deliver) => (phone.requests.length === 2 ? noAnswer() : deliver());
  await phone.sync();
  assert.deepEqual(
    [phone.view.shown.all('tenants').length, phone.syncStatus.received],
    [1, LIMITS.pageRows],
  );
  await phone.sync();
  assert.deepEqual(
    [phone.view.shown.all('tenants').length, phone.requests.length],
    [LIMITS.pageRows + 6, 3],
  );
});
