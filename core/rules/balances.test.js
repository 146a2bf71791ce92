import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  looksRepeated,
  paymentKindsFor,
  paymentProblem,
  settlementOf,
  statementOf,
} from './balances.js';
import { debtsOf } from './figures.js';
import { fromCents, toCents } from './money.js';

const stay = { id: 's', total: '240.00', deposit: '100.00', state: 'checked_out' };
const money = (amounts) => Object.entries(amounts).map(([kind, amount]) => ({ kind, amount }));
const damage = [{ damage_charge: '20.00' }];
const linesOf = (statement, ...names) => names.map((name) => statement[name]);

test('a deposit is held, not paid, until it is used', () => {
  const taken = { payment: '240.00', deposit_in: '100.00' };
  assert.deepEqual(linesOf(statementOf(stay, damage, money(taken)), 'balance', 'depositHeld'), [
    '20.00',
    '100.00',
  ]);
  const settled = statementOf(
    stay,
    damage,
    money({ ...taken, deposit_used: '20.00', deposit_out: '80.00' }),
  );
  assert.deepEqual(linesOf(settled, 'balance', 'depositHeld', 'paid'), ['0.00', '0.00', '260.00']);
});

test('cents add up exactly', () => {
  assert.equal(statementOf({ total: '240.50' }, [], money({ payment: '240.50' })).balance, '0.00');
});

test('an overpayment is a refund due until it is refunded', () => {
  assert.deepEqual(
    linesOf(statementOf(stay, [], money({ payment: '250.00' })), 'due', 'refundDue'),
    ['0.00', '10.00'],
  );
  assert.equal(
    statementOf(stay, [], money({ payment: '250.00', refund: '10.00' })).balance,
    '0.00',
  );
});

test('a cancelled stay owes only its fee', () => {
  const cancelled = { ...stay, state: 'cancelled', cancellation_fee: '40.00' };
  assert.equal(statementOf(cancelled, [], money({ payment: '100.00' })).refundDue, '60.00');
});

test('the phone gives back no more than it took', () => {
  const statement = statementOf(stay, [], money({ payment: '50.00', deposit_in: '30.00' }));
  const problem = (kind, amount) => paymentProblem(statement, { kind, amount });
  assert.equal(problem('refund', '50.00'), null);
  assert.match(problem('refund', '50.01'), /Only 50.00 has been paid/);
  assert.match(problem('deposit_out', '30.01'), /Only 30.00 of deposit/);
  assert.match(problem('deposit_used', '30.01'), /Only 30.00 of deposit/);
  assert.deepEqual(paymentKindsFor(statementOf(stay, [], [])), ['payment', 'deposit_in']);
});

test('a repeat has the same amount, kind and day', () => {
  const first = { id: 1, amount: '5.00', kind: 'payment', paid_on: '2027-01-01' };
  assert.equal(looksRepeated([first], { ...first, id: 2 }), true);
  for (const other of [
    { id: 1 },
    { amount: '6.00' },
    { kind: 'refund' },
    { paid_on: '2027-01-02' },
  ]) {
    assert.equal(looksRepeated([first], { ...first, id: 2, ...other }), false);
  }
});

const amount = fc.integer({ min: 1, max: 100_000 }).map(fromCents);
const stay_id = fc.constant('s');
const SIGNS = { payment: -1, refund: 1, deposit_in: 0, deposit_out: 0, deposit_used: -1 };
const accounts = fc.tuple(
  fc.record({
    id: stay_id,
    total: amount,
    cancellation_fee: amount,
    state: fc.constantFrom('checked_in', 'cancelled'),
  }),
  fc.array(fc.record({ stay_id, damage_charge: fc.option(amount) }), { maxLength: 2 }),
  fc.array(fc.record({ stay_id, kind: fc.constantFrom(...Object.keys(SIGNS)), amount })),
);

test('a balance equals its statement’s lines, and the dashboard agrees', () => {
  fc.assert(
    fc.property(accounts, ([each, log_entries, payments]) => {
      const statement = statementOf(each, log_entries, payments);
      const [charge, damages, paid, balance] = linesOf(
        statement,
        'charge',
        'damage',
        'paid',
        'balance',
      ).map(toCents);
      assert.equal(balance, charge + damages - paid);
      assert.equal(
        balance,
        payments.reduce(
          (sum, row) => sum + SIGNS[row.kind] * toCents(row.amount),
          charge + damages,
        ),
      );
      assert.equal(
        fromCents(debtsOf({ stays: [each], log_entries, payments }).get('s') ?? 0),
        statement.due,
      );
    }),
    { seed: 4, numRuns: 500 },
  );
});

test('settling leaves nothing owed and nothing held', () => {
  fc.assert(
    fc.property(accounts, ([each, entries, payments]) => {
      const before = statementOf(each, entries, payments);
      fc.pre(toCents(before.depositHeld) >= 0);
      const after = statementOf(each, entries, [...payments, ...money(settlementOf(before))]);
      assert.deepEqual(linesOf(after, 'balance', 'depositHeld'), ['0.00', '0.00']);
    }),
    { seed: 5, numRuns: 500 },
  );
});
