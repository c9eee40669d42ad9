const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const untranspiled = [
  '@scure',
  '@noble',
  '@exodus',
  'saxen',
  'uuid',
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@sentry',
  '@shopify',
  'standard-navigation',
];
const transformIgnorePatterns = [`/node_modules/(?!(${untranspiled.join('|')}))`];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/phone/**/*.test.ts?(x)'],
  resolver: '<rootDir>/tests/phone/support/resolver.js',
  // renderRouter fakes timers. Clearing a fake immediate with the real function stalls Node's own, and so `act`.
  fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
  setupFilesAfterEnv: ['<rootDir>/tests/phone/support/setup.ts'],
  moduleNameMapper,
  transformIgnorePatterns,
});

module.exports = {
  // With a cold cache, the first screen test also waits for the whole app to be transpiled.
  testTimeout: 240_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/node/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
      moduleNameMapper,
      transformIgnorePatterns,
    },
    phone('ios'),
    phone('android'),
  ],
};
