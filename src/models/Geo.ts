export interface LatLon {
  lat: number;
  lon: number;
}

export interface Box {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Metres east and north of an origin, or points right and down on a screen. */
export interface XY {
  x: number;
  y: number;
}
