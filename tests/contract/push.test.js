import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { removal, upsert } from '../../demo/apiUser.js';
import { MINUTE } from '../support/backends.js';
import { answered, eachBackend, refused } from './eachBackend.js';

const april = (day) => `2027-04-${day}`;
const minutesFrom = (backend, minutes) =>
  new Date(backend.time.now + minutes * MINUTE).toISOString();
const entry = (stay, kind, at = `${april(15)}T12:00:00Z`, more) =>
  upsert('log_entries', { stay_id: stay.id, kind, at, ...more });

eachBackend((it) => {
  it('blocks overlaps, names the stay in the way, and allows back-to-back', async ({
    admin,
    book,
    booking,
  }) => {
    const taken = await book(april(15), april(18));
    for (const [from, to] of [
      [14, 19],
      [16, 17],
      [17, 20],
    ]) {
      const body = await refused(
        admin.push(upsert('stays', booking(april(from), april(to)))),
        '409 overlap',
      );
      assert.equal(body.stay_id, taken.id);
      assert.match(body.message, /A1, 15 Apr – 18 Apr 2027/);
    }
    const before = await book(april(12), april(15));
    await answered(admin.push(upsert('stays', { notes: 'Late arrival' }, taken.id)));
    await refused(
      admin.push(upsert('stays', { check_out_date: april(16) }, before.id)),
      '409 overlap',
    );
    await answered(admin.push(upsert('stays', { state: 'cancelled' }, taken.id)));
    await book(april(16), april(17));
  });

  it('a log entry alone moves the stay and the unit, and deleting it moves them back', async ({
    admin,
    book,
    log,
    stored,
    unit,
  }) => {
    const stay = await book(april(15), april(18));
    const states = async () =>
      `${(await stored('stays'))[0].state} ${(await stored('units'))[0].status}`;
    await refused(admin.push(entry(stay, 'check_out')), '422 transition');
    await refused(admin.push(entry(stay, 'check_in', `${april(13)}T23:59:00Z`)), '422 transition');
    const arrival = await log(stay, 'check_in', { at: `${april(14)}T00:00:00Z` });
    assert.equal(await states(), 'checked_in occupied');
    await refused(admin.push(upsert('units', { status: 'available' }, unit.id)), '422 transition');
    await refused(admin.push(upsert('stays', { state: 'cancelled' }, stay.id)), '422 transition');

    const departure = await log(stay, 'check_out', { damage_charge: '20' });
    assert.equal(await states(), 'checked_out cleaning');
    await refused(admin.push(entry(stay, 'check_out')), '422 transition');
    await refused(admin.push(upsert('stays', { state: 'cancelled' }, stay.id)), '422 transition');
    await refused(admin.push(removal('log_entries', arrival.id)), '422 transition');
    await answered(admin.push(removal('log_entries', departure.id)));
    assert.equal(await states(), 'checked_in occupied');
    await answered(admin.push(removal('log_entries', arrival.id)));
    assert.equal(await states(), 'booked available');
  });

  it('keeps two guests in one unit, which is occupied until both have left', async ({
    admin,
    book,
    log,
    stored,
    addUnit,
  }) => {
    const [first, second] = [await book(april(10), april(12)), await book(april(20), april(22))];
    for (const stay of [first, second]) await log(stay, 'check_in');
    await log(second, 'check_out');
    assert.equal((await stored('units'))[0].status, 'occupied');
    await refused(
      admin.push(upsert('stays', { unit_id: (await addUnit('A2')).id }, first.id)),
      '422 transition',
    );
  });

  it('a unit in maintenance takes no check-in, and is never occupied by hand', async ({
    admin,
    book,
    unit,
  }) => {
    await refused(admin.push(upsert('units', { status: 'occupied' }, unit.id)), '422 transition');
    await answered(admin.push(upsert('units', { status: 'maintenance' }, unit.id)));
    await refused(
      admin.push(entry(await book(april(15), april(16)), 'check_in')),
      '422 transition',
    );
  });

  it('ignores unknown fields and those that are the server’s', async ({ admin, book }) => {
    const stay = await book(april(15), april(18), {
      state: 'checked_out',
      cancellation_fee: '9.00',
      id: 'x',
      stamps: {},
      color: 'red',
    });
    assert.deepEqual(
      [stay.state, stay.cancellation_fee, stay.color, stay.stamps],
      ['booked', null, undefined, undefined],
    );
    const tenant = await admin.add('tenants', {
      full_name: "Robert'); drop table records;--",
      org_id: randomUUID(),
      by_user: 'x',
    });
    assert.deepEqual(
      [tenant.full_name, tenant.org_id, tenant.by_user],
      ["Robert'); drop table records;--", admin.session.organization.id, admin.session.user.id],
    );
  });

  it('refuses what the forms refuse, naming the field', async ({
    admin,
    booking,
    book,
    residence,
  }) => {
    const stay_id = (await book(april(10), april(11))).id;
    for (const [table, payload, field] of [
      ['stays', booking(april(15), april(15)), 'check_out_date'],
      ['stays', booking('2027-02-30', april(15)), 'check_in_date'],
      ['stays', booking('1999-12-31', april(15)), 'check_in_date'],
      ['stays', booking(april(15), '2030-06-16'), 'check_out_date'],
      ['stays', booking(april(15), april(16), { total: '-1.00' }), 'total'],
      ['stays', booking(april(15), april(16), { unit_id: { a: 1 } }), 'unit_id'],
      ['stays', booking(april(15), april(16), { tenant_id: 'a\u0000b' }), 'tenant_id'],
      ['units', { residence_id: residence.id, label: ' a1' }, 'label'],
      ['units', { residence_id: residence.id, label: 'A2', capacity: 0 }, 'capacity'],
      ['payments', { stay_id, amount: '0.00', paid_on: april(10) }, 'amount'],
      ['payments', { stay_id, amount: 5, paid_on: april(10) }, 'amount'],
      ['log_entries', { stay_id, kind: 'check_in', at: 'noon' }, 'at'],
      ['tenants', { full_name: 'Awa', updated_at: 'yesterday' }, 'payload'],
      ['tenants', { full_name: 'Awa', updated_at: '9999-12-31T23:59:59-10:00' }, 'payload'],
      ['stays', booking({ toString: 1 }, april(16)), 'check_in_date'],
      ['users', {}, 'table'],
    ]) {
      assert.deepEqual(
        Object.keys((await refused(admin.push(upsert(table, payload)), '422 invalid')).fields),
        [field],
      );
    }
    await refused(
      admin.push(upsert('payments', { stay_id: randomUUID(), amount: '5', paid_on: april(10) })),
      '422 missing_parent',
    );
  });

  it('the last write wins field by field, and a tie goes to the later arrival', async ({
    backend,
    admin,
    tenant,
  }) => {
    backend.time.now += 10 * MINUTE;
    const edit = (fields, minutes) =>
      answered(
        admin.push(
          upsert('tenants', { ...fields, updated_at: minutesFrom(backend, minutes) }, tenant.id),
        ),
      );
    await edit({ phone: '2' }, -2);
    const { record, superseded } = await edit({ phone: '1', notes: 'Quiet' }, -5);
    assert.deepEqual([record.phone, record.notes, superseded], ['2', 'Quiet', ['phone']]);
    assert.equal((await edit({ phone: '3' }, -2)).record.phone, '3');
  });

  it('a clock that runs ahead does not win for long', async ({ backend, admin, tenant }) => {
    await admin.add(
      'tenants',
      { phone: 'ahead', updated_at: minutesFrom(backend, 600) },
      tenant.id,
    );
    backend.time.now += MINUTE;
    assert.equal(
      (
        await admin.add(
          'tenants',
          { phone: 'right', updated_at: minutesFrom(backend, 0) },
          tenant.id,
        )
      ).phone,
      'right',
    );
  });

  it('a stay’s unit, dates and price win or lose together', async ({ backend, admin, book }) => {
    const stay = await book(april(15), april(18));
    backend.time.now += 10 * MINUTE;
    await admin.add('stays', { total: '200.00', updated_at: minutesFrom(backend, -1) }, stay.id);
    const older = {
      check_out_date: april(20),
      notes: 'Extended',
      updated_at: minutesFrom(backend, -5),
    };
    const { record, superseded } = await answered(admin.push(upsert('stays', older, stay.id)));
    assert.deepEqual(
      [record.check_out_date, record.notes, superseded],
      [april(18), 'Extended', ['check_out_date']],
    );
  });

  it('a mutation seen before gets the same outcome, refusals too', async ({
    admin,
    book,
    booking,
    tenant,
  }) => {
    const edit = upsert('tenants', { phone: '1' }, tenant.id);
    await admin.push(edit);
    await admin.add('tenants', { phone: '2' }, tenant.id);
    assert.equal((await answered(admin.push(edit))).record.phone, '2');

    const taken = await book(april(15), april(18));
    const clash = upsert('stays', booking(april(15), april(16)));
    await refused(admin.push(clash), '409 overlap');
    await admin.add('stays', { state: 'cancelled' }, taken.id);
    await refused(admin.push(clash), '409 overlap');
    await answered(admin.push({ ...clash, mutation_id: undefined }));
  });

  it('a payment is written once, and stays deleted', async ({ admin, book, stored }) => {
    const payment = {
      stay_id: (await book(april(15), april(18))).id,
      kind: 'refund',
      amount: '999',
      paid_on: april(15),
    };
    const { id } = await admin.add('payments', payment);
    await answered(admin.push(upsert('payments', payment, id)));
    await refused(admin.push(upsert('payments', { amount: '1.00' }, id)), '403 forbidden');
    assert.equal((await answered(admin.push(removal('payments', id)))).record, null);
    assert.deepEqual(await answered(admin.push(upsert('payments', { amount: '1.00' }, id))), {
      record: null,
      superseded: ['amount'],
    });
    assert.deepEqual(await stored('payments'), []);
  });

  it('what has stays is archived or kept; the rest is deleted', async ({
    admin,
    book,
    addAnnex,
    residence,
    unit,
    tenant,
  }) => {
    const stay = await book('2020-01-01', '2020-01-02', { state: 'cancelled' });
    const annex = await addAnnex();
    const { cursor } = await admin.pull();
    for (const [table, row] of [
      ['units', unit],
      ['residences', residence],
    ]) {
      assert.equal((await answered(admin.push(removal(table, row.id)))).record.archived, true);
    }
    await refused(admin.push(removal('tenants', tenant.id)), '422 in_use');
    await refused(admin.push(removal('stays', stay.id)), '403 forbidden');
    await answered(admin.push(removal('residences', annex.residence.id)));
    assert.deepEqual(
      (await admin.pull(cursor)).deleted.sort(),
      [annex.residence.id, annex.unit.id].sort(),
    );
  });

  it('a batch runs in order, and one refusal stops nothing else', async ({ admin, booking }) => {
    const stay = upsert('stays', booking(april(15), april(18)));
    const items = [
      stay,
      upsert('stays', booking(april(16), april(17))),
      null,
      entry({ id: stay.record_id }, 'check_in'),
      stay,
    ];
    const { results } = await answered(admin.post('/sync/push-batch', { items }));
    assert.deepEqual(
      results.map((result) => result.status),
      [200, 409, 422, 200, 200],
    );
    await refused(admin.post('/sync/push-batch', { items: Array(1001).fill(stay) }), '422 invalid');
  });

  it('a pull follows the server’s order, in pages, however old an edit claims to be', async ({
    backend,
    admin,
    tenant,
  }) => {
    backend.time.now += 10 * MINUTE;
    await admin.pushAll(
      Array.from({ length: 5100 }, (_, index) =>
        upsert('tenants', { full_name: `Tenant ${index}` }),
      ),
    );
    assert.equal((await answered(admin.call('GET', '/sync'))).more, true);
    const { tables, cursor } = await admin.pull();
    assert.deepEqual([tables.tenants.length, tables.members.length], [5101, 1]);
    assert.deepEqual((await admin.pull(cursor)).cursor, cursor);
    await admin.add('tenants', { notes: 'Late', updated_at: minutesFrom(backend, -9) }, tenant.id);
    assert.deepEqual(
      (await admin.pull(cursor)).tables.tenants.map((row) => row.notes),
      ['Late'],
    );
    await refused(admin.call('GET', '/sync', { since: 'soon' }), '422 invalid');
  });
});
