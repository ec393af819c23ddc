// These packages publish JSX, Flow or ES modules, so Jest must transform them.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@exodus/bytes',
  '@noble/hashes',
  'ensure-string',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app', '<rootDir>/test/acceptance'],
    testMatch: ['**/*.test.js'],
    // Global look-ups are slow in Jest's sandbox.
    sandboxInjectedGlobals: ['Math'],
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/app/setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-worklets/plugin/',
    ],
  };
}

export default { projects: ['ios', 'android'].map(createProject), maxWorkers: '100%', testTimeout: 120_000 };
