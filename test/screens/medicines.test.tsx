/**
 * The in-memory server needs the Node builds of its libraries.
 * @jest-environment node
 */
import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {Picker} from '@react-native-picker/picker';
import {
  act,
  configure,
  fireEvent,
  fireEventAsync,
  screen,
  within,
} from '@testing-library/react-native';
import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {createHousehold} from '../app/household';
import {createNativeModules} from '../phone/fakes/nativeModules';
import {daily} from '../server/patient';
import {createScreenServices, pressButton, renderApp} from './renderApp';

// The picker library reads its native modules when it is imported.
const nativeModules = createNativeModules({
  appState: 'active',
  isConnected: true,
});
Object.assign(NativeModules, nativeModules);
const {controls} = require('../../src/shared/native/controls/controls');

configure({asyncUtilTimeout: 20_000});

const setKeyboardVisible = isVisible =>
  useKeyboardState.mockImplementation(selector => selector({isVisible}));

let patient, phone;
beforeEach(async () => {
  setKeyboardVisible(false);
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  const household = await createHousehold();
  patient = household.ann;
  phone = await household.createSignedInPhone(patient, {
    platform: Platform.OS,
    services: {...createScreenServices(), controls},
  });
  await renderApp(phone);
  fireEvent.press(await screen.findByText('Medicines'));
});
afterEach(() => jest.useRealTimers());

const enterText = async (label, text) => {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
};

/** Android shows the picker in the form, and iOS in a sheet. */
const selectOption = async (label, option) => {
  if (Platform.OS === 'ios') {
    await pressButton(new RegExp(`^${label}: `));
    await screen.findByRole('button', {name: 'Done'});
  }
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({props}) => props.accessibilityLabel === label);
  const index = picker.props.children.findIndex(
    ({props}) => props.label === option,
  );
  await fireEventAsync(picker, 'valueChange', option, index);
  if (Platform.OS === 'ios') {
    await pressButton('Done');
  }
};

/** Answers the Android dialog, or turns the iOS wheel. */
const selectTime = async time => {
  const timestamp = Date.parse(`2000-01-01T${time}Z`);
  nativeModules.RNCTimePicker.open.mockResolvedValue({
    action: 'timeSetAction',
    timestamp,
  });
  await pressButton(/^Time: /);
  if (Platform.OS === 'ios') {
    await screen.findByRole('button', {name: 'Done'});
    fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
      nativeEvent: {timestamp},
    });
    await pressButton('Done');
  }
  await screen.findByRole('button', {name: `Time: ${time}`});
};

const getTopNativeScreen = () => screen.UNSAFE_getAllByType('RNSScreen').at(-1);

test("a medicine entered with the platform's pickers is saved", async () => {
  await pressButton('Add medicine');
  await enterText('Name', 'Salbutamol');
  await selectOption('Form', 'Inhaler');
  await selectTime('21:30');
  await enterText('Current stock (puffs)', '200');

  await pressButton('Save');

  expect(await screen.findByText('Daily at 21:30, 1 puff')).toBeOnTheScreen();
  expect((await patient.home()).medicines[1]).toMatchObject({
    form: 'inhaler',
    schedule: daily('21:30'),
    stockQty: 200,
  });
});

test.each([
  [
    'Every day',
    {
      'Amount (tablets)': 'decimal',
      'Current stock (tablets)': 'decimal',
      'Refill reminder (days left)': 'numeric',
    },
  ],
  ['Every few days or weeks', {Every: 'numeric'}],
  ['Days on, days off', {'Days on': 'numeric', 'Days off': 'numeric'}],
  ['Once a month', {'Day of the month': 'numeric'}],
  ['In steps (taper)', {'Amount (tablets)': 'decimal', Days: 'numeric'}],
  [
    'As needed',
    {
      'Minimum hours between doses (optional)': 'decimal',
      'Maximum tablets in 24 hours (optional)': 'decimal',
    },
  ],
])(
  'the number fields of "%s" have their keypad and a Done key',
  async (kind, inputModes) => {
    await pressButton('Add medicine');
    await screen.findByLabelText('Name');
    await selectOption('Repeats', kind);

    for (const [label, inputMode] of Object.entries(inputModes)) {
      expect(screen.getByLabelText(label).props).toMatchObject({
        inputMode,
        enterKeyHint: 'done',
      });
    }
  },
);

test('the focused field is kept clear of a Save footer of any height', async () => {
  await pressButton('Add medicine');
  const saveButton = await screen.findByRole('button', {name: 'Save'});

  fireEvent(saveButton, 'layout', {nativeEvent: {layout: {height: 180}}});

  const [scrollView] = screen.UNSAFE_root.findAll(
    ({props}) => 'bottomOffset' in props,
  );
  expect(scrollView.props.bottomOffset).toBeGreaterThan(180);
  expect(within(scrollView).queryByText('Save')).toBeNull();
});

test.each([
  [true, 0],
  [false, 1],
])(
  'with keyboard visibility %s, the footer has %d offline banners',
  async (isVisible, expectedCount) => {
    setKeyboardVisible(isVisible);
    await act(() => phone.setOnline(false));

    await pressButton('Add medicine');

    expect(await screen.findByRole('button', {name: 'Save'})).toBeDisabled();
    expect(screen.queryAllByText('Saving needs internet.')).toHaveLength(
      expectedCount,
    );
  },
);

test("a refill is entered in the sheet's keyboard-aware input", async () => {
  await pressButton(/Daily at/);
  await pressButton('Refill');
  await enterText('Quantity added', '28');
  expect(screen.UNSAFE_getByType(BottomSheetTextInput).props).toMatchObject({
    inputMode: 'decimal',
    value: '28',
  });

  await pressButton('Refill');

  expect(await screen.findByLabelText('In stock: 58')).toBeOnTheScreen();
});

test('a paused medicine offers Resume', async () => {
  await pressButton(/Daily at/);
  await pressButton(/^Pause/);
  await screen.findByText('Until I resume');

  await pressButton('Pause');

  expect(
    await screen.findByRole('button', {name: 'Resume Metformin'}),
  ).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  const pressHardwareBack = () =>
    act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  test('hardware back asks about unsaved changes, and a second press keeps them', async () => {
    await pressButton('Add medicine');
    await enterText('Name', 'Aspirin');

    await pressHardwareBack();
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();

    await pressHardwareBack();
    expect(await screen.findByDisplayValue('Aspirin')).toBeOnTheScreen();
  });
}

if (Platform.OS === 'ios') {
  test('the back swipe is blocked by unsaved changes, and asks about them', async () => {
    await pressButton('Add medicine');
    await screen.findByLabelText('Name');
    expect(getTopNativeScreen().props.preventNativeDismiss).toBeFalsy();
    await enterText('Name', 'Aspirin');
    expect(getTopNativeScreen().props.preventNativeDismiss).toBe(true);

    fireEvent(getTopNativeScreen(), 'nativeDismissCancelled', {
      nativeEvent: {dismissCount: 1},
    });
    await pressButton('Discard');

    expect(await screen.findByLabelText('Search medicines')).toBeOnTheScreen();
  });
}
