import {createFakePhone} from '../fakes/fakePhone';

let phone;
let storage;
let secrets;

const launch = () => {
  phone.restart();
  ({storage} = require('../../../src/shared/native/storage'));
  secrets = require('../../../src/shared/native/secrets').createSecretStore(
    storage,
  );
};

beforeEach(() => {
  phone = createFakePhone();
  launch();
});

test('values live in a named database', async () => {
  await storage.set('a', '1');
  await storage.set('b', '2');
  await storage.remove(['a']);
  expect(await storage.keys()).toEqual(['b']);
  expect([await storage.get('a'), await storage.get('b')]).toEqual([null, '2']);
  expect(phone.native.RNAsyncStorage.getValues).toHaveBeenCalledWith(
    'dosewren',
    ['b'],
  );
});

test('the secret outlasts a restart, until it is cleared', async () => {
  await secrets.write('tokens');
  launch();
  expect(await secrets.read()).toBe('tokens');
  await secrets.clear();
  expect(await secrets.read()).toBeNull();
});

test('the secret stays on this phone, and is readable while it is locked', async () => {
  await secrets.write('tokens');
  const [{options}] = phone.native.RNKeychainManager.entries.values();
  expect(options).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
  expect(options).not.toHaveProperty('accessControl');
});

test('a new install does not inherit the secret of the last', async () => {
  await secrets.write('tokens');
  phone.native.RNAsyncStorage.rows.clear();
  launch();
  expect(await secrets.read()).toBeNull();
});

test.each([
  ['RNKeychainManager', 'getGenericPasswordForOptions'],
  ['RNAsyncStorage', 'getValues'],
])('a failed read of %s rejects and loses nothing', async (name, method) => {
  await secrets.write('tokens');
  launch();
  phone.native[name][method].mockRejectedValueOnce(new Error('locked'));
  await expect(secrets.read()).rejects.toThrow('locked');
  expect(await secrets.read()).toBe('tokens');
});
