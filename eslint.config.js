import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js'];

// A layer may import only the layers after it.
const APP_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'contexts', 'services'];

const IMPORT_ZONES = [
  { target: ['./app', './domain', './server'], from: ['./dev', './test', './bench'] },
  { target: './domain', from: ['./app', './server'] },
  { target: './server', from: './app' },
  { target: './app', from: './server' },
  ...APP_LAYERS.map((layer, index) => ({
    target: `./app/src/${layer}`,
    from: ['adapters', ...APP_LAYERS.slice(0, index)].map((directory) => `./app/src/${directory}`),
  })),
];

const DEVICE_MODULES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'expo-auth-session',
  'expo-background-task',
  'expo-document-picker',
  'expo-file-system',
  'expo-notifications',
  'expo-secure-store',
  'expo-sharing',
  'expo-task-manager',
  'expo-web-browser',
].map((name) => ({ name, message: 'Import device-only modules in app/src/adapters.' }));

const LARGE_PACKAGE_ROOTS = ['date-fns', 'date-fns/locale', '@expo/vector-icons'].map((name) => ({
  name,
  message: 'Import the subpath; the package root enlarges the bundle.',
}));

const REACT_MODULES = ['react', 'react-native'].map((name) => ({
  name,
  message: 'Services and domain code must run without React.',
}));

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';

const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...[
    'RelativeTimeFormat',
    'PluralRules',
    'ListFormat',
    'Segmenter',
    'Locale',
    'DisplayNames',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const MISSING_HERMES_GLOBALS = ['Temporal', 'crypto', 'localStorage', 'WebAssembly'].map((name) => ({
  name,
  message: HERMES_MESSAGE,
}));

/** Expo's configuration declares the globals of a browser, which a device does not have. */
function omitBrowserGlobals(config) {
  if (!('window' in (config.languageOptions?.globals ?? {}))) return config;
  return { ...config, languageOptions: { globals: { process: 'readonly' } } };
}

function restrictImports(files, paths) {
  const patterns = [{ group: ['node:*'], message: 'This code runs on Hermes.' }];
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { paths, patterns }] } };
}

export default defineConfig([
  globalIgnores(['.output', '**/.expo', 'app/android', 'app/ios']),
  js.configs.recommended,
  expoConfig.map(omitBrowserGlobals),
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals['shared-node-browser'] },
    rules: {
      eqeqeq: 'error',
      'import/named': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.js', 'bench/**', 'dev/**', 'server/**', 'test/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['dev/index.js', 'dev/preview/**', 'test/{browser,e2e,screenshots}/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['app/**/*.test.js', 'test/acceptance/**', 'test/app/**', 'bench/screens/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['app/**', 'domain/**', 'server/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['app/**', 'domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...MISSING_HERMES_GLOBALS],
      'no-restricted-properties': ['error', ...MISSING_HERMES_PROPERTIES],
    },
  },
  restrictImports(['app/**'], [...LARGE_PACKAGE_ROOTS, ...DEVICE_MODULES]),
  restrictImports(['app/index.js', 'app/src/adapters/**'], LARGE_PACKAGE_ROOTS),
  restrictImports(
    ['app/src/services/**', 'domain/**'],
    [...LARGE_PACKAGE_ROOTS, ...DEVICE_MODULES, ...REACT_MODULES],
  ),
]);
