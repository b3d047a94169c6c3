const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Imports run one way: a layer may use only the layers after it.
const layers = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'stores',
  'lib',
  'supabase/functions',
];
const tooling = ['dev', 'scripts', 'bench', 'e2e'];
const zones = layers.map((layer, index) => ({
  target: `./${layer}`,
  from: [...layers.slice(0, index), ...tooling].map((folder) => `./${folder}`),
}));

module.exports = defineConfig([
  { ignores: ['build', 'dist', '.expo', 'ios', 'android', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'testing/**', 'e2e/**', 'supabase/tests/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  // Playwright reads a fixture's needs from its first parameter, even when there are none.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  {
    files: ['{navigation,screens,components,hooks,stores}/**', 'App.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['@supabase/*', '**/api/client'], message: 'Call Supabase through lib/api.' },
          ],
        },
      ],
    },
  },
]);
