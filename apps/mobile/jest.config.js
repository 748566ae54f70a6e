/** Packages that ship ES modules or untranspiled source. */
const TRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@formatjs',
  '@shopify/flash-list',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFiles: ['<rootDir>/test/support/hermesIntl.js', '<rootDir>/test/support/libraryMocks.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/resetState.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  maxWorkers: 2,
  testTimeout: 60_000,
};
