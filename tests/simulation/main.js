// npm run simulate -- [seeds] [first seed]
import { availableParallelism } from 'node:os';
import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';
import pLimit from 'p-limit';
import { startServer } from '../support/backends.js';
import { simulate } from './simulate.js';

const SEEDS_PER_WORKER = 100;

if (isMainThread) {
  const [count = 10_000, first = 1] = process.argv.slice(2).map(Number);
  const totals = { seeds: 0, failed: 0, saved: 0, stored: 0, refused: 0 };
  const play = (from) =>
    new Promise((resolve, reject) => {
      const until = Math.min(from + SEEDS_PER_WORKER, first + count);
      new Worker(new URL(import.meta.url), { workerData: { from, until } })
        .on('message', (counts) =>
          Object.entries(counts).forEach(([name, value]) => (totals[name] += value)),
        )
        .on('error', reject)
        .on('exit', resolve);
    });
  const starts = Array.from(
    { length: Math.ceil(count / SEEDS_PER_WORKER) },
    (_, index) => first + index * SEEDS_PER_WORKER,
  );
  await pLimit(availableParallelism()).map(starts, play);
  console.log(
    `${totals.seeds} seeds, ${totals.failed} failed. Payments: ${totals.saved} saved, ${totals.stored} on the server, ${totals.refused} shown as refused.`,
  );
  process.exitCode = totals.failed > 0 || totals.seeds !== count ? 1 : 0;
} else {
  const server = await startServer();
  for (let seed = workerData.from; seed < workerData.until; seed += 1) {
    const counts = await simulate(server, seed).catch((error) => {
      console.error(error.message.split('\n')[0]);
      return { failed: 1 };
    });
    parentPort.postMessage({ seeds: 1, ...counts });
  }
  await server.close();
}
