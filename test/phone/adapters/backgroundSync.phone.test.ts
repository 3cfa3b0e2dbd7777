import {createFakePhone, settle} from '../fakes/fakePhone';

const register = task => {
  const phone = createFakePhone();
  require('../../../src/shared/native/backgroundSync').backgroundSync.register(
    task,
  );
  return {phone, ...phone.native.RNBackgroundFetch};
};

test('turns go on after the app is closed, after a reboot and with no network', () => {
  expect(register(jest.fn()).configure).toHaveBeenCalledWith({
    minimumFetchInterval: 15,
    requiredNetworkType: 0,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

test('a turn lasts as long as the task, or until time is up', async () => {
  const task = jest.fn(() => new Promise(() => {}));
  const {phone, finish} = register(task);
  phone.emit('fetch', {taskId: 'turn', timeout: false});
  await settle();
  expect(finish).not.toHaveBeenCalled();
  phone.emit('fetch', {taskId: 'turn', timeout: true});
  await phone.runHeadlessTask('BackgroundFetch', {
    taskId: 'late',
    timeout: true,
  });
  expect(finish.mock.calls).toEqual([['turn'], ['late']]);
  expect(task).toHaveBeenCalledTimes(1);
});

test('a headless turn is finished even when the task fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const task = jest.fn().mockRejectedValue(new Error('offline'));
  const {phone, finish} = register(task);
  await phone.runHeadlessTask('BackgroundFetch', {taskId: 'turn'});
  expect(task).toHaveBeenCalledTimes(1);
  expect(finish).toHaveBeenCalledWith('turn');
});
