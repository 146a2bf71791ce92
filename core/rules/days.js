import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A day is a yyyy-MM-dd string. It is read and written in the device's zone, which so cancels out,
// and at noon, which no change of clocks skips.
const toDate = (day) => parseISO(`${day}T12:00`);
const toDay = (date) => lightFormat(date, 'yyyy-MM-dd');

/** date-fns is too slow for a loop over every stay, and such loops meet few distinct days. */
const perDay = (compute) => {
  const known = new Map();
  return (day) => known.get(day) ?? known.set(day, compute(day)).get(day);
};

const dayNumber = perDay((day) => differenceInCalendarDays(toDate(day), toDate('2000-01-01')));

export const nightsBetween = (from, to) => dayNumber(to) - dayNumber(from);
export const nightsOf = (stay) => nightsBetween(stay.check_in_date, stay.check_out_date);

export const plusDays = (day, days) => toDay(addDays(toDate(day), days));
export const plusMonths = (day, months) => toDay(addMonths(toDate(day), months));

export const earlier = (a, b) => (a < b ? a : b);
export const later = (a, b) => (a > b ? a : b);

export const monthOf = (day) => ({
  from: `${day.slice(0, 8)}01`,
  to: toDay(endOfMonth(toDate(day))),
});

/** Whole calendar months counted from the first day, and the nights left over. */
export const monthsAndNights = (from, to) => {
  const touched = differenceInCalendarMonths(toDate(to), toDate(from));
  const months = plusMonths(from, touched) > to ? touched - 1 : touched;
  return { months, nights: nightsBetween(plusMonths(from, months), to) };
};

export const formatDay = (day, pattern) => format(toDate(day), pattern);
export const showDay = perDay((day) => formatDay(day, 'd MMM yyyy'));

export const showDates = ({ check_in_date: from, check_out_date: to }) => {
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${sameYear ? showDay(from).slice(0, -5) : showDay(from)} – ${showDay(to)}`;
};
