const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [testMatch],
  transformIgnorePatterns: ['/node_modules/(?!(.*react-native|@?expo|standard-navigation))'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    project('ios', '<rootDir>/__tests__/**/*.test.js'),
    project('android', '<rootDir>/__tests__/app/*.test.js'),
  ],
};
