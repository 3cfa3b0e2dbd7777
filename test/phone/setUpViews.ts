import {setUpTests} from 'react-native-reanimated';

// The makers' own Jest set-up for the views that measure a real screen.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
setUpTests();

const bottomSheetWarnings = [
  // It passes dependency arrays to Reanimated's hooks for its web build.
  '[Reanimated] Dependencies should only be used on the web',
  // The preset's ScrollView mock has no native tag.
  "Couldn't find the scrollable node handle id!",
];
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!bottomSheetWarnings.some(text => String(message).startsWith(text))) {
    printWarning(message, ...details);
  }
};
