const { readdirSync } = require('node:fs');
const path = require('node:path');

const APP = ['index.js', 'App.tsx', 'src/**', 'libs/**'];
const TESTS = ['**/*.test.ts', '__tests__/**', 'bench/**'];

const zone = (target, from, message, except) => ({ target, from, message, except });

const foldersIn = parent =>
  readdirSync(path.join(__dirname, parent), { withFileTypes: true }).filter(entry =>
    entry.isDirectory(),
  );

// A folder of src/screens imports only itself and shared/. The exception is tabs/, which composes the features.
const SCREEN_FOLDER_ZONES = foldersIn('src/screens')
  .filter(({ name }) => name !== 'tabs')
  .map(({ name }) =>
    zone(
      `./src/screens/${name}`,
      './src/screens',
      'Only tabs/ imports a feature. Move a common part to src/screens/shared or libs/components.',
      [...new Set([name, 'shared'])],
    ),
  );

// Each of these may import those before it, and any other feature may import them all.
const STATE_BASE = ['core', 'member', 'streak', 'times', 'rest'];

// Export gathers the journal, a notification tells of Activity, and a session notes why it ended.
const ALSO_IMPORTS = { account: ['journal'], reminders: ['community'], session: ['device'] };

const STATE_FOLDER_ZONES = foldersIn('libs/redux').map(({ name }) => {
  const base = STATE_BASE.includes(name)
    ? STATE_BASE.slice(0, STATE_BASE.indexOf(name))
    : STATE_BASE;
  return zone(
    `./libs/redux/${name}`,
    './libs/redux',
    'A feature imports only itself and the base below it.',
    [name, ...base, ...(ALSO_IMPORTS[name] ?? [])],
  );
});

const SERVER_FOLDER_ZONES = foldersIn('functions/src').map(({ name }) =>
  zone(
    `./functions/src/${name}`,
    './functions/src',
    'A server feature imports only itself and core/. Use a hook of core/feature.ts to reach another.',
    [...new Set([name, 'core'])],
  ),
);

// entries → navigation → screens → libs → libs/domain
const IMPORT_DIRECTION = [
  zone(
    ['./index.js', './App.tsx', './src', './libs', './functions'],
    ['./dev', './content', './scripts', './__tests__', './bench'],
    'Nothing that ships may import this.',
  ),
  zone('./libs', ['./src', './functions'], 'libs/ is the lower layer.'),
  zone('./libs/domain', './libs', 'The domain stands alone.', ['./domain']),
  zone(
    ['./libs/ports', './src/services'],
    './libs',
    'Only ports and domain are shared with adapters.',
    ['./domain', './ports'],
  ),
  zone('./functions', './libs', 'Only ports, domain and words are shared with functions.', [
    './domain',
    './ports',
    './localization/languages.ts',
    './localization/translator.ts',
  ]),
  zone(
    './libs/components',
    ['./libs/redux', './libs/core/store.ts', './libs/core/deviceStore.tsx'],
    'Shared UI never reads the store.',
  ),
  zone('./src/screens', './src/navigation', 'Navigation imports screens, not the reverse.'),
  ...SCREEN_FOLDER_ZONES,
  ...STATE_FOLDER_ZONES,
  zone(
    ['./App.tsx', './src/screens', './src/navigation'],
    './src/services',
    'Services are handed in by the entry file.',
  ),
  zone(
    './src/services',
    ['./src/screens', './src/navigation'],
    'Adapters know nothing of screens.',
  ),
  zone('./src', './functions', 'The app reaches the server through its ports.'),
  zone('./functions', './src', 'Functions share only parts of libs/.'),
  ...SERVER_FOLDER_ZONES,
  zone('./scripts', './dev', 'dev/ imports scripts/, not the reverse.'),
];

const ADAPTER_LIBRARIES = {
  group: [
    'firebase/*',
    '@sentry/*',
    '@notifee/*',
    '@invertase/*',
    '@react-native-community/*',
    '@react-native-async-storage/*',
    'react-native-vision-camera',
    'react-native-image-picker',
    'react-native-sensors',
    'react-native-permissions',
    'react-native-haptic-feedback',
    'react-native-linear-gradient',
    'expo-*',
    '!expo-image',
  ],
  message: 'Only src/services imports Firebase, Sentry or a device library.',
};

const UNSAFE_ON_PHONES = [
  ...['dayjs/plugin/timezone', 'dayjs/plugin/timezone.js'].map(name => ({
    name,
    message: 'Wrong on Hermes. Use libs/domain/localDate.',
  })),
];

const HAND_FORMATTING = [
  "CallExpression[callee.property.name='format'] > Literal",
  "CallExpression[callee.property.name='join'] > Literal[value=/ /]",
  'CallExpression[callee.property.name=/^toLocale.*String$/]',
].map(selector => ({ selector, message: 'Use libs/localization/formats.' }));

const FIXED_SIDE = {
  selector:
    'CallExpression:matches([callee.property.name="create"], [callee.name=/^(themedStyles|useAnimatedStyle)$/]) ObjectExpression > Property[key.name=/^(left|right|(margin|padding)(Left|Right))$/]',
  message: 'Use start and end, which follow the language.',
};

const missingOnHermes = (object, properties) =>
  properties.map(property => ({ object, property, message: 'Missing or wrong on Hermes.' }));

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: [
    'build/',
    'functions/lib/',
    'dev/functions/lib/',
    'dev/browser/dist/',
    '!.eslintrc.js',
  ],
  settings: { 'import/ignore': ['node_modules'] },
  rules: { 'react/react-in-jsx-scope': 'off' },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/ban-ts-comment': 'error',
      },
    },
    {
      files: [...APP, 'functions/src/**', 'scripts/**'],
      excludedFiles: TESTS,
      rules: {
        'import/no-restricted-paths': ['error', { zones: IMPORT_DIRECTION }],
        'import/no-cycle': ['error', { ignoreExternal: true }],
      },
    },
    {
      files: APP,
      excludedFiles: TESTS,
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          '__DEV__',
          'window',
          'document',
          'localStorage',
          'navigator',
          'Buffer',
          'crypto',
        ],
        'no-restricted-imports': [
          'error',
          { paths: UNSAFE_ON_PHONES, patterns: [ADAPTER_LIBRARIES] },
        ],
        'no-restricted-properties': [
          'error',
          ...missingOnHermes('Intl', [
            'RelativeTimeFormat',
            'PluralRules',
            'ListFormat',
            'Segmenter',
            'DisplayNames',
            'Locale',
            'supportedValuesOf',
          ]),
          ...missingOnHermes(undefined, ['formatToParts', 'resolvedOptions', 'tz', 'toSorted']),
        ],
      },
    },
    {
      files: ['src/screens/**', 'src/navigation/**', 'libs/components/**'],
      excludedFiles: TESTS,
      rules: { 'no-restricted-syntax': ['error', ...HAND_FORMATTING, FIXED_SIDE] },
    },
    {
      files: ['src/services/**'],
      rules: { 'no-restricted-imports': ['error', { paths: UNSAFE_ON_PHONES }] },
    },
  ],
};
