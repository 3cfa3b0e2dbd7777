import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {useSession} from '../features/session/useSession';
import {useCallLogSync} from '../features/support/useSupportCall';
import {StartScreen} from '../screens/auth/StartScreen';
import {useTheme} from '../shared/theme/useTheme';
import {SheetHost} from '../shared/ui/sheets/SheetHost';
import {AccessEndedSheet} from '../widgets/care/AccessEndedSheet';
import {PermissionPrompt} from '../widgets/reminderHealth/PermissionPrompt';
import {AppNavigator} from './AppNavigator';
import {EntryNavigator} from './EntryNavigator';
import {useNotificationRouting} from './useNotificationRouting';

/** App-wide effects and sheets. Mount it only after navigation is ready. */
const SignedInEffects = (): ReactElement => {
  useNotificationRouting();
  useCallLogSync();
  return (
    <>
      <PermissionPrompt />
      <AccessEndedSheet />
    </>
  );
};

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
    <NavigationContainer theme={theme} onReady={() => setIsReady(true)}>
      <SheetHost>
        {isSignedIn ? <AppNavigator /> : <EntryNavigator />}
        {isSignedIn && isReady && <SignedInEffects />}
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
