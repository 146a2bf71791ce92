// The kinds of field that records and calls are built from, each with its message.
import { z } from 'zod';
import { LIMITS } from './limits.js';
import { fromCents, toCents } from './money.js';
import { tidy, tidyLine } from './text.js';

const tooLong = (most) => `Use ${most} characters at most.`;

export const id = (message = 'This must be a UUID.') => z.guid(message).toLowerCase();

export const line = (most, message) =>
  z.string(message).overwrite(tidyLine).min(1, message).max(most, tooLong(most));

const isBlank = (value) => value === undefined || (typeof value === 'string' && !tidy(value));

/** Absent, blank and null are all stored as null. */
export const optional = (schema) =>
  z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable()).default(null);

export const optionalLine = (most) => optional(line(most, 'This must be text.'));

export const notes = optional(
  z.string('This must be text.').overwrite(tidy).max(LIMITS.notes, tooLong(LIMITS.notes)),
);

const EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';
export const email = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(LIMITS.email, { error: tooLong(LIMITS.email), abort: true })
  .regex(z.regexes.email, EMAIL_MESSAGE);

const AMOUNT_MESSAGE = 'Enter an amount of 0 or more, like 80.00.';
export const amount = z
  .string(AMOUNT_MESSAGE)
  .regex(new RegExp(`^\\d{1,${LIMITS.amountDigits}}(\\.\\d{1,2})?$`), {
    error: AMOUNT_MESSAGE,
    abort: true,
  })
  .overwrite((text) => fromCents(toCents(text)));

const fromFirstDay = [(text) => text >= LIMITS.firstDay, 'Dates start in the year 2000.'];

export const day = z.iso.date({ error: 'Choose a date.', abort: true }).refine(...fromFirstDay);

export const timestamp = z.iso
  .datetime({ offset: true, error: 'Choose a date and a time.', abort: true })
  .overwrite((text) => new Date(text).toISOString())
  // Times are compared as text, which holds for years of four digits only.
  .regex(/^\d{4}-/, { error: 'That time is out of range.', abort: true });

export const moment = timestamp.refine(...fromFirstDay);

export const wholeNumber = (least, most) => {
  const message = `Enter a whole number from ${least} to ${most}.`;
  return z.int(message).min(least, message).max(most, message);
};

export const oneOf = (values) => z.enum(values, `Choose one of: ${values.join(', ')}.`);
