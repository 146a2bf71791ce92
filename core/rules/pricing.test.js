import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { plusDays } from './days.js';
import { fromCents, toCents } from './money.js';
import { defaultRateKind, showWorking, suggestTotal, totalAtAgreedPrice } from './pricing.js';

const unit = { nightly_rate: '80.00', monthly_rate: '900.00' };
const stay = (from, to, rate_kind, total) => ({
  check_in_date: `2027-${from}`,
  check_out_date: `2027-${to}`,
  rate_kind,
  total,
});

test('suggests nights at the nightly rate, and calendar months at the monthly one', () => {
  assert.equal(suggestTotal(stay('01-10', '01-13', 'nightly'), unit), '240.00');
  for (const [from, to, total] of [
    ['02-01', '03-01', '900.00'],
    ['01-15', '02-15', '900.00'],
    ['03-01', '03-29', '840.00'],
    ['01-15', '03-01', '1320.00'],
    ['01-31', '03-31', '1800.00'],
    ['01-31', '02-28', '900.00'],
  ]) {
    assert.equal(suggestTotal(stay(from, to, 'monthly'), unit), total, `${from} to ${to}`);
  }
  assert.equal(
    suggestTotal(stay('03-10', '04-20', 'monthly'), { monthly_rate: '250000.00' }),
    '333333.33',
  );
});

test('shows its working', () => {
  assert.equal(
    showWorking(stay('01-15', '03-01', 'monthly'), unit),
    '1 month × 900.00 + 14 nights × 900.00 ÷ 30',
  );
});

test('suggests nothing without a rate of that kind, or without a night', () => {
  assert.equal(suggestTotal(stay('02-01', '03-01', 'monthly'), { nightly_rate: '80.00' }), null);
  assert.equal(suggestTotal(stay('02-01', '02-01', 'nightly'), unit), null);
});

test('28 nights default to monthly', () => {
  assert.equal(defaultRateKind(stay('03-01', '03-28')), 'nightly');
  assert.equal(defaultRateKind(stay('03-01', '03-29')), 'monthly');
});

test('new dates are offered at the agreed price', () => {
  const until = (day) => ({ check_out_date: `2027-${day}` });
  assert.equal(
    totalAtAgreedPrice(stay('01-10', '01-13', 'nightly', '210.00'), until('01-15')),
    '350.00',
  );
  assert.equal(
    totalAtAgreedPrice(stay('03-01', '03-28', 'nightly', '2160.00'), until('03-29')),
    '2240.00',
  );
  assert.equal(
    totalAtAgreedPrice(stay('02-01', '03-01', 'monthly', '800.00'), until('04-01')),
    '1600.00',
  );
});

test('a longer monthly stay never costs less', () => {
  const upTo = (max) => fc.integer({ min: 1, max });
  fc.assert(
    fc.property(upTo(1500), upTo(400), upTo(100_000_000), (start, nights, rate) => {
      const check_in_date = plusDays('2026-01-01', start);
      const cost = (length) =>
        toCents(
          suggestTotal(
            {
              check_in_date,
              check_out_date: plusDays(check_in_date, length),
              rate_kind: 'monthly',
            },
            { monthly_rate: fromCents(rate) },
          ),
        );
      assert.ok(cost(nights + 1) >= cost(nights));
    }),
    { seed: 3, numRuns: 2000 },
  );
});
