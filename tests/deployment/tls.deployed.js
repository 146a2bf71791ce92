import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { Agent } from 'node:https';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { create } from 'axios';
import { backendOf } from '../../demo/apiUser.js';
import { openHarbor } from '../support/harbor.js';
import { startMailbox } from '../support/mailbox.js';
import { scratchFolder, startServerProcess } from '../support/serverProcess.js';

const folder = scratchFolder();
const [TLS_CERT_FILE, TLS_KEY_FILE] = ['cert.pem', 'key.pem'].map((name) => join(folder, name));
const SELF_SIGNED =
  'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
execFileSync(
  'openssl',
  [...SELF_SIGNED.split(' '), '-out', TLS_CERT_FILE, '-keyout', TLS_KEY_FILE],
  { stdio: 'ignore' },
);

/** Trusts only the certificate above, so a reply shows that it was really served. */
const overTls = (baseURL) => {
  const client = create({
    baseURL,
    validateStatus: null,
    proxy: false,
    httpsAgent: new Agent({ ca: readFileSync(TLS_CERT_FILE) }),
  });
  return async ({ method, path, query, authorization, body }) => {
    const reply = await client.request({
      method,
      url: path,
      params: query,
      data: body,
      headers: { authorization },
    });
    return { status: reply.status, headers: reply.headers, body: reply.data };
  };
};

const freePort = async () => {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return String(port);
};

const assertBooksAStay = async (backend) => {
  const { book, stored } = await openHarbor(backend);
  await book('2026-04-15', '2026-04-18');
  assert.equal((await stored('stays')).length, 1);
};

test('serves TLS from its own certificate files, and nothing in the clear', async (t) => {
  const server = await startServerProcess({ TLS_CERT_FILE, TLS_KEY_FILE });
  t.after(() => server.stop());
  await assertBooksAStay(backendOf(overTls(server.origin), server.output));
  await assert.rejects(fetch(`${server.origin.replace('https', 'http')}/health`));
});

test('serves behind Caddy, and refuses what did not come through it', async (t) => {
  const mailbox = await startMailbox(t);
  const [PORT, PUBLIC_URL] = [await freePort(), `https://127.0.0.1:${await freePort()}`];
  const server = await startServerProcess({
    PORT,
    PUBLIC_URL,
    SMTP_URL: mailbox.url,
    TRUST_PROXY: '127.0.0.1',
  });
  t.after(() => server.stop());

  const config = join(folder, 'Caddyfile');
  writeFileSync(
    config,
    `{\n admin off\n auto_https off\n}\n${PUBLIC_URL} {\n bind 127.0.0.1\n tls ${TLS_CERT_FILE} ${TLS_KEY_FILE}\n reverse_proxy 127.0.0.1:${PORT}\n}\n`,
  );
  const caddy = spawn('caddy', ['run', '--config', config], {
    stdio: 'ignore',
    env: { PATH: process.env.PATH, HOME: folder },
  });
  t.after(() => caddy.kill());

  const transport = overTls(PUBLIC_URL);
  const health = () => transport({ method: 'GET', path: '/health' });
  for (let tries = 0; tries < 100 && !(await health().catch(() => false)); tries += 1)
    await setTimeout(100);
  assert.match((await health()).headers['strict-transport-security'], /max-age/);
  await assertBooksAStay(backendOf(transport, mailbox.read));
  assert.ok(mailbox.read().includes(`${PUBLIC_URL}/link#token=`));
  assert.equal((await fetch(`http://127.0.0.1:${PORT}/sync`)).status, 403);
});
