const { availableParallelism } = require('node:os');

const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify',
  '@likashefqet',
  'standard-navigation',
  'uuid',
];

// Excludes @likashefqet, whose worklets need the Babel plugin.
const PRECOMPILED_MODULE_PATTERN = String.raw`/node_modules/((?!@likashefqet).+/lib/(module|commonjs)|uuid)/.+\.js$`;

const node = (displayName, folder) => ({
  displayName,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/test/${folder}/**/*.test.js`],
  modulePathIgnorePatterns: ['<rootDir>/(bench|.cache)/'],
});

const phone = (displayName) => ({
  displayName,
  preset: `jest-expo/${displayName}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.{js,jsx}'],
  modulePathIgnorePatterns: ['<rootDir>/(bench|.cache)/'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.js'],
  transform: { [PRECOMPILED_MODULE_PATTERN]: '<rootDir>/test/phone/support/esbuildTransformer.js' },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')}))`],
});

module.exports = {
  testTimeout: 120_000,
  // Jest's default is a single worker on two cores.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    node('rules', 'unit'),
    phone('ios'),
    phone('android'),
    node('server', 'server'),
    node('bundles', 'bundles'),
  ],
};
