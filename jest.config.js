const ESM_PACKAGES =
  'p-map|p-retry|is-network-error|kdbush|geokdbush|tinyqueue|flatqueue|supercluster|saxen|jose';
const NATIVE_PACKAGES =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@rn-primitives|@shopify|nativewind|lucide|gifted-charts|react-error-boundary|standard-navigation|firebase|@firebase';

const shared = {
  moduleNameMapper: { '^~/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/.run'],
};

const nodeProject = {
  ...shared,
  transform: { '\\.m?[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`node_modules/(?!(.*/)?(${ESM_PACKAGES})[^/]*/)`],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupNode.ts'],
};

function createPlatformProject(platform) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: ['<rootDir>/test/screens/*.test.tsx'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${NATIVE_PACKAGES}|${ESM_PACKAGES}))`],
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/setupNative.tsx'],
  };
}

module.exports = {
  testTimeout: 180_000,
  projects: [
    { ...nodeProject, displayName: 'node', testMatch: ['**/__tests__/*.test.ts'] },
    {
      ...nodeProject,
      displayName: 'backend',
      testMatch: ['<rootDir>/test/{rules,functions,offline}/*.test.ts'],
    },
    { ...nodeProject, displayName: 'release', testMatch: ['<rootDir>/test/release/*.test.ts'] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
