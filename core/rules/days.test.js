import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { monthOf, nightsBetween, plusDays, showDay } from './days.js';
import { lastNight } from './frontDesk.js';
import { dayIn, instantOf, wallTime } from './zones.js';

test('nights come from days, whatever the clocks do', () => {
  assert.equal(nightsBetween('2027-10-31', '2027-11-01'), 1);
  assert.equal(nightsBetween('2027-03-27', '2027-03-29'), 2);
  // Havana had no midnight on this day.
  assert.equal(plusDays('2025-03-08', 1), '2025-03-09');
  assert.deepEqual(monthOf('2028-02-10'), { from: '2028-02-01', to: '2028-02-29' });
  assert.equal(showDay('2027-01-01'), '1 Jan 2027');
});

test('a moment has its day in the organization’s zone', () => {
  assert.equal(instantOf('2025-01-31T20:30', 'America/Havana'), '2025-02-01T01:30:00.000Z');
  assert.equal(dayIn('2027-02-01T01:30:00.000Z', 'America/Havana'), '2027-01-31');
  assert.equal(wallTime('2027-02-01T20:00:00.000Z', 'Asia/Kolkata'), '2027-02-02T01:30');
});

test('before 06:00 a walk-in is offered last night', () => {
  const at = (time) => lastNight(instantOf(`2027-01-11T${time}`, 'Europe/Berlin'), 'Europe/Berlin');
  assert.deepEqual(at('01:30'), { check_in_date: '2027-01-10', check_out_date: '2027-01-11' });
  assert.equal(at('06:00'), null);
});

test('nights stay right when the device changes zone', () => {
  const { TZ = 'UTC' } = process.env;
  process.env.TZ = 'America/Los_Angeles';
  nightsBetween('2027-06-10', '2027-06-11');
  process.env.TZ = 'Asia/Tokyo';
  assert.equal(nightsBetween('2027-06-10', '2027-06-13'), 3);
  process.env.TZ = TZ;
});

if (!process.env.IN_OTHER_ZONE) {
  for (const TZ of [
    'Pacific/Apia',
    'Pacific/Pago_Pago',
    'Asia/Tokyo',
    'America/Havana',
    'Europe/Berlin',
  ]) {
    test(`the date tests pass on a device in ${TZ}`, () => {
      const imports = ['days', 'pricing', 'figures', 'frontDesk'].map(
        (name) => `await import('./${name}.test.js');`,
      );
      const output = execFileSync(
        process.execPath,
        ['--test-reporter=tap', '--input-type=module', '-e', imports.join('')],
        {
          cwd: fileURLToPath(new URL('.', import.meta.url)),
          env: { TZ, IN_OTHER_ZONE: 'yes' },
        },
      );
      assert.match(`${output}`, /# pass [1-9]\d+\n# fail 0/);
    });
  }
}
