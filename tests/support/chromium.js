import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = (name) =>
  process.env.PATH.split(delimiter)
    .map((folder) => join(folder, name))
    .find(existsSync);

/** Playwright's launch options for the Chromium on PATH, or the one that CHROMIUM names. */
export const CHROMIUM = {
  executablePath: process.env.CHROMIUM ?? onPath('chromium'),
  args: ['--disable-quic', '--disable-sync'],
};

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB', timezoneId: 'UTC' };
