import type {Clock} from '@/ports/Clock';
import type {ScreenReader} from '@/ports/ScreenReader';
import type {Voice} from '@/ports/Voice';

export interface Heard {
  text: string;
  by: 'voice' | 'screenReader';
  at: number;
  rate?: number;
  interrupt?: boolean;
}

/** The voice and the screen reader, and all that they have said. */
export class FakeEar {
  heard: Heard[] = [];
  isScreenReaderOn = false;
  isVoiceBroken = false;
  /** How long each message takes. Infinity is a voice that never reports the end. */
  speakingMs = 0;
  onHeard: (heard: Heard) => void | Promise<void> = () => {};

  readonly voice: Voice = {
    speak: async (text, rate) => {
      if (this.isVoiceBroken) {
        throw new Error('No speech engine');
      }
      await this.hear({text, rate, by: 'voice', at: this.clock.now()});
    },
    stop: () => {},
  };

  readonly screenReader: ScreenReader = {
    isOn: () => this.isScreenReaderOn,
    announce: (text, {interrupt}) =>
      this.hear({text, interrupt, by: 'screenReader', at: this.clock.now()}),
  };

  constructor(private readonly clock: Clock) {}

  private async hear(heard: Heard): Promise<void> {
    const {speakingMs} = this;
    this.heard.push(heard);
    await this.onHeard(heard);
    if (speakingMs > 0) {
      await new Promise<void>(resolve => this.clock.after(speakingMs, resolve));
    }
  }
}
