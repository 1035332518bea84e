import type {LatLon} from '@/models/Geo';
import type {StreetSegment} from '@/models/StreetData';
import {isSamePoint, metresBetween} from '@/utils/geo';
import {withoutTwins} from '@/utils/list';

import {type StreetMatch, segmentsThrough} from '../map/matching';
import type {StreetMap} from '../map/StreetMap';
import {isRoad} from '../map/wayKinds';
import type {Junction} from './Junction';

// Mappers sometimes give these the name of their street.
const NEVER_ARMS = ['sidewalk', 'crossing', 'driveway'];

/** A way out of a point: along a segment from `points[index]`, up or down its points. */
export interface Link {
  segment: StreetSegment;
  index: number;
  step: 1 | -1;
}

export interface Stretch {
  points: LatLon[];
  lengthM: number;
  /** From the last point, the way that we came. */
  back: Link;
  /** From the last point, the way on, where there is just one. */
  onward?: Link;
  /** `open` means that the street goes on, past the limit or past the loaded map. */
  end: 'fork' | 'nameChange' | 'deadEnd' | 'loop' | 'open';
}

/** Any road, and any named path in the open air. */
export function canBeArm(segment: StreetSegment): boolean {
  const {name, shape, level, kind} = segment;
  return (
    isRoad(segment) ||
    (name !== '' &&
      shape !== 'area' &&
      level !== 'tunnel' &&
      !NEVER_ARMS.includes(kind))
  );
}

export function startOf({segment, index}: Link): LatLon {
  return segment.points[index];
}

export function isSameLink(a: Link, b: Link): boolean {
  return (
    isSamePoint(startOf(a), startOf(b)) && isSamePoint(nextOf(a), nextOf(b))
  );
}

/** The two ways along a street from a point between its points: up them, then down. */
export function linksAlong({segment, edge}: StreetMatch): [Link, Link] {
  return [
    {segment, index: edge, step: 1},
    {segment, index: edge + 1, step: -1},
  ];
}

/** How streets connect, worked out only at the points that are asked about. */
export class RoadGraph {
  readonly junctions = new WeakMap<LatLon, Junction>();
  private readonly known = new WeakMap<LatLon, Link[]>();

  constructor(readonly map: StreetMap) {}

  linksAt(point: LatLon): Link[] {
    let links = this.known.get(point);
    if (!links) {
      const all = segmentsThrough(this.map, point, canBeArm).flatMap(segment =>
        linksOn(segment, point),
      );
      links = withoutTwins(all, isSameLink);
      this.known.set(point, links);
    }
    return links;
  }

  /** Follows a street until something changes, or to its first point past the limit. */
  follow(first: Link, limitM: number, from: LatLon = startOf(first)): Stretch {
    const points = [from];
    let lengthM = 0;
    for (let link = first; ;) {
      const point = nextOf(link);
      lengthM += metresBetween(points[points.length - 1], point);
      points.push(point);
      const back = reversed(link);
      const onward = this.linksAt(point).filter(
        other => !isSameLink(other, back),
      );
      const end =
        this.endAt(back, onward, first) ?? (lengthM >= limitM ? 'open' : null);
      if (end) {
        return {
          points,
          lengthM,
          back,
          end,
          onward: onward.length === 1 ? onward[0] : undefined,
        };
      }
      link = onward[0];
    }
  }

  private endAt(
    back: Link,
    onward: Link[],
    first: Link,
  ): Stretch['end'] | null {
    if (!this.map.covers(startOf(back))) {
      return 'open';
    }
    if (onward.length !== 1) {
      return onward.length === 0 ? 'deadEnd' : 'fork';
    }
    if (onward[0].segment.name !== back.segment.name) {
      return 'nameChange';
    }
    return isSameLink(onward[0], first) ? 'loop' : null;
  }
}

function nextOf({segment, index, step}: Link): LatLon {
  return segment.points[index + step];
}

function reversed({segment, index, step}: Link): Link {
  return {segment, index: index + step, step: step === 1 ? -1 : 1};
}

function linksOn(segment: StreetSegment, point: LatLon): Link[] {
  const links: Link[] = [];
  segment.points.forEach((other, index) => {
    if (isSamePoint(other, point)) {
      links.push({segment, index, step: 1}, {segment, index, step: -1});
    }
  });
  return links.filter(
    link => nextOf(link) !== undefined && !isSamePoint(nextOf(link), point),
  );
}
