const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'react-redux',
  '@reduxjs',
  '@notifee',
  'immer',
  'uuid',
];

function project(platform) {
  return {
    displayName: platform,
    rootDir: __dirname,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: '<rootDir>/test/resolver.js',
    testMatch: ['<rootDir>/test/*.test.tsx'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/test/nativeModules.ts',
    ],
    transform: { '^.+\\.(js|ts|tsx)$': ['babel-jest', { root: __dirname }] },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join('|')})`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 300_000,
};
