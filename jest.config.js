const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [untransformed, ...others] = transformIgnorePatterns;
const roots = ['<rootDir>/tests/unit'];
const alias = { '^@/(.*)$': '<rootDir>/$1' };

/** A `.test.ts` file runs on plain Node. One that needs React Native or Expo is named `.test.tsx`. */
module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'plain',
      roots,
      testMatch: ['**/*.test.ts'],
      transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      transformIgnorePatterns: ['/node_modules/(?!jose/)'],
      moduleNameMapper: alias,
      // Looking up a global is slow in Jest's sandbox, and the rules and the counter do little else.
      sandboxInjectedGlobals: ['Math', 'Number', 'String', 'Object', 'Array', 'JSON', 'Map', 'Promise'],
    },
    {
      displayName: 'react-native',
      preset: 'jest-expo',
      roots,
      testMatch: ['**/*.test.tsx'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/react-native-setup.ts'],
      transformIgnorePatterns: [
        untransformed.replace('.pnpm|', '.pnpm|@rn-primitives|@shopify/flash-list|jose|'),
        ...others,
      ],
      moduleNameMapper: {
        ...alias,
        '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      },
    },
  ],
};
