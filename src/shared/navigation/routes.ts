import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** All that comes before Home: signing in, and the first-run profile. */
export type EntryRoutes = {
  Welcome: undefined;
  Email: undefined;
  Code: {email: string};
  FirstRun: {timeZone: string} | undefined;
  FirstRunZone: {timeZone: string};
};

export type TabRoutes = {
  Home: undefined;
  Medicines: undefined;
  History: undefined;
  Care: undefined;
};

export type AppRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  MedicineDetail: {patientId: string; medicineId: string};
  MedicineEditor: {medicineId?: string};
  Reminder: {doseIds: string[]};
  Alerts: undefined;
  Settings: undefined;
  TimeZone: undefined;
  ReminderCheck: undefined;
  Support: undefined;
};

export type EntryScreenProps<Name extends keyof EntryRoutes> =
  NativeStackScreenProps<EntryRoutes, Name>;

export type AppScreenProps<Name extends keyof AppRoutes> =
  NativeStackScreenProps<AppRoutes, Name>;

type AppNavigation = NativeStackNavigationProp<AppRoutes>;

export const useAppNavigation = (): AppNavigation =>
  useNavigation<AppNavigation>();
