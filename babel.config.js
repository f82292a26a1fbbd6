module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // The compiler must come first and the worklets plugin last. zod needs the one between.
    'babel-plugin-react-compiler',
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
