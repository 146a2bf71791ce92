import { test as base, expect } from '@playwright/test';
import { plusDays } from '../../core/rules/days.js';
import { dayIn } from '../../core/rules/zones.js';
import { DEMO_PASSWORD } from '../../demo/seed.js';
import { PHONE } from '../support/chromium.js';
import { openHarbor } from '../support/harbor.js';
import { startServerProcess } from '../support/serverProcess.js';
import { Phone } from './Phone.js';

export { expect };

// A zone in which it is now about noon, so that no test meets midnight or the small hours.
const hoursWest = new Date().getUTCHours() - 12;
export const ZONE = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
export const day = (offset = 0) => plusDays(dayIn(Date.now(), ZONE), offset);

export const test = base.extend({
  settings: [{}, { option: true }],

  server: async ({ settings }, provide) => {
    const server = await startServerProcess(settings);
    await provide(server);
    await server.stop();
  },

  /** Opens the app in a new browser. The test fails on a script error or a request to another origin. */
  newPhone: async ({ browser, server }, provide, testInfo) => {
    const [contexts, faults] = [[], []];
    await provide(async ({ before, ...options } = {}) => {
      const context = await browser.newContext({ ...PHONE, timezoneId: ZONE, ...options });
      contexts.push(context);
      context.on('request', (request) => {
        if (!request.url().startsWith(`${server.origin}/`))
          faults.push(`contacted ${request.url()}`);
      });
      context.on('weberror', (error) => faults.push(error.error().stack));
      // The page's own policy would stop a request elsewhere before it is seen above.
      context.on('console', (message) => {
        if (/Content Security Policy/.test(message.text())) faults.push(message.text());
      });
      const page = await context.newPage();
      page.setDefaultTimeout(10_000);
      await before?.(page);
      await page.goto(server.origin);
      return new Phone(page, server);
    });
    for (const [index, context] of contexts.entries()) {
      if (testInfo.status !== 'passed')
        await context
          .pages()
          .at(-1)
          ?.screenshot({ path: testInfo.outputPath(`${index}.png`) });
      await context.close();
    }
    expect(faults).toEqual([]);
  },

  phone: async ({ newPhone }, provide) => provide(await newPhone()),

  /** Harbor View with unit A1 at 80 a night and one tenant, set up through the API. */
  harbor: async ({ server }, provide) => {
    const harbor = await openHarbor(server, { timezone: ZONE });
    await harbor.admin.setPassword(DEMO_PASSWORD);
    await provide(harbor);
  },
});
