import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { backendOf, overHttp } from '../../demo/apiUser.js';
import { inProject } from '../../scripts/fingerprint.js';

export const MAIN = inProject('server/main.js');

// Each server started adds a listener that ends it with this process.
process.setMaxListeners(0);

const scratchFolders = [];
process.on('exit', () =>
  scratchFolders.forEach((path) => rmSync(path, { recursive: true, force: true })),
);

/** A new folder that is removed when this process ends. */
export const scratchFolder = () => {
  scratchFolders.push(mkdtempSync(join(tmpdir(), 'furnished-rentals-')));
  return scratchFolders.at(-1);
};

/** Runs a program until it prints the address that it serves. It inherits no settings. */
export const startProcess = async (command, env) => {
  const child = spawn(command[0], command.slice(1), { env: { PATH: process.env.PATH, ...env } });
  process.once('exit', () => child.kill('SIGKILL'));
  const exited = once(child, 'exit');
  let output = '';
  const origin = await new Promise((resolve, reject) => {
    const read = (chunk) => {
      output += chunk;
      const address = /Open (\S+)\n/.exec(output);
      if (address) resolve(address[1]);
    };
    child.stdout.setEncoding('utf8').on('data', read);
    child.stderr.setEncoding('utf8').on('data', read);
    exited.then(() => reject(new Error(`The server stopped: ${output}`)), reject);
  });
  return {
    origin,
    pid: child.pid,
    output: () => output,
    /** Gives the exit code. */
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal);
      return (await exited)[0];
    },
  };
};

/** The real server in its own process, on a free port. Pass its `env` back to start it again. */
export const startServerProcess = async (settings = {}, command = [process.execPath, MAIN]) => {
  const env = { PORT: '0', DATA_DIR: scratchFolder(), ...settings };
  const server = await startProcess(command, env);
  const { port } = new URL(server.origin);
  return {
    ...server,
    ...backendOf(overHttp(server.origin), server.output),
    env: { ...env, PORT: port || env.PORT },
  };
};
