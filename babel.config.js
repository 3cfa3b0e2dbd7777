module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module:react-native-dotenv', {allowlist: ['API_URL']}],
    // zod uses `export * as`, which must be lowered before the worklets plugin.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
