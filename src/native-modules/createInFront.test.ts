import {AppState, Platform} from 'react-native';
import type {AppStateStatus} from 'react-native';

import {createInFront} from './createInFront';

function launch(os: 'android' | 'ios', state: AppStateStatus = 'active') {
  Platform.OS = os;
  AppState.currentState = state;
  return createInFront();
}

function phoneReports(state: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
}

it('is not in front when Android starts the app with no screen', () => {
  expect(launch('android', 'background').get()).toBe(false);
});

it('stays in front under an iOS system dialog', () => {
  const inFront = launch('ios');

  phoneReports('inactive');

  expect(inFront.get()).toBe(true);
});

it.each(['android', 'ios'] as const)('follows a lock and unlock on %s', os => {
  const heard: boolean[] = [];
  launch(os).onChange(value => heard.push(value));

  phoneReports('background');
  phoneReports('active');

  expect(heard).toEqual([false, true]);
});

it("stays in front under Android's permission dialog", async () => {
  const inFront = launch('android');
  const listener = jest.fn();
  inFront.onChange(listener);

  await inFront.duringDialog(async () => {
    phoneReports('background');
    phoneReports('active');
  });

  expect(listener).not.toHaveBeenCalled();
});

it('catches up when a dialog fails with the app hidden', async () => {
  const inFront = launch('android');

  const dialog = inFront.duringDialog(async () => {
    phoneReports('background');
    throw new Error('No activity');
  });

  await expect(dialog).rejects.toThrow('No activity');
  expect(inFront.get()).toBe(false);
});
