import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const forbid = (files, patterns, ignores = []) => ({
  files,
  ignores: ['**/*.test.js', ...ignores],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const folders = (message, ...names) => ({ group: names.map((name) => `**/${name}/**`), message });
const packages = (message, ...group) => ({ group, message });

const noServer = folders('The app and the server share only core/.', 'server');
const noPlumbing = packages('Go through services/.', 'axios', '@react-native-async-storage/*');

export default [
  { ignores: ['web/', 'test-results/', 'mobile/{dist,android,ios,.expo}/'] },
  ...expo,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{server,scripts,tests,bench,demo}/**', '**/*.cjs', '**/*.test.js', '*.js'],
    languageOptions: { globals: globals.node },
    // A rule for Metro, which never sees these files.
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  // The peers are installed by `npm run bench` only.
  { files: ['bench/peers/**'], rules: { 'import/no-unresolved': 'off' } },
  { files: ['mobile/tests/**'], languageOptions: { globals: globals.jest } },

  // Imports run one way: navigation → screens → components and context → services → core ← server.
  forbid(
    ['core/**'],
    [
      folders('core/ stands alone.', 'server', 'mobile'),
      packages('core/ also runs on phones.', 'node:*', 'react*'),
    ],
  ),
  forbid(['server/**'], [folders('The app and the server share only core/.', 'mobile')]),
  forbid(
    ['mobile/src/{screens,context}/**'],
    [
      noServer,
      noPlumbing,
      { regex: '^\\.\\.?/(.*/)?navigation/', message: 'Only App uses navigation/.' },
    ],
  ),
  forbid(
    ['mobile/src/components/**'],
    [
      noServer,
      noPlumbing,
      folders('Components get these through props or context.', 'services', 'screens'),
    ],
  ),
  forbid(
    ['mobile/src/services/**'],
    [
      noServer,
      folders('Services know no React.', 'components', 'context', 'screens'),
      packages('Services know no React.', 'react'),
    ],
  ),
];
