import {Linking, Platform} from 'react-native';
import {isLocationEnabled} from 'react-native-device-info';
import {
  check,
  checkLocationAccuracy,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import type {Permission, PermissionStatus} from 'react-native-permissions';

import type {LocationAccess} from '@/models/LocationAccess';
import type {Permissions} from '@/ports/Permissions';

import type {InFront} from './createInFront';

const {ANDROID, IOS} = PERMISSIONS;

// A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist.
const PRECISE_PURPOSE_KEY = 'StreetAndNumber';
const ANDROID_LOCATION_SETTINGS = 'android.settings.LOCATION_SOURCE_SETTINGS';

export function createPermissions(
  inFront: Pick<InFront, 'duringDialog'>,
): Permissions {
  return {
    checkLocation,

    async requestLocation() {
      const ask = Platform.OS === 'ios' ? askOnIos : askOnAndroid;
      await inFront.duringDialog(ask).catch(() => {});
      return checkLocation();
    },

    checkBackgroundLocation: () =>
      check(backgroundLocation()).then(allowsBackground, () => false),

    requestBackgroundLocation: () =>
      inFront
        .duringDialog(() => request(backgroundLocation()))
        .then(allowsBackground, () => false),

    async requestNotifications() {
      // The app shows no notification on iOS.
      if (Platform.OS === 'android') {
        await inFront.duringDialog(requestNotifications).catch(() => {});
      }
    },

    async openSettings(problem) {
      // iOS lets an app open only its own page.
      const opening =
        problem === 'switchedOff' && Platform.OS === 'android'
          ? Linking.sendIntent(ANDROID_LOCATION_SETTINGS).catch(() =>
              openSettings(),
            )
          : openSettings();
      await opening.catch(() => {});
    },
  };
}

async function checkLocation(): Promise<LocationAccess> {
  try {
    // This comes first: with the switch off, iOS reports every app as refused.
    if (!(await isLocationEnabled())) {
      return 'switchedOff';
    }
    return await (Platform.OS === 'ios' ? accessOnIos() : accessOnAndroid());
  } catch {
    return 'notGranted';
  }
}

async function accessOnIos(): Promise<LocationAccess> {
  if (!(await isGranted(IOS.LOCATION_WHEN_IN_USE))) {
    return 'notGranted';
  }
  return (await checkLocationAccuracy()) === 'full' ? 'precise' : 'approximate';
}

async function accessOnAndroid(): Promise<LocationAccess> {
  if (await isGranted(ANDROID.ACCESS_FINE_LOCATION)) {
    return 'precise';
  }
  const hasCoarse = await isGranted(ANDROID.ACCESS_COARSE_LOCATION);
  return hasCoarse ? 'approximate' : 'notGranted';
}

async function askOnIos(): Promise<void> {
  if ((await request(IOS.LOCATION_WHEN_IN_USE)) === 'granted') {
    // Shows nothing when the permission is already precise.
    await requestLocationAccuracy({purposeKey: PRECISE_PURPOSE_KEY});
  }
}

async function askOnAndroid(): Promise<void> {
  // Android 12 ignores a first request that names fine location alone.
  await requestMultiple([
    ANDROID.ACCESS_FINE_LOCATION,
    ANDROID.ACCESS_COARSE_LOCATION,
  ]);
}

async function isGranted(permission: Permission): Promise<boolean> {
  return (await check(permission)) === 'granted';
}

function backgroundLocation(): Permission {
  return Platform.OS === 'ios'
    ? IOS.LOCATION_ALWAYS
    : ANDROID.ACCESS_BACKGROUND_LOCATION;
}

function allowsBackground(status: PermissionStatus): boolean {
  // Before Android 10 there is no such permission, and none is needed.
  const isUnneeded = Platform.OS === 'android' && status === 'unavailable';
  return status === 'granted' || isUnneeded;
}
