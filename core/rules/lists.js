// Which records each list shows, and in what order.
import { plusDays } from './days.js';
import { hasWords, tenantName, tenantText, unitText, wordsOf } from './search.js';
import { findOverlap, isInService } from './stays.js';
import { fold, sortedBy } from './text.js';
import { instantOf } from './zones.js';

const byArrival = (stay) => stay.check_in_date;
const byDeparture = (stay) => stay.check_out_date;
const byTime = (entry) => entry.at;

/** Puts A2 before A10. */
const naturalKey = (text) => fold(text).replace(/\d+/g, (digits) => digits.padStart(8, '0'));

export const residencesByName = (records) =>
  sortedBy(records.all('residences'), (residence) => naturalKey(residence.name));

export const unitsByLabel = (records, residenceId) =>
  sortedBy(records.where('units', 'residence_id', residenceId), (unit) => naturalKey(unit.label));

export const newestFirst = (stays) => sortedBy(stays, byArrival).reverse();
export const soonestFirst = (stays) => sortedBy(stays, byArrival);

/** Open stays come soonest first, which puts what is due or overdue on top; the rest latest first. */
export const staysInState = (records, state) => {
  if (state === 'booked') return soonestFirst(records.where('stays', 'state', state));
  if (state === 'checked_in') return sortedBy(records.where('stays', 'state', state), byDeparture);
  return records
    .sorted('stays', byDeparture)
    .filter((stay) => stay.state === state)
    .reverse();
};

export const searchStays = (records, stays, query) => {
  const idsWith = (table, textOf, word) =>
    new Set(
      records
        .all(table)
        .filter((row) => textOf(row).includes(word))
        .map((row) => row.id),
    );
  return wordsOf(query).reduce((found, word) => {
    const [tenants, units] = [
      idsWith('tenants', tenantName, word),
      idsWith('units', unitText, word),
    ];
    return found.filter(
      (stay) => tenants.has(stay.tenant_id) || (units.size > 0 && units.has(stay.unit_id)),
    );
  }, stays);
};

export const searchTenants = (records, query) => {
  const words = wordsOf(query);
  const tenants = records.sorted('tenants', tenantName);
  return words.length === 0 ? tenants : tenants.filter((each) => hasWords(words, tenantText(each)));
};

/**
 * The units that a stay can be given, by residence, with those free on its dates first.
 * `takenBy` is the stay in the way. Its present unit is listed even if that is archived.
 */
export const unitChoices = ({ shown, counted }, stay) => {
  const choices = residencesByName(shown).flatMap((residence) =>
    unitsByLabel(shown, residence.id)
      .filter((unit) => isInService(unit, residence) || unit.id === stay.unit_id)
      .map((unit) => ({
        unit,
        residence,
        takenBy: findOverlap(counted, { ...stay, unit_id: unit.id }),
      })),
  );
  return [...choices.filter((each) => !each.takenBy), ...choices.filter((each) => each.takenBy)];
};

/** Log entries, newest first, between two days of the organization's zone. */
export const logEntries = (records, { residenceId, from, to, timezone }) => {
  const start = instantOf(from, timezone);
  const end = instantOf(plusDays(to, 1), timezone);
  const residenceOf = (entry) =>
    records.get('units', records.get('stays', entry.stay_id)?.unit_id)?.residence_id;
  const inPeriod = records
    .all('log_entries')
    .filter((entry) => entry.at >= start && entry.at < end);
  return sortedBy(
    inPeriod.filter((entry) => !residenceId || residenceOf(entry) === residenceId),
    byTime,
  ).reverse();
};
