// Keeps Node's fetch, so that tests send real requests to dev/fake-api.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.TZ = 'Europe/Berlin';

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev', '<rootDir>/scripts'],
};

/** `*.test.tsx` renders components and runs once for each platform. */
const platformProjects = ['ios', 'android'].map((platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  setupFiles: ['<rootDir>/test/setupNativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setupTestingLibrary.js'],
  moduleNameMapper: {
    // The compiled module has no worklet annotations.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
}));

/** `*.test.ts` does not import React Native and runs once. */
const unitProject = {
  ...sharedOptions,
  displayName: 'unit',
  testMatch: ['**/*.test.ts'],
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
  transformIgnorePatterns: ['/node_modules/(?!expo/)'],
};

module.exports = {
  projects: [unitProject, ...platformProjects],
  testTimeout: 60_000,
  // The default leaves one core idle, so a machine with two would run the files one at a time.
  maxWorkers: '100%',
};
