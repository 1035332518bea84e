import type {LatLon} from '@/models/Geo';

import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  metresBetween,
  partWay,
} from './geo';

export interface LinePosition {
  /** The point of the line that is nearest. */
  foot: LatLon;
  /** The foot lies between the points `edge` and `edge + 1`. */
  edge: number;
  distanceM: number;
  /** The point lies beyond one end of the line, not beside it. */
  isPastEnd: boolean;
}

/** The finger's inner loop, so it works on bare numbers and calls nothing. */
export function nearestOnLine(
  line: LatLon[],
  {lat, lon}: LatLon,
): LinePosition {
  const eastScale = Math.cos(lat * RADIANS_PER_DEGREE);
  let bestSquare = Infinity;
  let bestEdge = 0;
  let bestShare = 0;
  let x = (line[0].lon - lon) * eastScale;
  let y = line[0].lat - lat;
  for (let i = 1; i < line.length; i++) {
    const dx = (line[i].lon - lon) * eastScale - x;
    const dy = line[i].lat - lat - y;
    const along = -(x * dx + y * dy) / (dx * dx + dy * dy || 1);
    const share = along < 0 ? 0 : along > 1 ? 1 : along;
    const footX = x + share * dx;
    const footY = y + share * dy;
    const square = footX * footX + footY * footY;
    if (square < bestSquare) {
      bestSquare = square;
      bestEdge = i - 1;
      bestShare = share;
    }
    x += dx;
    y += dy;
  }
  return {
    foot: partWay(line[bestEdge], line[bestEdge + 1], bestShare),
    edge: bestEdge,
    distanceM: Math.sqrt(bestSquare) * METRES_PER_DEGREE,
    isPastEnd:
      bestEdge + bestShare === 0 || bestEdge + bestShare === line.length - 1,
  };
}

export function lengthOf(line: LatLon[]): number {
  return line
    .slice(1)
    .reduce((total, point, i) => total + metresBetween(line[i], point), 0);
}

/** The point so many metres along the line, or its end. */
export function pointAlong(line: LatLon[], metres: number): LatLon {
  let leftM = metres;
  for (let i = 1; i < line.length; i++) {
    const edgeM = metresBetween(line[i - 1], line[i]);
    if (leftM < edgeM) {
      return partWay(line[i - 1], line[i], leftM / edgeM);
    }
    leftM -= edgeM;
  }
  return line[line.length - 1];
}

/** A ray from a point inside a closed ring crosses it an odd number of times. */
export function isInsideRing(ring: LatLon[], {lat, lon}: LatLon): boolean {
  let isInside = false;
  for (let i = 1; i < ring.length; i++) {
    const a = ring[i - 1];
    const b = ring[i];
    const spansLatitude = a.lat > lat !== b.lat > lat;
    if (
      spansLatitude &&
      lon < a.lon + ((lat - a.lat) / (b.lat - a.lat)) * (b.lon - a.lon)
    ) {
      isInside = !isInside;
    }
  }
  return isInside;
}
