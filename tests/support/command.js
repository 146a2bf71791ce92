import { execFile } from 'node:child_process';
import { MAIN } from './serverProcess.js';

/** Runs the furnished-rentals command to its end, and gives `{code, output}`. */
export const runCommand = (args, env) =>
  new Promise((resolve) => {
    execFile(process.execPath, [MAIN, ...args], { env, timeout: 30_000 }, (error, stdout, stderr) =>
      resolve({ code: error ? error.code : 0, output: stdout + stderr }),
    );
  });
