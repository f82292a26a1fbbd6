const SEED = '<rootDir>/test/support/seed.js';

/** The phone's adapters run with their real libraries, over stand-ins for the native modules. */
const NATIVE_ADAPTERS = '<rootDir>/src/modules/device/live/native';

/** Modules and utils run under plain Node, which also proves that they need no React Native. */
const logic = {
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
  testPathIgnorePatterns: [NATIVE_ADAPTERS],
  setupFiles: [SEED],
  // Strict as in a browser, where writing to a frozen record throws instead of doing nothing.
  transform: { '\\.[jt]s$': ['babel-jest', { plugins: ['@babel/plugin-transform-strict-mode'] }] },
};

const UNCOMPILED = [
  '@?react-native',
  '@react-navigation',
  '@dr.pogodin',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  'immer',
  'react-redux',
  'react-error-boundary',
  'standard-navigation',
  'd3-',
  'internmap',
];

/** The whole app, as one of the two phone platforms resolves and renders it. */
const app = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  testMatch: ['<rootDir>/src/**/*.test.tsx', `${NATIVE_ADAPTERS}*.test.ts`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/nativeSetup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
});

module.exports = { projects: [logic, app('ios'), app('android')], testTimeout: 120_000 };
