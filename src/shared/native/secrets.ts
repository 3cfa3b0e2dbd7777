import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {KeyValueStorage, SecretStore} from '../ports/storage';

const INSTALL_MARKER = 'installed';
const entry = {service: 'app.dosewren.session'};

export const createSecretStore = (storage: KeyValueStorage): SecretStore => {
  const clear = async (): Promise<void> => {
    await resetGenericPassword(entry);
  };

  // The iOS keychain outlives an uninstall, and the marker does not.
  const clearEarlierInstall = async (): Promise<void> => {
    if ((await storage.get(INSTALL_MARKER)) === null) {
      await clear();
      await storage.set(INSTALL_MARKER, '1');
    }
  };
  let checking: Promise<void> | undefined;
  const checkInstall = (): Promise<void> =>
    (checking ??= clearEarlierInstall().finally(() => (checking = undefined)));

  return {
    clear,
    read: async () => {
      await checkInstall();
      const stored = await getGenericPassword(entry);
      return stored ? stored.password : null;
    },
    write: async secret => {
      await checkInstall();
      // A notification action must reach the server while the phone is locked.
      const saved = await setGenericPassword('session', secret, {
        ...entry,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!saved) {
        throw new Error('The keychain did not store the session.');
      }
    },
  };
};
