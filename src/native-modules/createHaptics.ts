import {Platform, Vibration} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';

import type {Haptics} from '@/ports/Haptics';

// One, two and three taps on both platforms.
const TAPS = {
  street: 'impactMedium',
  junction: 'notificationSuccess',
  ownPosition: 'notificationError',
} as const;

// Two long buzzes, in milliseconds. Android alternates waiting and buzzing.
// iOS takes only the waits, since each of its buzzes lasts 400 ms.
const ANDROID_ALERT = [0, 400, 200, 400];
const IOS_ALERT = [0, 600];

export function createHaptics(): Haptics {
  return {
    play(vibration) {
      if (vibration === 'alert') {
        // Taps are too faint for a pocket, and iOS plays none when locked.
        Vibration.vibrate(Platform.OS === 'ios' ? IOS_ALERT : ANDROID_ALERT);
      } else {
        // The taps are part of the map, so a silenced ringer leaves them on.
        trigger(TAPS[vibration], {ignoreAndroidSystemSettings: true});
      }
    },
  };
}
