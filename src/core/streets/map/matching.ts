import type {LatLon} from '@/models/Geo';
import type {StreetSegment} from '@/models/StreetData';
import {boxAround} from '@/utils/box';
import {bearingBetween, isSamePoint} from '@/utils/geo';
import {type LinePosition, isInsideRing, nearestOnLine} from '@/utils/line';
import {minBy} from '@/utils/list';

import type {StreetMap} from './StreetMap';
import {isStreet} from './wayKinds';

// A road through or beside a square keeps its own width and its pavement.
const ROAD_IN_SQUARE_M = 7;
// A path is narrow. Any farther from it, the point is not on it.
const ON_PATH_M = 5;

export interface StreetMatch extends Omit<LinePosition, 'isPastEnd'> {
  segment: StreetSegment;
  /** The point is within a square, and so at no distance from it. */
  isInside: boolean;
}

type Filter = (segment: StreetSegment) => boolean;

export function matchesNear(
  map: StreetMap,
  point: LatLon,
  reachM: number,
  isWanted?: Filter,
): StreetMatch[] {
  const segments = map.segmentsIn(boxAround(point, reachM));
  return (isWanted ? segments.filter(isWanted) : segments)
    .map(segment => matchOn(segment, point))
    .filter(match => match.distanceM <= reachM);
}

export function nearestOf(matches: StreetMatch[]): StreetMatch | undefined {
  return minBy(matches, match =>
    match.segment.shape === 'area'
      ? Math.hypot(ROAD_IN_SQUARE_M, match.distanceM)
      : match.distanceM,
  );
}

/** The way that a person at this point would say they are on. */
export function streetAt(
  map: StreetMap,
  point: LatLon,
  reachM: number,
): StreetMatch | undefined {
  const matches = aboveGround(matchesNear(map, point, reachM));
  const nearest = nearestOf(matches);
  if (!nearest || isStreet(nearest.segment)) {
    return nearest;
  }
  // A pavement belongs to the street beside it, but not to one beyond an unnamed road.
  const street = nearestOf(matches.filter(match => isStreet(match.segment)));
  return matches.some(match => match.segment.name) ? street : nearest;
}

/** The ways that have a point exactly here, which is how the map joins them. */
export function segmentsThrough(
  map: StreetMap,
  point: LatLon,
  isWanted: Filter,
): StreetSegment[] {
  const {lat, lon} = point;
  return map
    .segmentsIn({south: lat, north: lat, west: lon, east: lon})
    .filter(
      segment =>
        isWanted(segment) &&
        segment.points.some(other => isSamePoint(other, point)),
    );
}

function aboveGround(matches: StreetMatch[]): StreetMatch[] {
  const surface = matches.filter(match => match.segment.level !== 'tunnel');
  return surface.some(
    match => isStreet(match.segment) || match.distanceM <= ON_PATH_M,
  )
    ? surface
    : matches;
}

/** The bearing of the way at the match, in the order of its points. */
export function bearingOf({segment, edge}: StreetMatch): number {
  return bearingBetween(segment.points[edge], segment.points[edge + 1]);
}

function matchOn(segment: StreetSegment, point: LatLon): StreetMatch {
  const {foot, edge, distanceM} = nearestOnLine(segment.points, point);
  const isInside =
    segment.shape === 'area' &&
    isInsideRing(segment.points, point) &&
    !segment.holes?.some(hole => isInsideRing(hole, point));
  return {segment, foot, edge, isInside, distanceM: isInside ? 0 : distanceM};
}
