const reactNative = require('@react-native/eslint-config/flat');
const {createNodeResolver, importX} = require('eslint-plugin-import-x');

/** Each folder of src/, and the others that it may import. */
const layers = {
  navigation: [
    'screens',
    'components',
    'store',
    'services',
    'domain',
    'theme',
    'i18n',
    'types',
  ],
  screens: [
    'components',
    'store',
    'services',
    'domain',
    'theme',
    'i18n',
    'types',
  ],
  components: ['services', 'domain', 'theme', 'i18n', 'types'],
  store: ['services', 'domain', 'types'],
  native: ['services', 'domain', 'types'],
  services: ['domain', 'types'],
  domain: ['types'],
  theme: ['types'],
  i18n: ['types'],
  types: [],
};

const zones = [
  ...Object.entries(layers).map(([layer, allowed]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowed].map(folder => `./${folder}`),
  })),
  {target: ['./App.tsx', './dev'], from: './src/native'},
  {
    target: ['./src', './App.tsx', './index.js'],
    from: ['./dev', './test', './e2e', './bench'],
  },
];

module.exports = [
  {ignores: ['**/build/', 'android/', 'ios/', 'vendor/', 'test-results/']},
  ...reactNative,
  {
    files: ['**/*.{js,mjs,ts,tsx}'],
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx', '.js', '.mjs'],
      'import-x/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
      'import-x/resolver-next': [
        createNodeResolver({
          extensions: ['.ts', '.tsx', '.js', '.mjs', '.json'],
        }),
      ],
    },
    rules: {
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-restricted-paths': ['error', {zones}],
    },
  },
  {
    files: ['test/**', 'bench/**'],
    languageOptions: {globals: {jest: 'readonly', performance: 'readonly'}},
  },
  {
    files: ['src/**', 'App.tsx'],
    ignores: ['**/*.json'],
    rules: {'no-console': 'error'},
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', {patterns: ['react*', '@react*']}],
    },
  },
];
