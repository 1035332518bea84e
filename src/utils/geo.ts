import type {LatLon, XY} from '@/models/Geo';

const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** The haversine distance. */
export function metresBetween(a: LatLon, b: LatLon): number {
  const sinLat = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const sinLon = Math.sin(((b.lon - a.lon) * RADIANS_PER_DEGREE) / 2);
  const cosines =
    Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  const haversine = sinLat * sinLat + cosines * sinLon * sinLon;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function metresPerDegreeEast(lat: number): number {
  return METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Brings an angle or a longitude into -180 to 180. */
export function wrapDegrees(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

/** Metres east and north of the origin. Treats the earth as flat, so keep it within a town. */
export function offsetFrom(origin: LatLon, point: LatLon): XY {
  return {
    x: wrapDegrees(point.lon - origin.lon) * metresPerDegreeEast(origin.lat),
    y: (point.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

export function movedBy(origin: LatLon, {x, y}: XY): LatLon {
  return {
    lat: origin.lat + y / METRES_PER_DEGREE,
    lon: wrapDegrees(origin.lon + x / metresPerDegreeEast(origin.lat)),
  };
}

export function movedToward(
  origin: LatLon,
  bearingDeg: number,
  metres: number,
): LatLon {
  const angle = bearingDeg * RADIANS_PER_DEGREE;
  return movedBy(origin, {
    x: metres * Math.sin(angle),
    y: metres * Math.cos(angle),
  });
}

/** Degrees clockwise from north, from 0 to 360. */
export function bearingBetween(from: LatLon, to: LatLon): number {
  const {x, y} = offsetFrom(from, to);
  return (Math.atan2(x, y) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The angle between two bearings, from 0 to 180. */
export function angleBetween(aDeg: number, bDeg: number): number {
  return Math.abs(wrapDegrees(aDeg - bDeg));
}

/** The angle between a bearing and a line that runs both ways, from 0 to 90. */
export function angleToLine(bearingDeg: number, lineDeg: number): number {
  const angle = angleBetween(bearingDeg, lineDeg);
  return Math.min(angle, 180 - angle);
}

export function partWay(from: LatLon, to: LatLon, share: number): LatLon {
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lon: from.lon + (to.lon - from.lon) * share,
  };
}

export function isSamePoint(a: LatLon, b: LatLon): boolean {
  return a.lat === b.lat && a.lon === b.lon;
}
