import {useIsFocused} from '@react-navigation/native';
import {type Atom, useStore} from 'jotai';
import {useCallback, useSyncExternalStore} from 'react';

/** An atom's value, followed only while this screen is on top. For atoms that change with each fix. */
export function useVisibleAtom<T>(atom: Atom<T>): T {
  const store = useStore();
  const isVisible = useIsFocused();
  const subscribe = useCallback(
    (onChange: () => void) =>
      isVisible ? store.sub(atom, onChange) : () => {},
    [atom, isVisible, store],
  );
  return useSyncExternalStore(subscribe, () => store.get(atom));
}
