import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import { upsert } from '../../demo/apiUser.js';

const WRITERS = 4;
const MOST_BATCHES = 2000;

/** Writes tenants until stopped or the server dies. `acknowledged` collects their ids. */
export const startWriting = (user, acknowledged) => {
  let stopped = false;
  const write = async () => {
    for (let count = 0; count < MOST_BATCHES && !stopped; count += 1) {
      const items = Array.from({ length: 5 }, () => upsert('tenants', { full_name: 'Under Load' }));
      const reply = await user.post('/sync/push-batch', { items }).catch(() => null);
      if (!reply) return;
      assert.deepEqual(
        reply.body.results.map(({ status }) => status),
        Array(5).fill(200),
      );
      acknowledged.push(...items.map((item) => item.record_id));
    }
  };
  const writers = Promise.all(Array.from({ length: WRITERS }, write));
  return {
    /** Waits until this many more writes are acknowledged. */
    async after(count) {
      const goal = acknowledged.length + count;
      while (acknowledged.length < goal)
        await Promise.race([setTimeout(1), writers.then(() => assert.fail('the writers stopped'))]);
    },
    stop: () => {
      stopped = true;
      return writers;
    },
  };
};

export const assertAllStored = (acknowledged, rows) => {
  const stored = new Set(rows.map((row) => row.id));
  assert.deepEqual(
    acknowledged.filter((id) => !stored.has(id)),
    [],
  );
};
