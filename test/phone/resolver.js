const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

const preferReactNativeEntry = manifest =>
  typeof manifest['react-native'] === 'string'
    ? {...manifest, main: manifest['react-native']}
    : manifest;

/** Reads a package's `react-native` field, so that tests load the files that Metro bundles. */
module.exports = (request, options) =>
  resolveWithReanimated(request, {
    ...options,
    packageFilter: preferReactNativeEntry,
  });
