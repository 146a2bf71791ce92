import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { signInMailIn } from '../../demo/apiUser.js';
import { DEMO_PASSWORD } from '../../demo/seed.js';

// Screens under the top one stay in the page, hidden from assistive technology.
const ON_TOP = 'xpath=self::*[not(ancestor::*[@aria-hidden="true"])]';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** The app in one browser tab, worked as a user would. It counts its taps. */
export class Phone {
  taps = 0;

  constructor(page, server) {
    Object.assign(this, { page, server, context: page.context() });
  }

  onTop(locator) {
    return locator.locator(ON_TOP).filter({ visible: true });
  }

  text(text) {
    return this.onTop(this.page.getByText(text, { exact: typeof text === 'string' }));
  }

  control(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: typeof name === 'string' });
  }

  field(label) {
    return this.onTop(this.page.getByLabel(label, { exact: true }));
  }

  async tap(name, role) {
    this.taps += 1;
    await this.control(name, role).last().click();
  }

  tab(name) {
    return this.tap(new RegExp(`^${name}`), 'tab');
  }

  async back() {
    this.taps += 1;
    await this.onTop(this.page.getByLabel(/back$/i)).click();
  }

  async fill(values) {
    for (const [label, value] of Object.entries(values)) {
      this.taps += 1;
      await this.field(label).fill(value);
    }
  }

  async pick(label, option) {
    await this.tap(new RegExp(`^${label}:`));
    await this.tap(option);
  }

  sees(text) {
    return expect(this.text(text).first()).toBeVisible();
  }

  lacks(text) {
    return expect(this.text(text)).toHaveCount(0);
  }

  /** Checks lines of the statement on top, such as `{Balance: '140.00 EUR'}`. */
  async statementShows(lines) {
    for (const [label, value] of Object.entries(lines)) {
      await expect(this.control('Statement', 'group').last()).toContainText(`${label}${value}`);
    }
  }

  async mailTo(email, unlike) {
    const read = () => signInMailIn(this.server.output(), email);
    await expect.poll(() => read() && read().token !== unlike?.token).toBeTruthy();
    return read();
  }

  /** Taps a button that sends a code, and types the code. */
  async typeCodeFrom(button, email) {
    const before = signInMailIn(this.server.output(), email);
    await this.tap(button);
    await this.fill({ 'Sign-in code': (await this.mailTo(email, before)).code });
  }

  async signInByCode(email) {
    await this.fill({ Email: email });
    await this.typeCodeFrom(/Email me a code/, email);
    await this.tap('Continue');
  }

  async signIn(user, password = DEMO_PASSWORD) {
    await this.fill({ Email: user.session.user.email, Password: password });
    await this.tap('Sign in');
    await expect(this.control('Dashboard', 'tab')).toBeVisible();
    await this.text('Getting your desk ready').waitFor({ state: 'detached' });
  }

  open(stay) {
    return this.page.goto(`${this.server.origin}/stays/${stay.id}`);
  }

  /** Records money from a stay's page: what the form suggests, unless `amount` is given. */
  async pay(button, amount) {
    await this.tap(button);
    if (amount) await this.fill({ Amount: amount });
    await this.tap('Save');
  }

  async signOut() {
    await this.tab('More');
    await this.tap('Sign out');
  }

  /** Waits until the service worker can serve the app without a network. */
  installed() {
    return this.page.waitForFunction(() => navigator.serviceWorker.controller);
  }

  /** Fails on a serious fault of access or on sideways overflow. With SCREENSHOTS set to a folder, saves a picture. */
  async inspect(name) {
    const seriousFaults = async () => {
      const { violations } = await new AxeBuilder({ page: this.page }).withTags(WCAG).analyze();
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
    };
    // Asked again on a fault, since a toast that is fading in has no contrast yet.
    await expect.poll(seriousFaults, { timeout: 30_000 }).toEqual([]);
    const { width } = this.page.viewportSize();
    expect(await this.page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
    const folder = process.env.SCREENSHOTS;
    if (folder) await this.page.screenshot({ path: `${folder}/${width}-${name}.png` });
  }
}
