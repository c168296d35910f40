import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { phoneRules } from './scripts/lint/phoneRules.mjs';

const LAYERS = ['app', 'features', 'workspace', 'netbox', 'shared', 'i18n'].map(x => `src/${x}`);
const FEATURES = readdirSync('src/features').map(name => `src/features/${name}`);

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1),
    message: 'Imports run one way: app, features, workspace, netbox, shared, i18n.',
  })),
  ...FEATURES.map(from => ({
    target: ['src/app', ...FEATURES.filter(other => other !== from)],
    from,
    except: ['index.ts'],
    message: 'Use a feature through its index.ts.',
  })),
  { target: 'src', from: ['dev', 'modules'], message: 'An entry point hands this in.' },
  { target: LAYERS, from: 'src/platform', message: 'An entry point hands this in.' },
  { target: ['modules', 'index.js'], from: 'dev', message: 'Nothing from dev/ ships.' },
  {
    target: ['src/features/access', 'modules'],
    from: ['src/netbox', 'src/workspace', ...FEATURES.filter(x => !x.endsWith('/access'))],
    message: 'Nothing from NetBox may reach the store.',
  },
];

export default defineConfig(
  { ignores: ['.local', '**/build', 'ios', 'android', 'vendor'] },
  js.configs.recommended,
  typescript.configs.strict,
  reactHooks.configs.flat.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      ...importX.flatConfigs.typescript.settings,
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { zones }],
    },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{src,modules}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error', ...phoneRules },
  },
  {
    files: ['__tests__/**'],
    extends: [jest.configs['flat/recommended']],
  },
);
