// The dashboard's figures, for all residences or one, from the records on the device.
import { statementIn } from './balances.js';
import {
  debtsOf,
  earningsOf,
  occupancyOf,
  revenueSeries,
  staysSleeping,
  totalOf,
} from './figures.js';
import { toCents } from './money.js';
import { dueMove, TRANSITIONS } from './stays.js';

const unitsIn = (records, residenceId) =>
  residenceId ? records.where('units', 'residence_id', residenceId) : records.all('units');

const tablesOf = (records) => ({
  residences: records.all('residences'),
  units: records.all('units'),
  stays: records.all('stays'),
  log_entries: records.all('log_entries'),
  payments: records.all('payments'),
});

const tablesIn = (records, residenceId) => {
  if (!residenceId) return tablesOf(records);
  const units = unitsIn(records, residenceId);
  const stays = units.flatMap((unit) => records.where('stays', 'unit_id', unit.id));
  const childrenIn = (table) => stays.flatMap((stay) => records.where(table, 'stay_id', stay.id));
  return {
    residences: records.all('residences'),
    units,
    stays,
    log_entries: childrenIn('log_entries'),
    payments: childrenIn('payments'),
  };
};

const restate = (records, debts, table, row) => {
  const id = table === 'stays' ? row?.id : row?.stay_id;
  const stay = records.get('stays', id);
  const due = stay ? toCents(statementIn(records, stay).due) : 0;
  if (due > 0) debts.set(id, due);
  else debts.delete(id);
};

const keptDebts = new WeakMap();

/** `debtsOf` a record set. All stays are added up once; after that, only those that change. */
const debtsIn = (records) => {
  const { base } = records;
  if (base) {
    const debts = new Map(debtsIn(base));
    for (const { table, id, row } of records.writes())
      restate(records, debts, table, row ?? base.get(table, id));
    return debts;
  }
  if (!keptDebts.has(records)) {
    const debts = debtsOf(tablesOf(records));
    keptDebts.set(records, debts);
    records.watch((table, row) => restate(records, debts, table, row));
  }
  return keptDebts.get(records);
};

/** Each residence's occupancy in a period, by its id. */
export const occupancyByResidence = (
  records,
  period,
  stays = staysSleeping(records.all('stays'), period),
) => {
  const residences = records.all('residences');
  const staysOf = new Map(residences.map(({ id }) => [id, []]));
  for (const stay of stays)
    staysOf.get(records.get('units', stay.unit_id)?.residence_id)?.push(stay);
  return new Map(
    residences.map((residence) => {
      const tables = {
        residences: [residence],
        units: unitsIn(records, residence.id),
        stays: staysOf.get(residence.id),
      };
      return [residence.id, occupancyOf(tables, period)];
    }),
  );
};

export const overviewOf = (records, { residenceId, today, ...period }) => {
  const tables = tablesIn(records, residenceId);
  const { stays, extras, ...figures } = earningsOf(tables, period);
  const unitIds = new Set(tables.units.map((unit) => unit.id));
  const isHere = (stay) => unitIds.has(stay.unit_id);
  const debts = debtsIn(records);
  const due = (kind) =>
    records
      .where('stays', 'state', TRANSITIONS[kind].from)
      .filter((stay) => dueMove(stay, today) && isHere(stay));
  const staysWithIds = (ids) => [...ids].map((id) => records.get('stays', id)).filter(Boolean);
  const owing = staysWithIds(debts.keys()).filter(isHere);

  return {
    ...figures,
    outstanding: totalOf(owing.map((stay) => debts.get(stay.id))),
    series: revenueSeries({ stays, extras }, period),
    // The stays behind each figure.
    behind: {
      nights: stays,
      revenue: [...new Set([...stays, ...staysWithIds(extras.map((extra) => extra.stay_id))])],
      arrivals: due('check_in'),
      departures: due('check_out'),
      outstanding: owing,
    },
  };
};
