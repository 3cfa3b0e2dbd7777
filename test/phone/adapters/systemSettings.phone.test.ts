import {createFakePhone, isAndroid} from '../fakes/fakePhone';

let notifee;
let open;

beforeEach(() => {
  notifee = createFakePhone().native.NotifeeApiModule;
  ({open} =
    require('../../../src/shared/native/notifee/systemSettings').systemSettings);
});

if (isAndroid) {
  test('each problem opens its own system screen', async () => {
    await open('notifications');
    await open('reminderChannel');
    await open('exactAlarms');
    await open('battery');
    expect(notifee.openNotificationSettings.mock.calls).toEqual([
      [null],
      ['reminders-1'],
    ]);
    expect(notifee.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
    expect(notifee.openBatteryOptimizationSettings).toHaveBeenCalledTimes(1);
  });

  test("a maker's battery screen opens once Android's restriction is lifted", async () => {
    notifee.getPowerManagerInfo.mockResolvedValue({activity: 'AutoStart'});
    notifee.isBatteryOptimizationEnabled.mockResolvedValueOnce(true);
    await open('battery');
    expect(notifee.openPowerManagerSettings).not.toHaveBeenCalled();
    await open('battery');
    expect(notifee.openPowerManagerSettings).toHaveBeenCalledTimes(1);
  });
} else {
  test("the permission problem opens the app's page in Settings", async () => {
    await open('notifications');
    expect(require('react-native').Linking.openSettings).toHaveBeenCalledTimes(
      1,
    );
  });
}
