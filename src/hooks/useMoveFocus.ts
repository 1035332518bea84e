import {type RefObject, createContext, useCallback} from 'react';
import type {HostInstance} from 'react-native';

import {useWiring} from './useWiring';

/** Hears where focus was last, so that a sheet can give it back. */
export const LastFocusContext = createContext<
  ((view: RefObject<HostInstance | null>) => void) | null
>(null);

/** Moves the screen reader's focus without cutting off what the app has to say. */
export function useMoveFocus(): (
  view: HostInstance | null | undefined,
) => void {
  const {core, moveFocus} = useWiring();
  return useCallback(
    view => {
      if (view) {
        core.speech.waitForFocus();
        moveFocus(view);
      }
    },
    [core, moveFocus],
  );
}
