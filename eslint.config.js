import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const applications = {
  regex: '(^@respite/|^(\\.\\./)+)(frontend|backend|console)(/|$)',
  message: 'Applications share code through core, and never import each other.',
};

const phoneOnly = {
  group: [
    '@kingstinct/react-native-healthkit',
    '@notifee/react-native',
    '@react-native-community/datetimepicker',
    '@sayem314/react-native-keep-awake',
    '@sentry/react-native',
    'react-native-config',
    'react-native-fast-image',
    'react-native-fs',
    'react-native-haptic-feedback',
    'react-native-health-connect',
    'react-native-incall-manager',
    'react-native-keychain',
    'react-native-linear-gradient',
    'react-native-nitro-sound',
    'react-native-permissions',
    'react-native-webrtc',
  ],
  message: 'This library has no browser build. Use it through a module in src/device.',
};

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const tests = ['**/*.test.{ts,tsx}', '**/test/**', '**/__mocks__/**', 'e2e/**'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', 'respite-data', 'test-results', 'playwright-report']),
  js.configs.recommended,
  ts.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/src/**/*.{ts,tsx}'],
    ignores: tests,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: tests, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  { files: ['{core,backend,console,content,frontend}/**'], rules: forbid(applications) },
  {
    files: ['frontend/src/**'],
    ignores: ['frontend/src/device/**', ...tests],
    rules: forbid(applications, phoneOnly),
  },
  {
    // A phone has none of these, though the browser build and the tests do.
    files: ['{core,frontend}/src/**'],
    ignores: ['**/*.web.{ts,tsx}', ...tests],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'sessionStorage',
        'indexedDB',
        'navigator',
        'crypto',
        'Buffer',
      ],
    },
  },
  {
    files: ['{frontend,console}/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    // Metro, Babel and Jest read CommonJS, and the phone loads rare screens with require().
    files: ['frontend/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
