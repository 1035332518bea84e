import {Platform} from 'react-native';
import BackgroundTimer from 'react-native-background-timer';

import type {Clock} from '@/ports/Clock';

export function createClock(): Clock {
  return {
    now: () => Date.now(),
    after(delayMs, run) {
      // Android freezes React Native's timers when the activity pauses.
      if (Platform.OS === 'android') {
        const id = BackgroundTimer.setTimeout(run, delayMs);
        return () => BackgroundTimer.clearTimeout(id);
      }
      const id = setTimeout(run, delayMs);
      return () => clearTimeout(id);
    },
  };
}
