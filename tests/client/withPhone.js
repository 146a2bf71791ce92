import { test } from 'node:test';
import { startServer } from '../support/backends.js';
import { openHarbor } from '../support/harbor.js';
import { TestPhone } from '../support/TestPhone.js';

/** A test with the real server, Harbor View with one stay, and its administrator's phone. */
export const withPhone = (title, check, start = startServer) =>
  test(title, async (t) => {
    const server = await start();
    t.after(server.close);
    const harbor = await openHarbor(server);
    const stay = await harbor.book('2027-06-15', '2027-06-18');
    await check({ server, ...harbor, stay, phone: await TestPhone.signedIn(server, harbor.admin) });
  });

export const titlesOf = (items) => items.map((item) => item.title);
