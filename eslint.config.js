import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

const APP_IMPORT_PATTERNS = [
  { regex: '(^|/)(dev|server)/|^react-native-web', message: 'mobile/ imports only from domain/.' },
  {
    regex: '^date-fns$',
    allowTypeImports: true,
    message: 'Import one function per path; the root import bundles them all.',
  },
];

const SCREEN_IMPORT_PATTERNS = [
  {
    regex: '/api/generated',
    allowTypeImports: true,
    message: 'A screen reaches the server through hooks/api.',
  },
  {
    regex: '^(expo-|@notifee/|@sentry/)',
    message: 'A native library is imported only by its adapter in services/.',
  },
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '*/android/', '*/ios/', 'mobile/src/api/generated/']),
  js.configs.recommended,
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      // These are required inline, so that the launch does not evaluate them.
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['^geomagnetism$', '/cities\\.json$'] },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{mobile,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['domain/src/**'],
    rules: restrictImports({ regex: '^(?!\\./|vitest$)', message: 'domain/ has no dependencies.' }),
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    rules: restrictImports(...APP_IMPORT_PATTERNS),
  },
  {
    files: ['mobile/src/{screens,components}/**'],
    rules: restrictImports(...APP_IMPORT_PATTERNS, ...SCREEN_IMPORT_PATTERNS),
  },
  {
    files: ['mobile/src/**/*.{ts,tsx}'],
    ignores: ['mobile/src/theme/**', '**/art/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours are defined in theme/ or in art/.',
        },
        { selector: 'Literal[value="web"]', message: 'Browser code belongs in dev/.' },
        {
          selector: 'Property[key.name="fontWeight"]',
          message: 'Use the font family of that weight.',
        },
      ],
    },
  },
  {
    files: ['server/**/*.ts'],
    rules: {
      ...restrictImports({
        regex: '(^|/)mobile/',
        message: 'server/ does not import from mobile/.',
      }),
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.property.name="transaction"] > :function[async=true]',
          message: 'better-sqlite3 commits before an async transaction callback has finished.',
        },
      ],
    },
  },
  {
    files: ['server/src/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: restrictImports({
      regex: '(^|/)(dev|testing|mobile)/',
      message: 'server/src imports only from domain/.',
    }),
  },
  {
    // Drizzle infers the types of columns and prepared statements, which cannot be written out.
    files: ['server/src/db/schema/**', 'server/src/**/{queries,*Queries}.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    // `expect(fake.method)` reads a mock function and does not call it.
    files: ['mobile/__tests__/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/unbound-method': 'off' },
  },
  {
    // Playwright requires a destructuring pattern as the first parameter of a fixture.
    files: ['e2e/support/fixtures.ts'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
);
