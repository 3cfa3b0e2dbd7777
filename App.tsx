import type {ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ErrorBoundary} from './src/app/ErrorBoundary';
import {RootNavigator} from './src/app/RootNavigator';
import {LocalisationContext} from './src/features/localisation/useFormat';
import type {Runtime} from './src/features/runtime/createRuntime';
import {RuntimeProvider} from './src/features/runtime/RuntimeProvider';
import {ServicesContext} from './src/shared/ports/ServicesContext';
import {darkTheme, lightTheme} from './src/shared/theme/theme';
import {ThemeContext} from './src/shared/theme/useTheme';
import {DoubleTapShield} from './src/shared/ui/DoubleTapShield';
import {ToastHost} from './src/shared/ui/toasts/ToastHost';

type AppProps = {runtime: Runtime};

export const App = ({runtime}: AppProps): ReactElement => {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <ServicesContext value={runtime.services}>
      <RuntimeProvider runtime={runtime}>
        <LocalisationContext value={runtime.localisation}>
          <I18nextProvider i18n={runtime.localisation.i18n}>
            <ThemeContext value={theme}>
              <GestureHandlerRootView>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                  <KeyboardProvider>
                    <DoubleTapShield>
                      <ErrorBoundary>
                        <RootNavigator />
                      </ErrorBoundary>
                      <ToastHost />
                    </DoubleTapShield>
                  </KeyboardProvider>
                </SafeAreaProvider>
              </GestureHandlerRootView>
            </ThemeContext>
          </I18nextProvider>
        </LocalisationContext>
      </RuntimeProvider>
    </ServicesContext>
  );
};
