import assert from 'node:assert/strict';
import { removal, upsert } from '../../demo/apiUser.js';
import { openHarbor } from '../support/harbor.js';
import { answered, eachBackend, refused } from './eachBackend.js';

const DATES = ['2027-04-15', '2027-04-18'];
const paymentFor = (stay) => ({ stay_id: stay.id, amount: '10.00', paid_on: DATES[0] });
const idsOf = (rows) => rows.map((row) => row.id).sort();

/** A manager of Harbor View, and a guest of Hill Annex with a stay and a payment there. */
const twoHouses = async ({ admin, residence, addAnnex, book }) => {
  const annex = await addAnnex();
  const guest = await admin.add('tenants', { full_name: 'Annex Guest' });
  const away = await book(...DATES, { unit_id: annex.unit.id, tenant_id: guest.id });
  await admin.add('payments', paymentFor(away));
  return {
    annex,
    guest,
    away,
    manager: await admin.bringIn('manager@example.com', 'manager', [residence.id]),
  };
};

eachBackend((it) => {
  it('a manager pulls only their residences, and nobody else’s assignments', async (harbor) => {
    const { manager, annex } = await twoHouses(harbor);
    await harbor.admin.bringIn('other@example.com', 'manager', [annex.residence.id]);
    const { tables } = await manager.pull();
    assert.deepEqual(
      [tables.residences, tables.units, tables.tenants, tables.stays, tables.payments].map(idsOf),
      [[harbor.residence.id], [harbor.unit.id], [harbor.tenant.id], [], []],
    );
    assert.equal(tables.members.length, 3);
    assert.doesNotMatch(JSON.stringify(tables), new RegExp(annex.residence.id));
  });

  it('a manager writes only within what they see and may do', async (harbor) => {
    const { manager, annex, guest, away } = await twoHouses(harbor);
    const { booking, unit, residence } = harbor;
    const stay = await manager.add('stays', booking(...DATES));
    const payment = await manager.add('payments', paymentFor(stay));
    await manager.add('units', { status: 'cleaning' }, unit.id);
    for (const item of [
      upsert('payments', paymentFor(away)),
      upsert('stays', { unit_id: unit.id }, away.id),
      upsert('stays', { unit_id: annex.unit.id }, stay.id),
      upsert('stays', { tenant_id: guest.id }, stay.id),
      upsert('tenants', { notes: 'x' }, guest.id),
      upsert('units', { status: 'cleaning' }, annex.unit.id),
      upsert('units', { nightly_rate: '1.00' }, unit.id),
      upsert('units', { residence_id: residence.id, label: 'A2' }),
      upsert('residences', { name: 'Mine' }, residence.id),
      upsert('members', { role: 'admin' }, manager.session.member.id),
      removal('payments', payment.id),
      removal('tenants', guest.id),
      removal('units', unit.id),
    ]) {
      await refused(manager.push(item), '403 forbidden');
    }
  });

  it('a tenant comes and goes with their stays, unless the manager added them', async (harbor) => {
    const { manager, annex, guest } = await twoHouses(harbor);
    const own = await manager.add('tenants', { full_name: 'Added Here' });
    const { cursor } = await manager.pull();
    await harbor.book('2027-05-01', '2027-05-02', { unit_id: annex.unit.id });
    await harbor.book('2027-05-02', '2027-05-03', { unit_id: annex.unit.id, tenant_id: own.id });
    await harbor.book(...DATES, { tenant_id: guest.id });
    const { tables, deleted, reset } = await manager.pull(cursor);
    assert.deepEqual(
      [idsOf(tables.tenants), deleted, reset],
      [idsOf([own, guest]), [harbor.tenant.id], false],
    );
  });

  it('reassignment, or a stay moved across, resets the manager’s tables', async (harbor) => {
    const { manager, annex, away } = await twoHouses(harbor);
    const first = await manager.pull();
    await harbor.admin.add('stays', { unit_id: harbor.unit.id }, away.id);
    const second = await manager.pull(first.cursor);
    assert.deepEqual([second.reset, second.tables.payments.length], [true, 1]);

    const edit = upsert('stays', { notes: 'Seen' }, away.id);
    await answered(manager.push(edit));
    await harbor.admin.add(
      'members',
      { residence_ids: [annex.residence.id] },
      manager.session.member.id,
    );
    const third = await manager.pull(second.cursor);
    assert.deepEqual(
      [third.reset, idsOf(third.tables.residences), third.tables.stays],
      [true, [annex.residence.id], []],
    );
    assert.equal((await answered(manager.push(edit))).record, null);
  });

  it('the last administrator stays, and one who steps down does so at once', async ({ admin }) => {
    const me = admin.session.member.id;
    for (const payload of [{ role: 'owner' }, { status: 'removed' }])
      await refused(admin.push(upsert('members', payload, me)), '422 invalid');
    await refused(
      admin.push(upsert('members', { role: 'admin', email: 'x@example.com' })),
      '403 forbidden',
    );
    await admin.bringIn('second@example.com', 'admin');
    const items = [
      upsert('members', { role: 'manager' }, me),
      upsert('members', { role: 'admin' }, me),
    ];
    const { results } = await answered(admin.post('/sync/push-batch', { items }));
    assert.deepEqual(
      results.map((result) => result.status),
      [200, 403],
    );
    await refused(admin.send('GET', '/sync'), '401 expired');
  });

  it('nothing crosses organizations', async ({ backend, admin, book, tenant, stored }) => {
    const stay = await book(...DATES);
    const neighbour = (await openHarbor(backend)).admin;
    await refused(neighbour.push(upsert('payments', paymentFor(stay))), '422 missing_parent');
    await refused(
      neighbour.push(upsert('members', { status: 'removed' }, admin.session.member.id)),
      '403 forbidden',
    );
    assert.equal((await neighbour.add('tenants', { full_name: 'Theirs' }, tenant.id)).phone, null);
    await answered(neighbour.push(removal('tenants', tenant.id)));
    assert.deepEqual(await stored('tenants'), [tenant]);
    assert.deepEqual((await neighbour.pull()).tables.stays, []);
  });
});
