// The dashboard's figures, for all residences or one, from the records on the device.
import {
  debtsOf,
  earningsOf,
  occupancyOf,
  revenueSeries,
  staysSleeping,
  totalOf,
} from './figures.js';
import { dueMove } from './stays.js';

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
  const debts = debtsOf(tables);
  const due = (kind) => tables.stays.filter((stay) => dueMove(stay, today)?.kind === kind);
  const staysWithIds = (ids) => [...ids].map((id) => records.get('stays', id)).filter(Boolean);

  return {
    ...figures,
    outstanding: totalOf(debts.values()),
    series: revenueSeries({ stays, extras }, period),
    // The stays behind each figure.
    behind: {
      nights: stays,
      revenue: [...new Set([...stays, ...staysWithIds(extras.map((extra) => extra.stay_id))])],
      arrivals: due('check_in'),
      departures: due('check_out'),
      outstanding: staysWithIds(debts.keys()),
    },
  };
};
