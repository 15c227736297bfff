// Packages that ship only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  '@standard-schema',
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
    testRegex: '\\.test\\.tsx?$',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    ...options,
  };
}

const nodeOptions = { setupFilesAfterEnv: ['<rootDir>/test/support/logicSetup.ts'] };

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('logic', 'logic', nodeOptions),
    createProject('recordings', 'recordings', nodeOptions),
    ...['ios', 'android'].map((platform) =>
      createProject(platform, 'phone', {
        preset: `jest-expo/${platform}`,
        setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.ts'],
      }),
    ),
  ],
};
