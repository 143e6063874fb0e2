const ES_MODULE_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@audio',
  '@mediabunny',
  '@noble',
  '@react-navigation',
  '@shopify/react-native-skia',
  'uuid',
];
const transformIgnorePatterns = [
  `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
];

const testRunner = '<rootDir>/dev/testing/testRunner.js';

// A global is read through an interceptor of Jest's sandbox; a module parameter is not.
const sandboxInjectedGlobals = ['Array', 'Math', 'Number', 'Object', 'Symbol'];

module.exports = {
  // Tests that render audio take several seconds on a two-core machine.
  testTimeout: 60000,
  // The main process only prints, so it needs no core of its own.
  maxWorkers: '100%',
  testSequencer: '<rootDir>/dev/testing/testSequencer.js',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/__tests__/**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      testPathIgnorePatterns: ['/node_modules/', '\\.engine\\.test\\.'],
      sandboxInjectedGlobals,
      testRunner,
      transformIgnorePatterns,
    },
    {
      displayName: 'components',
      preset: '@react-native/jest-preset',
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      testMatch: ['**/__tests__/**/*.test.tsx'],
      transform: {
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      // Gesture Handler imports from src/, which would load Reanimated a second time.
      moduleNameMapper: {
        '^react-native-reanimated/src/(.*)':
          'react-native-reanimated/lib/module/$1',
      },
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        'react-native-gesture-handler/jest-setup/disableRootViewCheck.js',
        '@shopify/react-native-skia/jestSetup.js',
      ],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpComponentTests.js'],
      sandboxInjectedGlobals,
      testRunner,
      transformIgnorePatterns,
    },
  ],
};
