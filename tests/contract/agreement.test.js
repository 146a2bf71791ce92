import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { base, en, Faker } from '@faker-js/faker';
import { plusDays } from '../../core/rules/days.js';
import { ApiUser, removal, upsert } from '../../demo/apiUser.js';
import { BACKENDS } from '../support/backends.js';
import { assertSoundBooks } from '../support/books.js';

/** Changes drawn from a few ids and days, so that most of them meet one another. */
const randomChanges = (faker) => {
  const pick = (list) => faker.helpers.arrayElement(list);
  const pool = (length) => Array.from({ length }, () => faker.string.uuid());
  const ids = {
    residences: pool(3),
    units: pool(5),
    tenants: pool(6),
    stays: pool(25),
    log_entries: pool(40),
    payments: pool(20),
  };
  const dates = () => {
    const check_in_date = plusDays('2027-05-01', faker.number.int(25));
    return { check_in_date, check_out_date: plusDays(check_in_date, 1 + faker.number.int(4)) };
  };
  const parents = () => ({ unit_id: pick(ids.units), tenant_id: pick(ids.tenants) });
  const entry = () => ({
    stay_id: pick(ids.stays),
    kind: pick(['check_in', 'check_out']),
    at: '2027-06-01T10:00:00Z',
  });
  const stay = () => ({ ...parents(), ...dates(), total: '10.00' });
  const makers = [
    ['residences', () => ({ name: 'House' })],
    ['units', () => ({ residence_id: pick(ids.residences), label: pick(['A', 'B', 'a', 'C']) })],
    ['units', () => ({ status: pick(['available', 'available', 'maintenance']) })],
    ['tenants', () => ({ full_name: faker.person.fullName() })],
    ['payments', () => ({ stay_id: pick(ids.stays), amount: '5.00', paid_on: '2027-05-01' })],
    ...[stay, stay, stay, dates, parents, () => ({ state: 'cancelled' })].map((make) => [
      'stays',
      make,
    ]),
    ...Array(5).fill(['log_entries', entry]),
  ];
  const next = () => {
    const [table, make] = pick(makers);
    return faker.datatype.boolean(0.06)
      ? removal(table, pick(ids[table]))
      : upsert(table, make(), pick(ids[table]));
  };
  return {
    assigned: ids.residences.slice(0, 1),
    batch: () => Array.from({ length: pick([1, 1, 2, 12]) }, next),
  };
};

// The server loads only some rows for a batch; the stand-in has them all.
test('the server and the stand-in agree on any changes, and the books stay sound', async (t) => {
  const backends = await Promise.all(Object.values(BACKENDS).map((start) => start()));
  t.after(() => Promise.all(backends.map((backend) => backend.close())));
  const outcomes = new Set();

  for (let seed = 1; seed <= 12; seed += 1) {
    const faker = new Faker({ locale: [en, base], seed });
    const { assigned, batch } = randomChanges(faker);
    const id = randomUUID();
    const sides = [];
    for (const backend of backends) {
      const admin = await ApiUser.found(backend, `admin${seed}@example.com`, { id });
      sides.push([
        admin,
        admin,
        await admin.bringIn(`manager${seed}@example.com`, 'manager', assigned),
      ]);
    }
    const comparable = (value) =>
      JSON.parse(
        JSON.stringify(value, (key, part) =>
          ['by_user', 'message', 'stay_id'].includes(key) ? undefined : part,
        ),
      );

    for (let round = 0; round < 120; round += 1) {
      const [who, items] = [faker.number.int(2), batch()];
      const [real, standIn] = await Promise.all(
        sides.map(
          async (users) => (await users[who].post('/sync/push-batch', { items })).body.results,
        ),
      );
      assert.deepEqual(comparable(real), comparable(standIn), `seed ${seed}, round ${round}`);
      for (const { status, code } of real) outcomes.add(code ?? status);
    }
    assertSoundBooks((await sides[0][0].pull()).tables);
  }
  assert.deepEqual([...outcomes].sort(), [
    200,
    'forbidden',
    'in_use',
    'invalid',
    'missing_parent',
    'overlap',
    'transition',
  ]);
});
