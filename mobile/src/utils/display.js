import { showDay } from '../../../core/rules/days.js';
import { showAmount, toCents } from '../../../core/rules/money.js';
import { wallTime } from '../../../core/rules/zones.js';

const NOTHING = '—';

export const showPercent = (percent) => (percent === null ? NOTHING : `${percent}%`);
export const showFigure = (amount) => (amount === null ? NOTHING : showAmount(amount));
export const showMoney = (amount, currency) => `${showAmount(amount)} ${currency}`;

export const showMoment = (instant, timezone) => {
  const [day, time] = wallTime(instant, timezone).split('T');
  return `${showDay(day)}, ${time}`;
};

export const showPeriod = ({ from, to }) => `${showDay(from)} – ${showDay(to)}`;

/** A statement's bottom line. A negative balance is never shown as one. */
export const bottomLine = ({ due, refundDue }) =>
  toCents(refundDue) > 0
    ? { label: 'Refund due', amount: refundDue }
    : { label: 'Balance', amount: due };

export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

export const guestName = (records, stay) =>
  records.get('tenants', stay.tenant_id)?.full_name ?? 'Tenant';

export const placeOf = (records, stay) => {
  const unit = records.get('units', stay.unit_id);
  return joinParts(unit?.label, records.get('residences', unit?.residence_id)?.name);
};

export const authorOf = (records, row) =>
  records.where('members', 'user_id', row.by_user)[0]?.email ?? 'a former member';
