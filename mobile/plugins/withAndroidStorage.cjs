const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

// AsyncStorage stops at 6 MB on Android unless told otherwise.
const SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '1024' };

// From Android 12, allowBackup="false" no longer stops a transfer to a new phone. These rules do.
const EXCLUDED = ['root', 'database', 'file', 'sharedpref']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUDED}</cloud-backup>
  <device-transfer>${EXCLUDED}</device-transfer>
</data-extraction-rules>
`;

const raiseLimit = (config) => {
  config.modResults = [...config.modResults.filter(({ key }) => key !== SIZE.key), SIZE];
  return config;
};

const nameRules = (config) => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = '@xml/no_extraction';
  return config;
};

const writeRules = (config) => {
  const folder = join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'no_extraction.xml'), RULES);
  return config;
};

module.exports = (config) =>
  withPlugins(config, [
    [withGradleProperties, raiseLimit],
    [withAndroidManifest, nameRules],
    [withDangerousMod, ['android', writeRules]],
  ]);
