import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RecordSet } from '../sync/RecordSet.js';
import { datesOffer, moveObstacle, standingOffer } from './frontDesk.js';
import { draftMove, MOVE_FORM } from './moveDraft.js';
import { dueMove } from './stays.js';

const id = (number) => `00000000-0000-4000-8000-00000000000${number}`;
const day = (number) => `2027-04-${number}`;
const stay = (from, to, more) => ({
  id: id(1),
  unit_id: 'u',
  check_in_date: day(from),
  check_out_date: day(to),
  rate_kind: 'nightly',
  total: '400.00',
  state: 'booked',
  ...more,
});

const deskWith = (tables) => {
  const records = new RecordSet();
  for (const [table, rows] of Object.entries({ units: [{ id: 'u', label: 'A1' }], ...tables })) {
    for (const row of rows) records.put(table, row.id, row);
  }
  return records;
};

test('check-in opens a day early, and stays open', () => {
  const obstacle = (on) => moveObstacle(deskWith(), 'check_in', stay(12, 13), day(on));
  assert.match(obstacle(10).message, /opens on 11 Apr 2027/);
  assert.deepEqual([11, 12, 13].map(obstacle), [null, null, null]);
  assert.equal(datesOffer(deskWith(), 'check_in', stay(12, 13), day(13)), null);
});

test('maintenance, or another guest, stands in the way of a check-in', () => {
  const units = [{ id: 'u', label: 'A1', status: 'maintenance' }];
  assert.match(
    moveObstacle(deskWith({ units }), 'check_in', stay(12, 13), day(12)).message,
    /maintenance/,
  );
  const guest = stay(10, 12, { id: id(2), state: 'checked_in' });
  assert.equal(
    moveObstacle(deskWith({ stays: [guest] }), 'check_in', stay(12, 13), day(12)).guest,
    guest,
  );
});

test('what was due yesterday is still due, and overdue', () => {
  assert.deepEqual(dueMove(stay(10, 12), day(11)), { kind: 'check_in', overdue: true });
  assert.deepEqual(dueMove(stay(10, 12, { state: 'checked_in' }), day(12)), {
    kind: 'check_out',
    overdue: false,
  });
  assert.deepEqual(dueMove(stay(10, 12, { state: 'checked_in' }), day(13)), {
    kind: 'check_out',
    overdue: true,
  });
  assert.equal(dueMove(stay(12, 14), day(11)), null);
});

test('other days than planned are offered with their price, if the nights are free', () => {
  const next = stay(16, 18, { id: id(2) });
  const offer = (kind, on) => {
    const { dates, total, inTheWay } = datesOffer(
      deskWith({ stays: [next] }),
      kind,
      stay(11, 15),
      day(on),
    );
    return [dates.check_in_date, dates.check_out_date, total, inTheWay];
  };
  assert.deepEqual(offer('check_in', 10), [day(10), day(15), '500.00', undefined]);
  assert.deepEqual(offer('check_out', 11), [day(11), day(12), '100.00', undefined]);
  assert.deepEqual(offer('check_out', 16), [day(11), day(16), '500.00', undefined]);
  assert.deepEqual(offer('check_out', 17), [day(11), day(17), '600.00', next]);
});

test('an offer passed over at check-out stands', () => {
  const log_entries = [
    { id: 'e', stay_id: id(1), kind: 'check_out', at: `${day(12)}T10:00:00.000Z` },
  ];
  assert.equal(standingOffer(deskWith({ log_entries }), stay(10, 15), 'UTC').total, '160.00');
  assert.equal(standingOffer(deskWith({ log_entries }), stay(10, 12), 'UTC'), null);
});

const checkOut = (typed) => {
  const now = Date.parse(`${day(12)}T10:00:00Z`);
  const payments = [
    { id: 'p', stay_id: id(1), kind: 'payment', amount: '100.00' },
    { id: 'd', stay_id: id(1), kind: 'deposit_in', amount: '100.00' },
  ];
  const move = {
    kind: 'check_out',
    stay: stay(10, 15, { state: 'checked_in' }),
    typed: { ...MOVE_FORM, ...typed },
    ids: {},
    paymentsAtFirst: payments,
    now,
    openedAt: now,
  };
  return draftMove(deskWith({ payments }), move, {
    currency: 'EUR',
    timezone: 'UTC',
    lastDay: '2030-01-01',
  });
};

test('a check-out by itself changes no date, total or payment', () => {
  const draft = checkOut({ damage_charge: '20' });
  assert.equal(draft.statement.balance, '320.00');
  assert.deepEqual(
    draft.changes().map((change) => change.table),
    ['log_entries'],
  );
});

test('an early check-out can free the nights, reprice and settle in one save', () => {
  const draft = checkOut({ damage_charge: '20,5', takeDates: true, takeTotal: true, settle: true });
  const [rebooking, entry, ...payments] = draft.changes().map((change) => change.values);
  assert.deepEqual(rebooking, { check_in_date: day(10), check_out_date: day(12), total: '160.00' });
  assert.equal(entry.damage_charge, '20.50');
  assert.deepEqual(
    payments.map(({ kind, amount }) => `${kind} ${amount}`),
    ['deposit_used 80.50', 'deposit_out 19.50'],
  );
  assert.deepEqual([draft.statement.balance, draft.statement.depositHeld], ['0.00', '0.00']);
});

test('the sheet names the field at fault', () => {
  for (const [typed, field] of [
    [{ damage_charge: '2o' }, 'damage_charge'],
    [{ keys: 'two' }, 'keys'],
    [{ day: '' }, 'day'],
    [{ time: '23:00' }, 'time'],
    [{ settle: true, payment: '1e3' }, 'payment'],
    [{ settle: true, deposit_out: '50', deposit_used: '60' }, 'deposit_out'],
  ]) {
    assert.throws(checkOut(typed).changes, (error) => field in error.body.fields, field);
  }
});
