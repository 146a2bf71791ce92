// What can be checked of the phone apps without Apple's or Google's tools.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { inProject } from '../../scripts/fingerprint.js';
import { scratchFolder } from '../support/serverProcess.js';

const API_URL = 'https://desk.example.com';

const expo = (command, settings, cwd = inProject('mobile')) =>
  execFileSync(inProject('node_modules/.bin/expo'), command.split(' '), {
    cwd,
    stdio: 'pipe',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', CI: '1', ...settings },
  });

const HERMES_MAGIC = 'c61fbc03c103191f';

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle compiles to bytecode, without the stand-in`, () => {
    const output = scratchFolder();
    expo(`export --platform ${platform} --output-dir ${output}`, {
      API_URL,
      EXPO_PUBLIC_STAND_IN: '1',
    });
    const folder = join(output, '_expo/static/js', platform);
    const bundle = readFileSync(join(folder, readdirSync(folder)[0]));
    assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC);
    assert.ok(bundle.includes('/auth/refresh'));
    assert.ok(!bundle.includes('The stand-in was set'));
  });
}

test('a release bundle is refused without an https address', () => {
  for (const address of ['', 'http://desk.example.com']) {
    assert.throws(
      () => expo(`export --platform android --output-dir ${scratchFolder()}`, { API_URL: address }),
      /needs API_URL/,
    );
  }
});

test('the generated projects ask for the network only, and keep data out of backups', () => {
  const copy = scratchFolder();
  for (const name of ['package.json', 'app.config.js', 'assets', 'plugins'])
    cpSync(inProject(`mobile/${name}`), join(copy, name), { recursive: true });
  symlinkSync(inProject('node_modules'), join(copy, 'node_modules'));
  expo('prebuild --no-install', { API_URL }, copy);
  const read = (path) => readFileSync(join(copy, path), 'utf8');

  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const asked = [...manifest.matchAll(/<uses-permission [^>]*permission\.(\w+)[^>]*>/g)].filter(
    ([tag]) => !tag.includes('tools:node="remove"'),
  );
  assert.deepEqual(asked.map(([, name]) => name).sort(), ['ACCESS_NETWORK_STATE', 'INTERNET']);
  for (const part of [
    'allowBackup="false"',
    'dataExtractionRules="@xml/no_extraction"',
    'scheme="furnishedrentals"',
  ])
    assert.ok(manifest.includes(part), part);
  assert.match(read('android/app/src/main/res/xml/no_extraction.xml'), /<device-transfer>/);
  assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=1024$/m);

  const plist = read('ios/FurnishedRentals/Info.plist');
  assert.match(plist, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
  assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(plist, /UIApplicationSceneManifest/);
  assert.match(plist, /<string>furnishedrentals</);
  assert.doesNotMatch(plist, /UsageDescription/);
});
