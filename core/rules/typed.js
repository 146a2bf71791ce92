import { readAmount } from './money.js';
import { attempt, invalidFields } from './refusal.js';
import { validateRecord } from './schemas.js';
import { withPlainDigits } from './text.js';

const AMOUNTS = [
  'nightly_rate',
  'monthly_rate',
  'total',
  'deposit',
  'cancellation_fee',
  'damage_charge',
  'amount',
];
const COUNTS = ['capacity', 'keys'];

const readCount = (text) => {
  const digits = withPlainDigits(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
};

/** A row as a form's starting values: every field named in `blank`, as text. */
export const toTyped = (blank, row = {}) =>
  Object.fromEntries(Object.keys(blank).map((name) => [name, String(row[name] ?? blank[name])]));

/** The clean values of a form's fields, or one refusal that names every field at fault. */
export const readTyped = (table, typed, { currency, lastDay }, base = {}) => {
  const input = { ...base, ...typed };
  const problems = {};
  for (const [name, text] of Object.entries(typed)) {
    if (!AMOUNTS.includes(name) && !COUNTS.includes(name)) continue;
    if (!text?.trim()) input[name] = null;
    else if (COUNTS.includes(name)) input[name] = readCount(text);
    else {
      const { amount, problem } = readAmount(text, currency);
      input[name] = amount;
      if (problem) problems[name] = problem;
    }
  }
  const { value, refusal } = attempt(() => validateRecord(table, input, lastDay));
  const fields = { ...refusal?.body.fields, ...problems };
  if (Object.keys(fields).length > 0) throw invalidFields(fields);
  return Object.fromEntries(Object.keys(typed).map((name) => [name, value[name]]));
};
