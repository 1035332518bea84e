import {Platform, Vibration} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';

import {createHaptics} from './createHaptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

beforeEach(() => jest.clearAllMocks());

it('gives a street, a junction and the own position different taps', () => {
  const haptics = createHaptics();

  haptics.play('street');
  haptics.play('junction');
  haptics.play('ownPosition');

  const taps = jest.mocked(trigger).mock.calls.map(([tap]) => tap);
  expect(new Set(taps).size).toBe(3);
});

it('taps with the ringer silenced', () => {
  createHaptics().play('street');

  expect(trigger).toHaveBeenCalledWith(expect.any(String), {
    ignoreAndroidSystemSettings: true,
  });
});

it.each([
  ['android', [0, 400, 200, 400]],
  ['ios', [0, 600]],
] as const)(
  'buzzes twice at full strength for an alert on %s',
  (os, pattern) => {
    Platform.OS = os;

    createHaptics().play('alert');

    expect(Vibration.vibrate).toHaveBeenCalledWith(pattern);
  },
);
