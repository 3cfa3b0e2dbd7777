/**
 * The in-memory server needs the Node builds of its libraries.
 * @jest-environment node
 */
import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {createHousehold} from '../app/household';
import {createScreenServices, pressButton, renderApp} from './renderApp';

const systemSettings = {open: jest.fn(async () => {})};

beforeEach(async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  const {ann, createSignedInPhone} = await createHousehold();
  const services = {...createScreenServices(), systemSettings};
  await renderApp(
    await createSignedInPhone(ann, {platform: Platform.OS, services}),
  );
  await pressButton('Settings');
  await pressButton(/^Reminder check/);
});
afterEach(() => jest.useRealTimers());

if (Platform.OS === 'android') {
  test("the battery row stays a button when unrestricted, for the maker's own limits", async () => {
    await pressButton('Unrestricted');

    expect(systemSettings.open).toHaveBeenCalledWith('battery');
  });
} else {
  test('there is no battery row', async () => {
    await screen.findByRole('button', {name: /test reminder/i});

    expect(screen.queryByText('Battery use')).toBeNull();
  });
}
