import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/__tests__/**', 'test/**'];

const APP_SOURCE = 'apps/mobile/src';

/** No file in `target` may import a file in `from`. Imports run dev, test → apps → media, recognition → shared. */
const IMPORT_ZONES = [
  {
    target: ['apps', 'packages'],
    from: ['dev', 'test'],
    message: 'Shipped code never imports dev/ or test/.',
  },
  { target: 'packages', from: 'apps', message: 'Packages know nothing of the apps.' },
  { target: ['packages/shared', 'packages/recognition'], from: 'packages/media' },
  { target: ['packages/shared', 'packages/media'], from: 'packages/recognition' },
  { target: 'apps/mobile', from: 'apps/functions' },
  { target: 'apps/functions', from: 'apps/mobile' },
  {
    target: [APP_SOURCE, 'apps/functions/src'],
    from: 'packages/media',
    message: 'An app knows only the interfaces; its entry point passes in an implementation.',
  },
  {
    target: ['services', 'storage', 'store'].map((name) => `${APP_SOURCE}/${name}`),
    from: ['components', 'hooks', 'navigation', 'providers', 'screens'].map(
      (name) => `${APP_SOURCE}/${name}`,
    ),
    message: 'The data layers know nothing of the user interface.',
  },
];

const restrictPackages = (regex, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
});

const createResolverSettings = (platform) => ({
  'import-x/resolver-next': [
    createTypeScriptImportResolver({ extensions: ['.ts', '.tsx', `.${platform}.ts`, `.${platform}.tsx`] }),
  ],
  // The plugin caches resolved imports by its serializable settings, which do not include the resolver.
  platform,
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
    settings: { 'import-x/extensions': ['.ts', '.tsx'], ...createResolverSettings('web') },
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
  {
    files: ['**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > JSXExpressionContainer > Literal[value=type(string)]',
          message:
            'React Native renders a string only inside a text component, although a browser accepts it anywhere.',
        },
      ],
    },
  },
  { files: ['**/*.native.{ts,tsx}'], settings: createResolverSettings('native') },
  {
    files: ['apps/**', 'packages/**'],
    ignores: TESTS,
    rules: {
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: [`${APP_SOURCE}/**`, 'apps/functions/src/**'],
    ignores: [...TESTS, `${APP_SOURCE}/services/**`],
    rules: restrictPackages('^@?firebase($|/)', "Only the app's services/ uses the Firebase client SDK."),
  },
  {
    files: ['packages/shared/**'],
    ignores: TESTS,
    rules: restrictPackages(
      '^(node:|@?(react|expo|firebase)($|[-/]))',
      'Shared code runs on the phone, in the browser and on the server.',
    ),
  },
);
