import type {Stop} from './Stop';

/** A yes-or-no fact about the phone that can change at any time. */
export interface Flag {
  get(): boolean;
  /** Calls back only when the value differs from the one before. */
  onChange(listener: (value: boolean) => void): Stop;
}
