import { plusDays, showDay } from './days.js';

/** The stay that already has one of these nights. A day of departure is free for an arrival. */
export const findOverlap = (records, stay) =>
  records
    .where('stays', 'unit_id', stay.unit_id)
    .find(
      (other) =>
        other.check_out_date > stay.check_in_date &&
        other.check_in_date < stay.check_out_date &&
        other.state !== 'cancelled' &&
        other.id !== stay.id,
    );

export const guestsIn = (records, unitId) =>
  records.where('stays', 'unit_id', unitId).filter((stay) => stay.state === 'checked_in');

export const otherGuestIn = (records, stay) =>
  guestsIn(records, stay.unit_id).find((other) => other.id !== stay.id);

export const entryOf = (records, stayId, kind) =>
  records.where('log_entries', 'stay_id', stayId).find((entry) => entry.kind === kind);

/** The state that each kind of log entry needs, and the one it leads to. */
export const TRANSITIONS = {
  check_in: { from: 'booked', to: 'checked_in' },
  check_out: { from: 'checked_in', to: 'checked_out' },
};

/** The kind of log entry that a stay takes next, if any. */
export const nextMove = (stay) =>
  Object.keys(TRANSITIONS).find((kind) => TRANSITIONS[kind].from === stay.state);

const STATE_IN_THE_WAY = {
  booked: 'This stay has not been checked in.',
  checked_in: 'This stay is already checked in.',
  checked_out: 'This stay is already checked out.',
  cancelled: 'This stay was cancelled.',
};

/** Why a check-in or check-out cannot happen on that day, or null. */
export const entryProblem = (kind, stay, unit, day) => {
  if (stay.state !== TRANSITIONS[kind].from) return STATE_IN_THE_WAY[stay.state];
  if (kind === 'check_out') return null;
  const firstDay = plusDays(stay.check_in_date, -1);
  if (day < firstDay) return `Check-in opens on ${showDay(firstDay)}, a day before arrival.`;
  if (unit.status === 'maintenance') return `${unit.label} is in maintenance.`;
  return null;
};

export const cancelProblem = (stay) =>
  stay.state === 'booked' ? null : `${STATE_IN_THE_WAY[stay.state]} It cannot be cancelled.`;

export const undoProblem = (entry, stay) =>
  stay.state === TRANSITIONS[entry.kind].to ? null : 'Undo the check-out first.';

export const unitIsFixed = (stay) => stay.state === 'checked_in' || stay.state === 'checked_out';

/** Why a unit's status cannot be set by hand to `status`, or null. */
export const statusProblem = (current, status) => {
  if (status === current) return null;
  if (current === 'occupied') return 'A guest is in house. The status can change once they leave.';
  return status === 'occupied' ? 'A unit becomes occupied by a check-in.' : null;
};

/** An archived residence's units count as archived. */
export const isInService = (unit, residence) => !unit.archived && !residence?.archived;

/** The check-in or check-out that the desk expects today, late ones included. */
export const dueMove = (stay, today) => {
  if (stay.state === 'booked' && stay.check_in_date <= today) {
    return { kind: 'check_in', overdue: stay.check_in_date < today };
  }
  if (stay.state === 'checked_in' && stay.check_out_date <= today) {
    return { kind: 'check_out', overdue: stay.check_out_date < today };
  }
  return null;
};
