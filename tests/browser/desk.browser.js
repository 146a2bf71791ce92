// The exceptions of desk work that a week does not cover.
import { instantOf } from '../../core/rules/zones.js';
import { day, expect, test, ZONE } from './fixtures.js';

const newStay = async (phone) => {
  await phone.tab('Stays');
  await phone.tap('New stay');
};

test('the total follows the dates until it is typed, and a changed form asks before it is left', async ({
  phone,
  harbor,
}) => {
  await phone.signIn(harbor.admin);
  await newStay(phone);
  await phone.fill({ 'Check-in date': '2027-01-15', 'Check-out date': '2027-03-01' });
  await expect(phone.control('Monthly', 'radio')).toBeChecked();
  await expect(phone.field('Agreed total')).toHaveValue('1320.00');
  await phone.fill({ 'Agreed total': '1 300', 'Check-out date': '2027-03-15' });
  await expect(phone.field('Agreed total')).toHaveValue('1 300');

  await phone.tap('New tenant');
  await phone.fill({ 'Tenant name': 'diallo celine' });
  await phone.tap('Use Céline Diallo');
  await phone.back();
  await phone.tap('Keep editing');
  await phone.page.goBack();
  await phone.tap('Keep editing');
  await phone.tap('Save');
  await phone.statementShows({ Total: '1300.00' });
  expect(await harbor.stored('tenants')).toHaveLength(1);
});

test('after midnight a walk-in can have last night', async ({ newPhone, harbor }) => {
  const phone = await newPhone({
    timezoneId: 'Asia/Tokyo',
    before: (page) => page.clock.install({ time: instantOf('2026-06-11T01:30', ZONE) }),
  });
  await phone.signIn(harbor.admin);
  await newStay(phone);
  await phone.tap('Arrived last night');
  await phone.tap(/^Tenant:/);
  await phone.fill({ 'Search name or phone': 'Awa Sow' });
  await phone.tap(/^Add “Awa Sow”/);
  await phone.tap('Save and check in');
  await phone.tap('Confirm check-in');
  await phone.sees('10 Jun – 11 Jun 2026 · 1 night');
  await phone.sees('Checked in');
});

test('a guest still in house blocks the next check-in, and leaving early frees nights', async ({
  phone,
  harbor,
}) => {
  const leaver = await harbor.book(day(-3), day(3), { total: '480.00' });
  await harbor.log(leaver, 'check_in', { meter_reading: '1042', keys: 2 });
  await phone.signIn(harbor.admin);
  await phone.open(leaver);
  await phone.tap('Check out');
  await phone.sees('At check-in: 1042');
  await phone.tap('Confirm check-out');
  await phone.sees('Céline Diallo left early');
  await phone.back();

  await newStay(phone);
  await phone.tap('Move it and charge 240.00');
  await phone.lacks(/overlap/);
  await phone.pick('Tenant', /^Céline/);
  await phone.tap('Save');
  await phone.sees('Booked');

  await phone.open(leaver);
  await phone.tap('Undo check-out');
  await phone.tap('Undo');
  await phone.back();
  await phone.tab('Stays');
  await phone.tap(/^Check in /);
  await expect(phone.control('Confirm check-in')).toBeDisabled();
  await phone.tap('Check out Céline Diallo');
  await phone.tap('Confirm check-out');
  await phone.sees('This unit is still marked as cleaning');
  await phone.tap('Confirm check-in');
  await expect
    .poll(async () => (await harbor.stored('stays')).map((stay) => stay.state).sort())
    .toEqual(['checked_in', 'checked_out']);
});

test('a repeated payment asks first, a refund has a ceiling, and a payment can be deleted', async ({
  phone,
  harbor,
}) => {
  const stay = await harbor.book(day(), day(3));
  await phone.signIn(harbor.admin);
  await phone.open(stay);
  await phone.pay('Add payment', '50');
  await phone.pay('Add payment', '50,00');
  await phone.tap('Record again');
  await phone.tap('Add payment');
  await phone.tap('Refund', 'radio');
  await phone.fill({ Amount: '101' });
  await phone.tap('Save');
  await phone.sees(/Only 100.00 has been paid/);
  await phone.back();
  await phone.tap('Discard');
  await phone.tap('Delete Payment of 50.00');
  await phone.tap('Delete');
  await phone.statementShows({ Balance: '190.00' });
});

test('a stay that lost its nights is flagged, kept out of the figures, and fixed', async ({
  phone,
  harbor,
}) => {
  await phone.signIn(harbor.admin);
  await phone.context.setOffline(true);
  await newStay(phone);
  await phone.pick('Tenant', /^Céline/);
  await phone.tap('Save');
  await phone.pay('Add payment', '30');
  await phone.statementShows({ Balance: '50.00' });
  await harbor.book(day(), day(1));
  await phone.context.setOffline(false);
  await phone.sees('flagged');
  await phone.inspect('flagged-stay');
  await phone.back();
  await phone.tab('Dashboard');
  await expect(phone.control(/^Outstanding balance/)).toContainText('240.00');

  await phone.tap('More, 1 to attend to', 'tab');
  await phone.tap(/^Sync status/);
  await phone.sees(/Payment of 30.00 for A1/);
  await phone.inspect('needs-attention');
  await phone.tap('Fix');
  await phone.fill({ 'Check-in date': day(1) });
  await phone.tap('Save');
  await phone.sees('Everything is sent');
  expect(await harbor.stored('payments')).toMatchObject([{ amount: '30.00' }]);
});

test('units and residences are cleaned, maintained, archived, restored and deleted', async ({
  phone,
  harbor,
}) => {
  await harbor.book(day(), day(3));
  await harbor.addAnnex();
  await harbor.admin.add('units', { status: 'cleaning' }, harbor.unit.id);
  await phone.signIn(harbor.admin);
  await phone.tab('Residences');
  await phone.tap(/^Harbor View/);
  await phone.tap('Add unit');
  await phone.fill({ Label: ' a1' });
  await phone.tap('Save');
  await phone.sees('This residence already has a unit A1.');
  await phone.back();
  await phone.tap('Discard');
  await phone.tap('Mark A1 available');
  await phone.tap(/^A1.*Available/);
  await phone.tap(/^In maintenance/, 'checkbox');
  await phone.tap(/^Céline/);
  await phone.sees('A1 is in maintenance.');
  await phone.back();
  await phone.back();

  await phone.tap('Edit residence');
  await phone.lacks('Delete residence');
  await phone.fill({ Notes: 'Closed for roof works' });
  await phone.tap('Archive');
  await phone.tap('Archive');
  await phone.sees('Archived');
  await phone.sees('Closed for roof works');
  await phone.back();
  await phone.tap('Show archived (1)');
  await phone.tap(/^Harbor View/);
  await phone.tap('Edit residence');
  await phone.tap('Restore');
  await phone.sees('Units');
  await phone.back();

  await phone.tap(/^Hill Annex/);
  await phone.tap('Edit residence');
  await phone.tap('Delete residence');
  await phone.tap('Delete');
  await expect(phone.control(/Occupancy this month/)).toHaveText([/^Harbor View/]);
  await expect
    .poll(() => harbor.stored('units'))
    .toMatchObject([{ label: 'A1', status: 'maintenance' }]);
});

test('a walk-in is booked, checked in and paid in 10 taps', async ({ phone, harbor }) => {
  await harbor.addUnit('A2');
  await phone.signIn(harbor.admin);
  await phone.context.setOffline(true);
  phone.taps = 0;
  await newStay(phone);
  await phone.fill({ 'Check-out date': day(2) });
  await phone.pick('Unit', /^A2/);
  await phone.tap('New tenant');
  await phone.page.keyboard.type('Awa Sow');
  await phone.tap('Save and check in');
  await phone.tap(/^Take payment now/, 'checkbox');
  await phone.tap('Confirm check-in');
  await phone.statementShows({ Paid: '160.00', Balance: '0.00' });
  // A phone's date dialog takes one tap more than this browser's field.
  expect(phone.taps + 1).toBe(10);
});

test('a double tap on a stay’s page commits nothing on the next one', async ({ phone, harbor }) => {
  const stay = await harbor.book(day(), day(3), { deposit: '100' });
  await phone.signIn(harbor.admin);
  await phone.open(stay);
  for (const [opener, commit] of [
    ['Cancel stay', 'Cancel this stay'],
    ['Take deposit', 'Save'],
  ]) {
    // Both in one script, so that a slow machine cannot stretch the gap between them.
    await phone.control(opener).evaluate(async (button, title) => {
      button.click();
      await new Promise((resolve) => setTimeout(resolve, 100));
      [...document.querySelectorAll('button')].find((each) => each.textContent === title).click();
    }, commit);
    await expect(phone.control(commit)).toBeEnabled();
    await phone.back();
  }
  await phone.sees('Booked');
  await phone.statementShows({ 'Deposit held': '0.00' });
});

test('what is on a form holds still: a chosen departure, a suggested amount', async ({
  phone,
  harbor,
}) => {
  const stay = await harbor.book(day(), day(9));
  await phone.signIn(harbor.admin);
  await phone.open(stay);
  await phone.tap('Edit stay');
  await phone.fill({ 'Check-in date': day(20) });
  await expect(phone.field('Check-out date')).toHaveValue(day(21));
  await phone.fill({ 'Check-in date': day(2) });
  await expect(phone.field('Check-out date')).toHaveValue(day(9));
  await phone.tap('Save');

  await phone.tap('Add payment');
  await harbor.admin.add('payments', { stay_id: stay.id, amount: '100', paid_on: day() });
  await phone.context.setOffline(true);
  await phone.context.setOffline(false);
  await phone.sees('This stay has just changed on another device');
  await expect(phone.field('Amount')).toHaveValue('240.00');
  await phone.back();

  await phone.tap('Cancel stay');
  await phone.tap('Cancel this stay');
  await phone.tap('Change fee');
  await phone.fill({ 'Fee to keep': '20' });
  await phone.tap('Save the fee');
  await phone.statementShows({ 'Refund due': '80.00' });
});

test('an edit that loses says so, and "Saved" does not cover that', async ({ phone, harbor }) => {
  const stay = await harbor.book(day(), day(2));
  await phone.signIn(harbor.admin);
  await phone.open(stay);
  await phone.tap('Edit stay');
  await phone.fill({ Notes: 'Mine' });
  await phone.context.route('**/sync/push', async (route) => {
    await harbor.admin.add('stays', { notes: 'Theirs' }, stay.id);
    await route.continue();
  });
  await phone.tap('Save');
  await phone.sees('Theirs');
  await phone.page.waitForTimeout(300);
  await phone.sees('This item was updated elsewhere');
});
