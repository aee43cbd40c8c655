import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

/** Directories of `src/`, highest layer first. No layer imports from one above it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks', 'context'],
  ['services', 'i18n'],
  ['domain'],
  ['data', 'constants'],
].map((names) => names.map((name) => `./src/${name}`));

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

export default defineConfig([
  globalIgnores(['build/', 'android/', 'ios/', 'dev/public/ocr/', '**/.expo/']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    rules: {
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: [...LAYERS.flat(), './src/App.jsx'], from: './src/adapters' },
            { target: ['./src', './index.js'], from: ['./dev', './test', './scripts'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      // Absent from Hermes, dependent on the phone, or a network call.
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'localStorage', 'Intl', 'crypto', 'Buffer'],
        ...['fetch', 'XMLHttpRequest', 'WebSocket'],
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { object: 'Object', property: 'groupBy' },
      ],
    },
  },
  {
    files: ['src/domain/**', 'src/services/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo)' }] }],
    },
  },
  {
    files: ['scripts/**', 'plugins/**', 'test/**', '**/*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
