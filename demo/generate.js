// Makes up an organization's records, as the items that a phone would push.
import { base, en, Faker, fr } from '@faker-js/faker';
import { earlier, plusDays } from '../core/rules/days.js';
import { fromCents, share, toCents, ZERO } from '../core/rules/money.js';
import { defaultRateKind, suggestTotal } from '../core/rules/pricing.js';
import { instantOf } from '../core/rules/zones.js';

const NAMES = ['Harbor View', 'Les Oliviers', 'Old Mill Lofts'];
const CITIES = ['Marseille', 'Aix-en-Provence', 'Arles'];
const TYPES = [
  { type: 'studio', capacity: 2, rate: 60 },
  { type: '1-bed', capacity: 3, rate: 80 },
  { type: '2-bed', capacity: 5, rate: 115 },
];
const UNITS_PER_RESIDENCE = 14;
const DAYS_BOOKED_AHEAD = 40;

/** The default size is a usual organization: two years of about 5,000 stays. */
export const generateItems = ({ units = 40, staysPerUnit = 125, seed, today, timezone }) => {
  const faker = new Faker({ locale: [fr, en, base], seed });
  const int = (min, max) => faker.number.int({ min, max });
  const chance = (probability) => faker.datatype.boolean(probability);
  const pick = (list) => faker.helpers.arrayElement(list);

  const items = [];
  const updated_at = instantOf(plusDays(today, -1), timezone);
  const add = (table, fields, record_id = faker.string.uuid()) => {
    const payload = { ...fields, updated_at };
    items.push({ mutation_id: faker.string.uuid(), table, record_id, op: 'upsert', payload });
    return record_id;
  };

  const tenantIds = [];
  const someTenant = () => {
    if (tenantIds.length > 0 && chance(0.25)) return pick(tenantIds);
    const name = { firstName: faker.person.firstName(), lastName: faker.person.lastName() };
    const id = add('tenants', {
      full_name: `${name.firstName} ${name.lastName}`,
      // A range that France keeps for fiction.
      phone: faker.helpers.replaceSymbols('+33 6 39 98 ## ##'),
      email: chance(0.6) ? faker.internet.exampleEmail(name) : null,
    });
    tenantIds.push(id);
    return id;
  };

  const emptyUnits = new Set();
  const addHistory = (stay_id, stay) => {
    const { check_in_date: from, check_out_date: to, total, deposit } = stay;
    const pay = (kind, cents, paid_on) =>
      add('payments', {
        stay_id,
        kind,
        amount: fromCents(cents),
        paid_on,
        method: pick(['cash', 'card', 'transfer']),
      });
    const log = (kind, day, hour, more) =>
      add('log_entries', {
        stay_id,
        kind,
        at: instantOf(`${day}T${hour}:${int(10, 59)}`, timezone),
        keys: 2,
        ...more,
      });

    const advance = chance(0.25) ? share(toCents(total), 3, 10) : 0;
    if (advance) pay('payment', advance, earlier(plusDays(from, -int(1, 20)), plusDays(today, -1)));
    if (from >= today) return;
    log('check_in', from, int(14, 21), { meter_reading: String(int(1000, 9000)) });
    emptyUnits.delete(stay.unit_id);
    if (deposit !== ZERO) pay('deposit_in', toCents(deposit), from);
    if (chance(to < today ? 0.998 : 0.6)) pay('payment', toCents(total) - advance, from);
    if (to >= today) return;
    const damage = deposit !== ZERO && chance(0.2) ? int(2, 9) * 1000 : 0;
    log(
      'check_out',
      to,
      int(10, 11),
      damage && { damage_charge: fromCents(damage), condition_notes: 'Stained linen' },
    );
    emptyUnits.add(stay.unit_id);
    if (damage) pay('deposit_used', damage, to);
    if (deposit !== ZERO) pay('deposit_out', toCents(deposit) - damage, to);
  };

  const addStay = (unit_id, unit, dates) => {
    const rate_kind = defaultRateKind(dates);
    const stay = {
      unit_id,
      tenant_id: someTenant(),
      ...dates,
      rate_kind,
      total: suggestTotal({ ...dates, rate_kind }, unit),
      deposit: rate_kind === 'monthly' || chance(0.1) ? '200.00' : ZERO,
      channel: pick(['direct', 'direct', 'platform', 'agency']),
    };
    const cancelled_on = earlier(plusDays(dates.check_in_date, -2), today);
    if (chance(0.05)) add('stays', { ...stay, state: 'cancelled', cancelled_on });
    else addHistory(add('stays', stay), stay);
  };

  // Drawn backwards from the last booking, then entered oldest first across all units.
  const bookings = [];
  let residence_id;
  for (let index = 0; index < units; index += 1) {
    const [house, door] = [Math.floor(index / UNITS_PER_RESIDENCE), index % UNITS_PER_RESIDENCE];
    if (door === 0) {
      const name = NAMES[house] ?? `Résidence ${faker.person.lastName()} ${house}`;
      residence_id = add('residences', {
        name,
        city: CITIES[house % CITIES.length],
        address: faker.location.streetAddress(),
      });
    }
    const { rate, ...kind } = pick(TYPES);
    const label = `${String.fromCharCode(65 + (house % 26))}${door + 1}`;
    const unit = {
      ...kind,
      label,
      nightly_rate: fromCents(rate * 100),
      monthly_rate: fromCents(rate * 1600),
    };
    const unit_id = add('units', { ...unit, residence_id });
    let check_out_date = plusDays(today, int(3, DAYS_BOOKED_AHEAD));
    for (let count = 0; count < staysPerUnit; count += 1) {
      const check_in_date = plusDays(check_out_date, -(chance(0.02) ? int(28, 60) : int(1, 7)));
      bookings.push([unit_id, unit, { check_in_date, check_out_date }]);
      check_out_date = plusDays(check_in_date, -pick([0, 0, 1, 2, 3]));
    }
  }
  bookings.sort((a, b) => a[2].check_in_date.localeCompare(b[2].check_in_date));
  for (const booking of bookings) addStay(...booking);
  for (const id of emptyUnits) if (chance(0.8)) add('units', { status: 'available' }, id);
  return items;
};
