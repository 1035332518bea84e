import {DocumentDirectoryPath} from '@dr.pogodin/react-native-fs';
import {createMMKV} from 'react-native-mmkv';

import type {KeyValueStore} from '@/ports/KeyValueStore';

import {makePrivateFolder} from './makePrivateFolder';

// MMKV's default folder on both platforms.
const MMKV_FOLDER = `${DocumentDirectoryPath}/mmkv`;

export function createKeyValueStore(id: string): KeyValueStore {
  // By default one damaged entry discards the whole file.
  const mmkv = createMMKV({id, recoveryStrategy: 'recover-on-error'});

  // The store works either way, and the next launch tries again.
  makePrivateFolder(MMKV_FOLDER).catch(() => {});

  return {
    keys: () => mmkv.getAllKeys(),
    get: key => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove(key) {
      // `remove` returns false both for a failure and for a missing key.
      if (!mmkv.remove(key) && mmkv.contains(key)) {
        throw new Error(`Could not remove "${key}" from "${id}"`);
      }
    },
    clear: () => mmkv.clearAll(),
  };
}
