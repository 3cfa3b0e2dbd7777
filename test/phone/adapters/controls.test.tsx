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

const told = [];
beforeEach(() => {
  told.length = 0;
  jest.clearAllMocks();
});

const picker = props => (
  <DateTimePicker
    label="When"
    onChange={value => told.push(value)}
    onClose={() => told.push('closed')}
    {...props}
  />
);

/** Gives what the system's picker was asked to show. */
const pick = async (props, instant) => {
  const timestamp = Date.parse(instant);
  const {open} =
    props.mode === 'date' ? native.RNCDatePicker : native.RNCTimePicker;
  open.mockResolvedValueOnce({action: `${props.mode}SetAction`, timestamp});
  render(picker(props));
  if (isAndroid) {
    await waitFor(() => expect(told[1]).toBe('closed'));
    return open.mock.lastCall[0];
  }
  fireEvent(screen.root, 'change', {nativeEvent: {timestamp}});
  return {...screen.root.props, value: screen.root.props.date};
};

test('a time goes in and comes out as wall-clock text', async () => {
  expect(
    await pick({mode: 'time', value: '02:30'}, '2000-01-01T23:45:10Z'),
  ).toMatchObject({
    value: Date.parse('2000-01-01T02:30Z'),
    timeZoneName: 'UTC',
  });
  expect(told[0]).toBe('23:45');
});

test('a date does too, and both of its bounds can be picked', async () => {
  const props = {
    mode: 'date',
    value: '2027-03-14',
    minimumDate: '2027-03-14',
    maximumDate: '2027-03-31',
  };
  expect(await pick(props, '2027-03-31T12:00Z')).toMatchObject({
    value: Date.parse('2027-03-14T12:00Z'),
    minimumDate: Date.parse('2027-03-14T00:00Z'),
    maximumDate: Date.parse('2027-03-31T23:59Z'),
    timeZoneName: 'UTC',
  });
  expect(told[0]).toBe('2027-03-31');
  expect(pickerPresentation).toBe(isAndroid ? 'dialog' : 'inline');
});

test('crossed bounds do not crash the picker', async () => {
  const props = {
    mode: 'date',
    value: '2027-03-14',
    minimumDate: '2027-03-14',
    maximumDate: '2027-03-01',
  };
  await pick(props, '2027-03-15T12:00Z');
  expect(told[0]).toBe('2027-03-15');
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
  const time = {mode: 'time', value: '08:00'};

  test.each([
    ['is cancelled', async () => ({action: 'dismissedAction'})],
    ['cannot open', () => Promise.reject(new Error('no activity'))],
  ])('a dialog that %s closes with no change', async (_, answer) => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    open.mockImplementationOnce(answer);
    render(picker(time));
    await waitFor(() => expect(told).toEqual(['closed']));
  });

  test('a dialog opens once, and goes when it is unmounted', () => {
    render(picker(time));
    screen.rerender(picker({...time, value: '08:01'}));
    screen.unmount();
    expect(open).toHaveBeenCalledTimes(1);
    expect(dismiss).toHaveBeenCalledTimes(1);
  });
}
