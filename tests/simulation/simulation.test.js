import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../support/backends.js';
import { simulate } from './simulate.js';

test('100 seeds of loss, kills, skew and user switches lose nothing', async (t) => {
  const server = await startServer();
  t.after(server.close);
  let [stored, refused] = [0, 0];
  for (let seed = 1; seed <= 100; seed += 1) {
    const payments = await simulate(server, seed);
    stored += payments.stored;
    refused += payments.refused;
  }
  assert.ok(
    stored > 500 && refused > 20,
    `too little happened: ${stored} stored, ${refused} refused`,
  );
});

test('10,000 steps on the same phones sign nobody out wrongly, and mix no users up', async (t) => {
  const server = await startServer();
  t.after(server.close);
  assert.ok((await simulate(server, 0, 10_000)).stored > 300);
});
