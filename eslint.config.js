const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Imports run one way. Each key may import only the directories in its value.
const ALLOWED_IMPORTS = {
  types: [],
  rules: ['types'],
  storage: ['rules', 'types'],
  services: ['modules', 'rules', 'types'],
  store: ['services', 'storage', 'rules', 'types'],
  context: ['components', 'store', 'services', 'rules', 'types'],
  components: ['context', 'store', 'services', 'rules', 'types'],
  app: ['components', 'context', 'store', 'services', 'rules', 'types'],
  modules: [],
  server: ['rules', 'types'],
};
const DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'test', 'bench'];

const importDirectionConfigs = Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => {
  const forbidden = DIRECTORIES.filter((name) => name !== directory && !allowed.includes(name));
  const pattern = {
    regex: `^@/(${forbidden.join('|')})/`,
    message: `${directory}/ may import only: ${[directory, ...allowed].join(', ')}.`,
  };
  const parentPattern = { regex: '^\\.\\./', message: 'Use an @/ import for other directories.' };
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern, parentPattern] }] },
  };
});

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '.data/', 'test-results/', 'playwright-report/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // tsc checks these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  ...importDirectionConfigs,
]);
