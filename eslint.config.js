const {defineConfig, globalIgnores} = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** For each directory in src/, the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  api: ['components', 'features', 'navigation', 'screens', 'theme'],
  components: ['features', 'screens', 'store'],
  features: ['components', 'screens'],
  services: ['components', 'features', 'navigation', 'screens', 'store'],
  theme: ['api', 'components', 'features', 'navigation', 'screens', 'services', 'store'],
};

const importZones = [
  {target: ['./src', './index.ts'], from: './dev'},
  {target: './src/!(services)/**', from: './src/services/device/**'},
  ...Object.entries(FORBIDDEN_IMPORTS).map(([directory, forbiddenDirectories]) => ({
    target: `./src/${directory}`,
    from: forbiddenDirectories.map(forbiddenDirectory => `./src/${forbiddenDirectory}`),
  })),
];

module.exports = defineConfig([
  globalIgnores([
    '**/.cache',
    '**/.expo',
    '**/dist',
    'android',
    'coverage',
    'ios',
    'server',
    'src/api/generated.ts',
  ]),
  expoConfig,
  {
    plugins: {'simple-import-sort': simpleImportSort},
    rules: {
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': 'error',
      // These rules parse every imported package, which is slow, and repeat checks that tsc makes.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {'import/no-restricted-paths': ['error', {basePath: __dirname, zones: importZones}]},
  },
  {files: ['**/*.config.js'], languageOptions: {globals: {__dirname: 'readonly'}}},
  prettierConfig,
]);
