// Builds the web app into web/, unless it is up to date.
import { execSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { fingerprintOf, holds, inProject } from './fingerprint.js';

const SOURCES = [
  'core',
  'mobile/src',
  'mobile/assets',
  'mobile/index.js',
  'mobile/app.config.js',
  'mobile/metro.config.cjs',
  'scripts/buildWeb.js',
  'package-lock.json',
];

const web = inProject('web');
const stamp = inProject('web/.built');
const fingerprint = fingerprintOf(SOURCES);

if (!holds(stamp, fingerprint)) {
  // Output goes to stderr, since `npm pack` prints the package's name on stdout.
  execSync('npx expo export --platform web --output-dir ../web', {
    cwd: inProject('mobile'),
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
  const { generateSW } = await import('workbox-build');
  // The worker keeps the app's files and nothing else: no API reply is ever cached.
  await generateSW({
    globDirectory: web,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
    globIgnores: [],
    swDest: `${web}/sw.js`,
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(sync|health)\b/],
    inlineWorkboxRuntime: true,
    cleanupOutdatedCaches: true,
    skipWaiting: true,
    clientsClaim: true,
    sourcemap: false,
  });
  writeFileSync(stamp, fingerprint);
}
