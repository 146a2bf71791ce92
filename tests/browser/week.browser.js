import { instantOf } from '../../core/rules/zones.js';
import { expect, test, ZONE } from './fixtures.js';

const june = (date) => `2026-06-${String(date).padStart(2, '0')}`;

/*
 * Worked out beforehand, at 80 a night:
 *   Awa     8th–11th, extended to the 13th: 400, paid 100 and 200; deposit of 100 used.        0.00
 *   Céline  no-show for 9th–12th, paid 100, fee 40, refunded 60.                              0.00
 *   Bruno   9th–14th for 400, paid; leaves on the 11th: 160 + damage 20, refunded 220.        0.00
 *   Dana    12th–14th for 160, checked in by mistake, then for real; paid 60.               100.00
 *   Revenue 400 + 40 + 180 + 160 = 780; cash 400 + 40 + 180 + 60 = 680.
 */
test('a week at the desk ends on the balances worked out beforehand', async ({
  newPhone,
  harbor,
}) => {
  const guest = async (full_name, label, ...terms) => {
    const [tenant, unit] = [
      await harbor.admin.add('tenants', { full_name }),
      await harbor.addUnit(label),
    ];
    return harbor.book(terms[0], terms[1], {
      tenant_id: tenant.id,
      unit_id: unit.id,
      total: terms[2],
    });
  };
  await guest('Bruno Keita', 'A2', june(9), june(14), '400.00');
  await guest('Dana Weiss', 'A3', june(12), june(14), '160.00');
  const noShow = await harbor.book(june(9), june(12), { unit_id: (await harbor.addUnit('A4')).id });
  await harbor.admin.add('payments', { stay_id: noShow.id, amount: '100', paid_on: june(1) });

  const phone = await newPhone({
    before: (page) => page.clock.install({ time: instantOf(`${june(8)}T15:00`, ZONE) }),
  });
  await phone.signIn(harbor.admin);
  const taps = {};
  const counting = async (name, work) => {
    const before = phone.taps;
    await work();
    taps[name] = phone.taps - before;
  };
  const morningOf = async (date, segment) => {
    await phone.page.clock.setSystemTime(instantOf(`${june(date)}T10:00`, ZONE));
    await phone.page.goto(`${phone.server.origin}/stays`);
    await phone.tap(segment, 'radio');
  };

  await phone.tab('Stays');
  await counting('walk-in', async () => {
    await phone.tap('New stay');
    await phone.fill({ 'Check-out date': june(11) });
    await phone.pick('Unit', /^A1/);
    await phone.tap('New tenant');
    await phone.fill({ 'Tenant name': 'Awa Sow', Deposit: '100' });
    await phone.tap('Save and check in');
    await phone.tap('Confirm check-in');
  });
  await counting('deposit', () => phone.pay('Take deposit'));
  await counting('part payment', () => phone.pay('Add payment', '100,00'));
  await phone.statementShows({ Balance: '140.00', 'Deposit held': '100.00' });

  await morningOf(9, 'Upcoming');
  await phone.tap('Past', 'radio');
  await phone.tab('More');
  await counting('check-in, from another tab', async () => {
    await phone.tab('Stays');
    await phone.tap('Check in Bruno Keita');
    await phone.tap('Confirm check-in');
  });
  await phone.tap('In house', 'radio');
  await phone.tap(/^Bruno/);
  await counting('full payment', () => phone.pay('Add payment'));
  await phone.statementShows({ Balance: '0.00' });

  await morningOf(10, 'Upcoming');
  await phone.tap(/^Céline.*Overdue/);
  await counting('no-show', async () => {
    await phone.tap('Cancel stay');
    await phone.fill({ 'Fee to keep': '40' });
    await phone.tap('Cancel this stay');
  });
  await phone.statementShows({ 'Refund due': '60.00' });
  await counting('refund', () => phone.pay('Refund'));
  await phone.statementShows({ Balance: '0.00' });

  await morningOf(11, 'In house');
  await phone.tap(/^Awa/);
  await counting('extension', async () => {
    await phone.tap('Edit stay');
    await phone.fill({ 'Check-out date': june(13) });
    await expect(phone.field('Agreed total')).toHaveValue('240.00');
    await phone.tap('Use 400.00, at the agreed price');
    await phone.tap('Save');
  });
  await phone.statementShows({ Balance: '300.00' });
  await phone.back();
  await phone.tap(/^Bruno/);
  await counting('early departure with damage and refund', async () => {
    await phone.tap('Check out');
    await phone.tap(/^Change the total to 160.00/, 'checkbox');
    await phone.fill({ 'Damage charge': '20' });
    await phone.tap(/^Settle up now/, 'checkbox');
    await expect(phone.field('Refund given now')).toHaveValue('220.00');
    await phone.tap('Confirm check-out');
  });
  await phone.sees('Checked out');
  await phone.statementShows({ Total: '160.00', Damage: '20.00', Balance: '0.00' });
  await phone.back();
  await phone.tap('Upcoming', 'radio');
  await phone.tap(/^Dana/);
  await phone.tap('Check in');
  await phone.sees('Arriving a day early');
  await phone.tap('Confirm check-in');
  await counting('undo', async () => {
    await phone.tap('Undo check-in');
    await phone.tap('Undo');
  });
  await phone.sees('Booked');

  await morningOf(12, 'Upcoming');
  await phone.tap(/^Dana/);
  await phone.tap('Check in');
  await phone.tap('Confirm check-in');
  await phone.pay('Add payment', '60');
  await phone.statementShows({ Balance: '100.00' });

  await morningOf(13, 'Upcoming');
  await phone.tab('More');
  await counting('check-out, settled, from another tab', async () => {
    await phone.tab('Stays');
    await phone.tap('In house', 'radio');
    await phone.tap('Check out Awa Sow');
    await phone.tap(/^Settle up now/, 'checkbox');
    await phone.tap('Confirm check-out');
  });
  await phone.tap('Past', 'radio');
  await expect(phone.control(/Checked out/)).toHaveText([
    /Awa.*5 nights.*Settled/,
    /Bruno.*2 nights.*Settled/,
  ]);
  await phone.tap(/^Awa/);
  await phone.statementShows({ Paid: '400.00', 'Deposit held': '0.00' });
  await phone.back();
  await phone.tab('Dashboard');
  await expect(phone.control(/^Revenue/)).toContainText('780.00Cash received 680.00');
  await expect(phone.control(/^Outstanding balance/)).toContainText('100.001 stay');
  await expect.poll(() => harbor.stored('payments')).toHaveLength(9);

  expect(taps).toEqual({
    'walk-in': 9,
    deposit: 2,
    'part payment': 3,
    'check-in, from another tab': 3,
    'full payment': 2,
    'no-show': 3,
    refund: 2,
    extension: 4,
    'early departure with damage and refund': 5,
    undo: 2,
    'check-out, settled, from another tab': 5,
  });
});
