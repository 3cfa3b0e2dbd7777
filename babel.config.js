const path = require('node:path');

// Only entry points get the plugin, since it inlines every `process.env` value.
const settingsFor = (entry, options) => ({
  test: file => file === path.join(__dirname, entry),
  plugins: [['module:react-native-dotenv', options]],
});

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which must be lowered before the worklets plugin.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  overrides: [
    settingsFor('index.js', {allowlist: ['API_URL'], allowUndefined: false}),
    settingsFor('dev/phone/index.js', {allowlist: ['DEV_API_URL', 'PORT']}),
    // Jest runs this dependency of PDFKit as CommonJS, which has no import.meta.
    {
      test: file => file?.includes('unicode-properties'),
      plugins: ['babel-plugin-transform-import-meta'],
    },
  ],
};
