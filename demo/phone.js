// Serves the demo on the local network, and starts Expo pointed at it.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { isLoopback, isPrivate } from '../core/rules/addresses.js';
import { inProject } from '../scripts/fingerprint.js';
import { serveDemo } from './serveDemo.js';

const ownAddresses = Object.values(networkInterfaces()).flatMap((list) =>
  list.map(({ address }) => address),
);
const { HOST = ownAddresses.find(isPrivate), PORT } = process.env;
if (!isPrivate(HOST) && !isLoopback(HOST)) {
  console.error('Set HOST to this computer’s address on your local network, like 192.168.1.20.');
  process.exit(1);
}

const API_URL = await serveDemo({ HOST, PORT });
const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
const expo = spawn(
  process.execPath,
  [cli, 'start', isLoopback(HOST) ? '--localhost' : '--lan', ...process.argv.slice(2)],
  {
    cwd: inProject('mobile'),
    stdio: 'inherit',
    env: { ...process.env, API_URL, REACT_NATIVE_PACKAGER_HOSTNAME: HOST, EXPO_NO_TELEMETRY: '1' },
  },
);
expo.on('exit', () => process.kill(process.pid, 'SIGTERM'));
process.on('exit', () => expo.kill());
