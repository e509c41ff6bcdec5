import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';
import { noSentences } from './scripts/no-sentences.js';

const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const server = { group: ['**/server/**'], message: 'Only the server imports its own files.' };
const mobile = { group: ['**/mobile/**'], message: 'Only the app imports its own files.' };
const apiClient = {
  group: ['@/lib/remote/api', 'axios'],
  message: 'Screens call hooks, and hooks call the API client.',
};
const plainPressable = {
  selector: 'ImportDeclaration[source.value="react-native"] > ImportSpecifier[imported.name=/^(Pressable|Touchable)/]',
  message: 'Use components/ui/Pressable, which guards against a double tap.',
};

export default defineConfig([
  globalIgnores(['web/', 'mobile/dist/', '**/.expo/', 'karibu-data*/']),
  js.configs.recommended,
  { rules: { eqeqeq: ['error', 'smart'], 'prefer-const': 'error' } },
  { ignores: ['mobile/**', 'rules/**'], languageOptions: { globals: globals.node } },
  // Browser tests and benchmarks hand functions to the page.
  { files: ['test/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['rules/**'],
    ignores: ['**/*.test.js'],
    rules: forbidImports(server, mobile, { group: ['node:*'], message: 'rules/ is pure, and runs on phones too.' }),
  },
  {
    files: ['server/**', 'bin/**'],
    rules: forbidImports(mobile, { group: ['@karibu/*'], message: 'The packed server has no workspaces.' }),
  },
  {
    files: ['mobile/**'],
    extends: [expo],
    // Metro resolves the @/ alias and the platform twins, and the bundles fail on a missing file.
    rules: { 'import/no-unresolved': 'off', ...forbidImports(server) },
  },
  { files: ['mobile/app/**', 'mobile/components/**'], rules: forbidImports(server, apiClient) },
  {
    files: ['mobile/{app,components}/**'],
    ignores: ['mobile/components/ui/Pressable.js'],
    rules: { 'no-restricted-syntax': ['error', plainPressable] },
  },
  { plugins: { karibu: { rules: { 'no-sentences': noSentences } } } },
  {
    files: ['mobile/{app,components,constants,hooks,lib}/**'],
    ignores: ['**/*.test.js'],
    rules: { 'karibu/no-sentences': 'error' },
  },
  {
    files: ['rules/**', 'server/**'],
    // Guests' texts and cards keep both languages side by side, and whoever runs the server reads English.
    ignores: [
      '**/*.test.js',
      'rules/templates.js',
      'server/cards/words.js',
      'server/{backup,db,demo}/**',
      'server/{settings,serve}.js',
    ],
    rules: { 'karibu/no-sentences': ['error', 'whole'] },
  },
  { files: ['mobile/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['mobile/**/*.test.js', 'mobile/jest*.js', 'mobile/testing/**'],
    languageOptions: { globals: globals.jest },
  },
]);
