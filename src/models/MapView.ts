import type {LatLon} from './Geo';

export const SPANS_M = [50, 100, 200, 400, 800, 1600, 2000];
export const DEFAULT_SPAN_M = 200;

export interface CanvasSize {
  width: number;
  height: number;
}

export interface MapView {
  /** Null until there is a fix or a searched place. */
  centre: LatLon | null;
  /** The ground that the canvas's shorter side covers. */
  spanM: number;
  size: CanvasSize;
  isHeadingUp: boolean;
  isRemote: boolean;
}

/** A place to explore from afar. */
export interface RemotePlace extends LatLon {
  /** The street that was searched for, if any. */
  street?: string;
}
