const {readdirSync} = require('node:fs');

/** The layers of src/ that each layer may import. See docs/architecture.md. */
const ALLOWED_LAYERS = {
  ledger: [],
  constants: ['ledger'],
  services: ['ledger'],
  db: ['services', 'ledger'],
  device: ['db', 'services', 'ledger', 'context', 'i18n'],
  i18n: ['services', 'ledger'],
  context: ['services', 'ledger', 'constants', 'i18n'],
  components: ['context', 'ledger', 'constants', 'i18n'],
  hooks: ['components', 'context', 'services', 'ledger', 'constants', 'i18n'],
  screens: [
    'hooks',
    'components',
    'context',
    'services',
    'ledger',
    'constants',
    'i18n',
  ],
  navigation: [
    'screens',
    'hooks',
    'components',
    'context',
    'services',
    'ledger',
    'constants',
    'i18n',
  ],
};
const LAYERS = Object.keys(ALLOWED_LAYERS);

const SCREEN_NAMES = readdirSync(`${__dirname}/src/screens`);

const NATIVE_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@op-engineering/op-sqlite',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  'react-native-localize',
  'react-native-pager-view',
];

function restrictImports(forbiddenLayers, {allowNativePackages = false} = {}) {
  const patterns = [
    {
      group: [
        ...forbiddenLayers.flatMap(layer => [
          `@${layer}/*`,
          `../**/${layer}/*`,
        ]),
        '!@navigation/routes',
      ],
      message: 'This import goes against the layer order.',
    },
    {
      group: SCREEN_NAMES.map(name => `../**/${name}/*`),
      message: 'A screen imports no other screen.',
    },
    {group: ['**/dev/*', '**/test/*'], message: 'src/ must stand alone.'},
  ];
  const nativePaths = [
    ...NATIVE_PACKAGES.map(name => ({name})),
    {name: 'react-native', importNames: ['Share', 'Alert']},
  ];
  const paths = [
    {
      name: 'date-fns',
      message: 'Metro bundles all of it: import date-fns/<function>.',
    },
    ...(allowNativePackages ? [] : nativePaths),
  ];
  return {'no-restricted-imports': ['error', {patterns, paths}]};
}

const layerOverrides = LAYERS.map(layer => ({
  files: [`src/${layer}/**`],
  rules: restrictImports(
    LAYERS.filter(
      other =>
        !ALLOWED_LAYERS[layer].includes(other) &&
        // A screen imports its own files by relative path, and no other screen.
        (other !== layer || layer === 'screens'),
    ),
    {allowNativePackages: layer === 'device'},
  ),
}));

const HERMES_MESSAGE = 'Hermes lacks this API on at least one platform.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['structuredClone', 'TextDecoder', 'crypto'].map(name => ({
      name,
      message: HERMES_MESSAGE,
    })),
    ...['fetch', 'XMLHttpRequest', 'WebSocket'].map(name => ({
      name,
      message: 'The app never uses the network.',
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      {property: 'toSorted'},
      {property: 'formatToParts'},
      {object: 'Object', property: 'groupBy'},
      {object: 'Map', property: 'groupBy'},
      {object: 'Intl', property: 'DisplayNames'},
      {object: 'Intl', property: 'ListFormat'},
      {object: 'Intl', property: 'PluralRules'},
      {object: 'Intl', property: 'RelativeTimeFormat'},
      {object: 'Intl', property: 'Segmenter'},
      {object: 'Intl', property: 'supportedValuesOf'},
    ].map(restriction => ({...restriction, message: HERMES_MESSAGE})),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: 'Property[key.name=/^(signDisplay|notation)$/]',
      message: HERMES_MESSAGE,
    },
  ],
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'build/', 'coverage/', '!.*.js'],
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['src/**'],
      rules: {...hermesRules, ...restrictImports(['db', 'device'])},
    },
    ...layerOverrides,
    {files: ['dev/**'], env: {browser: true}},
    {files: ['test/**'], env: {jest: true, node: true}},
    {files: ['benchmarks/**', 'scripts/**'], env: {node: true}},
  ],
  rules: {'react/react-in-jsx-scope': 'off'},
};
