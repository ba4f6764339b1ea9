const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [untransformed, ...others] = transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/tests/unit'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 120_000,
  // Looking up a global is slow in Jest's sandbox, and the counter's tests do little else.
  sandboxInjectedGlobals: ['Math'],
  transformIgnorePatterns: [
    untransformed.replace('.pnpm|', '.pnpm|@rn-primitives|@shopify/flash-list|jose|'),
    ...others,
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
};
