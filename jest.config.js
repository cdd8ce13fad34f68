// The worked cases are written for this zone.
process.env.TZ = process.env.TEST_ZONE ?? 'America/Los_Angeles';

const createProject = (platform, testMatch) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  resolver: '<rootDir>/test/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  testMatch,
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@gluestack|@gorhom|@expo/html-elements|@legendapp|@reduxjs|react-redux|immer|react-freeze|react-error-boundary|uuid))',
  ],
});

module.exports = {
  projects: [
    createProject('ios', [
      '<rootDir>/__tests__/**/*.test.js',
      '!**/*.android.test.js',
    ]),
    // Only UI tests depend on the platform.
    createProject('android', ['<rootDir>/__tests__/**/*.{ui,android}.test.js']),
  ],
  testTimeout: 120000,
};
