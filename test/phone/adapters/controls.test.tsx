import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {NativeModules, processColor} from 'react-native';
import {isAndroid} from '../fakes/fakePhone';
import {createNativeModules} from '../fakes/nativeModules';

const native = createNativeModules({appState: 'active', isConnected: true});
Object.assign(NativeModules, native);
const {DateTimePicker, Gradient, pickerPresentation} =
  require('../../../src/shared/native/controls/controls').controls;

const emittedEvents = [];
beforeEach(() => {
  emittedEvents.length = 0;
  jest.clearAllMocks();
});

const createPickerElement = props => (
  <DateTimePicker
    label="When"
    onChange={value => emittedEvents.push(value)}
    onClose={() => emittedEvents.push('closed')}
    {...props}
  />
);

/** Selects `instant` in the picker, and returns the props of the native picker. */
const pickInstant = async (props, instant) => {
  const timestamp = Date.parse(instant);
  const {open} =
    props.mode === 'date' ? native.RNCDatePicker : native.RNCTimePicker;
  open.mockResolvedValueOnce({action: `${props.mode}SetAction`, timestamp});
  render(createPickerElement(props));
  if (isAndroid) {
    await waitFor(() => expect(emittedEvents[1]).toBe('closed'));
    return open.mock.lastCall[0];
  }
  fireEvent(screen.root, 'change', {nativeEvent: {timestamp}});
  return {...screen.root.props, value: screen.root.props.date};
};

test('a time is converted to and from a UTC timestamp', async () => {
  expect(
    await pickInstant({mode: 'time', value: '02:30'}, '2000-01-01T23:45:10Z'),
  ).toMatchObject({
    value: Date.parse('2000-01-01T02:30Z'),
    timeZoneName: 'UTC',
  });
  expect(emittedEvents[0]).toBe('23:45');
});

test('a date and its inclusive bounds are converted to UTC timestamps', async () => {
  const props = {
    mode: 'date',
    value: '2027-03-14',
    minimumDate: '2027-03-14',
    maximumDate: '2027-03-31',
  };
  expect(await pickInstant(props, '2027-03-31T12:00Z')).toMatchObject({
    value: Date.parse('2027-03-14T12:00Z'),
    minimumDate: Date.parse('2027-03-14T00:00Z'),
    maximumDate: Date.parse('2027-03-31T23:59Z'),
    timeZoneName: 'UTC',
  });
  expect(emittedEvents[0]).toBe('2027-03-31');
});

test('the picker is a dialog on Android and inline on iOS', () => {
  expect(pickerPresentation).toBe(isAndroid ? 'dialog' : 'inline');
});

test('a minimumDate after maximumDate does not crash the picker', async () => {
  const props = {
    mode: 'date',
    value: '2027-03-14',
    minimumDate: '2027-03-14',
    maximumDate: '2027-03-01',
  };
  await pickInstant(props, '2027-03-15T12:00Z');
  expect(emittedEvents[0]).toBe('2027-03-15');
});

test("a gradient's colours reach the native view", () => {
  const colors = ['#7A3FD8', '#4DACFF'];
  render(<Gradient colors={colors} start={{x: 0, y: 1}} end={{x: 1, y: 0}} />);
  expect(screen.UNSAFE_getByType('BVLinearGradient').props.colors).toEqual(
    colors.map(processColor),
  );
});

if (isAndroid) {
  const {open, dismiss} = native.RNCTimePicker;
  const timeProps = {mode: 'time', value: '08:00'};

  test.each([
    ['is cancelled', async () => ({action: 'dismissedAction'})],
    ['cannot open', () => Promise.reject(new Error('no activity'))],
  ])('a dialog that %s closes with no change', async (_, openDialog) => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    open.mockImplementationOnce(openDialog);
    render(createPickerElement(timeProps));
    await waitFor(() => expect(emittedEvents).toEqual(['closed']));
  });

  test('a dialog is opened and dismissed once per mount', () => {
    render(createPickerElement(timeProps));
    screen.rerender(createPickerElement({...timeProps, value: '08:01'}));
    screen.unmount();
    expect(open).toHaveBeenCalledTimes(1);
    expect(dismiss).toHaveBeenCalledTimes(1);
  });
}
