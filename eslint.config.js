import expoConfig from 'eslint-config-expo/flat.js';
import jestPlugin from 'eslint-plugin-jest';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js', 'test/**'];

// Imports point one way: features → components and api → domain.
const IMPORT_ZONES = [
  { target: ['./App.js', './index.js', './src', './functions'], from: ['./dev', './test'] },
  { target: './functions', from: './src' },
  { target: './functions/domain', from: './functions/src' },
  { target: './src', from: './functions', except: ['./domain'] },
  { target: './src/api', from: './src', except: ['./api'] },
  {
    target: ['./src/components', './src/context', './src/hooks', './src/storage', './src/theme'],
    from: ['./src/features', './src/navigation'],
  },
];

export default defineConfig([
  globalIgnores(['**/.expo/', 'dist/', 'screenshots/', 'dev/functions/watched-source/']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_$' }],
      'prefer-const': 'error',
      // These parse every imported package and cannot follow conditional exports.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['functions/**', 'dev/**', 'test/**', '**/*.test.js', '*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['App.js', 'index.js', 'src/**', 'functions/**'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    files: ['App.js', 'index.js', 'src/**'],
    ignores: [...TEST_FILES, 'src/api/**', 'src/services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['firebase/*'], message: 'Only src/api/ imports firebase.' }] },
      ],
    },
  },
  {
    files: TEST_FILES,
    plugins: { jest: jestPlugin },
    languageOptions: { globals: globals.jest },
    rules: {
      'jest/expect-expect': [
        'error',
        { assertFunctionNames: ['expect', 'expect*', 'assert*', '**.waitForText*'] },
      ],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
      'jest/no-identical-title': 'error',
      'jest/valid-expect': 'error',
    },
  },
]);
