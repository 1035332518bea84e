import {setImmediate as settle} from 'node:timers/promises';

import {Platform} from 'react-native';

import {createVoice} from './createVoice';

jest.mock('react-native-tts', () => ({
  addEventListener: jest.fn(),
  getInitStatus: jest.fn(),
  setDefaultRate: jest.fn(),
  setDucking: jest.fn(),
  setIgnoreSilentSwitch: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const tts = jest.requireMock<Record<string, jest.Mock>>('react-native-tts');

function voiceOn(os: 'android' | 'ios') {
  Platform.OS = os;
  return createVoice();
}

function engineSends(event: string, utteranceId: number) {
  tts.addEventListener.mock.calls
    .filter(([name]) => name === event)
    .forEach(([, listener]) => listener({utteranceId}));
}

function stateOf(speech: Promise<void>) {
  const outcome = speech.then(
    () => 'ended',
    () => 'failed',
  );
  return Promise.race([outcome, settle('speaking')]);
}

beforeEach(() => {
  jest.resetAllMocks();
  tts.stop.mockResolvedValue(true);
  // Utterances are numbered from 1.
  tts.speak.mockImplementation(async () => tts.speak.mock.calls.length);
});

it('is heard over the silent switch and over other audio', async () => {
  voiceOn('ios').speak('Alder Road', 1);
  await settle();

  expect(tts.setIgnoreSilentSwitch).toHaveBeenCalledWith('ignore');
  expect(tts.setDucking).toHaveBeenCalledWith(true);
});

it.each([
  ['android', 0.5, 0.5],
  ['android', 1, 1],
  ['android', 2, 2],
  ['ios', 0.5, 0.35],
  ['ios', 1, 0.5],
  ['ios', 2, 0.65],
] as const)('on %s passes the rate %d as %d', async (os, rate, passed) => {
  voiceOn(os).speak('Alder Road', rate);
  await settle();

  expect(tts.setDefaultRate).toHaveBeenCalledWith(passed, true);
});

it.each([
  ['tts-start', 'speaking'],
  ['tts-finish', 'ended'],
  ['tts-cancel', 'ended'],
  ['tts-error', 'failed'],
])('after %s counts the text as %s', async (event, state) => {
  const speech = voiceOn('android').speak('Alder Road', 1);
  await settle();

  engineSends(event, 1);

  expect(await stateOf(speech)).toBe(state);
});

it('does not listen for the error event that iOS lacks', () => {
  voiceOn('ios');

  const events = tts.addEventListener.mock.calls.map(([name]) => name);
  expect(events).toEqual(['tts-finish', 'tts-cancel']);
});

it('notices a failure that arrives before the id', async () => {
  tts.speak.mockImplementation(async () => {
    engineSends('tts-error', 1);
    return 1;
  });

  const speech = voiceOn('android').speak('Alder Road', 1);

  expect(await stateOf(speech)).toBe('failed');
});

it('stops the engine before it hands over new text', async () => {
  voiceOn('android').speak('Alder Road', 1);
  await settle();

  expect(tts.stop.mock.invocationCallOrder[0]).toBeLessThan(
    tts.speak.mock.invocationCallOrder[0],
  );
});

it('ends text that is cut off, with no word from the engine', async () => {
  const voice = voiceOn('ios');
  const first = voice.speak('Alder Road', 1);
  await settle();

  voice.speak('Birch Lane', 1);

  expect(await stateOf(first)).toBe('ended');
});

it('does not take the late end of old text for the end of new text', async () => {
  const voice = voiceOn('android');
  voice.speak('Alder Road', 1);
  await settle();
  const repeat = voice.speak('Alder Road', 1);
  await settle();

  engineSends('tts-cancel', 1);

  expect(await stateOf(repeat)).toBe('speaking');
});

it('speaks only the newest text that waited for the engine', async () => {
  const voice = voiceOn('android');

  voice.speak('Alder Road', 1);
  voice.speak('Birch Lane', 1);
  await settle();

  expect(tts.speak.mock.calls).toEqual([['Birch Lane']]);
});

it('says nothing when stopped while the engine starts', async () => {
  const voice = voiceOn('android');
  tts.stop.mockRejectedValue(new Error('TTS is not ready'));

  voice.speak('Alder Road', 1);
  voice.stop();
  await settle();

  expect(tts.speak).not.toHaveBeenCalled();
});

it('stops at once, not at the end of the word', () => {
  voiceOn('ios').stop();

  expect(tts.stop).toHaveBeenCalledWith(false);
});

it('rejects when the audio is refused', async () => {
  tts.speak.mockRejectedValue(new Error('No audio focus'));

  const speech = voiceOn('android').speak('Alder Road', 1);

  await expect(speech).rejects.toThrow('No audio focus');
});

it('tries a failed engine again for the next text', async () => {
  const voice = voiceOn('android');
  tts.getInitStatus.mockRejectedValueOnce(new Error('No engine'));
  await expect(voice.speak('Alder Road', 1)).rejects.toThrow('No engine');

  voice.speak('Birch Lane', 1);
  await settle();

  expect(tts.speak.mock.calls).toEqual([['Birch Lane']]);
});
