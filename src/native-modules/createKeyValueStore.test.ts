import {mkdir} from '@dr.pogodin/react-native-fs';
import {createMMKV} from 'react-native-mmkv';
import type {MMKV} from 'react-native-mmkv';

import {createKeyValueStore} from './createKeyValueStore';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(async () => {}),
}));
// Under Jest the library supplies its own store in memory.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

function storeWith(...keys: string[]) {
  const store = createKeyValueStore('records');
  keys.forEach(key => store.set(key, `the ${key}`));
  return store;
}

it('salvages a damaged file instead of discarding it', () => {
  createKeyValueStore('lookups');

  expect(createMMKV).toHaveBeenLastCalledWith({
    id: 'lookups',
    recoveryStrategy: 'recover-on-error',
  });
});

it('keeps its folder out of iCloud', () => {
  createKeyValueStore('records');

  expect(mkdir).toHaveBeenLastCalledWith('/documents/mmkv', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('reads back what was stored', () => {
  expect(storeWith('home').get('home')).toBe('the home');
});

it('removes only the key that is named', () => {
  const store = storeWith('home', 'stop');

  store.remove('home');

  expect(store.keys()).toEqual(['stop']);
});

it('does not mind removing a missing key', () => {
  expect(() => storeWith().remove('home')).not.toThrow();
});

it('throws when a key survives its removal', () => {
  const store = storeWith('home');
  const mmkv: MMKV = jest.mocked(createMMKV).mock.results.at(-1)?.value;
  jest.spyOn(mmkv, 'remove').mockReturnValue(false);

  expect(() => store.remove('home')).toThrow('Could not remove "home"');
});

it('clears every key', () => {
  const store = storeWith('home', 'stop');

  store.clear();

  expect(store.keys()).toEqual([]);
});
