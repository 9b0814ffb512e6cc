const preset = require('jest-expo/jest-preset');

const ESM_ONLY = [
  'supercluster|kdbush|d3-[a-z]+|internmap|marked|@exodus/bytes|fast-xml-builder',
  'htmlparser2|entities|domelementtype|domhandler|domutils|dom-serializer|@hookform',
].join('|');

const common = {
  // A global is slow to reach from inside the sandbox, and the solver and the terrain model reach for these all the time.
  sandboxInjectedGlobals: ['Math', 'Number', 'Infinity', 'Array', 'Object'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@generated/(.*)$': '<rootDir>/generated/$1' },
  roots: ['<rootDir>/src', '<rootDir>/tests', '<rootDir>/tools'],
  transformIgnorePatterns: preset.transformIgnorePatterns.map((p) => p.replace('(?!(', `(?!(${ESM_ONLY}|`)),
};

const inNode = (displayName, testMatch) => ({
  ...common,
  displayName,
  testMatch,
  transform: { '\\.m?[jt]sx?$': '@sucrase/jest-plugin' },
});

function onPhone(platform) {
  const compiler = ['<rootDir>/tests/jest/phoneTransformer.js', { platform }];
  return {
    ...common,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/app/**/*.test.ts?(x)'],
    clearMocks: true,
    // The first pattern replaces the preset's own.
    transform: { '\\.[jt]sx?$': compiler, '\\.mjs$': compiler },
    moduleNameMapper: {
      ...common.moduleNameMapper,
      '^react-native-reanimated$': '<rootDir>/tests/jest/emptyModule.js',
    },
    setupFilesAfterEnv: ['<rootDir>/tests/app/support/setup.ts'],
  };
}

module.exports = {
  // On a busy machine jest may warn that a worker failed to exit: it allows half a second to free a gigabyte.
  maxWorkers: '100%',
  // Only to end a test that hangs, so long enough for any machine.
  testTimeout: 600_000,
  testSequencer: '<rootDir>/tests/jest/sequencer.js',
  projects: [
    inNode('core', ['<rootDir>/(src|tools)/**/*.test.ts']),
    inNode('reference', ['<rootDir>/tests/reference/**/*.test.ts']),
    inNode('packaging', ['<rootDir>/tests/packaging/**/*.test.ts']),
    onPhone('ios'),
    onPhone('android'),
  ],
};
