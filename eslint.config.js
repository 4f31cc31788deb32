import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { importZones } from './scripts/lint/importZones.js';
import {
  ariaSyntax,
  clockSyntax,
  hermesGlobals,
  hermesProperties,
  hermesSyntax,
} from './scripts/lint/phoneRules.js';
import { wholeLibraries } from './scripts/lint/wholeLibraries.js';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

export default defineConfig(
  globalIgnores(['**/.expo', '**/dist', '.data', 'test-results']),
  expo,
  typescript.configs.recommended,
  {
    // Without following symlinks, an import by workspace name would escape the zones.
    settings: {
      'import/resolver': { typescript: true, node: { preserveSymlinks: false } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'no-nested-ternary': 'error',
      'max-lines': ['error', 300],
      // React Navigation learns our route names from an interface in its global namespace.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['{app,domain}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...hermesGlobals],
      'no-restricted-properties': ['error', ...hermesProperties],
      'no-restricted-syntax': ['error', ...hermesSyntax, ...ariaSyntax],
      'no-restricted-imports': ['error', { paths: wholeLibraries }],
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'app/src/device/**', 'app/src/phoneServices.ts'],
    rules: {
      'no-restricted-syntax': ['error', ...hermesSyntax, ...ariaSyntax, ...clockSyntax],
      'no-restricted-imports': [
        'error',
        {
          paths: wholeLibraries,
          patterns: [
            {
              group: ['expo', 'expo-*', '**/device/*'],
              allowTypeImports: true,
              message: 'Wrap it in a file in device/, and reach that through useServices().',
            },
          ],
        },
      ],
    },
  },
  {
    files: TESTS,
    languageOptions: { globals: { jest: 'readonly', beforeAll: 'readonly' } },
    rules: { 'max-lines': ['error', 400] },
  },
  {
    // These run on Node, where the environment is read at run time and not inlined.
    files: ['{server,scripts,bench,test}/**', 'dev/*.ts'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    // Expo and Jest load these as CommonJS.
    files: ['**/*.cjs', 'app/**/*.js', 'dev/*/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
