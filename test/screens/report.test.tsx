/**
 * The in-memory server needs the Node builds of its libraries.
 * @jest-environment node
 */
import {
  configure,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {createHousehold} from '../app/household';
import {createScreenServices, pressButton, renderApp} from './renderApp';

configure({asyncUtilTimeout: 20_000});

let shareDownload;
beforeEach(async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  const services = createScreenServices();
  const {ann, createSignedInPhone} = await createHousehold();
  shareDownload = services.sharing.shareDownload.mockReturnValue(
    new Promise(() => {}),
  );
  await renderApp(
    await createSignedInPhone(ann, {platform: Platform.OS, services}),
  );
  await fireEventAsync.press(await screen.findByText('History'));
  await pressButton('Report');
  await pressButton('Share');
  await waitFor(() => expect(shareDownload).toHaveBeenCalled());
});
afterEach(() => jest.useRealTimers());

test('the button is busy during the download', async () => {
  expect(
    await screen.findByRole('button', {name: 'Preparing…', busy: true}),
  ).toBeOnTheScreen();
});

test('Cancel aborts the download', async () => {
  await pressButton('Cancel');

  await waitFor(() =>
    expect(shareDownload.mock.lastCall[0].signal.aborted).toBe(true),
  );
});
