import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ApiUser, backendOf } from '../../demo/apiUser.js';
import { startMailbox } from '../support/mailbox.js';
import { startServerProcess } from '../support/serverProcess.js';

test('mail goes through the operator’s SMTP server, and nowhere else', async (t) => {
  const mailbox = await startMailbox(t);
  const server = await startServerProcess({ SMTP_URL: mailbox.url, MAIL_FROM: 'desk@example.com' });
  t.after(() => server.stop());
  const backend = backendOf(server.transport, mailbox.read);

  const admin = await ApiUser.found(backend, 'awa@example.com', {
    name: 'Chez Zoé\r\nBcc: x@example.com <b>',
  });
  assert.match(mailbox.messages[0].text, new RegExp(`${server.origin}/link#token=[\\w.-]+\n`));
  await admin.post('/members/invite', { email: 'new@example.com', role: 'owner' });
  const { subject, recipients, text, html, from } = mailbox.messages.at(-1);
  assert.deepEqual(
    [subject, recipients, html, from.text],
    [
      'Join Chez Zoé Bcc: x@example.com <b> on Furnished Rentals',
      ['new@example.com'],
      false,
      'desk@example.com',
    ],
  );
  assert.doesNotMatch(text, /token=|\d{8}/);

  const ask = () =>
    backend.transport({
      method: 'POST',
      path: '/auth/magic-link',
      body: { email: 'awa@example.com' },
    });
  assert.deepEqual((await ask()).body, { delivery: 'mail' });
  await mailbox.close();
  assert.equal((await ask()).status, 503);
  await server.stop();
  assert.match(server.output(), /check SMTP_URL/);
  assert.doesNotMatch(server.output(), /Sign-in code|token=|awa@/);
});
