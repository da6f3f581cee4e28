const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer imports only from itself and from the layers after it.
const LAYERS = ['testing', 'store', 'navigation', 'screens', 'features', 'entities', 'shared'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: `Imports run one way: ${LAYERS.join(' → ')}.`,
}));

const toolingZone = {
  target: ['./src', './App.js', './index.js'],
  from: ['./dev', './e2e'],
  message: 'The app must build without dev/ and e2e/.',
};

const TEST_FILES = ['src/**/*.test.js', 'src/testing/**'];

module.exports = defineConfig([
  globalIgnores([
    '.expo/',
    'build/',
    'coverage/',
    'dist/',
    'dev/.data/',
    'playwright-report/',
    'server/',
    'test-results/',
    '**/*.d.ts',
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**/*.js', 'App.js', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, toolingZone] }],
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        ...['phosphor-react-native', 'date-fns', 'victory-native', '@expo-google-fonts/inter'].map(
          (name) => ({ name, message: 'Import the single module: Metro bundles the whole index.' }),
        ),
      ],
    },
  },
  {
    files: ['src/**/*.js', 'App.js', 'index.js'],
    ignores: ['**/*.web.js'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'localStorage', 'location', 'crypto'].map((name) => ({
          name,
          message: 'Browser APIs belong in a .web.js module.',
        })),
      ],
    },
  },
  { files: ['public/service-worker.js'], languageOptions: { globals: globals.serviceworker } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['dev/**', 'e2e/**', '*.config.{js,mjs}'],
    languageOptions: { globals: globals.node },
    // Playwright's fixtures receive a callback named `use`, which is not React's hook.
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
