import {API_URL, createFakePhone, advanceTimers} from '../fakes/fakePhone';

let phone;
let lifecycle;
let network;

beforeEach(async () => {
  phone = createFakePhone();
  ({lifecycle} = require('../../../src/shared/native/lifecycle'));
  network = require('../../../src/shared/native/network').createNetwork(
    API_URL,
    lifecycle,
  );
  await advanceTimers();
});

const recordChanges = port => {
  const changes = [];
  port.onChange(value => changes.push(value));
  return changes;
};

test("reachability depends only on the API's ping route", async () => {
  phone.fetch.mockResolvedValue(new Response('A hotel sign-in page'));
  phone.emitNativeEvent('netInfo.networkStatusDidChange', {
    isConnected: true,
    isInternetReachable: true,
  });
  await advanceTimers();
  expect(network.isOnline()).toBe(false);
  const requests = phone.fetch.mock.calls.map(
    ([url, {method}]) => `${method} ${url}`,
  );
  expect([...new Set(requests)]).toEqual([`HEAD ${API_URL}/v1/ping`]);
});

test('an unknown connection state or a pending check is treated as online', async () => {
  await phone.setConnected(null);
  expect(network.isOnline()).toBe(true);
  phone.fetch.mockReturnValue(new Promise(() => {}));
  await phone.setConnected(true);
  expect(network.isOnline()).toBe(true);
});

test('each change is emitted once', async () => {
  const changes = recordChanges(network);
  for (const isConnected of [true, false, false, true]) {
    await phone.setConnected(isConnected);
    expect(network.isOnline()).toBe(isConnected !== false);
  }
  expect(changes).toEqual([false, true]);
});

test('a change missed in the background is detected in the foreground', async () => {
  await phone.setConnected(false);
  await phone.setAppState('background');
  phone.system.isConnected = true;
  await phone.setAppState('active');
  expect(network.isOnline()).toBe(true);
});

test('the inactive app state is treated as foreground', async () => {
  const changes = recordChanges(lifecycle);
  for (const state of [
    'inactive',
    'active',
    'inactive',
    'background',
    'active',
  ]) {
    await phone.setAppState(state);
  }
  expect(changes).toEqual([false, true]);
});
