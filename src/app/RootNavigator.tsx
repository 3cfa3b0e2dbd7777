import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {useSession} from '../features/session/useSession';
import {StartScreen} from '../screens/auth/StartScreen';
import {useTheme} from '../shared/theme/useTheme';
import {SheetHost} from '../shared/ui/sheets/SheetHost';
import {AppNavigator} from './AppNavigator';
import {EntryNavigator} from './EntryNavigator';
import {NotificationRouter} from './NotificationRouter';

type NavigationProps = {isSignedIn: boolean};

const Navigation = ({isSignedIn}: NavigationProps): ReactElement => {
  const {isDark, colors, tones} = useTheme();
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: tones.accent.text,
        background: colors.page,
        card: colors.card,
        text: colors.ink,
        border: colors.field,
        notification: tones.danger.fill,
      },
    }),
    [isDark, colors, tones],
  );
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{enabled: false}}
      onReady={() => setIsReady(true)}
    >
      <SheetHost>
        {isSignedIn ? <AppNavigator /> : <EntryNavigator />}
        {isSignedIn && isReady && (
          <>
            <NotificationRouter />
          </>
        )}
      </SheetHost>
    </NavigationContainer>
  );
};

export const RootNavigator = (): ReactElement => {
  const {status} = useSession();
  // The key leaves no screen or sheet of one session to the next.
  return status === 'starting' || status === 'unreadable' ? (
    <StartScreen failed={status === 'unreadable'} />
  ) : (
    <Navigation key={status} isSignedIn={status === 'signedIn'} />
  );
};
