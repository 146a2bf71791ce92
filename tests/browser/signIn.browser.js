import { upsert } from '../../demo/apiUser.js';
import { DEMO_PASSWORD } from '../../demo/seed.js';
import { someEmail } from '../support/harbor.js';
import { day, expect, test } from './fixtures.js';
import { Phone } from './Phone.js';

const emailOf = (user) => user.session.user.email;

const payOffline = async (phone, stay) => {
  await phone.open(stay);
  await phone.statementShows({ Balance: '240.00' });
  await phone.installed();
  await phone.context.setOffline(true);
  await phone.pay('Add payment', '100');
  await phone.statementShows({ Balance: '140.00' });
};

test.describe(() => {
  test.use({ settings: { ACCESS_TOKEN_SECONDS: '1' } });
  const tokenExpires = (phone) => phone.page.waitForTimeout(2100);

  test('the token expires in mid-form, and nobody notices', async ({ phone, harbor }) => {
    await phone.signIn(harbor.admin);
    await phone.tab('Tenants');
    await phone.tap('Add tenant');
    await phone.fill({ Name: 'Awa Sow' });
    await tokenExpires(phone);
    const refreshed = phone.page.waitForResponse('**/auth/refresh');
    await phone.tap('Save');
    await refreshed;
    await phone.sees('Total paid');
    await phone.lacks(/pending|Offline/);
    expect(await harbor.stored('tenants')).toHaveLength(2);
  });

  test('the app starts offline with an expired token, and the desk works', async ({
    phone,
    harbor,
  }) => {
    await harbor.book(day(), day(3));
    await phone.signIn(harbor.admin);
    await phone.installed();
    await phone.context.setOffline(true);
    await tokenExpires(phone);
    await phone.page.goto(`${phone.server.origin}/stays`);
    await phone.sees('Offline — changes will sync');
    await phone.tap('Check in Céline Diallo');
    await phone.tap('Confirm check-in');
    await phone.tap('In house', 'radio');
    await phone.sees('pending');
    await phone.context.setOffline(false);
    await phone.lacks('pending');
    expect(await harbor.stored('log_entries')).toHaveLength(1);

    const cached = await phone.page.evaluate(async () => {
      const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
      return (await Promise.all(stores.map((store) => store.keys())))
        .flat()
        .map((request) => request.url);
    });
    expect(cached.filter((url) => !/\.(html|js|ttf|png|ico)(\?|$)/.test(url))).toEqual([]);
  });
});

test('an outbox waits through another user’s turn, and arrives once as its own', async ({
  phone,
  harbor,
}) => {
  const { admin } = harbor;
  const owner = await admin.bringIn(someEmail('owner'), 'owner');
  await owner.setPassword(DEMO_PASSWORD);
  const stay = await harbor.book(day(), day(3));
  await phone.signIn(admin);
  await payOffline(phone, stay);
  await admin.post('/auth/sign-out', {
    refresh_token: admin.session.refresh_token,
    everywhere: true,
  });
  await phone.context.setOffline(false);

  const waiting = `1 unsent change waiting for ${emailOf(admin)}`;
  await phone.sees(waiting);
  await expect(phone.field('Email')).toHaveValue(emailOf(admin));
  await phone.signIn(owner);
  await phone.tab('Stays');
  await phone.tap(/^Céline/);
  await phone.statementShows({ Balance: '240.00' });
  await phone.pay('Add payment', '7');
  await phone.statementShows({ Balance: '233.00' });
  await phone.back();
  await phone.signOut();
  await phone.sees(waiting);

  await phone.page.reload();
  await phone.sees(waiting);
  await phone.signIn(admin);
  await expect
    .poll(async () => (await owner.pull()).tables.payments.map((row) => [row.amount, row.by_user]))
    .toEqual([
      ['7.00', owner.session.user.id],
      ['100.00', admin.session.user.id],
    ]);
});

test('a link opened twice is still usable, and its tab takes over', async ({
  phone,
  harbor,
  server,
}) => {
  const link = `${server.origin}/link#token=${(await server.codeFor(emailOf(harbor.admin))).token}`;
  const openInNewTab = async (address) => {
    const tab = new Phone(await phone.context.newPage(), server);
    await tab.page.goto(address);
    return tab;
  };
  await phone.sees('Forgot password?');
  await (await openInNewTab(link)).sees('Sign in with this link');
  await phone.sees('The desk is open in another tab');
  const second = await openInNewTab(link);
  await second.tap(`Sign in as ${emailOf(harbor.admin)}`);
  await second.sees('Harbor Rentals');
  expect(second.page.url()).not.toContain('token');

  const third = await openInNewTab(server.origin);
  await third.tap('Use it here');
  await third.sees('Harbor Rentals');
  await second.sees('The desk is open in another tab');
});

test('wrong details, no network and too many tries each say so', async ({ phone }) => {
  await phone.fill({ Email: 'awa@example.com', Password: 'a wrong guess' });
  await phone.tap('Show password');
  await expect(phone.field('Password')).not.toHaveAttribute('type', 'password');
  await phone.context.setOffline(true);
  await phone.tap('Sign in');
  await phone.sees(/No connection to the server/);
  await phone.context.setOffline(false);
  for (let tries = 0; tries < 10; tries += 1) {
    await Promise.all([phone.page.waitForResponse('**/auth/sign-in'), phone.tap('Sign in')]);
    await phone.sees('That email and password do not match.');
  }
  await phone.tap('Sign in');
  await phone.sees(/Too many tries. Wait 15 minutes/);
});

test('a password is changed with the current one, or with a code', async ({ phone, harbor }) => {
  const [second, third] = ['gulls over the breakwater', 'three keys on a blue hook'];
  await phone.signIn(harbor.admin);
  await phone.tab('More');
  await phone.tap(/^Profile/);
  await phone.tap(/^Change password/);
  await phone.fill({ 'Current password': 'not this', 'New password': second });
  await phone.tap('Set password');
  await phone.sees('That is not your current password.');
  await phone.fill({ 'Current password': DEMO_PASSWORD });
  await phone.tap('Set password');

  await phone.tap(/^Change password/);
  await phone.typeCodeFrom(/^Forgot it/, emailOf(harbor.admin));
  await phone.fill({ 'New password': 'passwordpassword' });
  await phone.tap('Set password');
  await phone.sees(/too common/);
  await phone.fill({ 'New password': third });
  await phone.tap('Set password');
  await phone.tap('Sign out everywhere');
  await phone.tap('Sign out everywhere');
  await phone.signIn(harbor.admin, third);
});

test('an invited manager joins, is removed, and discards what was unsent', async ({
  newPhone,
  harbor,
}) => {
  const email = someEmail('manager');
  const stay = await harbor.book(day(), day(3));
  const [desk, invited] = [await newPhone(), await newPhone()];
  await desk.signIn(harbor.admin);
  await desk.tab('More');
  await desk.tap(/^Members/);
  await desk.tap('Invite by email');
  await desk.fill({ Email: email });
  await desk.tap('Harbor View', 'checkbox');
  await desk.tap('Send invitation');
  await desk.sees('invited');

  await invited.signInByCode(email);
  await invited.tap('Join Harbor Rentals');
  await invited.sees('Outstanding balance');
  await payOffline(invited, stay);
  await desk.tap(new RegExp(`^${email}`));
  await desk.tap('Remove member');
  await desk.tap('Remove');
  await desk.sees('Invite by email');
  await desk.lacks(email);

  await invited.context.setOffline(false);
  await invited.sees('You are no longer a member of this organization.');
  await invited.signInByCode(email);
  await invited.tap('See the changes');
  await invited.sees('Payment of 100.00 for A1');
  await invited.inspect('stranded');
  await invited.tap('Discard all');
  await invited.tap('Discard');
  await invited.sees('Set up your desk');
  await invited.lacks(/unsent change/);
});

test('a member deletes their account, and an administrator the organization', async ({
  phone,
  harbor,
}) => {
  const owner = await harbor.admin.bringIn(someEmail('owner'), 'admin');
  await owner.setPassword(DEMO_PASSWORD);
  await phone.signIn(owner);
  await phone.tab('More');
  await harbor.admin.push(upsert('members', { role: 'owner' }, owner.session.member.id));
  await phone.tap('Request data deletion');
  await phone.fill({ 'Your email': emailOf(owner) });
  await phone.tap('Delete my account');

  await phone.signIn(harbor.admin);
  await phone.tab('More');
  await phone.tap('Request data deletion');
  await phone.fill({ 'Your email': emailOf(harbor.admin) });
  await phone.tap('Delete my account');
  await phone.sees(/needs an administrator/);
  await phone.tap('The organization', 'radio');
  await phone.fill({ 'Organization name': 'Harbor' });
  await phone.tap('Delete the organization');
  await phone.sees('That is not the organization’s name.');
  await phone.fill({ 'Organization name': 'Harbor Rentals' });
  await phone.tap('Delete the organization');
  await phone.sees('This organization has been deleted.');
});
