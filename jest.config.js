// Name prefixes of the packages that ship untranspiled code.
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'expo',
  'immer',
  'phosphor-react-native',
  'react-error-boundary',
  'react-native',
  'react-redux',
  'standard-navigation',
  'victory',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.js'],
    fakeTimers: { enableGlobally: true, now: Date.parse('2026-06-16T13:42:00+02:00') },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // With an empty cache, a file's first test also transpiles the modules that load lazily.
  testTimeout: 60_000,
};
