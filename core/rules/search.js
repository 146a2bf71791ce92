import { digitsOf, fold } from './text.js';

const PHONE_LIKE = /^[+(]?\d[\d\s().-]*$/;
const PHONE_DIGITS_COMPARED = 8;

/** Rows never change in place, so each is folded once however many keystrokes follow. */
const perRow = (compute) => {
  const known = new WeakMap();
  return (row) => {
    let value = known.get(row);
    if (value === undefined) known.set(row, (value = compute(row)));
    return value;
  };
};

export const tenantText = perRow((tenant) =>
  fold(`${tenant.full_name} ${digitsOf(tenant.phone ?? '')} ${tenant.email ?? ''}`),
);
export const tenantName = perRow((tenant) => fold(tenant.full_name));
export const unitText = perRow((unit) => fold(unit.label));

export const looksLikePhone = (text) => PHONE_LIKE.test(text);

/** The words of a query. A phone number is one word however it is spaced. */
export const wordsOf = (query) => {
  const folded = fold(query);
  if (looksLikePhone(folded)) return [digitsOf(folded).replace(/^0+(?=\d{3})/, '')];
  return folded.split(' ').filter(Boolean);
};

/** Whether every word is in one of the two folded texts. */
export const hasWords = (words, text, otherText = '') =>
  words.every((word) => text.includes(word) || otherText.includes(word));

// The last digits are the same with and without a country code.
const phoneEnd = (phone) => digitsOf(phone ?? '').slice(-PHONE_DIGITS_COMPARED);
const nameKey = (name) => fold(name).split(/[ -]/).sort().join(' ');
const likenessOf = perRow((tenant) => [nameKey(tenant.full_name), phoneEnd(tenant.phone)]);

/** A tenant with the same name, in any word order, or the same phone number. */
export const likelyDuplicate = (tenants, draft) => {
  const [name, phone] = likenessOf(draft);
  if (!name && !phone) return undefined;
  return tenants.find((tenant) => {
    const [otherName, otherPhone] = likenessOf(tenant);
    return tenant.id !== draft.id && (name === otherName || (phone && phone === otherPhone));
  });
};
