import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isSafeApiAddress } from './addresses.js';

test('plain http is for loopback, and in development for a private network', () => {
  for (const [address, inRelease, inDevelopment] of [
    ['https://desk.example.com', true, true],
    ['http://127.0.0.1:3000', true, true],
    ['http://localhost/', true, true],
    ['http://192.168.1.20:3001', false, true],
    ['http://172.32.0.1', false, false],
    ['http://desk.example.com', false, false],
    ['http://127.0.0.1.example.com', false, false],
    ['http://localhost:80@example.com', false, false],
    [undefined, false, false],
  ]) {
    assert.deepEqual(
      [false, true].map((development) => isSafeApiAddress(address, { development })),
      [inRelease, inDevelopment],
      address,
    );
  }
});
