const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

// Every bundle starts here, whether Expo, Gradle or Xcode asks for it.
config.transformer.getTransformOptions = (entryFiles, options, ...rest) => {
  const phoneRelease = !options.dev && options.platform !== 'web';
  if (phoneRelease && !/^https:\/\/\S+$/.test(process.env.API_URL ?? '')) {
    throw new Error('A release build needs API_URL: the https address of your server.');
  }
  return getTransformOptions(entryFiles, options, ...rest);
};

module.exports = config;
