// Three shared phones and four users, on the app's real services and the real server.
import assert from 'node:assert/strict';
import { base, Faker } from '@faker-js/faker';
import { Refusal } from '../../core/rules/refusal.js';
import { TABLES } from '../../core/rules/schemas.js';
import { MINUTE } from '../support/backends.js';
import { assertSoundBooks } from '../support/books.js';
import { openHarbor, someEmail } from '../support/harbor.js';
import { TestPhone } from '../support/TestPhone.js';
import { DESK_WORK } from './deskWork.js';
import { Network } from './Network.js';

const diceFor = (seed) => {
  const faker = new Faker({ locale: base, seed });
  const int = (min, max) => faker.number.int({ min, max });
  return {
    int,
    chance: (odds) => faker.datatype.boolean(odds),
    pick: (list) => list[int(0, Math.max(list.length - 1, 0))],
    uuid: () => faker.string.uuid(),
  };
};

const buildWorld = async (server, seed, steps) => {
  const dice = diceFor(seed);
  const network = new Network(server, dice);
  const harbor = await openHarbor(server);
  const { admin } = harbor;
  await harbor.addUnit('A2');
  const residenceIds = [harbor.residence.id, (await harbor.addAnnex()).residence.id];
  const users = [admin, await admin.bringIn(someEmail(), 'owner')];
  for (const id of residenceIds) users.push(await admin.bringIn(someEmail(), 'manager', [id]));

  const phones = [-10, 0, 10].map((minutes) => {
    const newId = () => {
      const id = dice.uuid();
      network.makers.set(id, phone.state.session.user.id);
      return id;
    };
    const phone = new TestPhone(
      { ...server, transport: (request) => network.carry(request) },
      { newId },
    );
    return Object.assign(phone, { skew: minutes * MINUTE });
  });
  return {
    server,
    dice,
    network,
    admin,
    users,
    residenceIds,
    phones,
    days: steps / 10,
    payments: new Map(),
    meantToGo: new Set(),
  };
};

const sessionIdOf = (phone) => phone.state.session?.refresh_token.split('.')[0];

const signIn = async (phone, { server, dice, users }, user = dice.pick(users)) => {
  // Keeps within the limit on sign-in mail.
  server.time.now += 4 * MINUTE;
  const { email } = user.session.user;
  const { code } = await server.codeFor(email);
  return () => phone.account.redeemCode({ email, code }).then(() => phone.sync());
};

/** Each prepares what it must, and may give an action for the phone to start. */
const EVENTS = [
  ...Array(14).fill((phone, world) => () => world.dice.pick(DESK_WORK)(phone, world)),
  ...Array(9).fill((phone) => () => phone.sync()),
  ...Array(2).fill((phone, { network }) => network.releaseOne()),
  (phone, { dice }) => void (phone.offline = dice.chance(0.4)),
  (phone, { dice }) => void (phone.life.writesLeft = dice.int(0, 5)),
  (phone, { server }) => void (server.time.now += 16 * MINUTE),
  (phone, world) => world.dice.pick(RARE_EVENTS)(phone, world),
];

const RARE_EVENTS = [
  (phone) => phone.start(),
  signIn,
  (phone) => {
    phone.leaving = sessionIdOf(phone);
    return () => phone.account.signOut();
  },
  async (phone, { network }) => {
    await network.deliver({
      method: 'POST',
      path: '/auth/sign-out',
      body: { refresh_token: phone.state.session.refresh_token },
    });
  },
  async (phone, { dice, admin, users, residenceIds }) => {
    const assignment = {
      role: dice.pick(['manager', 'manager', 'owner']),
      residence_ids: residenceIds.filter(() => dice.chance(0.6)),
    };
    await admin.add('members', assignment, dice.pick(users.slice(1)).session.member.id);
  },
];

const assertNobodyWronged = (phone, { network }) => {
  if (phone.life.dead) return;
  assert.notEqual(phone.state.status, 'failed', phone.state.problem);
  const [before, now] = [phone.lastSessionId, sessionIdOf(phone)];
  if (before && !now)
    assert.ok(
      phone.leaving === before || network.revoked.has(before),
      'someone was signed out for nothing',
    );
  phone.lastSessionId = now;

  const userId = phone.state.session?.user.id;
  assert.deepEqual(
    phone.storage.keys('tables:').filter((key) => !key.includes(userId)),
    [],
    'another user’s tables are on the phone',
  );
  if (!userId) return;
  assert.equal(phone.syncStatus.problem, null);
  for (const item of [...phone.view.waiting, ...phone.view.stuck, ...phone.view.dropped]) {
    assert.equal(network.makers.get(item.mutation_id), userId, 'another user’s change is shown');
  }
};

const step = async (world) => {
  const { dice, network, server } = world;
  const phone = dice.pick(world.phones);
  server.time.now += dice.int(0, 20_000);
  if (phone.life.dead) await phone.start();
  else {
    const action = await (phone.state.desk ? dice.pick(EVENTS) : signIn)(phone, world);
    if (!phone.state.desk) phone.offline = false;
    // A phone may refuse, or fail to reach the server. Anything else is a fault.
    Promise.resolve(action?.()).catch(
      (error) => error instanceof Refusal || 'timedOut' in error || network.faults.push(error),
    );
  }
  await network.quiet();
  for (const each of world.phones) assertNobodyWronged(each, world);
};

const byId = (rows) => Object.fromEntries(rows.map((row) => [row.id, row]));

const drain = async (phone) => {
  // A pull can free an item that was waiting behind another.
  for (let round = 0; round < 3; round += 1) await phone.sync();
  if (phone.state.desk) assert.deepEqual(phone.view.waiting, [], 'an outbox did not drain');
};

const assertAgrees = async (phone, { users, admin }) => {
  const { member, counted } = phone.view;
  const { tables } = await users.find((user) => user.session.user.id === member.user_id).pull();
  for (const table of TABLES)
    assert.deepEqual(
      byId(counted.all(table)),
      byId(tables[table]),
      `a phone disagrees with the server on ${table}`,
    );

  const truth = (await admin.pull()).tables;
  const { role, residence_ids } = byId(truth.members)[member.id];
  const allowed = truth.units
    .filter((unit) => role !== 'manager' || residence_ids.includes(unit.residence_id))
    .map((unit) => unit.id);
  const stayIds = truth.stays
    .filter((stay) => allowed.includes(stay.unit_id))
    .map((stay) => stay.id);
  assert.deepEqual(
    Object.keys(byId(counted.all('stays'))).sort(),
    stayIds.sort(),
    'a phone holds other stays than its user may see',
  );
  for (const row of [...counted.all('payments'), ...counted.all('log_entries')])
    assert.ok(stayIds.includes(row.stay_id));
};

/** Mends the network, lets every user have every phone, and checks the outcome. */
const closeTheBooks = async (world) => {
  const { network, phones, users, admin } = world;
  network.reliable = true;
  while (network.late.length > 0) {
    network.releaseOne();
    await network.quiet();
  }
  for (const phone of phones) {
    phone.offline = false;
    await phone.start();
    await drain(phone);
  }
  for (const phone of phones.filter((each) => each.state.desk)) {
    await phone.sync();
    await assertAgrees(phone, world);
  }

  const shownAsRefused = new Set();
  for (const phone of phones) {
    for (const user of users.filter(
      ({ session }) => phone.storage.keys(`outbox:${session.user.id}`).length > 0,
    )) {
      await (
        await signIn(phone, world, user)
      )();
      await drain(phone);
      for (const item of [...phone.view.stuck, ...phone.view.dropped])
        if (item.op === 'upsert') shownAsRefused.add(item.record_id);
    }
  }
  await network.quiet();

  const { tables } = await admin.pull();
  assertSoundBooks(tables);
  const stored = byId(tables.payments);
  for (const [id, userId] of world.payments) {
    if (network.deleted.has(id)) assert.ok(!stored[id], 'a deleted payment came back');
    else if (stored[id])
      assert.deepEqual(
        [stored[id].by_user, shownAsRefused.has(id)],
        [userId, false],
        'a payment is both stored and refused',
      );
    else assert.ok(shownAsRefused.has(id) || world.meantToGo.has(id), 'a saved payment was lost');
  }
  const refused = [...world.payments.keys()].filter((id) => shownAsRefused.has(id));
  return { saved: world.payments.size, stored: tables.payments.length, refused: refused.length };
};

/** Plays one seed. It throws if a promise is broken, and otherwise counts the payments. */
export const simulate = async (server, seed, steps = 200) => {
  const world = await buildWorld(server, seed, steps);
  try {
    for (const phone of world.phones) await phone.start();
    for (let count = 0; count < steps; count += 1) await step(world);
    return await closeTheBooks(world);
  } catch (error) {
    error.message = `Seed ${seed}: ${error.message}`;
    throw error;
  } finally {
    for (const phone of world.phones) phone.life.kill();
  }
};
