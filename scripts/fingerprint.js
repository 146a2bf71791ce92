import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const inProject = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

const filesOf = (path) =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => filesOf(join(path, name)))
    : [path];

/** A hash of the contents of these files and folders, to tell whether work from them is stale. */
export const fingerprintOf = (paths) =>
  paths
    .map(inProject)
    .filter(existsSync)
    .flatMap(filesOf)
    .reduce((hash, file) => hash.update(readFileSync(file)), createHash('sha256'))
    .digest('hex');

export const holds = (file, fingerprint) =>
  existsSync(file) && readFileSync(file, 'utf8') === fingerprint;
