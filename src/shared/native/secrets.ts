import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {SecretStore} from '../ports/storage';

const entry = {service: 'app.dosewren.session'};

export const secrets: SecretStore = {
  clear: async () => {
    await resetGenericPassword(entry);
  },
  read: async () => {
    const stored = await getGenericPassword(entry);
    return stored ? stored.password : null;
  },
  write: async secret => {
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
