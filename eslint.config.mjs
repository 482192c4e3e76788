import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import i18next from 'eslint-plugin-i18next';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/__tests__/**', 'test/**', 'playwright.config.ts'];

// Each layer may import only those after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'stores',
  'services',
  'utils',
  'types',
].map(layer => `src/${layer}`);

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
  { target: 'src/components/ui', from: 'src/components', except: ['./ui'] },
  { target: ['src', 'App.tsx'], from: ['platform', 'functions'] },
  { target: 'domain', from: ['src', 'platform', 'functions'] },
  { target: 'functions', from: ['src', 'platform'] },
  { target: 'platform', from: 'src', except: ['./types'] },
  { target: 'platform', from: 'functions' },
  {
    target: ['index.js', 'App.tsx', 'src', 'domain', 'platform', 'functions', 'scripts'],
    from: ['dev', 'test'],
  },
];

const FIREBASE = {
  regex: '^@?firebase',
  allowTypeImports: true,
  message: 'In src/, only services/ talks to Firebase.',
};
const REACT = { regex: '^(react|react-native)$', message: 'This layer knows no React.' };
const BARRELS = {
  regex: '^(lucide-react-native|es-toolkit(/[a-z]+)?)$',
  allowTypeImports: true,
  message: 'Import from a subpath: Metro bundles the whole barrel.',
};

const banImports = (files, patterns) => ({
  files,
  ignores: TESTS,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  globalIgnores(['**/.cache', '**/.expo', 'android', 'ios', 'functions/lib']),
  js.configs.recommended,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,tsx}'], extends: [ts.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [ts.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      eqeqeq: 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}', 'index.js'],
    ignores: TESTS,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-restricted-paths': ['error', { zones }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
    },
  },
  {
    files: ['App.tsx', '{src,platform,dev}/**/*.tsx', 'src/{hooks,context}/**/*.ts'],
    ignores: TESTS,
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  banImports(['src/**/*.{ts,tsx}'], [FIREBASE, BARRELS]),
  banImports(['src/services/**/*.ts'], [REACT, BARRELS]),
  banImports(['platform/**/*.{ts,tsx}'], [BARRELS]),
  banImports(['domain/**/*.ts'], [{ regex: '^@?(firebase|expo|react)' }, BARRELS]),
  {
    files: ['{src,domain,platform}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Buffer', 'window', 'document'].map(name => ({
          name,
          message: 'Hermes does not have it.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map(property => ({
          object: 'Intl',
          property,
          message: 'Hermes does not have it.',
        })),
        { property: 'toSorted', message: 'Hermes does not have it.' },
        { object: 'Alert', property: 'alert', message: 'Use askFirst or showToast.' },
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXAttribute[name.name=/^(label|title|subtitle|text|hint|detail|eyebrow|placeholder|aria-label)$/] > Literal[value=/[A-Za-z\\u4e00-\\u9fff]/]',
          message: 'Text comes from the locales.',
        },
      ],
    },
  },
);
