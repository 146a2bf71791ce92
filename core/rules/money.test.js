import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { fromCents, readAmount, share, showAmount, toCents, wholeAmount } from './money.js';

const READ = {
  9.99: ['9,99', '9.99', ' 9.99 ', '€9,99', '9.99 eur', '٩٫٩٩', '９.９９'],
  1234.56: ['1.234,56', '1,234.56', '1 234,56', '1\u00a0234,56', '1\u202f234.56', '1’234.56'],
  '700.00': ['0700', '700.', '700,0'],
  '25000.00': ['25 000', '25.000,00'],
  '1250000.00': ['1,250,000', '1.250.000'],
  '0.50': ['.5', '0,5'],
  9999999999.99: ['9999999999.99'],
};

for (const [amount, spellings] of Object.entries(READ)) {
  test(`reads ${spellings.join(' | ')} as ${amount}`, () => {
    for (const typed of spellings) assert.deepEqual(readAmount(typed, 'EUR'), { amount });
  });
}

test('25.000 is twenty-five thousand in XOF, and a question in EUR', () => {
  for (const typed of ['25.000', '25,000']) {
    assert.deepEqual(readAmount(typed, 'XOF'), { amount: '25000.00' });
    assert.match(readAmount(typed, 'EUR').problem, /25000 or 25\.00/);
  }
});

test('names the cause of what it cannot read', () => {
  const causes = {
    '-5': /negative/,
    '1e3': /letters/,
    '12abc': /letters/,
    $80: /letters or signs/,
    '12 34': /threes/,
    '1,23,456': /threes/,
    '1.234.56': /threes/,
    12345678901: /10 digits/,
    0.125: /two decimal/,
    ' ': /Enter an amount/,
  };
  for (const [typed, cause] of Object.entries(causes))
    assert.match(readAmount(typed, 'EUR').problem, cause, typed);
});

const cents = fc.integer({ min: 0, max: 999_999_999_999 });

test('any formatted amount reads back the same', () => {
  const locales = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'ar-EG'].map(
    (locale) => new Intl.NumberFormat(locale, { minimumFractionDigits: 2 }),
  );
  fc.assert(
    fc.property(cents, fc.constantFrom('EUR', 'XOF'), (value, currency) => {
      const amount = fromCents(value);
      assert.equal(toCents(amount), value);
      for (const text of [showAmount(amount), ...locales.map((locale) => locale.format(amount))]) {
        assert.deepEqual(readAmount(text, currency), { amount });
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a share is exact and rounds half up, even for the largest amounts', () => {
  const nights = fc.integer({ min: 1, max: 12_000 });
  fc.assert(
    fc.property(cents, nights, nights, (total, a, b) => {
      const [part, whole] = [Math.min(a, b), Math.max(a, b)];
      const exact = (2n * BigInt(total) * BigInt(part) + BigInt(whole)) / (2n * BigInt(whole));
      assert.equal(share(total, part, whole), Number(exact));
    }),
    { seed: 2, numRuns: 1000 },
  );
});

test('a whole amount is offered only where there are no cents', () => {
  assert.equal(wholeAmount('333333.33', 'XOF'), '333333.00');
  assert.equal(wholeAmount('333333.00', 'XOF'), null);
  assert.equal(wholeAmount('333333.33', 'EUR'), null);
});
