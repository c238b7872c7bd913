function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/native-mocks.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/empty-module.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
    // These packages, like those in the preset's own list, publish untranspiled modules.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace(
        '(?!(',
        '(?!(gifted-charts-core|@shopify/flash-list|nativewind|react-error-boundary|standard-navigation|',
      ),
    ),
  }
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 }
