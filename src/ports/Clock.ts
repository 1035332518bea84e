import type {Stop} from './Stop';

/** The core's only source of time. Its timers run with the screen locked. */
export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
  after(delayMs: number, run: () => void): Stop;
}
