import {getPowerState} from 'react-native-device-info';

import type {Battery} from '@/ports/Battery';

export function createBattery(): Battery {
  return {
    async read() {
      try {
        const {batteryLevel = 0, batteryState} = await getPowerState();
        return {
          // Unknown is -1 on iOS and 0 on Android.
          percent: batteryLevel > 0 ? Math.round(batteryLevel * 100) : null,
          isCharging: batteryState === 'charging' || batteryState === 'full',
        };
      } catch {
        return {percent: null, isCharging: false};
      }
    },
  };
}
