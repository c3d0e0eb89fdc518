const ESM_ONLY = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'firebase',
  '@firebase',
  'birpc',
  'nanoevents',
  'p-limit',
  'yocto-queue',
];

module.exports = {
  // With a cold cache, the first test of a platform also waits for Babel to compile lazily required modules.
  testTimeout: 180_000,
  maxWorkers: 2,
  // The Firebase SDK and the store's retry timers keep the event loop alive.
  forceExit: true,
  projects: ['android', 'ios'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    roots: [
      '<rootDir>',
      '<rootDir>/../../dev/app',
      '<rootDir>/../../dev/stand-ins',
      '<rootDir>/../../packages',
    ],
    testMatch: ['**/*.device.test.ts?(x)'],
    setupFiles: ['<rootDir>/jest.setup.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${ESM_ONLY.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
