const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
  '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
};

// These are published as ES modules or as source, which jest runs only after Babel.
const untranspiled = '(jest-)?react-native|@react-native|expo|@expo|standard-navigation|flatqueue';
const transformIgnorePatterns = [`/node_modules/(?!${untranspiled})`];

const screensOn = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/nativeSetup.ts'],
  moduleNameMapper,
  transformIgnorePatterns,
});

module.exports = {
  // The first screen test to run also waits for Babel to compile React Native.
  testTimeout: 240_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
      moduleNameMapper,
      transformIgnorePatterns,
    },
    screensOn('ios'),
    screensOn('android'),
  ],
};
