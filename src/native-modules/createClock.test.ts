import {Platform} from 'react-native';
import BackgroundTimer from 'react-native-background-timer';

import {createClock} from './createClock';

jest.mock('react-native-background-timer', () => ({
  setTimeout: jest.fn(() => 7),
  clearTimeout: jest.fn(),
}));
jest.useFakeTimers();

it('tells the time in milliseconds since 1970', () => {
  jest.setSystemTime(1_800_000_000_000);

  expect(createClock().now()).toBe(1_800_000_000_000);
});

describe('on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
  });

  it('sets a timer that survives a locked screen', () => {
    const run = jest.fn();

    createClock().after(500, run);

    expect(BackgroundTimer.setTimeout).toHaveBeenLastCalledWith(run, 500);
  });

  it('clears that timer when stopped', () => {
    const stop = createClock().after(500, jest.fn());

    stop();

    expect(BackgroundTimer.clearTimeout).toHaveBeenLastCalledWith(7);
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
  });

  it("runs on React Native's own timers", () => {
    const run = jest.fn();
    createClock().after(500, run);

    jest.advanceTimersByTime(500);

    expect(run).toHaveBeenCalledTimes(1);
  });

  it('does not run a stopped timer', () => {
    const run = jest.fn();
    const stop = createClock().after(500, run);

    stop();
    jest.advanceTimersByTime(500);

    expect(run).not.toHaveBeenCalled();
  });
});
