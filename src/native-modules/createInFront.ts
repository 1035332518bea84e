import {AppState, Platform} from 'react-native';

import type {Flag} from '@/ports/Flag';

import {createFlag} from './createFlag';

export interface InFront extends Flag {
  /**
   * Android reports its permission dialog as `background`, though the app is
   * still on screen. The flag ignores that until `show` settles.
   */
  duringDialog<T>(show: () => Promise<T>): Promise<T>;
}

export function createInFront(): InFront {
  // iOS says `inactive` under a dialog or Control Centre, and `background`
  // only when the app is really hidden.
  let isHidden = AppState.currentState === 'background';
  let openDialogs = 0;
  const {get, set, onChange} = createFlag(!isHidden);

  function publish(): void {
    const isHeld = Platform.OS === 'android' && openDialogs > 0;
    if (!isHeld) {
      set(!isHidden);
    }
  }

  AppState.addEventListener('change', state => {
    isHidden = state === 'background';
    publish();
  });

  return {
    get,
    onChange,
    async duringDialog(show) {
      openDialogs += 1;
      try {
        return await show();
      } finally {
        openDialogs -= 1;
        publish();
      }
    },
  };
}
