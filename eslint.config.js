import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

// Each of the app's layers imports only from those after it.
const LAYERS = ['app', 'screens', 'features', 'entities', 'shared'];
const layer = (name) => `./mobile/src/${name}`;

const importDirection = [
  ...LAYERS.slice(1).map((name, index) => ({
    target: layer(name),
    from: LAYERS.slice(0, index + 1).map(layer),
    message: `Imports go one way: ${LAYERS.join(' → ')}.`,
  })),
  {
    target: layer('screens'),
    from: [layer('shared/api/client.js'), layer('shared/api/endpoints.js')],
    message: 'A screen uses hooks and never calls the API.',
  },
  {
    target: `${layer('screens')}/**`,
    from: `${layer('features')}/*/requests.js`,
    message: 'A screen uses hooks and never calls the API.',
  },
  {
    target: './mobile/src',
    from: './server',
    except: ['./testing'],
    message: 'Shared logic belongs in rules/.',
  },
];

export default defineConfig(
  globalIgnores(['web', 'data', 'demo-data', 'test-results', '**/.expo', '**/*.generated.js']),
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { ignores: ['mobile/**', 'rules/**'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['mobile/**'],
    extends: [expo],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importDirection },
      ],
      // The resolver does not follow the `exports` map of a workspace.
      'import/no-unresolved': ['error', { ignore: ['^@emc/rules/'] }],
    },
  },
  {
    files: ['mobile/**/*.test.js', 'mobile/testing/**', 'mobile/*.config.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
);
