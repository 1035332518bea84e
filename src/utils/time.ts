import type {Clock} from '@/ports/Clock';
import type {Stop} from '@/ports/Stop';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A timer with one appointment. Setting it again replaces the last. */
export class Alarm {
  private stop: Stop | null = null;

  constructor(private readonly clock: Clock) {}

  get isSet(): boolean {
    return this.stop !== null;
  }

  set(delayMs: number, run: () => void): void {
    this.clear();
    this.stop = this.clock.after(delayMs, () => {
      this.stop = null;
      run();
    });
  }

  clear(): void {
    this.stop?.();
    this.stop = null;
  }
}

/** The work's result, or undefined if it takes too long. The work itself carries on. */
export function within<T>(
  clock: Clock,
  limitMs: number,
  work: Promise<T>,
): Promise<T | undefined> {
  return new Promise((resolve, reject) => {
    const stop = clock.after(limitMs, () => resolve(undefined));
    work.finally(stop).then(resolve, reject);
  });
}

export function isoNow(clock: Clock): string {
  return new Date(clock.now()).toISOString();
}
