const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/*.spec.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/setup.js'],
  // Metro takes this package's source, and its worklets only work from that.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  resolver: 'react-native-worklets/jest/resolver',
  // Named, so that core/, which is outside this folder, is compiled too.
  transform: {
    '\\.[cm]?[jt]sx?$': [
      'babel-jest',
      {
        configFile: require.resolve('./babel.config.cjs'),
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@gorhom|standard-navigation|p-limit|react-error-boundary|yocto-queue))',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
