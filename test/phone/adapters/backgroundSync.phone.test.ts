import {createFakePhone, advanceTimers} from '../fakes/fakePhone';

const registerTask = task => {
  const phone = createFakePhone();
  require('../../../src/shared/native/backgroundSync').backgroundSync.register(
    task,
  );
  return {phone, ...phone.native.RNBackgroundFetch};
};

test('background fetch is configured to run after termination, after a reboot and offline', () => {
  expect(registerTask(jest.fn()).configure).toHaveBeenCalledWith({
    minimumFetchInterval: 15,
    requiredNetworkType: 0,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

test('an unresolved task is finished only on timeout', async () => {
  const task = jest.fn(() => new Promise(() => {}));
  const {phone, finish} = registerTask(task);
  phone.emitNativeEvent('fetch', {taskId: 'sync', timeout: false});
  await advanceTimers();
  expect(finish).not.toHaveBeenCalled();
  phone.emitNativeEvent('fetch', {taskId: 'sync', timeout: true});
  await phone.runHeadlessTask('BackgroundFetch', {
    taskId: 'late',
    timeout: true,
  });
  expect(finish.mock.calls).toEqual([['sync'], ['late']]);
  expect(task).toHaveBeenCalledTimes(1);
});

test('a headless task is finished even if it rejects', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const task = jest.fn().mockRejectedValue(new Error('offline'));
  const {phone, finish} = registerTask(task);
  await phone.runHeadlessTask('BackgroundFetch', {taskId: 'sync'});
  expect(task).toHaveBeenCalledTimes(1);
  expect(finish).toHaveBeenCalledWith('sync');
});
