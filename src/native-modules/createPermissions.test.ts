import {readFileSync} from 'node:fs';

import {Linking, Platform} from 'react-native';
import {isLocationEnabled} from 'react-native-device-info';
import * as permissionsLibrary from 'react-native-permissions';

import {createPermissions} from './createPermissions';

jest.mock('react-native-device-info', () => ({isLocationEnabled: jest.fn()}));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: {
    ANDROID: {
      ACCESS_BACKGROUND_LOCATION: 'background',
      ACCESS_COARSE_LOCATION: 'coarse',
      ACCESS_FINE_LOCATION: 'fine',
    },
    IOS: {LOCATION_ALWAYS: 'always', LOCATION_WHEN_IN_USE: 'whenInUse'},
  },
  check: jest.fn(),
  checkLocationAccuracy: jest.fn(),
  openSettings: jest.fn(),
  request: jest.fn(),
  requestLocationAccuracy: jest.fn(),
  requestMultiple: jest.fn(),
  requestNotifications: jest.fn(),
}));

const library = jest.mocked(permissionsLibrary);
const duringDialog = jest.fn();

function phone(os: 'android' | 'ios', granted: readonly string[] = []) {
  Platform.OS = os;
  const statusOf = async (permission: string) =>
    granted.includes(permission) ? 'granted' : 'denied';
  library.check.mockImplementation(statusOf);
  library.request.mockImplementation(statusOf);
  return createPermissions({duringDialog});
}

beforeEach(() => {
  jest.resetAllMocks();
  duringDialog.mockImplementation(async show => show());
  jest.mocked(isLocationEnabled).mockResolvedValue(true);
  jest.mocked(Linking.sendIntent).mockResolvedValue();
  library.checkLocationAccuracy.mockResolvedValue('full');
  library.openSettings.mockResolvedValue();
});

describe('checking location', () => {
  it.each([
    ['android', ['fine', 'coarse'], 'precise'],
    ['android', ['coarse'], 'approximate'],
    ['android', [], 'notGranted'],
    ['ios', ['whenInUse'], 'precise'],
    ['ios', [], 'notGranted'],
  ] as const)('on %s reads %j as %s', async (os, granted, access) => {
    expect(await phone(os, granted).checkLocation()).toBe(access);
  });

  it('reads reduced accuracy on iOS as approximate', async () => {
    library.checkLocationAccuracy.mockResolvedValue('reduced');

    expect(await phone('ios', ['whenInUse']).checkLocation()).toBe(
      'approximate',
    );
  });

  it.each([
    ['android', ['fine']],
    ['ios', []],
  ] as const)("blames the phone's own switch on %s", async (os, granted) => {
    jest.mocked(isLocationEnabled).mockResolvedValue(false);

    expect(await phone(os, granted).checkLocation()).toBe('switchedOff');
  });
});

describe('requesting location', () => {
  it('asks Android for fine and coarse together', async () => {
    await phone('android').requestLocation();

    expect(library.requestMultiple).toHaveBeenCalledWith(['fine', 'coarse']);
  });

  it('asks iOS for precision with a reason that Info.plist gives', async () => {
    await phone('ios', ['whenInUse']).requestLocation();

    const key = library.requestLocationAccuracy.mock.lastCall?.[0].purposeKey;
    expect(readFileSync('ios/Hereabouts/Info.plist', 'utf8')).toContain(
      `<key>${key}</key>`,
    );
  });

  it('does not ask iOS for precision after a refusal', async () => {
    await phone('ios').requestLocation();

    expect(library.requestLocationAccuracy).not.toHaveBeenCalled();
  });

  it('counts a request that fails as refused', async () => {
    library.requestMultiple.mockRejectedValue(new Error('No activity'));

    expect(await phone('android').requestLocation()).toBe('notGranted');
  });
});

describe('background location', () => {
  it.each([
    ['android', 'background', true],
    ['android', 'fine', false],
    ['ios', 'always', true],
    ['ios', 'whenInUse', false],
  ] as const)('on %s with %s is allowed: %s', async (os, granted, allowed) => {
    const permissions = phone(os, [granted]);

    expect(await permissions.requestBackgroundLocation()).toBe(allowed);
    expect(await permissions.checkBackgroundLocation()).toBe(allowed);
  });

  it('is allowed on an Android too old to have the permission', async () => {
    const permissions = phone('android');
    library.check.mockResolvedValue('unavailable');

    expect(await permissions.checkBackgroundLocation()).toBe(true);
  });

  it('counts as refused when the request fails', async () => {
    const permissions = phone('android');
    library.request.mockRejectedValue(new Error('No activity'));

    expect(await permissions.requestBackgroundLocation()).toBe(false);
  });
});

it.each([
  ['android', 1],
  ['ios', 0],
] as const)('on %s asks for notifications %d times', async (os, times) => {
  await phone(os).requestNotifications();

  expect(library.requestNotifications).toHaveBeenCalledTimes(times);
});

it('keeps the app counted as in front during each dialog', async () => {
  const permissions = phone('android');

  await permissions.requestLocation();
  await permissions.requestBackgroundLocation();
  await permissions.requestNotifications();

  expect(duringDialog).toHaveBeenCalledTimes(3);
});

describe('opening settings', () => {
  it("goes to Android's location switch when that is off", async () => {
    await phone('android').openSettings('switchedOff');

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
  });

  it("falls back on the app's page where Android has no such page", async () => {
    jest.mocked(Linking.sendIntent).mockRejectedValue(new Error('No page'));

    await phone('android').openSettings('switchedOff');

    expect(library.openSettings).toHaveBeenCalled();
  });

  it.each([
    ['android', 'approximate'],
    ['ios', 'switchedOff'],
  ] as const)("goes to the app's page on %s for %s", async (os, problem) => {
    await phone(os).openSettings(problem);

    expect(library.openSettings).toHaveBeenCalled();
  });
});
