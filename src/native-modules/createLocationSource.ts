import Geolocation from '@react-native-community/geolocation';
import type {GeolocationResponse} from '@react-native-community/geolocation';

import type {Fix} from '@/models/Fix';
import type {LocationSource} from '@/ports/LocationSource';

import {once} from './once';

const FIX_INTERVAL_MS = 1000;

// The library's defaults are low accuracy and one fix every 100 m.
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  maximumAge: 0,
  interval: FIX_INTERVAL_MS,
  fastestInterval: FIX_INTERVAL_MS,
};

export function createLocationSource(): LocationSource {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: true,
    // Without Play services the library keeps to Android's own provider.
    locationProvider: 'playServices',
  });

  return {
    watch(onFix, onFault) {
      const id = Geolocation.watchPosition(
        position => onFix(toFix(position)),
        () => onFault(),
        WATCH_OPTIONS,
      );
      return once(() => Geolocation.clearWatch(id));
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
