import CompassHeading from 'react-native-compass-heading';

import type {Compass} from '@/ports/Compass';

// A hand that holds a phone trembles by less than this.
const SMALLEST_TURN_DEG = 3;

interface Reading {
  /** Down to -90 on an iPad in landscape. */
  heading: number;
  /** Negative when iOS does not trust the heading. */
  accuracy: number;
}

export function createCompass(): Compass {
  return {
    watch(onHeading) {
      function onReading({heading, accuracy}: Reading): void {
        if (accuracy >= 0) {
          onHeading((heading + 360) % 360);
        }
      }

      // A compass that cannot start is as silent as a missing one.
      CompassHeading.start(SMALLEST_TURN_DEG, onReading).catch(() => {});

      // A second stop would end whichever watch came after this one.
      let isWatching = true;
      return () => {
        if (isWatching) {
          isWatching = false;
          CompassHeading.stop();
        }
      };
    },
  };
}
