/** Modules and utils run under plain Node, which also proves that they need no React Native. */
const logic = {
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{src,dev,test}/**/*.test.ts'],
  setupFiles: ['<rootDir>/test/support/seed.js'],
};

module.exports = { projects: [logic] };
