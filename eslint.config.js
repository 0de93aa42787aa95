const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const SHIPPED_FILES = ['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts', 'registerApp.tsx'];

/** The directories of `src`. Each may import only those before it. */
const LAYERS = ['core', 'features', 'theme', 'components', 'screens', 'navigation', 'composition'];

const DEVICE_MODULES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  'expo-background-task',
  'expo-brightness',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-local-authentication',
  'expo-notifications',
  'expo-screen-capture',
  'expo-secure-store',
  'expo-sharing',
  'expo-splash-screen',
  'expo-system-ui',
  'expo-task-manager',
  'expo-web-browser',
];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [
    ...LAYERS.slice(0, index + 1).map((allowedLayer) => `./${allowedLayer}`),
    // Screens and components need the route types and the layout of the tab dock.
    ...(['components', 'screens'].includes(layer) ? ['./navigation'] : []),
  ],
  message: `Imports point one way: ${LAYERS.toReversed().join(' → ')}.`,
}));

const toolingZone = {
  target: ['./src', './App.tsx', './index.ts', './registerApp.tsx'],
  from: ['./dev', './test', './e2e', './scripts', './server'],
  message: 'Shipped code must not import development tooling.',
};

module.exports = defineConfig([
  globalIgnores([
    '{android,ios,dist,server,screenshots,.cache}/',
    '**/.expo/',
    'dev/dist-web/',
    'src/core/api/generated/',
  ]),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      // These parse every imported package. The type checker reports the same faults.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { project: './tsconfig.json' },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': [
        'error',
        { allowForKnownSafeCalls: [{ from: 'package', package: 'node:test', name: 'test' }] },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: [...layerZones, toolingZone] }] },
  },
  {
    files: SHIPPED_FILES,
    ignores: [...TEST_FILES, 'src/core/device/expo/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...DEVICE_MODULES.map((name) => ({ name, message: 'Use DeviceServices.' })),
        { name: 'date-fns', message: 'Import "date-fns/<function>": the root bundles them all.' },
        { name: '@expo/vector-icons', message: 'Import one icon set: the root bundles all fonts.' },
      ],
    },
  },
  {
    files: ['test/*.js'],
    languageOptions: { globals: { jest: 'readonly', beforeEach: 'readonly' } },
  },
]);
