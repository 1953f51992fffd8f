const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const networkRules = require('./eslint.network.config');

// Each layer may import only from the layers listed after it.
const UPPER_LAYERS = [
  ['app'],
  ['shell'],
  ['features'],
  ['components', 'hooks'],
  ['sync/engine', 'storage/persistence'],
  ['store'],
];

// Computed, so that a new file or directory in src/sync or src/storage always has a layer.
const serviceLayer = ['sync', 'storage']
  .flatMap((directory) =>
    readdirSync(join(__dirname, 'src', directory)).map((name) => `${directory}/${name}`),
  )
  .filter((path) => !UPPER_LAYERS.flat().includes(path))
  .concat('services', 'i18n', 'theme');

const layerZones = [...UPPER_LAYERS.slice(1), serviceLayer].map((paths, index) => ({
  target: paths.map((path) => `./src/${path}`),
  from: UPPER_LAYERS.slice(0, index + 1)
    .flat()
    .map((path) => `./src/${path}`),
  message: `Imports run one way: ${UPPER_LAYERS.map((layer) => layer.join(', ')).join(' > ')} > services > core.`,
}));

const featureNames = readdirSync(join(__dirname, 'src/features'));
const featureZones = featureNames.map((featureName) => ({
  target: `./src/features/${featureName}`,
  from: './src/features',
  except: [`./${featureName}`, ...featureNames.map((name) => `./${name}/index.ts`)],
  message: "Import another feature through that feature's index.ts.",
}));

const packageZones = [
  {
    target: ['./index.ts', './src', './functions', './packages', './web'],
    from: ['./dev', './test', './bench'],
    message: 'Production code must not import from dev/, test/ or bench/.',
  },
  { target: './packages', from: ['./src', './functions'] },
  { target: './functions', from: './src' },
  { target: './src', from: './functions' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'android', 'ios', 'playwright-report', 'test-results']),
  expoConfig,
  {
    // `ignoreExternal` only filters reports: without this, import/no-cycle parses every dependency.
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones, ...packageZones] }],
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@mitacho/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**/*.js'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      // The compiler already checks these, without parsing every dependency a second time.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // The rule rebuilds the import graph for each entry point. A cycle is still reported in its other modules.
  {
    files: ['test/**/*.{test,spec,check}.{ts,tsx}', 'bench/*.bench.ts'],
    rules: { 'import/no-cycle': 'off' },
  },
  // The ES2020 and ES2021.WeakRef libraries of tsconfig.app.json cannot be included without these.
  {
    files: ['index.ts', 'src/**', 'packages/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportDeclaration[source.value="es-toolkit"]',
          message: 'Import es-toolkit/<category>/<function>: Metro bundles the whole index (18 kB, gzip).',
        },
        {
          selector: 'Identifier[name="useEffectEvent"]',
          message:
            'React 19.2.3 never updates its callback inside memo or forwardRef. Use useLatestCallback.',
        },
        {
          selector: [
            'MemberExpression[object.name="Intl"][property.name=/^(DisplayNames|Locale|RelativeTimeFormat)$/]',
            'Identifier[name=/^(Atomics|FinalizationRegistry|SharedArrayBuffer)$/]',
          ].join(', '),
          message: 'Hermes does not implement this built-in.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/components/controls/Touchable.tsx'],
    rules: {
      // The base rule holds the network restrictions, and a second configuration would replace them.
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^react-native(-gesture-handler)?$',
              importNamePattern: '^(Pressable|Touchable[A-Z]\\w*|\\w*Button)$',
              message: 'Use components/controls/Touchable, which guards against double taps.',
            },
          ],
        },
      ],
    },
  },
  // Playwright requires a destructuring pattern as the first parameter of a fixture.
  {
    files: ['test/e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  networkRules,
]);
