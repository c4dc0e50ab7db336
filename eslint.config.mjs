import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = '**/*.test.ts';

// Matching the import's text needs no resolver, so it cannot pass in silence.
const forbidImports = (files, regex, message) => ({
  files: [files],
  ignores: [TESTS],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
});

export default typescript.config(
  { ignores: ['android', 'ios', 'dist', '.expo', 'test-results'] },
  js.configs.recommended,
  typescript.configs.recommended,
  // That preset leaves these to tsc, which does not read tests or benchmarks.
  {
    rules: { 'no-dupe-keys': 'error', 'no-dupe-class-members': 'error', 'no-unreachable': 'error' },
  },
  { ignores: ['src/**'], languageOptions: { globals: globals.node } },
  { files: ['integration/**'], languageOptions: { globals: globals.jest } },
  // The integration tests load the app afresh at each launch, which an import cannot do.
  {
    files: ['**/*.js', 'integration/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**'],
    ignores: [TESTS],
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      eqeqeq: 'error',
      'no-console': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.web.ts', TESTS],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage'],
    },
  },
  forbidImports(
    'src/components/**',
    '(^|/)(routes|store|storage)(/|$)|^react-redux|^@react-navigation',
    'Components take props and give callbacks; only routes know the store and navigation.',
  ),
  forbidImports(
    'src/shared/**',
    '(^|/)(routes|components)(/|$)',
    'Imports run from routes to components to shared.',
  ),
  forbidImports('src/shared/weaving/**', '^(?!\\./\\w+$)', 'The weaving rules import nothing.'),
);
