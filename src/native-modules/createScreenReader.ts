import {AccessibilityInfo, Platform} from 'react-native';

import type {ScreenReader} from '@/ports/ScreenReader';

import TalkBack from '../../specs/NativeTalkBackAndroid';

type Announce = ScreenReader['announce'];

export function createScreenReader(): ScreenReader {
  let isOn: boolean | undefined;

  AccessibilityInfo.addEventListener('screenReaderChanged', enabled => {
    isOn = enabled;
  });
  AccessibilityInfo.isScreenReaderEnabled().then(
    enabled => {
      isOn ??= enabled;
    },
    // With no answer the app speaks through text-to-speech, which everyone hears.
    () => {},
  );

  return {
    isOn: () => isOn ?? false,
    announce:
      Platform.OS === 'ios' ? voiceOverAnnouncer() : talkBackAnnouncer(),
  };
}

function voiceOverAnnouncer(): Announce {
  // VoiceOver names an announcement only by its text. Oldest first.
  const waitingByText = new Map<string, (() => void)[]>();

  AccessibilityInfo.addEventListener(
    'announcementFinished',
    ({announcement, success}) => {
      const waiting = waitingByText.get(announcement) ?? [];
      // When Repeat cuts off the same words, only the older one has ended.
      const ended = waiting.splice(0, success ? waiting.length : 1);
      if (waiting.length === 0) {
        waitingByText.delete(announcement);
      }
      ended.forEach(resolve => resolve());
    },
  );

  return (text, {interrupt}) =>
    new Promise(resolve => {
      waitingByText.set(text, [...(waitingByText.get(text) ?? []), resolve]);
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {
        queue: !interrupt,
      });
    });
}

/** TalkBack queues every announcement, unless it is interrupted first. */
function talkBackAnnouncer(): Announce {
  let latestInterruption = Promise.resolve();

  return (text, {interrupt}) => {
    if (interrupt) {
      latestInterruption = interruptTalkBack();
    }
    // Text waits in order behind the interruption before it, and is stale once
    // there is a newer one.
    const interruption = latestInterruption;
    interruption.then(() => {
      if (interruption === latestInterruption) {
        AccessibilityInfo.announceForAccessibility(text);
      }
    });

    // TalkBack never reports the end.
    return new Promise(() => {});
  };
}

async function interruptTalkBack(): Promise<void> {
  // If this fails the text is queued, and late is better than silent.
  await TalkBack?.interrupt().catch(() => {});
}
