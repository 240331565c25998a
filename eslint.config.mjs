import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/*.spec.*', '*/test/**'];

// .dependency-cruiser.mjs says which of the project's folders may import which.
const OTHER_WORKSPACES = {
  regex: '^(\\.\\./)+(test|\\w+/(src|test))(/|$)',
  message: 'Product code imports no tests, and a workspace only by its name.',
};
const NATIVE_LIBRARIES = {
  regex:
    '^(@notifee/|@react-native-(async-storage|community|documents)/|react-native-(fs|haptic|html-to-pdf|image-picker|keychain|share|vision-camera))',
  message: 'Only app/src/native touches the phone. Call useServices().',
};
const BARE_LISTS = {
  regex: '^@shopify/flash-list',
  message: 'Use LongList, which is safe while its rows change.',
};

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
  boundary(
    ['{server,imaging}/src/**/*.ts', 'app/src/**'],
    [OTHER_WORKSPACES, NATIVE_LIBRARIES, BARE_LISTS],
  ),
  boundary(
    ['app/src/native/**', 'app/src/components/LongList/**'],
    [OTHER_WORKSPACES],
  ),
);
