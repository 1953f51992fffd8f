// These packages publish ES modules only, so Babel has to transform them for Jest.
const ES_MODULE_PACKAGES = [
  '@noble',
  '@reduxjs',
  '@shopify/flash-list',
  'entities',
  'immer',
  'is-network-error',
  'p-limit',
  'p-queue',
  'p-retry',
  'p-timeout',
  'pretty-bytes',
  'react-redux',
  'saxen',
  'uuid',
  'yocto-queue',
].join('|');

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?functions/dist', '<rootDir>/.cache'],
};

function createNodeProject(displayName, directories) {
  return {
    ...sharedOptions,
    displayName,
    testEnvironment: 'node',
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.ts`),
    transform: {
      '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES})/)`],
  };
}

function createNativeProject(platform) {
  const [ignorePattern, ...otherPatterns] = require(
    `jest-expo/${platform}/jest-preset`,
  ).transformIgnorePatterns;
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/(screens|native)/**/*.test.ts?(x)'],
    setupFiles: ['<rootDir>/test/setupNativeModules.js'],
    transformIgnorePatterns: [ignorePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`), ...otherPatterns],
  };
}

module.exports = {
  // Routes are transformed inside the first test that renders them.
  testTimeout: 180_000,
  projects: [
    createNodeProject('unit', ['unit']),
    createNativeProject('ios'),
    createNativeProject('android'),
    createNodeProject('emulator', ['rules', 'integration']),
  ],
};
