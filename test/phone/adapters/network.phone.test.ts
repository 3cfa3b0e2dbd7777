import {API_URL, createFakePhone, settle} from '../fakes/fakePhone';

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
  await settle();
});

const changesOf = port => {
  const changes = [];
  port.onChange(value => changes.push(value));
  return changes;
};

test('reachability is asked of our own API alone, whatever the system says', async () => {
  phone.fetch.mockResolvedValue(new Response('A hotel sign-in page'));
  phone.emit('netInfo.networkStatusDidChange', {
    isConnected: true,
    isInternetReachable: true,
  });
  await settle();
  expect(network.isOnline()).toBe(false);
  const requests = phone.fetch.mock.calls.map(
    ([url, {method}]) => `${method} ${url}`,
  );
  expect([...new Set(requests)]).toEqual([`HEAD ${API_URL}/v1/ping`]);
});

test('an unknown link, or a check under way, is not offline', async () => {
  await phone.setConnected(null);
  expect(network.isOnline()).toBe(true);
  phone.fetch.mockReturnValue(new Promise(() => {}));
  await phone.setConnected(true);
  expect(network.isOnline()).toBe(true);
});

test('each change is told once', async () => {
  const changes = changesOf(network);
  for (const isConnected of [true, false, false, true]) {
    await phone.setConnected(isConnected);
    expect(network.isOnline()).toBe(isConnected !== false);
  }
  expect(changes).toEqual([false, true]);
});

test('a change missed in the background is found on return', async () => {
  await phone.setConnected(false);
  await phone.setAppState('background');
  phone.system.isConnected = true;
  await phone.setAppState('active');
  expect(network.isOnline()).toBe(true);
});

test('a system dialog does not count as leaving the app', async () => {
  const changes = changesOf(lifecycle);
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
