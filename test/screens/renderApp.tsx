import {
  act,
  fireEventAsync,
  render,
  screen,
} from '@testing-library/react-native';
import {TextInput, View} from 'react-native';
import {App} from '../../App';
import type {Services} from '../../src/shared/ports/services';
import type {Phone} from '../app/phone';

/** The ports that only screens use. Pass them to `createPhone` as `services`. */
export const createScreenServices = () =>
  ({
    haptics: {play: jest.fn()},
    clipboard: {copy: jest.fn()},
    sharing: {shareText: jest.fn(), shareDownload: jest.fn()},
    controls: {
      Gradient: View,
      SheetInput: TextInput,
      DateTimePicker: () => null,
      pickerPresentation: 'inline',
      moveScreenReaderFocus: jest.fn(),
    },
  }) satisfies Partial<Services>;

/** Renders the whole app on the runtime of a launched `phone`. */
export const renderApp = async (phone: Phone) => {
  render(<App runtime={phone.runtime} />);
  await act(phone.waitUntilIdle);
};

export const pressButton = async (name: string | RegExp) =>
  fireEventAsync.press(await screen.findByRole('button', {name}));
