// Packages that ship only as ES modules or with Flow types.
// prettier-ignore
const TO_TRANSFORM = [
  '(jest-)?react-native', '@react-native', 'expo', '@expo', 'standard-navigation', 'react-redux',
  '@reduxjs', 'immer', 'gifted-charts-core',
];

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: [`/node_modules/(?!${TO_TRANSFORM.join('|')})`],
  })),
};
