const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const SHARED_SOURCE = './packages/shared/src';
const MOBILE_SOURCE = './apps/mobile/src';

/** Each layer may import only the layers after it. */
const SHARED_LAYERS = ['services', 'database', 'reports', 'highlight', 'diff', 'text'];

const importZones = [
  { target: ['./apps', './packages'], from: './dev' },
  { target: './packages', from: './apps' },
  { target: MOBILE_SOURCE, from: './apps/mobile/app' },
  {
    target: ['./apps/mobile/app', ...['components', 'hooks', 'providers'].map(getMobilePath)],
    from: [`${MOBILE_SOURCE}/adapters`, `${SHARED_SOURCE}/database`],
  },
  { target: `${MOBILE_SOURCE}/components`, from: `${MOBILE_SOURCE}/hooks/screens` },
  { target: `${MOBILE_SOURCE}/hooks`, from: `${MOBILE_SOURCE}/components` },
  { target: `${SHARED_SOURCE}/services`, from: `${SHARED_SOURCE}/database` },
  ...SHARED_LAYERS.slice(1).map((layer, index) => ({
    target: `${SHARED_SOURCE}/${layer}`,
    from: SHARED_LAYERS.slice(0, index + 1).map((upperLayer) => `${SHARED_SOURCE}/${upperLayer}`),
  })),
];

function getMobilePath(directory) {
  return `${MOBILE_SOURCE}/${directory}`;
}

const unsupportedOnDevice = [
  { object: 'Intl', property: 'Segmenter', message: 'Absent in Hermes. Use unicode-segmenter.' },
  { object: 'Intl', property: 'RelativeTimeFormat', message: 'Absent in Hermes.' },
  { property: 'toSorted', message: 'Absent in Hermes. Copy the array and call sort.' },
  { property: 'digestStringAsync', message: 'Stops at the first NUL on Android. Hash bytes.' },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'dev/output/', 'apps/mobile/{ios,android}/'] },
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
    },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: ['**/*.config.js', '**/*.{cjs,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/test/**', 'dev/e2e/**', 'dev/bench/screens/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['apps/mobile/{app,src}/**', 'packages/shared/src/**'],
    rules: {
      // Log output can contain user text.
      'no-console': 'error',
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'setImmediate'],
      'no-restricted-properties': ['error', ...unsupportedOnDevice],
    },
  },
  {
    files: ['packages/shared/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo', 'expo-*', '@expo/*', 'node:*'] },
      ],
    },
  },
  {
    files: ['apps/mobile/{app,src}/**'],
    ignores: ['apps/mobile/src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colour literals belong in src/theme.',
        },
      ],
    },
  },
]);
