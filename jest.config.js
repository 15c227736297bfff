// Packages that ship only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  '@reduxjs',
  '@standard-schema',
  'd3-',
  'flatqueue',
  'geokdbush',
  'immer',
  'kdbush',
  'react-redux',
  'standard-navigation',
  'supercluster',
  'tinyqueue',
  'uuid',
];

// Tests assert times as a phone in Sweden shows them.
process.env.TZ = 'Europe/Stockholm';

function createProject(displayName, directory, options) {
  return {
    displayName,
    roots: [`<rootDir>/test/${directory}`],
    testMatch: ['**/*.test.{ts,tsx}'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    ...options,
  };
}

const nodeOptions = {
  // Jest's sandbox makes each lookup of a global slow, which dominates the property tests.
  sandboxInjectedGlobals: [
    'Array',
    'JSON',
    'Map',
    'Math',
    'Number',
    'Object',
    'Promise',
    'Set',
    'String',
    'Symbol',
  ],
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  setupFilesAfterEnv: ['<rootDir>/test/support/logicSetup.ts'],
};

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core idle, which halves the speed on two.
  maxWorkers: '100%',
  projects: [
    createProject('logic', 'logic', nodeOptions),
    createProject('release', 'release', nodeOptions),
    createProject('recordings', 'recordings', nodeOptions),
    ...['ios', 'android'].map((platform) =>
      createProject(platform, 'phone', {
        preset: `jest-expo/${platform}`,
        setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.ts'],
      }),
    ),
  ],
};
