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
