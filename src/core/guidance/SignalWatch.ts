import type {Clock} from '@/ports/Clock';
import {Alarm, SECOND_MS} from '@/utils/time';

const LOST_AFTER_MS = 30 * SECOND_MS;

/** Reports each loss of the GPS signal once, and each return once. */
export class SignalWatch {
  isLost = false;
  private readonly silence: Alarm;

  constructor(
    clock: Clock,
    private readonly onLost: () => void,
    private readonly onFound: () => void,
  ) {
    this.silence = new Alarm(clock);
  }

  listen(): void {
    if (!this.isLost && !this.silence.isSet) {
      this.silence.set(LOST_AFTER_MS, () => {
        this.isLost = true;
        this.onLost();
      });
    }
  }

  noteGoodFix(): void {
    if (this.isLost) {
      this.onFound();
    }
    this.stop();
    this.listen();
  }

  stop(): void {
    this.isLost = false;
    this.silence.clear();
  }
}
