import {setImmediate as settle} from 'node:timers/promises';

import {AccessibilityInfo, Platform} from 'react-native';

import {createScreenReader} from './createScreenReader';

jest.mock('../../specs/NativeTalkBackAndroid', () => ({interrupt: jest.fn()}));

const talkBack = jest.requireMock<{interrupt: jest.Mock}>(
  '../../specs/NativeTalkBackAndroid',
);
const info = jest.mocked(AccessibilityInfo);

function readerOn(os: 'android' | 'ios') {
  Platform.OS = os;
  return createScreenReader();
}

function phoneSends(event: string, payload: unknown) {
  (AccessibilityInfo.addEventListener as jest.Mock).mock.calls
    .filter(([name]) => name === event)
    .forEach(([, listener]) => listener(payload));
}

function hasEnded(announcement: Promise<void>) {
  return Promise.race([announcement.then(() => true), settle(false)]);
}

beforeEach(() => {
  jest.resetAllMocks();
  info.isScreenReaderEnabled.mockResolvedValue(true);
  talkBack.interrupt.mockResolvedValue(undefined);
});

it('finds a screen reader that was on at launch', async () => {
  const reader = readerOn('ios');
  await settle();

  expect(reader.isOn()).toBe(true);
});

it('believes a change over a slower answer from launch', async () => {
  const reader = readerOn('ios');

  phoneSends('screenReaderChanged', false);
  await settle();

  expect(reader.isOn()).toBe(false);
});

describe('VoiceOver', () => {
  const finish = (announcement: string, success: boolean) =>
    phoneSends('announcementFinished', {announcement, success});

  it.each([
    [true, false],
    [false, true],
  ])('takes interrupt: %s as queue: %s', (interrupt, queue) => {
    readerOn('ios').announce('Alder Road', {interrupt});

    expect(info.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Alder Road',
      {queue},
    );
  });

  it('ends an announcement when its text finishes', async () => {
    const announcement = readerOn('ios').announce('Alder Road', {
      interrupt: true,
    });

    finish('Alder Road', true);

    expect(await hasEnded(announcement)).toBe(true);
  });

  it('keeps waiting when other text finishes', async () => {
    const announcement = readerOn('ios').announce('Alder Road', {
      interrupt: true,
    });

    finish('Birch Lane', true);

    expect(await hasEnded(announcement)).toBe(false);
  });

  it('ends only the older one when Repeat cuts off the same words', async () => {
    const reader = readerOn('ios');
    const first = reader.announce('Alder Road', {interrupt: true});
    const repeat = reader.announce('Alder Road', {interrupt: true});

    finish('Alder Road', false);

    expect(await hasEnded(first)).toBe(true);
    expect(await hasEnded(repeat)).toBe(false);
  });
});

describe('TalkBack', () => {
  async function heard() {
    await settle();
    return info.announceForAccessibility.mock.calls.flat();
  }

  it('is not interrupted for text that can wait', async () => {
    readerOn('android').announce('Alder Road', {interrupt: false});

    expect(await heard()).toEqual(['Alder Road']);
    expect(talkBack.interrupt).not.toHaveBeenCalled();
  });

  it('gets no text until the interruption is done', async () => {
    talkBack.interrupt.mockReturnValue(new Promise(() => {}));

    readerOn('android').announce('Alder Road', {interrupt: true});

    expect(await heard()).toEqual([]);
  });

  it('gets waiting text after the interrupting text before it', async () => {
    const reader = readerOn('android');

    reader.announce('Approaching Stop', {interrupt: true});
    reader.announce('On Alder Road', {interrupt: false});

    expect(await heard()).toEqual(['Approaching Stop', 'On Alder Road']);
  });

  it('never gets a street that the finger has already left', async () => {
    const reader = readerOn('android');
    const slowInterruption = settle();
    talkBack.interrupt.mockReturnValueOnce(slowInterruption);

    reader.announce('Alder Road', {interrupt: true});
    reader.announce('Birch Lane', {interrupt: true});
    await slowInterruption;

    expect(await heard()).toEqual(['Birch Lane']);
  });

  it('still gets the text when the interruption fails', async () => {
    talkBack.interrupt.mockRejectedValue(new Error('Accessibility off'));

    readerOn('android').announce('Alder Road', {interrupt: true});

    expect(await heard()).toEqual(['Alder Road']);
  });
});
