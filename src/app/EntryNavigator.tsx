import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useSession} from '../features/session/useSession';
import {CodeScreen} from '../screens/auth/CodeScreen';
import {EmailScreen} from '../screens/auth/EmailScreen';
import {FirstRunScreen} from '../screens/auth/FirstRunScreen';
import {FirstRunZoneScreen} from '../screens/auth/FirstRunZoneScreen';
import {WelcomeScreen} from '../screens/auth/WelcomeScreen';
import type {EntryRoutes} from '../shared/navigation/routes';
import {gradientScreenOptions, useStackOptions} from './useStackOptions';

const Stack = createNativeStackNavigator<EntryRoutes>();

export const EntryNavigator = (): ReactElement => {
  const {status} = useSession();
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      {status === 'needsProfile' ? (
        <>
          <Stack.Screen name="FirstRun" component={FirstRunScreen} />
          <Stack.Screen name="FirstRunZone" component={FirstRunZoneScreen} />
        </>
      ) : (
        <>
          <Stack.Screen
            name="Welcome"
            component={WelcomeScreen}
            options={gradientScreenOptions}
          />
          <Stack.Screen name="Email" component={EmailScreen} />
          <Stack.Screen name="Code" component={CodeScreen} />
        </>
      )}
    </Stack.Navigator>
  );
};
