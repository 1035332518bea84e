import Geolocation from '@react-native-community/geolocation';
import type {
  GeolocationError,
  GeolocationResponse,
} from '@react-native-community/geolocation';
import {AppState, Platform} from 'react-native';

import type {Fix} from '@/models/Fix';

import {createLocationSource} from './createLocationSource';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  // The library gives every sole watch this same id.
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const {watchPosition, clearWatch} = jest.mocked(Geolocation);

function fixFrom(coords: Partial<GeolocationResponse['coords']>) {
  const fixes: Fix[] = [];
  createLocationSource().watch(fix => fixes.push(fix), jest.fn());
  watchPosition.mock.lastCall?.[0]({
    coords: {
      latitude: 51.5,
      longitude: -0.12,
      accuracy: 8,
      heading: 90,
      speed: 1.3,
      altitude: null,
      altitudeAccuracy: null,
      ...coords,
    },
    timestamp: 1_800_000_000_000,
  });
  return fixes[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

it('allows background updates and asks for no permission itself', () => {
  createLocationSource();

  expect(Geolocation.setRNConfiguration).toHaveBeenLastCalledWith({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: true,
    locationProvider: 'playServices',
  });
});

it('asks for an accurate fix every second, moving or not', () => {
  createLocationSource().watch(jest.fn(), jest.fn());

  expect(watchPosition.mock.lastCall?.[2]).toEqual({
    enableHighAccuracy: true,
    distanceFilter: 0,
    maximumAge: 0,
    interval: 1000,
    fastestInterval: 1000,
  });
});

it('turns a position into a fix', () => {
  expect(fixFrom({})).toEqual({
    lat: 51.5,
    lon: -0.12,
    accuracyM: 8,
    courseDeg: 90,
    speedMps: 1.3,
    takenAt: 1_800_000_000_000,
  });
});

it('reads -1 as unknown', () => {
  expect(fixFrom({accuracy: -1, heading: -1, speed: -1})).toMatchObject({
    accuracyM: Infinity,
    courseDeg: null,
    speedMps: null,
  });
});

it('reads 0 as due north and standing still', () => {
  expect(fixFrom({heading: 0, speed: 0})).toMatchObject({
    courseDeg: 0,
    speedMps: 0,
  });
});

it('reports an error as a fault', () => {
  const onFault = jest.fn();
  createLocationSource().watch(jest.fn(), onFault);

  watchPosition.mock.lastCall?.[1]?.({code: 2} as GeolocationError);

  expect(onFault).toHaveBeenCalledTimes(1);
});

it('leaves a newer watch running when an old one is stopped again', () => {
  const location = createLocationSource();
  const stopOld = location.watch(jest.fn(), jest.fn());
  stopOld();
  location.watch(jest.fn(), jest.fn());

  stopOld();

  expect(clearWatch.mock.calls).toEqual([[1000]]);
});

it.each([
  ['android', 'background'],
  ['ios', 'active'],
] as const)(
  'restarts the receiver for a new watch on %s when %s',
  (os, state) => {
    Platform.OS = os;
    AppState.currentState = state;
    const location = createLocationSource();
    const stop = location.watch(jest.fn(), jest.fn());

    stop();
    location.watch(jest.fn(), jest.fn());

    expect(watchPosition).toHaveBeenCalledTimes(2);
  },
);

describe('on a locked iPhone', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
    AppState.currentState = 'background';
  });

  it('hands the running updates to a watch that replaces the old one', async () => {
    const location = createLocationSource();
    const stop = location.watch(jest.fn(), jest.fn());
    const onFault = jest.fn();

    stop();
    location.watch(jest.fn(), onFault);
    await Promise.resolve();
    watchPosition.mock.calls[0][1]?.({code: 2} as GeolocationError);

    expect(clearWatch).not.toHaveBeenCalled();
    expect(onFault).toHaveBeenCalledTimes(1);
  });

  it('switches the GPS off when no watch follows', async () => {
    const stop = createLocationSource().watch(jest.fn(), jest.fn());

    stop();
    await Promise.resolve();

    expect(clearWatch).toHaveBeenCalledTimes(1);
  });
});
