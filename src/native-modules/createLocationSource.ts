import Geolocation from '@react-native-community/geolocation';
import type {GeolocationResponse} from '@react-native-community/geolocation';
import {AppState, Platform} from 'react-native';

import type {Fix} from '@/models/Fix';
import type {LocationSource} from '@/ports/LocationSource';

const FIX_INTERVAL_MS = 1000;

// The library's defaults are low accuracy and one fix every 100 m.
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  maximumAge: 0,
  interval: FIX_INTERVAL_MS,
  fastestInterval: FIX_INTERVAL_MS,
};

interface Watcher {
  onFix: (fix: Fix) => void;
  onFault: () => void;
}

export function createLocationSource(): LocationSource {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: true,
    // Without Play services the library keeps to Android's own provider.
    locationProvider: 'playServices',
  });

  let watchId: number | null = null;
  let watcher: Watcher | null = null;

  function clearIfUnwatched(): void {
    if (!watcher && watchId !== null) {
      Geolocation.clearWatch(watchId);
      watchId = null;
    }
  }

  function stop(stopped: Watcher): void {
    if (stopped !== watcher) {
      return;
    }
    watcher = null;
    if (Platform.OS === 'ios' && AppState.currentState === 'background') {
      // iOS may suspend an app whose updates were started in the background.
      // So a watch that replaces this one at once takes over its updates.
      Promise.resolve().then(clearIfUnwatched);
    } else {
      clearIfUnwatched();
    }
  }

  return {
    watch(onFix, onFault) {
      const started = {onFix, onFault};
      watcher = started;
      watchId ??= Geolocation.watchPosition(
        position => watcher?.onFix(toFix(position)),
        () => watcher?.onFault(),
        WATCH_OPTIONS,
      );
      return () => stop(started);
    },
  };
}

function toFix({coords, timestamp}: GeolocationResponse): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: ifKnown(coords.accuracy) ?? Infinity,
    speedMps: ifKnown(coords.speed),
    courseDeg: ifKnown(coords.heading),
    takenAt: timestamp,
  };
}

/** iOS sends a negative number for unknown, and so does Android once patched. */
function ifKnown(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}
