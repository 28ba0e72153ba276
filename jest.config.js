const UNTRANSPILED_PACKAGE_PATTERNS = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify/flash-list',
  '@rnmapbox',
  '@hookform',
  'react-error-boundary',
  'standard-navigation',
  'd3-',
  'internmap',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  // Metro bundles this package's source. Babel does not detect the worklets of its CommonJS build.
  moduleNameMapper: {
    '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testEnvironment: '<rootDir>/test/environment.js',
  testMatch: ['**/*.test.ts?(x)'],
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 60_000,
  transform: { '\\.mjs$': 'babel-jest', '\\.csv$': 'jest-expo/src/preset/assetFileTransformer.js' },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGE_PATTERNS.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};
