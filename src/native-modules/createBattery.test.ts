import {getPowerState} from 'react-native-device-info';

import {createBattery} from './createBattery';

jest.mock('react-native-device-info', () => ({getPowerState: jest.fn()}));

function readWhen(state: Awaited<ReturnType<typeof getPowerState>>) {
  jest.mocked(getPowerState).mockResolvedValue(state);
  return createBattery().read();
}

it("turns the phone's 32-bit fraction into a whole percentage", async () => {
  const {percent} = await readWhen({batteryLevel: Math.fround(0.15)});

  expect(percent).toBe(15);
});

it.each([-1, 0])('reads a level of %d as unknown', async batteryLevel => {
  const {percent} = await readWhen({batteryLevel});

  expect(percent).toBeNull();
});

it.each([
  ['charging', true],
  ['full', true],
  ['unplugged', false],
  ['unknown', false],
] as const)(
  'reads the state "%s" as charging: %s',
  async (batteryState, is) => {
    const {isCharging} = await readWhen({batteryLevel: 0.5, batteryState});

    expect(isCharging).toBe(is);
  },
);

it('answers unknown when the phone fails', async () => {
  jest.mocked(getPowerState).mockRejectedValue(new Error('No battery'));

  expect(await createBattery().read()).toEqual({
    percent: null,
    isCharging: false,
  });
});
