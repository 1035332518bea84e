import {getVersion} from 'react-native-device-info';
import {usesMetricSystem} from 'react-native-localize';

import {createOsmService} from '@/osm/createOsmService';
import type {Ports} from '@/ports/Ports';

import {createBackgroundTask} from './createBackgroundTask';
import {createBattery} from './createBattery';
import {createClock} from './createClock';
import {createCompass} from './createCompass';
import {createFileExchange} from './createFileExchange';
import {createFolder} from './createFolder';
import {createHaptics} from './createHaptics';
import {createInFront} from './createInFront';
import {createKeyValueStore} from './createKeyValueStore';
import {createLocationSource} from './createLocationSource';
import {createOnline} from './createOnline';
import {createPermissions} from './createPermissions';
import {createScreenReader} from './createScreenReader';
import {createVoice} from './createVoice';

/** Call once. The ports listen to the phone for as long as the app runs. */
export function createPhonePorts(): Ports {
  const appVersion = getVersion();
  const clock = createClock();
  const inFront = createInFront();

  return {
    addressService: createOsmService({clock, appVersion}),
    backgroundTask: createBackgroundTask(),
    battery: createBattery(),
    clock,
    compass: createCompass(),
    fileExchange: createFileExchange(),
    haptics: createHaptics(),
    inFront,
    location: createLocationSource(),
    online: createOnline(),
    permissions: createPermissions(inFront),
    screenReader: createScreenReader(),
    voice: createVoice(),
    // These three names are on users' phones. A new name loses what they saved.
    records: createKeyValueStore('records'),
    lookups: createKeyValueStore('lookups'),
    streetFolder: createFolder('streets'),
    // Both platforms count the UK as metric, which suits its walkers better
    // than the feet of our imperial setting.
    device: {appVersion, usesMetric: usesMetricSystem()},
  };
}
