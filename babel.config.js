const path = require('node:path');

const phoneEntries = ['index.js', 'dev/phone/index.js'].map(entry =>
  path.join(__dirname, entry),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which must be lowered before the worklets plugin.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      // The plugin also inlines every `process.env` value in the files it sees.
      test: file => phoneEntries.includes(file),
      plugins: [
        ['module:react-native-dotenv', {allowlist: ['API_URL', 'PORT']}],
      ],
    },
  ],
};
