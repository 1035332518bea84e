import NetInfo from '@react-native-community/netinfo';
import type {NetInfoState} from '@react-native-community/netinfo';

import {createOnline} from './createOnline';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const {configure, addEventListener} = jest.mocked(NetInfo);

it('turns off the reachability ping before it listens', () => {
  createOnline();

  expect(configure.mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  expect(configure.mock.invocationCallOrder[0]).toBeLessThan(
    addEventListener.mock.invocationCallOrder[0],
  );
});

it('counts as online until the phone answers', () => {
  expect(createOnline().get()).toBe(true);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reads isConnected %s as %s, whatever is reachable', (isConnected, is) => {
  const online = createOnline();
  const state = {isConnected, isInternetReachable: false} as NetInfoState;

  addEventListener.mock.lastCall?.[0](state);

  expect(online.get()).toBe(is);
});
