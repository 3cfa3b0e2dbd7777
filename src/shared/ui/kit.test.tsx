import {Picker} from '@react-native-picker/picker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {
  AccessibilityInfo,
  BackHandler,
  Platform,
  Text,
  TextInput,
  View,
} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {createStillClock} from '../../../dev/standIns/adjustableClock';
import {createTranslator} from '../../features/localisation/createTranslator';
import {ServicesContext} from '../ports/ServicesContext';
import {Button} from './Button';
import {ChoiceChip} from './ChoiceChip';
import {DOUBLE_TAP_MS, DoubleTapShield} from './DoubleTapShield';
import {PickerField} from './fields/PickerField';
import {SelectField} from './fields/SelectField';
import {TextField} from './fields/TextField';
import {ConfirmSheet} from './sheets/ConfirmSheet';
import {SheetHost} from './sheets/SheetHost';
import {SwitchRow} from './SwitchRow';
import {showToast} from './toasts/showToast';
import {ToastHost} from './toasts/ToastHost';
import {Touchable} from './Touchable';

const controls = {
  Gradient: View,
  SheetInput: props => <TextInput {...props} testID="sheet input" />,
  DateTimePicker: ({onChange}) => (
    <Text onPress={() => onChange('09:30')}>picker</Text>
  ),
  pickerPresentation: Platform.OS === 'ios' ? 'inline' : 'dialog',
  moveScreenReaderFocus: jest.fn(),
};
const clock = createStillClock(0);
const translator = createTranslator('en');

const renderWithProviders = element =>
  render(
    <ServicesContext value={{clock, controls}}>
      <I18nextProvider i18n={translator}>
        <SafeAreaInsetsContext value={{top: 0, right: 0, bottom: 0, left: 0}}>
          <GestureHandlerRootView>
            <DoubleTapShield>
              <SheetHost>{element}</SheetHost>
            </DoubleTapShield>
            <ToastHost />
          </GestureHandlerRootView>
        </SafeAreaInsetsContext>
      </I18nextProvider>
    </ServicesContext>,
  );

const finishAnimations = () => act(() => jest.advanceTimersByTimeAsync(500));
const pressButton = async name => {
  fireEvent.press(screen.getByRole('button', {name}));
  await finishAnimations();
};

const RefillSheet = ({onRefill}) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        visible={isOpen}
        title="Refill"
        confirmLabel="Add"
        onClose={() => setIsOpen(false)}
        onConfirm={() => {
          onRefill();
          setIsOpen(false);
        }}
      >
        <TextField label="Quantity" />
      </ConfirmSheet>
    </>
  );
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a sheet hides the app from screen readers', async () => {
  renderWithProviders(<RefillSheet />);
  await pressButton('Open');
  expect(screen.queryByRole('button', {name: 'Open'})).toBeNull();
  await pressButton('Cancel');
  expect(screen.getByRole('button', {name: 'Open'})).toBeOnTheScreen();
});

test('a text field in a sheet uses SheetInput', async () => {
  renderWithProviders(<RefillSheet />);
  await pressButton('Open');
  expect(screen.getByLabelText('Quantity')).toHaveProp('testID', 'sheet input');
});

test("screen-reader focus moves to a sheet's title once it is presented", async () => {
  renderWithProviders(<RefillSheet />);
  await pressButton('Open');
  expect(controls.moveScreenReaderFocus).not.toHaveBeenCalled();

  fireEvent(screen.UNSAFE_getByProps({stackBehavior: 'push'}), 'change', 0);

  const [target] = controls.moveScreenReaderFocus.mock.lastCall;
  expect(target.props.children).toBe('Refill');
});

describe('DoubleTapShield', () => {
  const queryShield = () => screen.queryByTestId('double-tap-shield');
  const firePress = (nativeEvent, role = 'button') =>
    fireEvent.press(screen.getByRole(role), {nativeEvent});

  test('covers the point of a press for DOUBLE_TAP_MS', () => {
    renderWithProviders(<Touchable />);
    firePress({pageX: 120, pageY: 300});
    act(() => clock.advance(DOUBLE_TAP_MS - 1));
    expect(queryShield()).toHaveStyle({left: 120, top: 300});
    act(() => clock.advance(1));
    expect(queryShield()).toBeNull();
  });

  test.each([
    ['button', <Touchable repeatable />],
    ['switch', <SwitchRow label="Repeat" value onChange={jest.fn()} />],
    [
      'checkbox',
      <ChoiceChip role="checkbox" label="Mon" onPress={jest.fn()} />,
    ],
  ])('does not cover a repeatable %s', (role, element) => {
    renderWithProviders(element);
    firePress({pageX: 120, pageY: 300}, role);
    expect(queryShield()).toBeNull();
  });

  test('ignores a press without coordinates', () => {
    renderWithProviders(<Touchable />);
    firePress({});
    expect(queryShield()).toBeNull();
  });
});

test('a second tap on a closing sheet does nothing', async () => {
  const onRefill = jest.fn();
  renderWithProviders(<RefillSheet onRefill={onRefill} />);
  await pressButton('Open');
  const addButton = screen.getByRole('button', {name: 'Add'});
  fireEvent.press(addButton);
  fireEvent.press(addButton);
  await finishAnimations();
  expect(onRefill).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('the back button closes a sheet and not its screen', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    renderWithProviders(<RefillSheet />);
    await pressButton('Open');
    const [, goBack] = addEventListener.mock.lastCall;
    expect(await act(async () => goBack())).toBe(true);
    expect(screen.queryByRole('button', {name: 'Add'})).toBeNull();
  });
}

test('PickerField emits a time immediately on Android, and after Done on iOS', async () => {
  const onChange = jest.fn();
  renderWithProviders(
    <PickerField
      mode="time"
      label="Time"
      value="08:00"
      text="08:00"
      onChange={onChange}
    />,
  );
  await pressButton('Time: 08:00');
  fireEvent.press(screen.getByText('picker'));
  if (Platform.OS === 'ios') {
    expect(onChange).not.toHaveBeenCalled();
    await pressButton('Done');
  }
  expect(onChange.mock.calls).toEqual([['09:30']]);
});

test('SelectField emits a numeric option as a number', async () => {
  const onChange = jest.fn();
  const options = [1, 2].map(value => ({value, label: `Day ${value}`}));
  renderWithProviders(
    <SelectField label="Day" options={options} value={1} onChange={onChange} />,
  );
  if (Platform.OS === 'ios') {
    await pressButton('Day: Day 1');
  }
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', '2', 1);
  expect(onChange.mock.calls).toEqual([[2]]);
});

describe('a toast', () => {
  let onUndo;
  beforeEach(() => {
    onUndo = jest.fn();
    renderWithProviders(null);
    act(() =>
      showToast({message: 'Taken', action: {label: 'Undo', onPress: onUndo}}),
    );
  });

  test('is announced to screen readers', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Taken',
    );
  });

  test('is dismissed after its action runs', async () => {
    await pressButton('Undo');
    expect(onUndo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Taken')).toBeNull();
  });
});
