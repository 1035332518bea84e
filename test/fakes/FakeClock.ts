import {setImmediate} from 'node:timers';

import type {Clock} from '@/ports/Clock';
import type {Stop} from '@/ports/Stop';
import {minBy} from '@/utils/list';

interface Timer {
  dueAt: number;
  run: () => void;
}

/** Time passes only when asked to. */
export class FakeClock implements Clock {
  readonly timers = new Set<Timer>();

  constructor(private time = Date.UTC(2027, 0, 4, 9)) {}

  now(): number {
    return this.time;
  }

  after(delayMs: number, run: () => void): Stop {
    const timer = {dueAt: this.time + Math.max(0, delayMs), run};
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Runs the timers that fall due in order, letting promises settle after each. */
  async advance(ms = 0): Promise<void> {
    const end = this.time + ms;
    for (;;) {
      await new Promise(resolve => setImmediate(resolve));
      const next = minBy([...this.timers], timer => timer.dueAt);
      if (!next || next.dueAt > end) {
        break;
      }
      this.timers.delete(next);
      this.time = next.dueAt;
      next.run();
    }
    this.time = end;
  }
}
