// The bodies of the API's calls, checked by the forms that make them and by the server.
import { z } from 'zod';
import * as field from './fields.js';
import { LIMITS } from './limits.js';
import { CURRENCIES } from './money.js';
import { residenceIds, role } from './schemas.js';
import { SIGN_IN } from './signIn.js';
import { withPlainDigits } from './text.js';
import { canonicalZone } from './zones.js';

const body = (shape) => z.object(shape, 'Send a JSON object.');
const token = z.string('This must be a token.').max(1000, 'This must be a token.');

// Keyboards compose the same accented letter in different ways.
const password = (message) =>
  z
    .string(message)
    .min(1, message)
    .overwrite((text) => text.normalize('NFKC'));

const { shortestPassword, longestPassword, codeDigits } = SIGN_IN;
const newPassword = password('Enter a new password.')
  .refine((text) => [...text].length >= shortestPassword, {
    error: `Use at least ${shortestPassword} characters. A few unrelated words work well.`,
  })
  .refine((text) => [...text].length <= longestPassword, {
    error: `Use ${longestPassword} characters at most.`,
  });

const CODE_MESSAGE = `Enter the ${codeDigits} digits from the email.`;
const code = z
  .string(CODE_MESSAGE)
  .overwrite((text) => withPlainDigits(text).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${codeDigits}}$`), CODE_MESSAGE);

const CURRENCY_MESSAGE = 'Choose a currency by its ISO code, like EUR.';
const ZONE_MESSAGE = 'Choose a time zone, like Europe/Paris.';

export const REQUESTS = {
  signIn: body({ email: field.email, password: password('Enter your password.') }),
  address: body({ email: field.email }),
  redeemLink: body({ token }),
  redeemCode: body({ email: field.email, code }),
  refresh: body({ refresh_token: token }),
  signOut: body({ refresh_token: token, everywhere: z.boolean().default(false) }),
  password: body({
    password: newPassword,
    current_password: password('Enter your current password.').optional(),
  }),
  organization: body({
    id: field.id(),
    name: field.line(LIMITS.name, 'Enter a name.'),
    currency: z
      .string(CURRENCY_MESSAGE)
      .trim()
      .toUpperCase()
      .refine((currency) => CURRENCIES.has(currency), CURRENCY_MESSAGE),
    timezone: z
      .string(ZONE_MESSAGE)
      .trim()
      .refine(canonicalZone, { error: ZONE_MESSAGE, abort: true })
      .overwrite(canonicalZone),
  }),
  invite: body({ email: field.email, role, residence_ids: residenceIds }),
  accept: body({ member_id: field.id() }),
  organizationDeletion: body({ name: field.line(LIMITS.name, 'Type the organization’s name.') }),
  pull: body({ since: field.optional(field.timestamp), view: field.optionalLine(64) }),
  batch: body({
    items: z
      .array(z.unknown(), 'Send a list of items.')
      .max(LIMITS.batchItems, `Send ${LIMITS.batchItems} items at most in one batch.`),
  }),
};
