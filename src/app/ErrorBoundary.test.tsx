import {fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Text, View} from 'react-native';
import {createTranslator} from '../features/localisation/createTranslator';
import {ServicesContext} from '../shared/ports/ServicesContext';
import {ErrorBoundary} from './ErrorBoundary';

test('Try again remounts a screen that threw during render', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  const ThrowingScreen = () => {
    if (shouldThrow) {
      throw new Error('Simulated render error');
    }
    return <Text>Home</Text>;
  };
  render(
    <ServicesContext value={{controls: {Gradient: View}}}>
      <I18nextProvider i18n={createTranslator('en')}>
        <ErrorBoundary>
          <ThrowingScreen />
        </ErrorBoundary>
      </I18nextProvider>
    </ServicesContext>,
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));
  expect(screen.getByText('Home')).toBeOnTheScreen();
});
