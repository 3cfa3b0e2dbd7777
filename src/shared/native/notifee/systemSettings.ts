import notifee from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import type {SystemScreen, SystemSettings} from '../../ports/device';
import {channelIds} from './toNotification';

/** Android's own restriction comes first, then the one that some makers add. */
const openBatterySettings = async (): Promise<void> => {
  const isOptimised = await notifee.isBatteryOptimizationEnabled();
  const {activity: makersScreen} = await notifee.getPowerManagerInfo();
  await (makersScreen && !isOptimised
    ? notifee.openPowerManagerSettings()
    : notifee.openBatteryOptimizationSettings());
};

const androidScreens: Record<SystemScreen, () => Promise<void>> = {
  notifications: () => notifee.openNotificationSettings(),
  reminderChannel: () => notifee.openNotificationSettings(channelIds.reminder),
  exactAlarms: () => notifee.openAlarmPermissionSettings(),
  battery: openBatterySettings,
};

export const systemSettings: SystemSettings = {
  // iOS has one page per app, and notifee's openers do nothing there.
  open: screen =>
    Platform.OS === 'android'
      ? androidScreens[screen]()
      : Linking.openSettings(),
};
