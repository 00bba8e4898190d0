const { readdirSync } = require('node:fs');
const path = require('node:path');

const js = require('@eslint/js');
const { defineConfig } = require('eslint/config');
const { createTypeScriptImportResolver } = require('eslint-import-resolver-typescript');
const { importX } = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**', 'benchmarks/**'];

const COMMON_FEATURES = ['pieces', 'preferences'];
const FEATURE_DEPENDENCIES = {
  preferences: [],
  settings: [...COMMON_FEATURES, 'csv'],
  'piece-list': [...COMMON_FEATURES, 'csv'],
};

const featureZones = readdirSync(path.join(__dirname, 'src/features')).map((feature) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [
    feature,
    ...(FEATURE_DEPENDENCIES[feature] ?? COMMON_FEATURES).flatMap((name) => [
      `${name}/index.ts`,
      `${name}/domain/index.ts`,
    ]),
  ],
  message: 'A feature imports only its FEATURE_DEPENDENCIES, through their index.ts.',
}));

const layerZones = [
  { target: 'src/core', from: ['src/shared', 'src/features', 'src/bootstrap', 'src/native'] },
  { target: 'src/shared', from: ['src/features', 'src/bootstrap', 'src/native'] },
  { target: 'src/features', from: ['src/bootstrap', 'src/native'] },
  { target: 'src/bootstrap', from: 'src/native' },
  { target: 'src/native', from: ['src/features', 'src/bootstrap'] },
  { target: ['src', 'index.ts'], from: ['dev', 'test', 'e2e', 'benchmarks'] },
];

const HERMES_MESSAGE = 'Hermes does not implement this method.';

module.exports = defineConfig(
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'coverage/', 'test-results/'] },
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import-x/no-duplicates': ['error', { 'prefer-inline': true }],
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{bootstrap,core,features,shared,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: globals.node },
    rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-default-export': 'error',
      'import-x/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones] }],
      'no-console': ['error', { allow: ['warn'] }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'groupBy', message: HERMES_MESSAGE },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>; the barrel adds 1.6 MB.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|@shared/(components|hooks)|@features/pieces$)',
              message: 'Domain modules import neither React nor Expo; use @features/pieces/domain.',
            },
          ],
        },
      ],
    },
  },
);
