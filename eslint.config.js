const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer imports only its own tier and the tiers after it.
const LAYER_TIERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['runtime'],
  ['query', 'offline', 'realtime', 'i18n'],
  ['services'],
  ['api'],
  ['lib'],
];
const toPaths = (layers) => layers.map((layer) => `./src/${layer}`);
const layerZones = [
  ...LAYER_TIERS.slice(1).map((tier, index) => ({
    target: toPaths(tier),
    from: toPaths(LAYER_TIERS.slice(0, index + 1).flat()),
  })),
  { target: toPaths(['navigation', 'screens', 'components']), from: toPaths(['services', 'api']) },
  { target: toPaths(LAYER_TIERS.flat()), from: './src/device', message: 'Use the device object.' },
  { target: './src', from: ['./dev', './tests'] },
];

const NATIVE_MODULES = {
  group: [
    'expo-*',
    '!expo-image',
    '!expo-status-bar',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    'react-native-blob-util',
    'react-native-pdf',
    'react-native-signature-canvas',
    'react-native-webview',
  ],
  message: 'Only src/device imports native modules.',
};
const UNLABELLED_CONTROLS = {
  name: 'react-native',
  importNames: ['Alert', 'Button', 'Modal', 'Pressable', 'Text', 'TouchableHighlight', 'TouchableOpacity'],
  message: 'Use the shared component, which has a role, a label and the theme.',
};
const MISSING_IN_HERMES = [
  ...['toSorted', 'formatToParts'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['RelativeTimeFormat', 'DisplayNames', 'ListFormat'].map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: 'Hermes lacks this or gets it wrong.' }));
const MISSING_LABELS = [
  ['/^(Button|IconButton|TextButton|ProgressBar|ProgressRing)$/', 'label'],
  ['/^(TextInput|Switch)$/', 'aria-label'],
].map(([element, attribute]) => ({
  selector: `JSXOpeningElement[name.name=${element}]:not(:has(> JSXAttribute[name.name="${attribute}"]))`,
  message: `A control needs ${attribute} for screen readers.`,
}));

module.exports = defineConfig([
  { ignores: ['server/', 'dist/', 'dev/.state/', '**/.expo/', 'src/api/schema.d.ts'] },
  expoConfig,
  {
    rules: {
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // These three parse every imported package, which doubles the time of a run.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', ...MISSING_LABELS],
    },
  },
  {
    files: ['src/**/*.js'],
    ignores: ['src/device/**', '**/*.test.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [NATIVE_MODULES] }] },
  },
  {
    files: ['src/{screens,navigation}/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [NATIVE_MODULES], paths: [UNLABELLED_CONTROLS] }] },
  },
  {
    files: ['*.js', '{benchmarks,dev,plugins,scripts,tests}/**/*.js', '**/*.test.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
