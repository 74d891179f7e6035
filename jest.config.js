// These packages publish ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'uuid',
];

const createProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  modulePathIgnorePatterns: ['<rootDir>/(server|build|android|ios|e2e)/'],
  testMatch: ['**/*.test.js'],
  setupFiles: ['<rootDir>/dev/jest/setup.js'],
  clearMocks: true,
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // With an empty cache, the first render also transforms React Native.
  testTimeout: 90_000,
};
