/** notifee's `NotificationType.DISPLAYED`. */
const DISPLAYED = 1;

/** A fake of notifee's native module. It stores the input that passed notifee's validators. */
export const createFakeNotifee = () => {
  const pending = new Map();
  const tray = new Map();
  const settings = {authorizationStatus: 1, android: {alarm: 1}, ios: {}};
  const createRemover = notifications => async ids =>
    ids.forEach(id => notifications.delete(id));
  const mockAsyncMethod = (result?: unknown) => jest.fn(async () => result);

  return {
    pending,
    tray,
    settings,
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannels: mockAsyncMethod(),
    setNotificationCategories: mockAsyncMethod(),
    getNotificationSettings: async () => settings,
    requestPermission: mockAsyncMethod(settings),
    isChannelBlocked: mockAsyncMethod(false),
    isBatteryOptimizationEnabled: mockAsyncMethod(false),
    getPowerManagerInfo: mockAsyncMethod({activity: null}),
    getInitialNotification: mockAsyncMethod(null),
    openNotificationSettings: mockAsyncMethod(),
    openAlarmPermissionSettings: mockAsyncMethod(),
    openBatteryOptimizationSettings: mockAsyncMethod(),
    openPowerManagerSettings: mockAsyncMethod(),
    createTriggerNotification: async (notification, trigger) =>
      pending.set(notification.id, {notification, trigger}),
    displayNotification: async notification =>
      tray.set(notification.id, {notification}),
    getTriggerNotificationIds: async () => [...pending.keys()],
    getDisplayedNotifications: async () => [...tray.values()],
    cancelTriggerNotificationsWithIds: createRemover(pending),
    cancelDisplayedNotificationsWithIds: createRemover(tray),
    cancelAllNotificationsWithIds: (ids, kind) =>
      createRemover(kind === DISPLAYED ? tray : pending)(ids),
  };
};
