import assert from 'node:assert/strict';
import { openHarbor } from '../support/harbor.js';
import { assertAllStored, startWriting } from '../support/load.js';
import { startServerProcess } from '../support/serverProcess.js';
import { TestPhone } from '../support/TestPhone.js';

/** Backs up under load, works on, restores, and checks what a phone with an outbox then holds. */
export const assertRecoversFromRestore = async (t, { settings, backUp, restore }) => {
  let server = await startServerProcess(settings);
  t.after(() => server.stop());
  const { admin, book } = await openHarbor(server);
  const stay = await book('2026-04-15', '2026-04-18');
  const phone = await TestPhone.signedIn(server, admin);

  const acknowledged = [];
  const load = startWriting(admin, acknowledged);
  await load.after(100);
  const beforeBackup = [...acknowledged];
  await backUp(server.env);
  await load.stop();

  const lost = await admin.add('tenants', { full_name: 'After The Backup' });
  await phone.sync();
  assert.ok(phone.view.shown.get('tenants', lost.id));
  await phone.pay(stay.id, '100');
  const { cursor } = await admin.pull();
  await server.stop();

  server = await startServerProcess(await restore(server.env));
  phone.backend = server;
  await phone.sync();
  assert.deepEqual([phone.state.status, phone.state.waiting[0].count], ['signedOut', 1]);
  await phone.signIn(admin);

  admin.session = phone.state.session;
  const { tables, reset } = await admin.pull(cursor);
  assert.deepEqual([reset, tables.payments.map((row) => row.amount)], [true, ['100.00']]);
  assertAllStored(beforeBackup, tables.tenants);
  assert.deepEqual([phone.view.shown.all('tenants'), phone.view.waiting], [tables.tenants, []]);
  assert.equal(phone.view.shown.get('tenants', lost.id), undefined);
};
