const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// A layer imports only from those after it.
const LAYERS = ['app', 'features', 'ui', 'storage', 'devices', 'core'];

const standIns = { regex: '^@test/|^(\\.\\./)+(dev|test)/', message: 'Stand-ins stay out of the app.' };
const frameworks = { regex: '^(react|expo|@expo|@xstate/react)', message: 'The core is plain TypeScript.' };

const layerRules = LAYERS.map((layer, index) => {
  const above = LAYERS.slice(0, index).join('|');
  const upward = { regex: `^(@/|(\\.\\./)+)(${above})/`, message: `Imports point down: ${LAYERS.join(' > ')}.` };
  const patterns = [standIns, ...(above ? [upward] : []), ...(layer === 'core' ? [frameworks] : [])];
  return {
    files: [`src/${layer}/**`],
    ignores: ['**/*.test.*', '**/*.json', '**/*.sql'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
});

// The compiler accepts these, and so do Node and Chromium, but the phone's engine lacks them.
const message = 'Hermes does not have this.';
const missingOnPhones = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'WebAssembly', 'Worker', 'SharedArrayBuffer', 'Atomics'].map((name) => ({ name, message })),
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'formatToParts', 'fromAsync'].map((property) => ({ property, message })),
    ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message })),
    ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'supportedValuesOf'].map(
      (property) => ({ object: 'Intl', property, message }),
    ),
  ],
};

module.exports = defineConfig([
  globalIgnores(['dist', '.cache', '**/.expo', 'test-results', '**/expo-env.d.ts']),
  expoConfig,
  { files: ['**/*.config.js'], languageOptions: { globals: globals.node } },
  // The compiler checks these, and far faster.
  { rules: { 'import/namespace': 'off', 'import/no-named-as-default-member': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'test/**', 'e2e/**', '**/*.spec.ts'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      'max-lines': ['error', 300],
    },
  },
  { files: ['src/**/*.{ts,tsx}'], ignores: ['**/*.test.*', '**/*.web.*'], rules: missingOnPhones },
  ...layerRules,
]);
