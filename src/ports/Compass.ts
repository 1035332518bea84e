import type {Stop} from './Stop';

export interface Compass {
  /** Degrees clockwise from magnetic north. Silent on a phone with no compass. */
  watch(onHeading: (magneticDeg: number) => void): Stop;
}
