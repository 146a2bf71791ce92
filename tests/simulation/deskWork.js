// What people do at a desk, chosen from what their own phone shows.
import { plusDays } from '../../core/rules/days.js';
import { nextMove } from '../../core/rules/stays.js';

const someDates = ({ dice, days }) => {
  const check_in_date = plusDays('2027-06-10', -dice.int(0, days));
  return { check_in_date, check_out_date: plusDays(check_in_date, dice.int(1, 4)) };
};

const some = (phone, { dice }, table) => dice.pick(phone.view.shown.all(table));

const book = (phone, world) => {
  const unit = some(phone, world, 'units');
  const known = world.dice.chance(0.5) && some(phone, world, 'tenants');
  const tenant_id = known?.id ?? phone.newId();
  const stay = {
    table: 'stays',
    id: phone.newId(),
    values: { unit_id: unit?.id, tenant_id, ...someDates(world), total: '240.00' },
  };
  return phone.records.save(
    known
      ? [stay]
      : [{ table: 'tenants', id: tenant_id, values: { full_name: 'New Guest' } }, stay],
  );
};

const onSome = (table, work) => (phone, world) => {
  const row = some(phone, world, table);
  return row && work(phone, row, world);
};

const pay = onSome('stays', async (phone, stay, world) => {
  const userId = phone.state.session.user.id;
  world.payments.set(await phone.pay(stay.id, '10.00'), userId);
});

const move = onSome('stays', (phone, stay) => {
  const entry = {
    stay_id: stay.id,
    kind: nextMove(stay),
    at: '2027-06-15T10:00:00Z',
    damage_charge: '20.00',
  };
  return phone.save('log_entries', entry);
});

const edit = (table, valuesFor) =>
  onSome(table, (phone, row, world) => phone.save(table, valuesFor(world, phone), row.id));

const remove = (table) =>
  onSome(table, (phone, { id }, world) => {
    if (phone.view.member.role !== 'manager') world.meantToGo.add(id);
    return phone.records.save([{ table, id, remove: true }]);
  });

const attendToHeld = (phone, world) => {
  const item = world.dice.pick(phone.view.held);
  if (!item) return undefined;
  if (item.table === 'stays' && world.dice.chance(0.6))
    return phone.save('stays', someDates(world), item.record_id);
  return world.dice.chance(0.5) ? phone.records.retry(item) : phone.records.discard(item);
};

export const DESK_WORK = [
  ...[book, book, book, pay, pay, pay, pay, move, move, move, attendToHeld, attendToHeld],
  edit('stays', someDates),
  edit('stays', (world, phone) => ({ unit_id: some(phone, world, 'units')?.id })),
  edit('stays', ({ dice }) =>
    dice.pick([{ state: 'cancelled' }, { notes: `Note ${dice.int(0, 99)}` }]),
  ),
  edit('tenants', ({ dice }) => ({ phone: `${dice.int(1000, 9999)}` })),
  edit('units', ({ dice }) => ({ status: dice.pick(['available', 'available', 'maintenance']) })),
  ...['payments', 'log_entries', 'tenants'].map(remove),
];
