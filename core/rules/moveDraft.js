// A check-in or check-out as it is being typed: what it will do, and the changes that do it.
import { paymentProblem, settlementOf, statementIn, statementOf, usualAmount } from './balances.js';
import * as field from './fields.js';
import { datesOffer, entryTimeProblem, moveObstacle } from './frontDesk.js';
import { readAmount, ZERO } from './money.js';
import { invalidFields } from './refusal.js';
import { readTyped } from './typed.js';
import { instantOf, wallTime } from './zones.js';

/** Null stands for a value that the user has not touched, and that follows its suggestion. */
export const MOVE_FORM = {
  day: null,
  time: null,
  meter_reading: '',
  keys: '',
  damage_charge: '',
  condition_notes: '',
  takeDates: false,
  takeTotal: false,
  settle: false,
  deposit_in: null,
  deposit_used: null,
  payment: null,
  refund: null,
  deposit_out: null,
  method: 'cash',
};

const readOrZero = (text, currency) =>
  text?.trim() ? readAmount(text, currency) : { amount: ZERO };

const momentOf = (typed, { now, openedAt }, { timezone, lastDay }) => {
  const untouched = typed.day === null && typed.time === null;
  const [today, clock] = wallTime(untouched ? now : openedAt, timezone).split('T');
  const [day, time] = [typed.day ?? today, typed.time ?? clock];
  if (untouched) return { day, at: new Date(now).toISOString() };
  if (!field.day.safeParse(day).success || day > lastDay)
    return { day: today, problem: { day: 'Choose a date.' } };
  if (!/^\d\d:\d\d$/.test(time)) return { day, problem: { time: 'Choose a time.' } };
  return { day, at: instantOf(`${day}T${time}`, timezone) };
};

/** One line for each kind of payment that could go with the keys, with what was typed or suggested. */
const settlementLines = (move, statement, typed, currency) => {
  const used = readOrZero(typed.deposit_used ?? statement.depositToUse, currency).amount ?? ZERO;
  const amounts =
    move === 'check_in'
      ? { payment: statement.due, deposit_in: statement.depositToTake }
      : settlementOf(statement, used);
  return Object.entries(amounts)
    .filter(([kind]) => usualAmount(statement, kind) || typed[kind] !== null)
    .map(([kind, suggested]) => ({
      kind,
      suggested,
      ...readOrZero(typed[kind] ?? suggested, currency),
    }));
};

export const draftMove = (
  records,
  { kind, stay, typed, ids, paymentsAtFirst, ...times },
  organization,
) => {
  const { currency } = organization;
  const { day, at, problem } = momentOf(typed, times, organization);
  const obstacle = moveObstacle(records, kind, stay, day);
  const offer = obstacle ? null : datesOffer(records, kind, stay, day);
  const dates = Boolean(offer && !offer.inTheWay && typed.takeDates);
  const taken = { dates, total: dates && typed.takeTotal };
  const rebooking = dates && { ...offer.dates, total: taken.total ? offer.total : stay.total };

  const rebooked = { ...stay, ...rebooking };
  const entries = obstacle
    ? []
    : [{ damage_charge: readAmount(typed.damage_charge, currency).amount }];
  const statementWith = (payments) => statementIn(records, rebooked, { entries, payments });
  // A payment that syncs in meanwhile changes the balance shown, never the cash being counted out.
  const toSettle = statementOf(
    rebooked,
    [...records.where('log_entries', 'stay_id', stay.id), ...entries],
    paymentsAtFirst,
  );
  const possible = obstacle ? [] : settlementLines(kind, toSettle, typed, currency);
  const lines = typed.settle ? possible : [];
  const payments = lines.filter(({ amount }) => amount && amount !== ZERO);

  const changes = () => {
    if (problem) throw invalidFields(problem);
    const { meter_reading, keys, damage_charge, condition_notes } = typed;
    const base = { stay_id: stay.id, kind, at };
    const timeProblem = entryTimeProblem(records, base, times.now);
    if (timeProblem) throw invalidFields({ time: timeProblem });
    const entry = readTyped(
      'log_entries',
      { meter_reading, keys, damage_charge, condition_notes },
      organization,
      base,
    );
    for (const line of lines) {
      const earlier = payments.slice(0, payments.indexOf(line));
      const fault =
        line.problem ?? (payments.includes(line) && paymentProblem(statementWith(earlier), line));
      if (fault) throw invalidFields({ [line.kind]: fault });
    }
    return [
      ...(rebooking ? [{ table: 'stays', id: stay.id, values: rebooking }] : []),
      { table: 'log_entries', id: ids.entry, values: { ...base, ...entry } },
      ...payments.map((line) => ({
        table: 'payments',
        id: ids[line.kind],
        values: {
          stay_id: stay.id,
          kind: line.kind,
          amount: line.amount,
          paid_on: day,
          method: typed.method,
        },
      })),
    ];
  };

  return {
    obstacle,
    offer,
    taken,
    lines,
    unsettled: possible.length > 0,
    statement: statementWith(payments),
    changes,
  };
};
