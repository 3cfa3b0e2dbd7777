import {createFakePhone} from '../fakes/fakePhone';

let phone;
let storage;
let secrets;

const reloadAdapters = () => {
  phone.restartApp();
  ({storage} = require('../../../src/shared/native/storage'));
  ({secrets} = require('../../../src/shared/native/secrets'));
};

beforeEach(() => {
  phone = createFakePhone();
  reloadAdapters();
});

test('values are stored in a named database', async () => {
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

test('the secret persists across restarts until it is cleared', async () => {
  await secrets.write('tokens');
  reloadAdapters();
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

test('a failed keychain read rejects and keeps the secret', async () => {
  await secrets.write('tokens');
  reloadAdapters();
  phone.native.RNKeychainManager.getGenericPasswordForOptions.mockRejectedValueOnce(
    new Error('locked'),
  );
  await expect(secrets.read()).rejects.toThrow('locked');
  expect(await secrets.read()).toBe('tokens');
});
