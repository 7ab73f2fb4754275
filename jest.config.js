// The product rules state their cases in this time zone.
process.env.TZ = 'Europe/Berlin';

const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@gluestack-ui',
  '@legendapp',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'expo',
  'gifted-charts-core',
  'nativewind',
  'react-native',
  'standard-navigation',
  'uuid',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/app'],
  testMatch: ['**/__tests__/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', '\\.css$': '<rootDir>/test/emptyModule.js' },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  fakeTimers: { enableGlobally: true },
});

// The first render of a suite includes a cold Babel transform, which is slow on two cores.
module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
