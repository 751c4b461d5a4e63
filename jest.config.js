const expoPreset = require('jest-expo/jest-preset');

/** Tests that need Node's own globals, or nothing from React Native. */
const NODE_TEST_PATTERNS = [
  '/src/domain/.*\\.test\\.js$',
  '/plugins/.*\\.test\\.js$',
  '\\.integration\\.test\\.js$',
  '\\.test\\.mjs$',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/plugins'],
};

// nanoid's React Native build is an ES module, so Babel must transform it too.
const transformIgnorePatterns = expoPreset.transformIgnorePatterns.map(
  pattern => pattern.replace('|expo|', '|expo|nanoid|'),
);

function createPlatformProject(platform, testMatch) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['<rootDir>/dev/jest/setupNativeMocks.js'],
    testMatch,
    testPathIgnorePatterns: NODE_TEST_PATTERNS,
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testRegex: NODE_TEST_PATTERNS,
      transform: {
        '\\.m?js$': ['babel-jest', {caller: {preserveEnvVars: true}}],
      },
      transformIgnorePatterns: ['/node_modules/(?!get-port/)'],
    },
    createPlatformProject('ios', ['**/*.test.js']),
    // Only code that renders or calls a device library differs by platform.
    createPlatformProject('android', [
      '<rootDir>/src/*.test.js',
      '<rootDir>/src/{adapters,components,features}/**/*.test.js',
    ]),
  ],
};
