import {
  getFocusedRouteNameFromRoute,
  type RouteProp,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {AlertsScreen} from '../screens/care/AlertsScreen';
import {MedicineEditorScreen} from '../screens/editor/MedicineEditorScreen';
import {MedicineDetailScreen} from '../screens/medicines/MedicineDetailScreen';
import {ReminderScreen} from '../screens/reminder/ReminderScreen';
import {ReminderCheckScreen} from '../screens/reminderCheck/ReminderCheckScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {TimeZoneScreen} from '../screens/settings/TimeZoneScreen';
import {SupportScreen} from '../screens/support/SupportScreen';
import type {AppRoutes} from '../shared/navigation/routes';
import {TabNavigator} from './TabNavigator';
import {gradientScreenOptions, useStackOptions} from './useStackOptions';

const Stack = createNativeStackNavigator<AppRoutes>();

/** The focused route is undefined until the user first changes tabs. */
const isHomeFocused = (route: RouteProp<AppRoutes, 'Tabs'>): boolean =>
  (getFocusedRouteNameFromRoute(route) ?? 'Home') === 'Home';

export const AppNavigator = (): ReactElement => (
  <Stack.Navigator screenOptions={useStackOptions()}>
    <Stack.Screen
      name="Tabs"
      component={TabNavigator}
      options={({route}) => (isHomeFocused(route) ? gradientScreenOptions : {})}
    />
    <Stack.Screen name="MedicineDetail" component={MedicineDetailScreen} />
    <Stack.Screen name="MedicineEditor" component={MedicineEditorScreen} />
    <Stack.Screen
      name="Reminder"
      component={ReminderScreen}
      options={gradientScreenOptions}
    />
    <Stack.Screen name="Alerts" component={AlertsScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="TimeZone" component={TimeZoneScreen} />
    <Stack.Screen name="ReminderCheck" component={ReminderCheckScreen} />
    <Stack.Screen name="Support" component={SupportScreen} />
  </Stack.Navigator>
);
