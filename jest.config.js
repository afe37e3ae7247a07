const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const unusedModules = require('./unused-modules.json');

const UNBUILT_MODULES = '@exodus/bytes|@gorhom/bottom-sheet|p-timeout';

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/phone/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/setup.ts'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${UNBUILT_MODULES}|`),
  ),
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The source, as Metro takes it: Babel finds no worklets in the CommonJS build.
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
    // Empty, as Metro makes them, so that a need for one fails here and not on a phone.
    [`^(${Object.values(unusedModules).flat().join('|')})(/index.js)?$`]: '<rootDir>/test/phone/empty.ts',
  },
});

module.exports = { testTimeout: 120_000, projects: ['ios', 'android'].map(project) };
