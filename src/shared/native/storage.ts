import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../ports/storage';

const database = createAsyncStorage('dosewren');

export const storage: KeyValueStorage = {
  get: key => database.getItem(key),
  set: (key, value) => database.setItem(key, value),
  remove: keys => database.removeMany(keys),
  keys: () => database.getAllKeys(),
};
