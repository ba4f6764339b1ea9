module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/tests/unit'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 120_000,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};
