// What the phone offers or refuses while a guest stands at the desk. The server does not ask these:
// by the time it hears of a check-in, the guest has the key.
import { later, plusDays } from './days.js';
import { totalAtAgreedPrice } from './pricing.js';
import { entryOf, entryProblem, findOverlap, otherGuestIn } from './stays.js';
import { dayIn, wallTime } from './zones.js';

const MORNING_STARTS = '06:00';
const CLOCK_SLACK_MS = 15 * 60_000;

/** In the small hours a walk-in is usually sleeping the night that began yesterday. */
export const lastNight = (now, timezone) => {
  const [today, time] = wallTime(now, timezone).split('T');
  if (time >= MORNING_STARTS) return null;
  return { check_in_date: plusDays(today, -1), check_out_date: today };
};

/** Why the desk cannot do this now: `{message}`, with `guest` if another stay must leave first. */
export const moveObstacle = (records, kind, stay, day) => {
  const unit = records.get('units', stay.unit_id);
  const message = entryProblem(kind, stay, unit, day);
  if (message) return { message, inMaintenance: unit.status === 'maintenance' };
  const guest = kind === 'check_in' && otherGuestIn(records, stay);
  return guest ? { message: `Another guest is still in ${unit.label}.`, guest } : null;
};

export const entryTimeProblem = (records, entry, now) => {
  const at = Date.parse(entry.at);
  if (at > now + CLOCK_SLACK_MS) return 'That time has not come yet.';
  const arrival = entry.kind === 'check_out' && entryOf(records, entry.stay_id, 'check_in');
  if (arrival && at < Date.parse(arrival.at) - CLOCK_SLACK_MS)
    return 'That is before the check-in.';
  return null;
};

const movedDates = (stay, kind, day) => {
  const { check_in_date, check_out_date } = stay;
  if (kind === 'check_in') {
    return day === plusDays(check_in_date, -1) ? { check_in_date: day, check_out_date } : null;
  }
  const departure = later(day, plusDays(check_in_date, 1));
  return departure === check_out_date ? null : { check_in_date, check_out_date: departure };
};

/**
 * New dates and a new total for a guest who arrives a day early or leaves on another day than
 * planned. `inTheWay` is the stay that has the extra nights, if one does.
 */
export const datesOffer = (records, kind, stay, day) => {
  const dates = movedDates(stay, kind, day);
  if (!dates) return null;
  const total = totalAtAgreedPrice(stay, dates);
  return { dates, total, inTheWay: findOverlap(records, { ...stay, ...dates }) };
};

/** The offer that was passed over at check-out, while it can still be taken. */
export const standingOffer = (records, stay, timezone) => {
  const departure = entryOf(records, stay.id, 'check_out');
  const offer = departure && datesOffer(records, 'check_out', stay, dayIn(departure.at, timezone));
  return offer && !offer.inTheWay ? offer : null;
};
