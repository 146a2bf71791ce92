// Visits every screen, full, empty and offline, and has axe look at each.
import { DEMO_PASSWORD, seedOrganization } from '../../demo/seed.js';
import { someEmail } from '../support/harbor.js';
import { day, expect, test } from './fixtures.js';

const SIZES = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];

for (const viewport of SIZES) {
  test(`a new user's screens at ${viewport.width}`, async ({ newPhone }) => {
    const phone = await newPhone({ viewport });
    const email = someEmail();
    await phone.sees('Forgot password?');
    await phone.inspect('sign-in');
    await phone.tap('Sign in');
    await phone.sees('Enter your password.');
    await phone.inspect('sign-in-errors');
    await phone.fill({ Email: email });
    await phone.typeCodeFrom('Forgot password?', email);
    await phone.inspect('code');
    await phone.tap('Continue');
    await phone.fill({ 'New password': DEMO_PASSWORD });
    await phone.inspect('new-password');
    await phone.tap('Set password');
    await phone.fill({ 'Organization name': 'Harbor Rentals' });
    await phone.inspect('create-organization');
    await phone.tap(/^Currency:/);
    await phone.fill({ 'Search currencies': 'cfa' });
    await phone.inspect('currency-picker');
    await phone.tap(/^XOF/);
    await phone.tap('Create organization');
    await phone.sees('No residences yet');
    for (const tab of ['Residences', 'Dashboard', 'Tenants', 'Stays']) {
      await phone.tab(tab);
      await phone.inspect(`empty-${tab.toLowerCase()}`);
    }
    await phone.tap('Log');
    await phone.inspect('empty-log');
    await phone.back();
    await phone.tap('New stay');
    await phone.tap('Save');
    await phone.sees('Choose a unit.');
    await phone.inspect('stay-form-errors');
    await phone.page.goto(
      `${phone.server.origin}/link#token=${(await phone.server.codeFor(someEmail())).token}`,
    );
    await phone.sees('Sign in with this link');
    await phone.inspect('link');
  });

  test(`a full desk's screens at ${viewport.width}`, async ({ newPhone, server }) => {
    test.slow();
    const { admin } = await seedOrganization(server, { staysPerUnit: 30 });
    const phone = await newPhone({ viewport });
    /** Opens a screen, inspects it, does `within`, and comes back. */
    const visit = async (button, name, within) => {
      await phone.control(button).first().click();
      await phone.inspect(name);
      await within?.();
      await phone.back();
    };

    await phone.signIn(admin);
    await phone.inspect('dashboard');
    await phone.text('Occupancy per residence').scrollIntoViewIfNeeded();
    await phone.inspect('dashboard-charts');
    await visit(/^Outstanding balance/, 'outstanding');

    await phone.tab('Residences');
    await phone.inspect('residences');
    await visit(/^Harbor View/, 'residence', async () => {
      await visit('Edit residence', 'residence-form');
      await visit(/^A1 /, 'unit', () => visit('Edit unit', 'unit-form'));
    });

    await phone.tab('Stays');
    await phone.inspect('stays');
    await visit('Log', 'log');
    await visit('New stay', 'stay-form', async () => {
      await phone.tap(/^Unit:/);
      await phone.inspect('unit-picker');
      await phone.page.keyboard.press('Escape');
    });
    await visit(/night/, 'stay-booked', () => visit('Cancel stay', 'cancel'));
    await phone.tap('In house', 'radio');
    await visit(/night/, 'stay', async () => {
      await visit('Add payment', 'payment');
      await phone.tap('Check out');
      await phone.fill({ 'Damage charge': '20' });
      await phone.inspect('check-out');
      await phone.tap(/^Settle up now/, 'checkbox');
      await phone.control(/^Method:/).scrollIntoViewIfNeeded();
      await phone.inspect('settle-up');
      await phone.tap('Close');
      await phone.inspect('discard');
      await phone.tap('Discard');
    });

    await phone.tab('Tenants');
    await phone.inspect('tenants');
    await visit(/\+33/, 'tenant', () => visit('Edit tenant', 'tenant-form'));

    await phone.tab('More');
    await phone.inspect('more');
    await visit(/^Profile/, 'profile', () => visit(/^Change password/, 'password'));
    await visit(/^Members/, 'members', () => visit(/^manager@/, 'member-form'));
    await visit('Request data deletion', 'deletion');

    await phone.context.setOffline(true);
    await phone.tab('Stays');
    await phone.tap('Upcoming', 'radio');
    await phone
      .control(/^Check in /)
      .first()
      .click();
    await phone.sees('Confirm check-in');
    await phone.inspect('check-in');
    await phone.tap('Close');
    await phone.tab('Tenants');
    await phone.tap('Add tenant');
    await phone.fill({ Name: 'Aaron Maximilian Featherstonehaugh-Cholmondeley de la Tour' });
    await phone.tap('Save');
    await phone.sees('pending');
    await phone.inspect('offline-tenant');
    await phone.back();
    await phone.inspect('offline-tenants');
    await phone.tab('More');
    await visit(/^Sync status/, 'offline-sync-status');
    await phone.tap('Sign out');
    await phone.sees('Sign out?');
    await phone.inspect('offline-sign-out');
    await phone.tap('Sign out anyway');
    await phone.sees(/1 unsent change waiting/);
    await phone.inspect('sign-in-waiting');
  });
}

/** In the page: doubles every font, as a phone's largest text setting does. */
const doubleText = () => {
  for (const { style } of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    for (const name of ['fontSize', 'lineHeight']) {
      if (style?.[name]?.endsWith('px')) style[name] = `${2 * parseFloat(style[name])}px`;
    }
  }
};

test('the core job at 360x640 with text at 200%, and with the keyboard up', async ({
  newPhone,
  harbor,
}) => {
  await harbor.book(day(), day(3), { deposit: '100' });
  const phone = await newPhone({ viewport: SIZES[1] });
  await phone.signIn(harbor.admin);
  await phone.page.evaluate(doubleText);
  await phone.inspect('large-dashboard');
  await phone.tab('Stays');
  await phone.inspect('large-stays');
  await phone.tap(/^Céline/);
  await phone.inspect('large-stay');
  await phone.tap('Check in');
  await phone.tap(/^Take payment now/, 'checkbox');
  await phone.inspect('large-check-in');
  await phone.tap('Confirm check-in');

  await phone.page.setViewportSize({ width: 360, height: 360 });
  await phone.tap('Check out');
  await phone.field('Damage charge').click();
  await phone.page.keyboard.type('20');
  await expect(phone.field('Damage charge')).toBeInViewport({ ratio: 0.9 });
  await phone.inspect('large-keyboard');
  await phone.tap('Confirm check-out');
  await phone.statementShows({ Balance: '20.00' });
});
