// Letters that Unicode does not split into a base and an accent, and the curly apostrophe.
const PLAIN_FORMS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ł: 'l', ı: 'i', '’': "'" };

// Most names, and a first search folds them all.
const ALREADY_PLAIN = /^[!-~]+( [!-~]+)*$/;

/** The form in which texts are compared: without case, accents or extra spaces. */
export const fold = (text) =>
  ALREADY_PLAIN.test(text)
    ? text.toLowerCase()
    : text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[ßæœøđłı’]/g, (letter) => PLAIN_FORMS[letter])
        .replace(/\s+/g, ' ')
        .trim();

/** Arabic-Indic, Persian and full-width digits all keep their value in the last four bits. */
export const withPlainDigits = (text) =>
  text.replace(/[٠-٩۰-۹０-９]/g, (digit) => digit.charCodeAt(0) & 15);

export const digitsOf = (text) => withPlainDigits(text).replace(/\D/g, '');

/** Drops control characters and broken surrogates, which databases refuse or garble. */
export const tidy = (text) =>
  text
    .replace(/[\u0000-\u0008\u000b-\u001f\u007f\ud800-\udfff]/gu, '')
    .normalize('NFC')
    .trim();

export const tidyLine = (text) => tidy(text.replace(/\s+/g, ' '));

export const countOf = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** A copy in the order of a text key, which is worked out once for each row. */
export const sortedBy = (rows, keyOf) => {
  const keys = rows.map(keyOf);
  return keys
    .map((key, index) => index)
    .sort((a, b) => (keys[a] < keys[b] ? -1 : keys[a] > keys[b] ? 1 : a - b))
    .map((index) => rows[index]);
};
