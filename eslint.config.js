const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

// A layer may import only from itself and the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'queries',
  'context',
  'services',
  'api',
];
const LEAF_DIRECTORIES = ['theme', 'utils', 'types', 'assets'];

const layerZones = LAYERS.map((layer, index) => ({
  from: `./src/${layer}`,
  target: [...LAYERS.slice(index + 1), ...LEAF_DIRECTORIES].map(
    name => `./src/${name}`,
  ),
  // The generated API types are the vocabulary of every layer.
  except: layer === 'api' ? ['./generated'] : [],
  message: `Only layers above src/${layer} may import it.`,
}));

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = defineConfig([
  globalIgnores([
    'server',
    'src/api/generated',
    '**/dist',
    '**/.expo',
    'ios',
    'android',
    'coverage',
    'screenshots',
  ]),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
    },
  },
  {
    files: TEST_FILES,
    rules: {
      // Files for Node's test runner import its `test`, so the rule does not match them.
      'no-restricted-globals': [
        'error',
        { name: 'test', message: 'Declare a Jest test with `it`.' },
      ],
    },
  },
  {
    files: ['*.js', '{config,dev}/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', 'App.tsx', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            {
              target: ['./index.ts', './App.tsx', './src'],
              from: ['./dev', './test', './server'],
              message:
                'Production code must not import dev/, test/ or server/.',
            },
            ...layerZones,
          ],
        },
      ],
    },
  },
]);
