/** notifee's numbers for what a cancellation covers. */
const DISPLAYED = 1;

/** The native half of notifee. It keeps what notifee's validators let through. */
export const createFakeNotifee = () => {
  const pending = new Map();
  const tray = new Map();
  const settings = {authorizationStatus: 1, android: {alarm: 1}, ios: {}};
  const removeFrom = list => async ids => ids.forEach(id => list.delete(id));
  const answering = (answer?: unknown) => jest.fn(async () => answer);

  return {
    pending,
    tray,
    settings,
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannels: answering(),
    setNotificationCategories: answering(),
    getNotificationSettings: async () => settings,
    requestPermission: answering(settings),
    isChannelBlocked: answering(false),
    isBatteryOptimizationEnabled: answering(false),
    getPowerManagerInfo: answering({activity: null}),
    getInitialNotification: answering(null),
    openNotificationSettings: answering(),
    openAlarmPermissionSettings: answering(),
    openBatteryOptimizationSettings: answering(),
    openPowerManagerSettings: answering(),
    createTriggerNotification: async (notification, trigger) =>
      pending.set(notification.id, {notification, trigger}),
    displayNotification: async notification =>
      tray.set(notification.id, {notification}),
    getTriggerNotificationIds: async () => [...pending.keys()],
    getDisplayedNotifications: async () => [...tray.values()],
    cancelTriggerNotificationsWithIds: removeFrom(pending),
    cancelDisplayedNotificationsWithIds: removeFrom(tray),
    cancelAllNotificationsWithIds: (ids, kind) =>
      removeFrom(kind === DISPLAYED ? tray : pending)(ids),
  };
};
