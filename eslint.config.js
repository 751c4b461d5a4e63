const fs = require('node:fs');
const path = require('node:path');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const {defineConfig, globalIgnores} = require('eslint/config');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{js,mjs}'];

const featuresDirectory = path.join(__dirname, 'src/features');
const featureNames = fs.existsSync(featuresDirectory)
  ? fs.readdirSync(featuresDirectory)
  : [];

/** Maps each directory of src/ to the other ones that it may import. */
const ALLOWED_IMPORTS = {
  features: ['components', 'store', 'services', 'domain', 'config'],
  components: ['store', 'services', 'domain', 'config'],
  store: ['services', 'domain', 'config'],
  services: ['domain', 'config'],
  adapters: ['config'],
  domain: [],
  config: [],
};

const DEVICE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'expo-audio',
  'expo-file-system',
  'expo-haptics',
  'expo-keep-awake',
  'expo-notifications',
  'expo-secure-store',
];

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) => ({
  target: `src/${layer}`,
  from: 'src',
  except: [layer, ...allowed],
  message: `src/${layer} may import only: ${[layer, ...allowed].join(', ')}.`,
}));

const featureZones = featureNames.map(featureName => ({
  target: `src/features/${featureName}`,
  from: 'src/features',
  except: [featureName, ...featureNames.map(name => `${name}/index.js`)],
  message: 'Import another feature through its index.js.',
}));

const devZone = {
  target: ['src', 'index.js'],
  from: ['dev', 'e2e'],
  message: 'Only test files may import dev/ or e2e/.',
};

const deviceLibraryPattern = {
  group: DEVICE_LIBRARIES,
  message: 'Only src/adapters may import a device library.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    '.cache/',
    'android/',
    'coverage/',
    'ios/',
    'playwright-report/',
    'server/',
    'src/gen/',
    'test-results/',
  ]),
  reactNativeConfig,
  {
    plugins: {import: importPlugin},
    languageOptions: {globals: {performance: 'readonly'}},
    settings: {'import/ignore': ['node_modules']},
    rules: {
      // The project has no Flow types, and these two rules crash ESLint 9.
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
      'import/default': 'error',
      'import/export': 'error',
      'import/named': 'error',
      'import/namespace': 'error',
      'import/no-duplicates': 'error',
      // The resolver cannot read a package's "exports", so it checks paths only.
      'import/no-unresolved': ['error', {commonjs: true, ignore: ['^[^.]']}],
      'no-undef': 'error',
      'no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-extraneous-dependencies': ['error', {devDependencies: false}],
      'import/no-restricted-paths': [
        'error',
        {basePath: __dirname, zones: [...layerZones, ...featureZones, devZone]},
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: 'Pass a stand-in from dev/preview instead of a web branch.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.js'],
    ignores: ['src/adapters/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': ['error', {patterns: [deviceLibraryPattern]}],
    },
  },
  {
    files: ['src/domain/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: [
                ...DEVICE_LIBRARIES,
                'react',
                'react-*',
                'expo*',
                'axios',
              ],
              message: 'src/domain is pure: no React and no I/O.',
            },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        {
          object: 'Date',
          property: 'now',
          message: 'Take nowMs as a parameter.',
        },
      ],
    },
  },
  {
    files: ['*.config.js', '**/*.{mjs,cjs}', 'dev/**', 'e2e/**', 'plugins/**'],
    languageOptions: {globals: globals.node},
  },
  {
    files: ['dev/benchmark/app/**', 'dev/preview/**', 'e2e/**'],
    languageOptions: {globals: globals.browser},
  },
  {
    files: [...TEST_FILES, 'dev/testing/**', 'dev/jest/**'],
    languageOptions: {globals: {...globals.node, ...globals.jest}},
  },
  {
    files: ['dev/benchmark/app/**', 'e2e/**'],
    rules: {
      // Playwright fixtures name their callback `use` and may depend on `{}`.
      'no-empty-pattern': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
]);
