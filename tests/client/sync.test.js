import assert from 'node:assert/strict';
import { statementIn } from '../../core/rules/balances.js';
import { overviewOf } from '../../core/rules/overview.js';
import { removal, upsert } from '../../demo/apiUser.js';
import { MINUTE, startStandIn } from '../support/backends.js';
import { noAnswer, TestPhone } from '../support/TestPhone.js';
import { titlesOf, withPhone } from './withPhone.js';

const JULY = ['2027-07-10', '2027-07-13'];
const julyRevenue = (phone) =>
  overviewOf(phone.view.counted, { from: '2027-07-01', to: '2027-07-31', timezone: 'UTC' }).revenue;

withPhone(
  'retries back off from 2 s to 5 minutes, and the network’s return resets them',
  async ({ phone }) => {
    assert.equal(phone.timer.ms, 30_000);
    phone.offline = true;
    const waits = [];
    for (let tries = 0; tries < 10; tries += 1) {
      await phone.timer.work();
      waits.push(phone.timer.ms / 1000);
    }
    assert.deepEqual(waits, [2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
    await phone.state.desk.sync.networkChanged(true);
    assert.equal(phone.timer.ms, 2000);
  },
);

withPhone(
  'one item goes by the single push and several by the batch, at once',
  async ({ phone, stay }) => {
    phone.requests = [];
    await phone.pay(stay.id, '1');
    assert.equal(phone.timer.ms, 0);
    await phone.timer.work();
    for (let count = 0; count < 200; count += 1) await phone.pay(stay.id, '1');
    await phone.timer.work();
    assert.deepEqual(
      phone.requests.map(({ path }) => path),
      ['/sync/push', '/sync', '/sync/push-batch', '/sync'],
    );
    assert.deepEqual(
      [statementIn(phone.view.counted, stay).balance, phone.view.marks.size],
      ['39.00', 0],
    );
  },
);

withPhone(
  'a double tap makes one record, and a lost reply one payment',
  async ({ phone, stay, stored }) => {
    const change = {
      table: 'payments',
      id: phone.newId(),
      values: { stay_id: stay.id, amount: '5', paid_on: '2027-06-15' },
    };
    await Promise.all([phone.records.save([change]), phone.records.save([change])]);
    assert.equal(phone.view.waiting.length, 1);
    phone.meddle = (request, deliver) => deliver().then(noAnswer);
    await phone.sync();
    phone.meddle = null;
    await phone.sync();
    assert.deepEqual([(await stored('payments')).length, phone.view.waiting], [1, []]);
  },
);

withPhone(
  'an older edit gives way with a toast, and other fields are kept',
  async ({ server, admin, phone, tenant }) => {
    await phone.save('tenants', { phone: 'mine', notes: 'Quiet' }, tenant.id);
    server.time.now += MINUTE;
    await admin.add('tenants', { phone: 'theirs' }, tenant.id);
    await phone.sync();
    const row = phone.view.shown.get('tenants', tenant.id);
    assert.deepEqual(
      [row.phone, row.notes, phone.toasts.map((toast) => toast.kind)],
      ['theirs', 'Quiet', ['superseded']],
    );
  },
);

withPhone(
  'a slow clock still wins over the version that it edited',
  async ({ phone, tenant, stored }) => {
    phone.skew = -10 * MINUTE;
    for (const notes of ['First', 'Second']) await phone.save('tenants', { notes }, tenant.id);
    await phone.sync();
    assert.deepEqual([(await stored('tenants'))[0].notes, phone.toasts], ['Second', []]);
  },
);

withPhone('a form sends only what was edited in it', async ({ admin, phone, tenant, stored }) => {
  await admin.add('tenants', { phone: 'changed meanwhile' }, tenant.id);
  await phone.sync();
  await phone.records.save([
    {
      table: 'tenants',
      id: tenant.id,
      before: tenant,
      values: { phone: tenant.phone, notes: 'Quiet' },
    },
  ]);
  await phone.sync();
  assert.equal((await stored('tenants'))[0].phone, 'changed meanwhile');
});

withPhone(
  'a pull cannot undo an edit made while it was on its way',
  async ({ server, admin, phone, tenant }) => {
    server.time.now += MINUTE;
    await admin.add('tenants', { notes: 'Theirs' }, tenant.id);
    phone.meddle = async (request, deliver) => {
      phone.meddle = noAnswer;
      await phone.save('tenants', { notes: 'Mine' }, tenant.id);
      return deliver();
    };
    await phone.sync();
    assert.deepEqual(
      [phone.view.shown.get('tenants', tenant.id).notes, phone.view.marks.get(tenant.id)],
      ['Mine', 'pending'],
    );
  },
);

/** A stay with a payment, made offline on nights that someone else then takes. */
const clash = async ({ phone, booking, book, stay }) => {
  const id = await phone.save('stays', booking(...JULY, { total: '999.00' }));
  await phone.pay(id, '100');
  await phone.pay(stay.id, '7');
  await book(...JULY);
  await phone.sync();
  return id;
};

withPhone(
  'an overlap flags the stay and holds its payment; the rest flows; a fix sends both',
  async (desk) => {
    const { phone, stored } = desk;
    const id = await clash(desk);
    await phone.pay(id, '50');
    await phone.start();
    await phone.sync();
    assert.deepEqual(
      [phone.view.marks.get(id), titlesOf(phone.view.held), phone.view.stuck.length],
      ['flagged', ['Stay in A1'], 3],
    );
    assert.deepEqual(
      [
        phone.view.shown.get('stays', id).total,
        julyRevenue(phone),
        (await stored('payments')).length,
      ],
      ['999.00', '240.00', 1],
    );

    await assert.rejects(phone.save('stays', { notes: 'Still clashing' }, id), /overlaps/);
    await phone.save('stays', { check_in_date: '2027-07-13', check_out_date: '2027-07-15' }, id);
    await phone.start();
    await phone.sync();
    assert.deepEqual(
      [phone.view.marks.size, julyRevenue(phone), (await stored('payments')).length],
      [0, '1239.00', 3],
    );
    assert.deepEqual(phone.storage.keys('outbox'), []);
  },
);

withPhone('discarding a flagged stay keeps a read-only copy of its payment', async (desk) => {
  const { phone } = desk;
  const id = await clash(desk);
  const [held] = phone.view.held;
  assert.deepEqual(titlesOf(phone.records.dependents(held)), ['Payment of 100.00 for A1']);
  await phone.records.discard(held);
  assert.deepEqual(
    [phone.view.shown.get('stays', id), phone.view.stuck, titlesOf(phone.view.dropped)],
    [undefined, [], ['Payment of 100.00 for A1']],
  );
});

withPhone(
  'a refused change of dates holds back no payment or check-out',
  async ({ phone, stay, book, log, stored }) => {
    await log(stay, 'check_in');
    await phone.sync();
    await phone.save('stays', { check_out_date: '2027-06-20' }, stay.id);
    await book('2027-06-18', '2027-06-19');
    await phone.sync();
    await phone.pay(stay.id, '100');
    await phone.save('log_entries', {
      stay_id: stay.id,
      kind: 'check_out',
      at: '2027-06-15T13:00:00Z',
    });
    await phone.sync();
    const { state, check_out_date } = phone.view.shown.get('stays', stay.id);
    assert.deepEqual(
      [state, check_out_date, (await stored('payments')).length, titlesOf(phone.view.held)],
      ['checked_out', '2027-06-18', 1, ['Stay in A1, changed']],
    );
  },
);

withPhone(
  'a check-in refused for maintenance is retried with its check-out',
  async ({ admin, phone, stay, unit, stored }) => {
    for (const kind of ['check_in', 'check_out'])
      await phone.save('log_entries', { stay_id: stay.id, kind, at: '2027-06-15T12:00:00Z' });
    await admin.add('units', { status: 'maintenance' }, unit.id);
    await phone.sync();
    assert.deepEqual(titlesOf(phone.view.held), ['Check-in for A1']);
    await admin.add('units', { status: 'available' }, unit.id);
    await phone.records.retry(phone.view.held[0]);
    await phone.sync();
    assert.equal((await stored('stays'))[0].state, 'checked_out');
  },
);

withPhone(
  'after a reassignment the rows go, and a forbidden payment leaves a copy',
  async ({ server, admin, residence, stay }) => {
    const manager = await admin.bringIn('manager@example.com', 'manager', [residence.id]);
    const phone = await TestPhone.signedIn(server, manager);
    await phone.pay(stay.id, '100');
    await admin.push(upsert('members', { residence_ids: [] }, manager.session.member.id));
    await phone.sync();
    assert.deepEqual(
      [phone.view.shown.all('stays'), phone.view.waiting, titlesOf(phone.view.dropped)],
      [[], [], ['Payment of 100.00 for A1']],
    );
    assert.match(phone.toasts[0].item.last_error, /outside your residences/);
    assert.doesNotMatch(phone.storage.text(), /Harbor View/);
  },
);

withPhone(
  'an edit does not bring back what was deleted elsewhere',
  async ({ admin, phone, stored }) => {
    const { id } = await admin.add('tenants', { full_name: 'Soon Gone' });
    await phone.sync();
    await phone.save('tenants', { notes: 'Too late' }, id);
    await admin.push(removal('tenants', id));
    await phone.sync();
    assert.deepEqual(
      [phone.view.shown.get('tenants', id), (await stored('tenants')).length],
      [undefined, 1],
    );
    assert.doesNotMatch(phone.storage.text(), /Soon Gone/);
  },
);

withPhone(
  'an item that keeps failing is found, and can be set aside',
  async ({ phone, stay, stored }) => {
    for (let amount = 1; amount <= 40; amount += 1) await phone.pay(stay.id, `${amount}`);
    phone.meddle = (request, deliver) =>
      JSON.stringify(request.body)?.includes('"13.00"') ? { status: 500, body: '' } : deliver();
    for (let tries = 0; tries < 3; tries += 1) await phone.sync();
    assert.deepEqual(
      [titlesOf(phone.view.failing), (await stored('payments')).length],
      [['Payment of 13.00 for A1'], 12],
    );
    await phone.records.setAside(phone.view.failing[0]);
    await phone.sync();
    assert.deepEqual(
      [titlesOf(phone.view.held), (await stored('payments')).length],
      [['Payment of 13.00 for A1'], 39],
    );
  },
);

withPhone(
  'an outage or a misconfigured proxy is not held against an item',
  async ({ phone, stay, stored }) => {
    await phone.pay(stay.id, '100');
    for (const reply of [
      { status: 502, body: '<html>' },
      { status: 403, body: { code: 'insecure', message: 'Use https.' } },
    ]) {
      phone.meddle = () => reply;
      for (let tries = 0; tries < 4; tries += 1) await phone.sync();
      assert.deepEqual(
        [phone.view.waiting.length, phone.view.failing, phone.syncStatus.offline],
        [1, [], true],
      );
    }
    phone.meddle = null;
    await phone.sync();
    assert.equal((await stored('payments')).length, 1);
  },
);

withPhone(
  'a refused edit that was already corrected is forgotten',
  async ({ phone, stay, book }) => {
    await phone.save('stays', { check_out_date: '2027-06-22', total: '560' }, stay.id);
    await phone.save('stays', { check_out_date: '2027-06-19', total: '320' }, stay.id);
    await book('2027-06-20', '2027-06-21');
    await phone.sync();
    assert.deepEqual(
      [phone.view.shown.get('stays', stay.id).total, phone.view.held, phone.toasts],
      ['320.00', [], []],
    );
  },
);

withPhone(
  'a refused edit does not ride along with an unrelated one',
  async ({ phone, stay, log, stored }) => {
    await phone.save('stays', { state: 'cancelled' }, stay.id);
    await log(stay, 'check_in');
    await phone.sync();
    await phone.save('stays', { total: '200' }, stay.id);
    await phone.sync();
    assert.deepEqual(
      [(await stored('stays'))[0].total, titlesOf(phone.view.held)],
      ['200.00', ['Stay in A1, cancelled']],
    );
  },
);

withPhone(
  'a check-in after a refused move waits, and follows the fix',
  async ({ phone, stay, addUnit, book, stored }) => {
    const [second, third] = [await addUnit('A2'), await addUnit('A3')];
    const occupied = async () =>
      (await stored('units'))
        .filter((unit) => unit.status === 'occupied')
        .map((unit) => unit.label);
    await phone.sync();
    await phone.save('stays', { unit_id: second.id }, stay.id);
    await phone.save('log_entries', {
      stay_id: stay.id,
      kind: 'check_in',
      at: '2027-06-15T12:00:00Z',
    });
    await book('2027-06-17', '2027-06-18', { unit_id: second.id });
    await phone.sync();
    assert.deepEqual([await occupied(), titlesOf(phone.view.held)], [[], ['Stay in A2, changed']]);
    await phone.save('stays', { unit_id: third.id }, stay.id);
    await phone.sync();
    assert.deepEqual([await occupied(), phone.view.stuck], [['A3'], []]);
  },
);

withPhone(
  'a stay whose tenant was deleted meanwhile can be given another',
  async ({ admin, phone, booking, tenant, stored }) => {
    const twin = await admin.add('tenants', { full_name: 'Entered Twice' });
    await phone.sync();
    const id = await phone.save('stays', booking(...JULY, { tenant_id: twin.id }));
    await phone.pay(id, '240');
    await admin.push(removal('tenants', twin.id));
    await phone.sync();
    await phone.save('stays', { tenant_id: tenant.id }, id);
    await phone.sync();
    assert.deepEqual([(await stored('payments')).length, phone.view.stuck], [1, []]);
  },
);

withPhone(
  'an old refused check-in does not hold back a new one’s check-out',
  async ({ admin, phone, stay, unit }) => {
    const log = (kind) =>
      phone.save('log_entries', { stay_id: stay.id, kind, at: '2027-06-15T12:00:00Z' });
    await log('check_in');
    await admin.add('units', { status: 'maintenance' }, unit.id);
    await phone.sync();
    await phone.save('units', { status: 'available' }, unit.id);
    await log('check_in');
    await log('check_out');
    assert.deepEqual(
      [phone.view.shown.get('stays', stay.id).state, phone.records.dependents(phone.view.held[0])],
      ['checked_out', []],
    );
  },
);

withPhone(
  'the stand-in can fail, delay, or answer 401, 403 or 409',
  async ({ server, phone, stay }) => {
    const after = async (trouble) => {
      server.setTrouble({ path: '/sync/push', times: 1, ...trouble });
      await phone.pay(stay.id, '1');
      await phone.sync();
      return [
        phone.view.waiting.length,
        phone.view.dropped.length,
        phone.view.held.length,
        phone.callsTo('/auth/refresh').length,
      ];
    };
    assert.deepEqual(await after({ fail: true }), [1, 0, 0, 0]);
    assert.deepEqual(await after({ delay: 5 }), [0, 0, 0, 0]);
    assert.deepEqual(await after({ status: 401 }), [0, 0, 0, 1]);
    assert.deepEqual(await after({ status: 403 }), [0, 1, 0, 1]);
    assert.deepEqual(await after({ status: 409 }), [0, 1, 1, 1]);
  },
  startStandIn,
);
