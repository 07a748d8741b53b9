const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// A layer may import the layers after it. Directories in one entry may not import each other.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['store'],
  ['rendering', 'storage'],
  ['simulation'],
  ['airway'],
  ['constants', 'locales', 'utils'],
];
const TOOLING_DIRECTORIES = ['dev', 'scripts', 'test'];
const APP_FILES = ['index.js', 'App.js', ...LAYERS.flat().map((name) => `${name}/**`)];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  layer.map((name) => {
    const siblings = layerIndex < LAYERS.length - 1 ? layer.filter((other) => other !== name) : [];
    const forbidden = [...LAYERS.slice(0, layerIndex).flat(), ...siblings, ...TOOLING_DIRECTORIES];
    return { target: `./${name}`, from: forbidden.map((other) => `./${other}`) };
  }),
);

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig([
  { ignores: ['android/', 'ios/', 'build/', 'dist/', '**/.expo/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: APP_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: HERMES_MESSAGE },
        { name: 'Iterator', message: HERMES_MESSAGE },
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app makes no network call.',
        })),
        { name: '__DEV__', message: 'Pass stand-ins to App from dev/index.js.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object'][property.name!='next']",
          message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
        },
      ],
    },
  },
  {
    files: ['airway/**', 'simulation/**', 'rendering/**'],
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native'] },
  },
  {
    files: ['*.config.js', 'dev/*.config.js', 'plugins/**', 'scripts/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**'],
    ignores: ['test/e2e/**'],
    plugins: { jest: jestPlugin },
    languageOptions: { globals: globals.jest },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
      'jest/no-identical-title': 'error',
    },
  },
]);
