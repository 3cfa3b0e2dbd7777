/**
 * The in-memory server needs the Node builds of its libraries.
 * @jest-environment node
 */
import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {Platform, useColorScheme} from 'react-native';
import {ScreenStackItem} from 'react-native-screens';
import {createHousehold} from '../app/household';
import {createScreenServices, pressButton, renderApp} from './renderApp';

let phone;
beforeEach(async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  jest.mocked(useColorScheme).mockReturnValue('light');
  const {ann, createSignedInPhone} = await createHousehold();
  phone = await createSignedInPhone(ann, {
    platform: Platform.OS,
    services: createScreenServices(),
  });
});
afterEach(() => jest.useRealTimers());

const getStatusBarStyle = () =>
  screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.statusBarStyle;

const openMedicinesTab = () =>
  fireEventAsync.press(screen.getByText('Medicines'));

test("the status bar is light over Home's gradient", async () => {
  await renderApp(phone);

  expect(getStatusBarStyle()).toBe('light');
});

test("the status bar is light over the reminder's gradient", async () => {
  await renderApp(phone);
  await openMedicinesTab();

  await act(async () =>
    phone.runtime.reminders.opened.set({kind: 'reminder', doseIds: []}),
  );

  expect(getStatusBarStyle()).toBe('light');
});

test('the status bar is dark on another tab', async () => {
  await renderApp(phone);

  await openMedicinesTab();

  expect(getStatusBarStyle()).toBe('dark');
});

test('the status bar is dark on a pushed screen', async () => {
  await renderApp(phone);

  await pressButton('Settings');

  expect(getStatusBarStyle()).toBe('dark');
});

test('the status bar is light on another tab in the dark theme', async () => {
  jest.mocked(useColorScheme).mockReturnValue('dark');
  await renderApp(phone);

  await openMedicinesTab();

  expect(getStatusBarStyle()).toBe('light');
});
