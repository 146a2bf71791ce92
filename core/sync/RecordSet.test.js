import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { RecordSet } from './RecordSet.js';

const small = fc.integer({ min: 0, max: 8 }).map(String);
const writes = fc.array(
  fc.tuple(small, fc.option(fc.record({ unit_id: small, check_out_date: small }))),
);
const byDeparture = (stay) => stay.check_out_date;
const idsOf = (rows) => rows.map((row) => row.id).sort();

test('indexes and orders agree with a plain map, in a set and in one laid over it', () => {
  fc.assert(
    fc.property(writes, writes, (...layers) => {
      const plain = new Map();
      let records = null;
      for (const layer of layers) {
        records = new RecordSet(records);
        for (const [id, fields] of layer) {
          const row = fields && { id, ...fields };
          records.put('stays', id, row);
          plain.set(id, row);
          const rows = [...plain.values()].filter(Boolean);
          assert.deepEqual(idsOf(records.all('stays')), idsOf(rows));
          assert.deepEqual(
            idsOf(records.where('stays', 'unit_id', '3')),
            idsOf(rows.filter((each) => each.unit_id === '3')),
          );
          assert.deepEqual(idsOf(records.sorted('stays', byDeparture)), idsOf(rows));
          assert.deepEqual(
            records.sorted('stays', byDeparture).map(byDeparture),
            rows.map(byDeparture).sort(),
          );
        }
      }
    }),
    { seed: 7, numRuns: 300 },
  );
});
