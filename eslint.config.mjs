import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/*.spec.*', '*/test/**'];

const folders = (names, message) => ({
  regex: `^(\\.\\./)+(${names.join('|')})(/|$)`,
  message,
});

const OTHER_WORKSPACES = folders(
  ['dev', 'training', 'test', 'app/src', 'server/src', 'core/src'],
  'Product code imports only its own workspace and @almirah/core.',
);
const NATIVE_LIBRARIES = {
  regex:
    '^(@notifee/|@react-native-(async-storage|community|documents)/|react-native-(fs|haptic|html-to-pdf|image-picker|keychain|share|vision-camera))|^(\\.\\.?/)+native(/|$)',
  message: 'Only app/src/native touches the phone. Call useServices().',
};
const APP = [OTHER_WORKSPACES, NATIVE_LIBRARIES];
const above = names =>
  folders(names, 'Imports run navigation → features → components → theme.');

const boundary = (files, patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  globalIgnores(['**/dist', '.local', '**/.venv', 'app/android', 'app/ios']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': [
        'error',
        {
          groups: [
            ['^\\u0000'],
            ['^node:'],
            ['^react$', '^react-native$', '^@?\\w'],
            ['^@almirah/'],
            ['^\\.\\.'],
            ['^\\.'],
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-explicit-any': 'off' } },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['app/src/**', 'dev/preview/**/*.{ts,tsx}'],
    ignores: ['**/*.{json,png}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  boundary(
    ['core/src/**/*.ts'],
    [
      OTHER_WORKSPACES,
      {
        regex: '^(node:|react)',
        message: 'core/ is pure: no I/O and no screens.',
      },
    ],
  ),
  boundary(['server/src/**/*.ts'], [OTHER_WORKSPACES]),
  boundary(['app/src/**'], APP),
  boundary(
    ['app/src/native/**'],
    [OTHER_WORKSPACES, above(['navigation', 'features', 'store', 'sync'])],
  ),
  boundary(['app/src/features/**'], [...APP, above(['navigation'])]),
  boundary(
    ['app/src/{store,sync,api,hooks}/**'],
    [...APP, above(['navigation', 'features'])],
  ),
  boundary(
    ['app/src/components/**'],
    [...APP, above(['navigation', 'features', 'store', 'sync', 'api'])],
  ),
  boundary(
    ['app/src/theme/**'],
    [
      ...APP,
      above(['navigation', 'features', 'components', 'store', 'sync', 'api']),
    ],
  ),
);
