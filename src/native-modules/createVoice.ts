import {Platform} from 'react-native';
import Tts from 'react-native-tts';

import type {Voice} from '@/ports/Voice';

// iOS rates run from 0 to 1 and are far from linear.
const IOS_NORMAL_RATE = 0.5;
const IOS_RATE_PER_DOUBLING = 0.15;

type UtteranceId = string | number;

interface Utterance {
  /** Unset until the engine has accepted the text. */
  id?: UtteranceId;
  resolve: () => void;
  reject: (error: unknown) => void;
}

export function createVoice(): Voice {
  let engineReady: Promise<void> | null = null;
  let current: Utterance | null = null;
  // Kept because an utterance can end before `Tts.speak` gives its id.
  let lastEnd: {id: UtteranceId; failed: boolean} | null = null;

  function settleIfEnded(): void {
    if (!current || !lastEnd || lastEnd.id !== current.id) {
      return;
    }
    if (lastEnd.failed) {
      current.reject(new Error('The speech engine failed'));
    } else {
      current.resolve();
    }
    current = null;
  }

  function listenFor(event: 'tts-finish' | 'tts-cancel' | 'tts-error'): void {
    Tts.addEventListener(event, ({utteranceId}) => {
      lastEnd = {id: utteranceId, failed: event === 'tts-error'};
      settleIfEnded();
    });
  }

  async function begin(
    utterance: Utterance,
    text: string,
    rate: number,
  ): Promise<void> {
    engineReady ??= prepareEngine();
    await engineReady;
    if (utterance !== current) {
      return;
    }

    // An iOS id is a memory address, so an old one can come round again.
    lastEnd = null;
    // `Tts.speak` only queues, hence the stop. Native calls run in the order
    // made, so with no await between them no other speak or stop can cut in.
    const [, , id] = await Promise.all([
      Tts.stop(false),
      Tts.setDefaultRate(toEngineRate(rate), true),
      Tts.speak(text),
    ]);
    utterance.id = id;
    settleIfEnded();
  }

  // Neither platform promises an event for text that had not started.
  function cutOff(): void {
    current?.resolve();
    current = null;
  }

  listenFor('tts-finish');
  listenFor('tts-cancel');
  // On iOS, listening for an event that the library lacks is an error.
  if (Platform.OS === 'android') {
    listenFor('tts-error');
  }

  return {
    speak(text, rate) {
      cutOff();
      return new Promise((resolve, reject) => {
        current = {resolve, reject};
        begin(current, text, rate).catch(error => {
          // Preparing again restarts a failed engine on Android.
          engineReady = null;
          reject(error);
        });
      });
    },
    stop() {
      cutOff();
      // It rejects when no engine is running, and then nothing is speaking.
      Tts.stop(false).catch(() => {});
    },
  };
}

async function prepareEngine(): Promise<void> {
  await Tts.getInitStatus();
  await Tts.setIgnoreSilentSwitch('ignore');
  await Tts.setDucking(true);
}

function toEngineRate(rate: number): number {
  return Platform.OS === 'ios'
    ? IOS_NORMAL_RATE + IOS_RATE_PER_DOUBLING * Math.log2(rate)
    : rate;
}
