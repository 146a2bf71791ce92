import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { monthOf, plusDays } from './days.js';
import { earningsOf, periodFigures, revenueSeries, totalOf } from './figures.js';
import { fromCents, toCents } from './money.js';

const TWO_UNITS = [{ id: 'a' }, { id: 'b' }];
const stay = (from, to, total, more) => ({
  id: `${from}${more?.unit_id}`,
  unit_id: 'a',
  check_in_date: `2027-${from}`,
  check_out_date: `2027-${to}`,
  total,
  state: 'booked',
  ...more,
});
const figures = (month, tables, timezone = 'UTC') =>
  periodFigures(
    { units: TWO_UNITS, stays: [], log_entries: [], payments: [], ...tables },
    { ...monthOf(`2027-${month}-01`), timezone },
  );

test('15 nights of 2 units in a 30-day month are 25.0%', () => {
  assert.deepEqual(figures('06', { stays: [stay('06-01', '06-16', '1200.00')] }), {
    occupancy: '25.0',
    revenue: '1200.00',
    averageDailyRate: '80.00',
    cashReceived: '0.00',
    outstanding: '1200.00',
  });
});

test('with nothing to divide by there is no figure', () => {
  const { occupancy, averageDailyRate } = figures('06', { units: [] });
  assert.deepEqual([occupancy, averageDailyRate], [null, null]);
});

test('a unit that is not counted leaves both sides of occupancy, but not revenue', () => {
  const stays = ['a', 'b'].map((unit_id) => stay('06-01', '07-01', '900.00', { unit_id }));
  const residences = [{ id: 'closed', archived: true }];
  for (const out of [{ status: 'maintenance' }, { archived: true }, { residence_id: 'closed' }]) {
    const { occupancy, revenue, averageDailyRate } = figures('06', {
      stays,
      residences,
      units: [{ id: 'a' }, { id: 'b', ...out }],
    });
    assert.deepEqual([occupancy, revenue, averageDailyRate], ['100.0', '1800.00', '30.00']);
  }
});

test('100.00 from 30 January to 2 February is 66.67 and 33.33', () => {
  const stays = [stay('01-30', '02-02', '100.00')];
  assert.deepEqual(
    [figures('01', { stays }).revenue, figures('02', { stays }).revenue],
    ['66.67', '33.33'],
  );
});

test('a cancelled stay earns its fee on that day, and no nights', () => {
  const stays = [
    stay('07-10', '07-13', '240.00', {
      state: 'cancelled',
      cancellation_fee: '40.00',
      cancelled_on: '2027-06-20',
    }),
  ];
  const [june, july] = [figures('06', { stays }), figures('07', { stays })];
  assert.deepEqual(
    [june.revenue, june.averageDailyRate, july.revenue, july.occupancy],
    ['40.00', null, '0.00', '0.0'],
  );
});

test('damage counts on its day in the organization’s zone', () => {
  const log_entries = [{ at: '2027-02-01T01:30:00.000Z', damage_charge: '20.00' }];
  const revenue = (month) => figures(month, { log_entries }, 'America/Havana').revenue;
  assert.deepEqual([revenue('01'), revenue('02')], ['20.00', '0.00']);
});

test('outstanding adds positive balances of any date; cash follows the payment’s date', () => {
  const stays = [stay('01-10', '01-13', '240.00'), stay('02-10', '02-13', '100.00')];
  const payments = [
    {
      stay_id: stays[0].id,
      amount: '100.00',
      paid_on: '2027-01-15',
      updated_at: '2027-06-02T10:00:00.000Z',
    },
    { stay_id: stays[0].id, amount: '50.00', paid_on: '2027-01-15', kind: 'deposit_in' },
    { stay_id: stays[1].id, amount: '200.00', paid_on: '2027-02-10' },
  ];
  const [january, june] = [figures('01', { stays, payments }), figures('06', { stays, payments })];
  assert.deepEqual(
    [june.outstanding, june.cashReceived, january.cashReceived],
    ['140.00', '0.00', '100.00'],
  );
});

test('the points of the chart add up to the period, and periods to the total', () => {
  const upTo = (max) => fc.integer({ min: 1, max });
  fc.assert(
    fc.property(upTo(100), upTo(90), upTo(10_000_000), upTo(200), (start, nights, cents, cut) => {
      const day = (offset) => plusDays('2027-01-01', offset);
      const stays = [
        { check_in_date: day(start), check_out_date: day(start + nights), total: fromCents(cents) },
      ];
      const parts = [
        { from: day(0), to: day(cut) },
        { from: day(cut + 1), to: day(220) },
      ].map((period) => {
        const earnings = earningsOf({ units: [], stays, log_entries: [], payments: [] }, period);
        const { points } = revenueSeries(earnings, period);
        assert.equal(totalOf(points.map((point) => toCents(point.amount))), earnings.revenue);
        return toCents(earnings.revenue);
      });
      assert.equal(parts[0] + parts[1], cents);
    }),
    { seed: 6, numRuns: 200 },
  );
});
