import { plusMonths } from '../../core/rules/days.js';
import { DEMO_PASSWORD } from '../../demo/seed.js';
import { someEmail } from '../support/harbor.js';
import { day, expect, test } from './fixtures.js';

const nextMonth = (date) => plusMonths(day(), 1).slice(0, 8) + date;
const card = (phone, name) => phone.control(new RegExp(`^${name}`));

test('1. New user setup, 2. First unit, 3. Suggested total', async ({ phone }) => {
  await phone.signInByCode(someEmail());
  await phone.fill({ 'Organization name': 'Harbor Rentals' });
  await phone.tap('Create organization');
  await expect(phone.control('Residences', 'tab')).toHaveAttribute('aria-selected', 'true');
  await phone.tab('Dashboard');
  await phone.tap('Add your first residence');

  await phone.fill({ Name: 'Harbor View' });
  await phone.control('Save').dblclick();
  await phone.tap('Add unit');
  await phone.fill({ Label: 'A1', 'Nightly rate': '80' });
  await phone.tap('Save');
  await phone.sees('Available');
  await phone.back();
  await phone.tab('Residences');
  await expect(card(phone, 'Harbor View')).toHaveText([/1 unit.*0\.0%/]);

  await phone.tab('Stays');
  await phone.tap('New stay');
  await phone.fill({ 'Check-out date': day(3), 'Tenant name': 'Awa Sow' });
  await phone.sees('Suggested total: 3 nights × 80.00 = 240.00');
  await expect(phone.field('Agreed total')).toHaveValue('240.00');
  await phone.tap('Save');
  await phone.sees('Booked');
  await phone.statementShows({ Total: '240.00' });
});

test('4. Overlap blocked', async ({ phone, harbor }) => {
  await harbor.book(nextMonth(10), nextMonth(13));
  await phone.signIn(harbor.admin);
  await phone.tab('Stays');
  await phone.tap('New stay');
  await phone.fill({ 'Check-in date': nextMonth(12), 'Check-out date': nextMonth(15) });
  await phone.pick('Tenant', /^Céline/);
  await phone.tap('Save');
  await phone.sees(/This overlaps another stay in A1/);
  await phone.sees(/^Céline Diallo has this unit 10 /);
  await phone.tap('Open that stay');
  await phone.statementShows({ Total: '240.00' });
  await phone.back();

  await phone.fill({ 'Check-in date': nextMonth(13) });
  await phone.tap('Save');
  await phone.statementShows({ Total: '160.00' });
  await expect.poll(() => harbor.stored('stays')).toHaveLength(2);
});

test('5. Check-in, 6. Check-out', async ({ phone, harbor }) => {
  await harbor.book(day(), day(3));
  const unitIs = async (status) => {
    await phone.tap('Open unit');
    await phone.sees(status);
    await phone.back();
  };
  await phone.signIn(harbor.admin);
  await phone.tab('Stays');
  await phone.tap(/^Céline/);
  await phone.tap('Check in');
  await phone.tap('Confirm check-in');
  await phone.sees('Checked in');
  await phone.sees('Undo check-in');
  await unitIs('Occupied');

  await phone.tap('Check out');
  await phone.field('Damage charge').pressSequentially('20');
  await phone.tap('Confirm check-out');
  await phone.sees('Checked out');
  await phone.statementShows({ Total: '240.00', Damage: '20.00', Balance: '260.00' });
  await unitIs('Cleaning');
  await expect
    .poll(() => harbor.stored('stays'))
    .toMatchObject([{ state: 'checked_out', check_out_date: day(3) }]);
});

test('7. Occupancy', async ({ newPhone, harbor }) => {
  await harbor.addUnit('A2');
  await harbor.book('2026-06-01', '2026-06-16', { total: '1200.00' });
  const phone = await newPhone({
    before: (page) => page.clock.install({ time: '2026-06-20T12:00:00Z' }),
  });
  await phone.signIn(harbor.admin);
  await expect(card(phone, 'Occupancy')).toContainText('25.0%');
  await expect(card(phone, 'Revenue')).toContainText('1200.00');

  await phone.tap('Custom range', 'radio');
  await phone.fill({ To: '2026-06-10' });
  await expect(card(phone, 'Occupancy')).toContainText('50.0%');
  await phone.tap(/^Revenue/);
  await phone.sees('1 stay · All residences · 1 Jun 2026 – 10 Jun 2026');
});

test('8. Balance', async ({ phone, harbor }) => {
  const stay = await harbor.book(day(), day(3));
  await phone.signIn(harbor.admin);
  await phone.open(stay);
  await phone.tap('Add payment');
  await expect(phone.field('Amount')).toHaveValue('240.00');
  await phone.fill({ Amount: '100.000' });
  await phone.tap('Save');
  await phone.sees(/Did you mean 100000 or 100.00/);
  await expect(phone.field('Amount')).toHaveValue('100.000');
  await phone.fill({ Amount: '100' });
  await phone.control('Save').dblclick();
  await phone.statementShows({ Balance: '140.00' });
  await expect.poll(() => harbor.stored('payments')).toHaveLength(1);
});

for (const minutesOffline of [0, 20]) {
  test(`9. Offline sync, after ${minutesOffline} minutes of backoff`, async ({
    newPhone,
    harbor,
  }) => {
    const withClock = { before: (page) => page.clock.install() };
    const [first, second] = [await newPhone(withClock), await newPhone(withClock)];
    for (const phone of [first, second]) {
      await phone.signIn(harbor.admin);
      await phone.tab('Tenants');
    }
    await first.context.setOffline(true);
    await first.sees('Offline — changes will sync');
    await first.tap('Add tenant');
    await first.fill({ Name: 'Awa Sow' });
    await first.tap('Save');
    await first.sees('pending');

    // Seven failures take the wait past four minutes; each jump lets the next one happen.
    for (let jumps = 0; jumps < minutesOffline / 2; jumps += 1) {
      const failed = first.page.waitForEvent('requestfailed');
      await first.page.clock.fastForward('05:01');
      await failed;
      await first.page.waitForTimeout(100);
    }
    await first.context.setOffline(false);
    await first.lacks('pending');
    await first.lacks('Offline — changes will sync');
    await second.page.clock.fastForward(30_000);
    await second.sees('Awa Sow');
  });
}

test('10. Manager scope', async ({ phone, harbor }) => {
  const annex = await harbor.addAnnex();
  const guest = await harbor.admin.add('tenants', { full_name: 'Annex Guest' });
  await harbor.log(
    await harbor.book(day(-1), day(2), {
      unit_id: annex.unit.id,
      tenant_id: guest.id,
      total: '777.00',
    }),
    'check_in',
  );
  await harbor.book(day(), day(3));
  const manager = await harbor.admin.bringIn(someEmail(), 'manager', [harbor.residence.id]);
  await manager.setPassword(DEMO_PASSWORD);

  await phone.signIn(manager);
  await expect(card(phone, 'Outstanding balance')).toContainText('240.00');
  for (const [tab, own] of [
    ['Residences', 'Harbor View'],
    ['Tenants', 'Céline Diallo'],
    ['More', 'Profile'],
    ['Stays', 'Céline Diallo'],
  ]) {
    await phone.tab(tab);
    await phone.sees(own);
  }
  await phone.tap('In house', 'radio');
  await phone.tap('Log');
  await phone.sees('Nothing in the log');
  await expect(phone.page.locator('body')).not.toContainText(/Annex|B1|777|Members/);
});

test('11. Protected tenant', async ({ phone, harbor }) => {
  await harbor.book(day(), day(3));
  await harbor.admin.add('tenants', { full_name: 'Never Stayed' });
  await phone.signIn(harbor.admin);
  await phone.tab('Tenants');
  await phone.tap(/^Céline/);
  await phone.tap('Delete tenant');
  await phone.sees(/This tenant has stays/);
  await phone.tap('OK');
  await phone.back();

  await phone.tap(/^Never Stayed/);
  await phone.tap('Delete tenant');
  await phone.tap('Delete');
  await expect.poll(() => harbor.stored('tenants')).toMatchObject([{ full_name: 'Céline Diallo' }]);
});
