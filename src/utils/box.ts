import type {Box, LatLon} from '@/models/Geo';

import {METRES_PER_DEGREE, metresPerDegreeEast} from './geo';

export function boxOf(points: LatLon[]): Box {
  let {lat: south, lon: west} = points[0];
  let north = south;
  let east = west;
  for (let i = 1; i < points.length; i++) {
    const {lat, lon} = points[i];
    south = lat < south ? lat : south;
    north = lat > north ? lat : north;
    west = lon < west ? lon : west;
    east = lon > east ? lon : east;
  }
  return {south, west, north, east};
}

/** Stops at the poles and the 180th meridian, past which Overpass refuses a box. */
export function widened(box: Box, marginM: number): Box {
  const lat = marginM / METRES_PER_DEGREE;
  const lon = marginM / metresPerDegreeEast(box.south);
  return {
    south: Math.max(-90, box.south - lat),
    west: Math.max(-180, box.west - lon),
    north: Math.min(90, box.north + lat),
    east: Math.min(180, box.east + lon),
  };
}

export function boxAround({lat, lon}: LatLon, radiusM: number): Box {
  return widened({south: lat, west: lon, north: lat, east: lon}, radiusM);
}

export function unionOf(a: Box, b: Box): Box {
  return {
    south: Math.min(a.south, b.south),
    west: Math.min(a.west, b.west),
    north: Math.max(a.north, b.north),
    east: Math.max(a.east, b.east),
  };
}

export function containsPoint(box: Box, point: LatLon): boolean {
  return (
    point.lat >= box.south &&
    point.lat <= box.north &&
    point.lon >= box.west &&
    point.lon <= box.east
  );
}

export function containsBox(outer: Box, inner: Box): boolean {
  return (
    inner.south >= outer.south &&
    inner.north <= outer.north &&
    inner.west >= outer.west &&
    inner.east <= outer.east
  );
}

/** Boxes that only share an edge do not overlap. */
export function overlaps(a: Box, b: Box): boolean {
  return (
    a.south < b.north && a.north > b.south && a.west < b.east && a.east > b.west
  );
}
