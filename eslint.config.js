const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const INVOICING = './supabase/functions/_shared/invoicing';
const TOOLING = ['./dev', './test', './bench', './scripts'];
// Each layer may import from its own row and those below it.
const LAYERS = [
  ['./app'],
  ['./components', './providers', './src/features'],
  ['./src/shared'],
  ['./lib', './theme', './src/i18n'],
  [INVOICING],
];
const zones = LAYERS.map((target, depth) => ({
  target,
  from: [...TOOLING, ...LAYERS.slice(0, depth).flat()],
  message: 'Imports point one way; see docs/architecture.md.',
}));

module.exports = [
  { ignores: ['dist/', '.cache/', '.expo/', 'test-results/', '**/node_modules/'] },
  ...expo,
  {
    files: ['**/*.{js,jsx,mjs}'],
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { extensions: ['.js', '.jsx'] } },
    },
    rules: {
      'no-undef': 'error',
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/default': 'error',
      'import/no-unresolved': 'error',
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['*.config.js', '{scripts,test,bench,dev}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    // Playwright names a fixture's callback `use`.
    files: ['test/e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['supabase/functions/**'],
    languageOptions: { globals: { Deno: 'readonly' } },
    // Deno resolves this through supabase/functions/deno.json.
    rules: { 'import/no-unresolved': ['error', { ignore: ['^nodemailer$'] }] },
  },
  {
    files: ['bench/**'],
    // Peers install with `npm run bench` only.
    rules: { 'import/no-unresolved': ['error', { ignore: ['^@nozbe/'] }] },
  },
];
