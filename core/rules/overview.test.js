import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { RecordSet } from '../sync/RecordSet.js';
import { periodFigures } from './figures.js';
import { overviewOf } from './overview.js';

const period = { from: '2027-06-01', to: '2027-06-30', today: '2027-06-15', timezone: 'UTC' };
const amount = fc.constantFrom('10.00', '25.50', '100.00');
const number = fc.integer({ min: 0, max: 5 });

// A child keeps its stay for life, as in the app.
const ROWS = {
  stays: (n, total) => ({
    id: `s${n}`,
    unit_id: `u${n % 2}`,
    check_in_date: '2027-06-10',
    check_out_date: '2027-06-12',
    state: 'booked',
    total,
  }),
  payments: (n, paid) => ({
    id: `p${n}`,
    stay_id: `s${n % 3}`,
    amount: paid,
    paid_on: '2027-06-10',
  }),
  log_entries: (n, damage_charge) => ({
    id: `e${n}`,
    stay_id: `s${n}`,
    at: '2027-06-12T10:00:00.000Z',
    damage_charge,
  }),
};
const writes = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(ROWS)), number, fc.option(amount)),
  { maxLength: 30 },
);

test('the outstanding balance kept up to date equals one worked out from nothing', () => {
  fc.assert(
    fc.property(writes, writes, (...layers) => {
      let records = null;
      for (const layer of layers) {
        records = new RecordSet(records);
        for (const n of [0, 1])
          records.put('units', `u${n}`, { id: `u${n}`, residence_id: `r${n}` });
        for (const [table, n, value] of layer) {
          const row = ROWS[table](n, value);
          records.put(table, row.id, value && row);
          const all = Object.fromEntries(
            ['units', ...Object.keys(ROWS)].map((name) => [name, records.all(name)]),
          );
          const inFirst = { ...all, stays: all.stays.filter((stay) => stay.unit_id === 'u0') };
          assert.equal(
            overviewOf(records, period).outstanding,
            periodFigures(all, period).outstanding,
          );
          assert.equal(
            overviewOf(records, { ...period, residenceId: 'r0' }).outstanding,
            periodFigures(inFirst, period).outstanding,
          );
        }
      }
    }),
    { seed: 8, numRuns: 60 },
  );
});
