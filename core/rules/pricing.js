import { monthsAndNights, nightsOf } from './days.js';
import { fromCents, share, showAmount, toCents } from './money.js';
import { countOf } from './text.js';

const MONTHLY_FROM_NIGHTS = 28;
const NIGHTS_IN_A_MONTH = 30;

export const defaultRateKind = (dates) =>
  nightsOf(dates) >= MONTHLY_FROM_NIGHTS ? 'monthly' : 'nightly';

const rateOf = (stay, unit) =>
  stay.rate_kind === 'monthly' ? unit.monthly_rate : unit.nightly_rate;

/** The nights that are charged: on a monthly rate each whole calendar month counts as 30. */
const chargedNights = (stay) => {
  if (stay.rate_kind !== 'monthly') return nightsOf(stay);
  const { months, nights } = monthsAndNights(stay.check_in_date, stay.check_out_date);
  return months * NIGHTS_IN_A_MONTH + nights;
};

export const suggestTotal = (stay, unit) => {
  const rate = rateOf(stay, unit);
  if (!rate || !(nightsOf(stay) >= 1)) return null;
  const nightsPerRate = stay.rate_kind === 'monthly' ? NIGHTS_IN_A_MONTH : 1;
  return fromCents(share(toCents(rate), chargedNights(stay), nightsPerRate));
};

/** How `suggestTotal` got its figure, for a stay that has one. */
export const showWorking = (stay, unit) => {
  const rate = showAmount(rateOf(stay, unit));
  if (stay.rate_kind !== 'monthly') return `${countOf(nightsOf(stay), 'night')} × ${rate}`;
  const { months, nights } = monthsAndNights(stay.check_in_date, stay.check_out_date);
  return [
    months > 0 && `${countOf(months, 'month')} × ${rate}`,
    nights > 0 && `${countOf(nights, 'night')} × ${rate} ÷ ${NIGHTS_IN_A_MONTH}`,
  ]
    .filter(Boolean)
    .join(' + ');
};

/** The total of a saved stay for other dates, at the price that was agreed. */
export const totalAtAgreedPrice = (stay, dates) =>
  fromCents(share(toCents(stay.total), chargedNights({ ...stay, ...dates }), chargedNights(stay)));
