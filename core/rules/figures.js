import { chargeCents, damageCents, paidCents } from './balances.js';
import { earlier, later, monthOf, nightsBetween, nightsOf, plusDays } from './days.js';
import { fromCents, share, toCents } from './money.js';
import { isInService } from './stays.js';
import { dayIn } from './zones.js';

const LONGEST_DAILY_SERIES = 62;

/** The nights of a stay that start from `from` to `to`, as its night numbers: [first, last). */
const nightsWithin = (stay, { from, to }) => [
  Math.max(nightsBetween(stay.check_in_date, from), 0),
  Math.min(nightsBetween(stay.check_in_date, to) + 1, nightsOf(stay)),
];

/** Rounding the running total, not each night, makes periods add up to the stay's total. */
const earnedCents = (stay, [first, last]) => {
  const total = toCents(stay.total);
  const nights = nightsOf(stay);
  return share(total, last, nights) - share(total, first, nights);
};

export const staysSleeping = (stays, { from, to }) =>
  stays.filter(
    (stay) => stay.check_out_date > from && stay.check_in_date <= to && stay.state !== 'cancelled',
  );

/** Cancellation fees and damage charges, which are earned on a single day. */
const extrasWithin = ({ stays, log_entries }, { from, to, timezone }) => {
  const extras = [];
  for (const stay of stays) {
    if (stay.state !== 'cancelled') continue;
    const day = stay.cancelled_on;
    if (day >= from && day <= to) extras.push({ stay_id: stay.id, day, cents: chargeCents(stay) });
  }
  // No zone is a whole day away from UTC, so most entries are ruled out without a conversion.
  const [notBefore, before] = [plusDays(from, -2), plusDays(to, 3)];
  for (const entry of log_entries) {
    if (!entry.damage_charge || entry.at < notBefore || entry.at >= before) continue;
    const day = dayIn(entry.at, timezone);
    if (day >= from && day <= to) {
      extras.push({ stay_id: entry.stay_id, day, cents: damageCents(entry) });
    }
  }
  return extras;
};

/** Percent with one place, or null. A unit that is not counted leaves both sides of the line. */
export const occupancyOf = ({ residences = [], units, stays }, period) => {
  const residenceById = new Map(residences.map((residence) => [residence.id, residence]));
  const counted = new Set(
    units
      .filter((unit) => isInService(unit, residenceById.get(unit.residence_id)))
      .filter((unit) => unit.status !== 'maintenance')
      .map((unit) => unit.id),
  );
  const available = counted.size * (nightsBetween(period.from, period.to) + 1);
  if (available <= 0) return null;

  let occupied = 0;
  for (const stay of staysSleeping(stays, period)) {
    const [first, last] = nightsWithin(stay, period);
    if (counted.has(stay.unit_id)) occupied += last - first;
  }
  return (share(1000, occupied, available) / 10).toFixed(1);
};

/** The positive balances, in cents by stay id. A refund due does not offset another's debt. */
export const debtsOf = ({ stays, log_entries, payments }) => {
  const movements = new Map();
  for (const payment of payments) {
    movements.set(payment.stay_id, (movements.get(payment.stay_id) ?? 0) - paidCents(payment));
  }
  for (const entry of log_entries) {
    if (!entry.damage_charge) continue;
    movements.set(entry.stay_id, (movements.get(entry.stay_id) ?? 0) + damageCents(entry));
  }

  const debts = new Map();
  for (const stay of stays) {
    const balance = chargeCents(stay) + (movements.get(stay.id) ?? 0);
    if (balance > 0) debts.set(stay.id, balance);
  }
  return debts;
};

export const totalOf = (cents) => fromCents([...cents].reduce((sum, each) => sum + each, 0));

/** The figures that depend on the period. `stays` and `extras` are what its revenue is made of. */
export const earningsOf = (tables, period) => {
  const stays = staysSleeping(tables.stays, period);
  const extras = extrasWithin(tables, period);
  let [nights, earned, cash] = [0, 0, 0];
  for (const stay of stays) {
    const within = nightsWithin(stay, period);
    nights += within[1] - within[0];
    earned += earnedCents(stay, within);
  }
  for (const payment of tables.payments) {
    if (payment.paid_on >= period.from && payment.paid_on <= period.to) cash += paidCents(payment);
  }
  return {
    occupancy: occupancyOf({ ...tables, stays }, period),
    revenue: totalOf([earned, ...extras.map((extra) => extra.cents)]),
    averageDailyRate: nights > 0 ? fromCents(share(earned, 1, nights)) : null,
    cashReceived: fromCents(cash),
    stays,
    extras,
  };
};

export const periodFigures = (tables, period) => {
  const { occupancy, revenue, averageDailyRate, cashReceived } = earningsOf(tables, period);
  const outstanding = totalOf(debtsOf(tables).values());
  return { occupancy, revenue, averageDailyRate, cashReceived, outstanding };
};

/** Revenue by day, or by month over a long period, from the result of `earningsOf`. */
export const revenueSeries = ({ stays, extras }, { from, to }) => {
  const daily = nightsBetween(from, to) < LONGEST_DAILY_SERIES;
  const keyOf = (day) => (daily ? day : day.slice(0, 7));
  const steps = [];
  for (let day = from; day <= to; day = plusDays(steps.at(-1).to, 1)) {
    steps.push({ from: day, to: daily ? day : earlier(monthOf(day).to, to), cents: 0 });
  }
  const indexOf = new Map(steps.map((step, index) => [keyOf(step.from), index]));

  for (const extra of extras) steps[indexOf.get(keyOf(extra.day))].cents += extra.cents;
  for (const stay of stays) {
    let index = indexOf.get(keyOf(later(stay.check_in_date, from)));
    for (; steps[index]?.from < stay.check_out_date; index += 1) {
      steps[index].cents += earnedCents(stay, nightsWithin(stay, steps[index]));
    }
  }
  return {
    daily,
    points: steps.map((step) => ({ day: step.from, amount: fromCents(step.cents) })),
  };
};
