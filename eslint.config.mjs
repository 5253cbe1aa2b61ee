import expoConfig from 'eslint-config-expo/flat.js';
import jest from 'eslint-plugin-jest';
import { defineConfig, globalIgnores } from 'eslint/config';

/** The directories of src/, highest first. A file imports only from its own layer or a lower one. */
const LAYERS = [
  'app',
  'features/home',
  'features/settings',
  'features/project-files',
  'features/print',
  'features/guide',
  'features/recording',
  'features/video-review',
  'features/marker-detection',
  'features/video',
  'features/capture',
  'features/states',
  'features/markup',
  'features/parts',
  'features/photos',
  'features/projects',
  'features/preferences',
  'components',
  'navigation',
  'db',
  'platform',
  'theme',
  'lib'
];

const BROWSER_AND_NETWORK_GLOBALS = [
  'document',
  'fetch',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'WebSocket',
  'window',
  'Worker',
  'XMLHttpRequest'
];

function createLayerConfig(layer, layerIndex) {
  const higherLayerPatterns = LAYERS.slice(0, layerIndex).map(higherLayer => ({
    regex: `^@/${higherLayer}/`,
    message: `${layer} is below ${higherLayer} in LAYERS.`
  }));

  return {
    files: [`src/${layer}/**`],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>.'
            }
          ],
          patterns: [
            ...higherLayerPatterns,
            {
              regex: '^(@/)?\\.\\./(?!.*\\.(css|json|png|ttf)$)',
              message: 'Import source through @/. Nothing under src/ imports dev/ or tests/.'
            },
            {
              regex: '^(@tests/|node:|react-dom|react-native-web|sql\\.js)',
              message: 'This module is unavailable on a phone.'
            }
          ]
        }
      ]
    }
  };
}

export default defineConfig([
  globalIgnores([
    '**/.expo',
    'android',
    'coverage',
    'dev/dist',
    'dist',
    'ios',
    'screenshots',
    'src/db/migrations',
    'test-results'
  ]),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    // TypeScript checks imports from packages; parsing them here would dominate the run time.
    settings: { 'import/ignore': ['node_modules'] },
    rules: { 'import/namespace': 'off' }
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error'
    }
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**', 'benchmarks/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' }
  },
  {
    files: ['src/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // React Compiler skips a component or hook that has any of these, without an error.
      'react-hooks/invariant': 'error',
      'react-hooks/todo': 'error',
      'react-hooks/unsupported-syntax': 'error',
      'no-restricted-globals': ['error', 'Buffer', ...BROWSER_AND_NETWORK_GLOBALS],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks Array.prototype.toSorted.' },
        { property: 'throwIfAborted', message: "React Native's AbortSignal lacks throwIfAborted." }
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXOpeningElement[name.name=/^(ScrollView|FlatList|VirtualizedList)$/]:has(> JSXAttribute[name.name="style"]) > JSXAttribute[name.name="className"]',
          message: 'On a phone, NativeWind drops the className of a scroll view that has a style.'
        }
      ]
    }
  },
  LAYERS.map(createLayerConfig),
  {
    files: ['tests/**'],
    ignores: ['**/*.spec.ts'],
    plugins: { jest },
    languageOptions: { globals: jest.environments.globals.globals },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
      'jest/no-identical-title': 'error',
      'jest/valid-expect': 'error'
    }
  }
]);
