const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const PLATFORM_TESTS = '<rootDir>/tests/platform/';
const SUPPORT = '<rootDir>/tests/support/jest';
const SKIA_SETUP = '@shopify/react-native-skia/jestSetup.js';

/** Package name prefixes that ship JSX, Flow, TypeScript or ES modules. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@rn-primitives',
  '@shopify',
  'expo',
  'image-meta',
  'pretty-bytes',
  'react-native(?!-css)',
  'standard-navigation'
];

function createProject(displayName, platform, overrides) {
  const preset = platform === 'ios' ? getIOSPreset() : getAndroidPreset();
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  const transformer = [`${SUPPORT}/transformer.js`, { caller }];

  return {
    displayName,
    // Projects with the same id share one transform cache.
    id: `putback-${platform}`,
    haste: preset.haste,
    moduleFileExtensions: [...preset.moduleFileExtensions, 'cjs', 'node'],
    resolver: preset.resolver,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testEnvironment: `${SUPPORT}/environment.js`,
    setupFiles: [...preset.setupFiles, SKIA_SETUP],
    transform: { ...preset.transform, '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/(@expo/(cli|config|plist|prebuild)|@react-native/babel-preset/)'
    ],
    moduleNameMapper: {
      '\\.css$': `${SUPPORT}/empty-module.js`,
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      '^react-native-reorderable-list$': '<rootDir>/node_modules/react-native-reorderable-list/src',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      ...preset.moduleNameMapper
    },
    ...overrides
  };
}

module.exports = {
  testTimeout: 180_000,
  // Jest gives a worker 500 ms to exit, which is too short to free a much larger heap.
  workerIdleMemoryLimit: '400MB',
  projects: [
    createProject('unit', 'ios', {
      testMatch: ['<rootDir>/tests/**/*.test.ts'],
      testPathIgnorePatterns: [PLATFORM_TESTS],
      setupFiles: ['@react-native/jest-preset/jest/setup.js', SKIA_SETUP]
    }),
    createProject('rendered', 'ios', {
      testMatch: ['<rootDir>/tests/**/*.test.tsx'],
      testPathIgnorePatterns: [PLATFORM_TESTS],
      setupFilesAfterEnv: [`${SUPPORT}/native-mocks.js`, `${SUPPORT}/rendered-test-hooks.js`]
    }),
    createProject('android', 'android', { testMatch: [`${PLATFORM_TESTS}**/*.test.{ts,tsx}`] }),
    createProject('ios', 'ios', { testMatch: [`${PLATFORM_TESTS}**/*.test.{ts,tsx}`] })
  ]
};
