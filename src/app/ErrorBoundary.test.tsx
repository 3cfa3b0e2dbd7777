import {fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Text, View} from 'react-native';
import {createTranslator} from '../features/localisation/createTranslator';
import {ServicesContext} from '../shared/ports/ServicesContext';
import {ErrorBoundary} from './ErrorBoundary';

test('a screen that throws gives way to Try again, which brings it back', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  const Fragile = () => {
    if (isBroken) {
      throw new Error('Broken');
    }
    return <Text>Home</Text>;
  };
  render(
    <ServicesContext value={{controls: {Gradient: View}}}>
      <I18nextProvider i18n={createTranslator('en')}>
        <ErrorBoundary>
          <Fragile />
        </ErrorBoundary>
      </I18nextProvider>
    </ServicesContext>,
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  isBroken = false;
  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));
  expect(screen.getByText('Home')).toBeOnTheScreen();
});
