// These packages publish only ES modules or untranspiled source.
const TRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@noble/hashes',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'uuid',
];

module.exports = {
  // The first test of a run also waits for Babel to transform React Native.
  testTimeout: 120_000,
  projects: ['ios', 'android'].map(platform => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
    ],
  })),
};
