const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const tseslint = require('typescript-eslint');

// A layer imports only from the layers after it.
const LAYERS = ['app', 'components', 'state', 'net', 'storage', 'ui', 'adapters', 'i18n', 'domain', 'generated'];
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
}));
const devZone = { target: ['./src', './index.ts'], from: ['./dev', './tests'] };

module.exports = defineConfig([
  globalIgnores(['server', 'src/generated', '**/dist', '**/.expo', 'android', 'ios']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
    settings: { 'import/internal-regex': '^@(tests)?/' },
    rules: {
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        { groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']], 'newlines-between': 'always' },
      ],
      // tsc checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.source.json' } },
    rules: { 'import/no-restricted-paths': ['error', { zones: [...layerZones, devZone] }] },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
]);
