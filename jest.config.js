// A zone with daylight saving, so that the tests of it mean the same on every machine.
process.env.TZ = 'Europe/Berlin';

const ES_MODULES = 'p-limit|yocto-queue|@noble|@scure|uuid';
const REACT_NATIVE = 'react-native|@react-native|@?expo|@gorhom|standard-navigation';

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
};

/** Screens (`.test.tsx`) and real services (`.phone.test.ts`) run once as each phone. */
function phone(platform) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', '**/*.phone.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhone.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${REACT_NATIVE}|${ES_MODULES})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    moduleNameMapper: {
      ...shared.moduleNameMapper,
      '^react-native-worklets$': 'react-native-worklets/src/mock',
      // The source, as on a phone. The worklets of its CommonJS build capture all of React Native.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      // expo-router's test helper forces this mock, under which the sheet and the list break.
      '^react-native-reanimated/mock$': '<rootDir>/test/support/realReanimated.ts',
    },
  };
}

module.exports = {
  globalTeardown: '<rootDir>/test/support/reportLeftOut.js',
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testMatch: ['**/*.test.ts', '!**/*.phone.test.ts'],
      transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES}|expo/virtual)`],
    },
    phone('ios'),
    phone('android'),
  ],
};
