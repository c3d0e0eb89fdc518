import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/__tests__/**', 'test/**'];

const above = (message, ...names) => ({
  regex: `^(@nearhand/|(\\.\\./)+(apps/|packages/)?)(${names.join('|')})(/|$)`,
  message,
});
const NO_DEV = above('Shipped code never imports dev/ or test/.', 'dev', 'test');
const NO_APPS = above('Packages know nothing of the apps.', 'mobile', 'functions');
const NO_REACT = {
  regex: '^(react|react-native|expo|firebase)($|[-/])',
  message: 'Shared code runs on the phone, in the browser and on the server.',
};
const NO_FIREBASE = { regex: '^firebase($|/)', message: 'Only services/ talks to Firebase.' };
const NO_MEDIA = {
  regex: '^@nearhand/media',
  message: 'The app knows only the interfaces; an entry point hands a version in.',
};

const importsOf = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [NO_DEV, ...patterns] }] },
});

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/public/',
    '**/.expo/',
    '.local/',
    'test-results/',
    'apps/mobile/{android,ios}/',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ extensions: ['.ts', '.tsx', '.web.ts', '.web.tsx'] }),
      ],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 450],
      'import-x/no-cycle': ['error', { ignoreExternal: true, allowUnsafeDynamicCyclicDependency: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: [...TESTS, '**/*.js'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['apps/mobile/**', 'dev/app/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },

  // Imports run one way: dev, test → apps → media, recognition → shared.
  importsOf(['apps/**']),
  importsOf(['apps/functions/src/**', 'apps/mobile/src/**'], NO_MEDIA, NO_FIREBASE),
  importsOf(['apps/mobile/src/services/**'], NO_MEDIA),
  importsOf(['packages/**'], NO_APPS),
  importsOf(['packages/shared/**'], NO_APPS, NO_REACT, {
    regex: '^@nearhand/(media|recognition)',
    message: 'Shared code is the bottom layer.',
  }),
);
