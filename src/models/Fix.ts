import type {LatLon} from './Geo';

export interface Fix extends LatLon {
  /** Infinity when unknown, so that it passes no test of accuracy. */
  accuracyM: number;
  speedMps: number | null;
  /** Direction of travel, clockwise from true north. */
  courseDeg: number | null;
  /** When the receiver took the fix, in milliseconds since 1970. */
  takenAt: number;
}

export interface Heading {
  /** Clockwise from true north. */
  degrees: number;
  source: 'course' | 'compass';
}
