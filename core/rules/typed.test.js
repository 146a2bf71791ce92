import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RecordSet } from '../sync/RecordSet.js';
import { searchStays, searchTenants, unitsByLabel } from './lists.js';
import { attempt } from './refusal.js';
import { likelyDuplicate } from './search.js';
import { readTyped } from './typed.js';

const organization = { currency: 'EUR', lastDay: '2030-06-15' };
const base = { residence_id: '00000000-0000-4000-8000-000000000001' };
const faultsOf = (table, typed) =>
  Object.keys(
    attempt(() => readTyped(table, typed, organization, base)).refusal?.body.fields ?? {},
  ).sort();

test('a form gives the same record however it was typed', () => {
  assert.deepEqual(
    readTyped(
      'tenants',
      { full_name: '  Ce\u0301line \u00a0Diallo\u0000 ', email: ' Awa@Example.COM ', phone: ' ' },
      organization,
    ),
    {
      full_name: 'Céline Diallo',
      email: 'awa@example.com',
      phone: null,
    },
  );
  assert.deepEqual(
    readTyped(
      'units',
      { label: ' A1', capacity: ' 04', nightly_rate: '80,5', monthly_rate: '' },
      organization,
      base,
    ),
    {
      label: 'A1',
      capacity: 4,
      nightly_rate: '80.50',
      monthly_rate: null,
    },
  );
});

test('every field at fault is named at once', () => {
  assert.deepEqual(faultsOf('units', { label: ' ', capacity: '31', nightly_rate: '25.000' }), [
    'capacity',
    'label',
    'nightly_rate',
  ]);
  assert.deepEqual(faultsOf('units', { label: 'A', capacity: '' }), ['capacity']);
  assert.deepEqual(
    faultsOf('tenants', { full_name: 'A', email: 'awa@', notes: 'x'.repeat(2001) }),
    ['email', 'full_name', 'notes'],
  );
  assert.deepEqual(faultsOf('tenants', { full_name: 'x'.repeat(121) }), ['full_name']);
  assert.deepEqual(
    faultsOf('stays', { check_in_date: '2027-01-02', check_out_date: '2027-01-02', total: '' }),
    ['check_out_date', 'tenant_id', 'total', 'unit_id'],
  );
});

const celine = { id: 't1', full_name: 'Céline N’Diaye', phone: '+33 6 39 98 12 34' };
const records = new RecordSet();
for (const tenant of [celine, { id: 't2', full_name: 'Søren Berg' }])
  records.put('tenants', tenant.id, tenant);
for (const label of ['A10', 'a2'])
  records.put('units', label, { id: label, label, residence_id: 'r' });

test('search ignores accents, case, word order and the spacing of a phone number', () => {
  for (const query of ['celine', ' CÉLINE ', "n'diaye cel", '06 39 98 12', '+33639981234']) {
    assert.deepEqual(searchTenants(records, query), [celine], query);
  }
  assert.equal(searchTenants(records, 'soren').length, 1);
  const stays = [
    { tenant_id: 't1', unit_id: 'A10' },
    { tenant_id: 't2', unit_id: 'a2' },
  ];
  assert.deepEqual(searchStays(records, stays, 'a10 celine'), [stays[0]]);
  assert.deepEqual(searchStays(records, stays, 'A2'), [stays[1]]);
});

test('units are in the order that people count them', () => {
  assert.deepEqual(
    unitsByLabel(records, 'r').map((unit) => unit.label),
    ['a2', 'A10'],
  );
});

test('a likely duplicate has the same name or phone', () => {
  const twin = (full_name, phone) => likelyDuplicate(records.all('tenants'), { full_name, phone });
  assert.equal(twin("n'diaye celine", ''), celine);
  assert.equal(twin('C. N.', '06.39.98.12.34'), celine);
  assert.equal(twin('Someone Else', ''), undefined);
});
