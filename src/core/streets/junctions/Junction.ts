import type {LatLon} from '@/models/Geo';
import type {StreetSegment} from '@/models/StreetData';
import {boxOf, widened} from '@/utils/box';
import {
  angleBetween,
  bearingBetween,
  isSamePoint,
  metresBetween,
  wrapDegrees,
} from '@/utils/geo';
import {pointAlong} from '@/utils/line';
import {sortBy} from '@/utils/list';

import type {StreetMap} from '../map/StreetMap';
import {labelOf} from '../map/wayKinds';
import {type Link, type RoadGraph, type Stretch, startOf} from './RoadGraph';

// Forks this close along a street are one junction.
const SAME_JUNCTION_M = 22;
// So are forks this close that meet the same street, which is then a dual carriageway.
const WIDEST_DUAL_CARRIAGEWAY_M = 35;
// Stops a row of close lanes from chaining into one junction.
const MAX_SPREAD_M = 45;
// An arm's direction is judged this far out, past the flare at the corner.
const ARM_SAMPLE_M = 25;
const CARRIAGEWAYS_WITHIN_DEG = 40;
const LIGHTS_WITHIN_M = 20;

export interface Arm {
  label: string;
  bearingDeg: number;
  /** One for each carriageway. */
  links: Link[];
}

export interface Junction {
  /** `none` is a fork that a walker would not notice, such as a road dividing round an island. */
  kind: 'junction' | 'roundabout' | 'square' | 'nameChange' | 'none';
  /** The name of a square. */
  name: string;
  /** Where its streets meet. */
  points: LatLon[];
  arms: Arm[];
}

interface Exit {
  link: Link;
  stretch: Stretch;
}

/** The junction that a fork or a change of name belongs to. */
export function junctionAt(graph: RoadGraph, seed: LatLon): Junction {
  const junction = graph.junctions.get(seed) ?? workOut(graph, seed);
  graph.junctions.set(seed, junction);
  return junction;
}

function workOut(graph: RoadGraph, seed: LatLon): Junction {
  const {points, exits, ring} = gather(graph, [seed]);
  const forks = points.filter(point => graph.linksAt(point).length > 2);
  const arms = armsOf(exits, ring);
  return {
    kind: ring.length > 0 ? 'roundabout' : kindOf(arms),
    name: '',
    points: forks.length > 0 ? forks : points,
    arms,
  };
}

/** A square, as a junction of the streets that touch its edge. */
export function squareAsJunction(
  graph: RoadGraph,
  square: StreetSegment,
): Junction {
  const entrances = square.points
    .slice(1)
    .filter(point => graph.linksAt(point).length > 0);
  const {points, exits} = gather(graph, entrances);
  return {
    kind: 'square',
    name: labelOf(square),
    points,
    arms: armsOf(exits, square.points),
  };
}

export function hasTrafficLights(map: StreetMap, {points}: Junction): boolean {
  return map
    .landmarksIn(widened(boxOf(points), LIGHTS_WITHIN_M))
    .filter(
      ({kind, features}) => kind === 'lights' || features.includes('lights'),
    )
    .some(lights =>
      points.some(point => metresBetween(point, lights) <= LIGHTS_WITHIN_M),
    );
}

export function centreOf(points: LatLon[]): LatLon {
  const {south, west, north, east} = boxOf(points);
  return {lat: (south + north) / 2, lon: (west + east) / 2};
}

export function isSameJunction(a: Junction, b: Junction): boolean {
  return a.points.some(point =>
    b.points.some(other => isSamePoint(point, other)),
  );
}

/** Spreads from the seeds over short stretches and roundabouts. What leads farther is an exit. */
function gather(
  graph: RoadGraph,
  seeds: LatLon[],
): {points: LatLon[]; exits: Exit[]; ring: LatLon[]} {
  const points = [...seeds];
  const exits: Exit[] = [];
  const ring: LatLon[] = [];
  for (const point of points) {
    for (const link of graph.linksAt(point)) {
      const isRing = link.segment.shape === 'roundabout';
      const stretch = graph.follow(
        link,
        isRing ? Infinity : WIDEST_DUAL_CARRIAGEWAY_M,
      );
      const end = stretch.points[stretch.points.length - 1];
      const isKnown = points.some(other => isSamePoint(other, end));
      const isWithin =
        isShortLink(graph, stretch) &&
        (isKnown ||
          [...seeds, ...ring].some(
            hub => metresBetween(hub, end) <= MAX_SPREAD_M,
          ));
      if (isRing) {
        ring.push(...stretch.points);
      }
      if (!isRing && !isWithin) {
        exits.push({link, stretch});
      } else if (!isKnown) {
        points.push(end);
      }
    }
  }
  return {points, exits, ring};
}

function isShortLink(
  graph: RoadGraph,
  {end, lengthM, points, back}: Stretch,
): boolean {
  if (
    (end !== 'fork' && end !== 'nameChange') ||
    lengthM > WIDEST_DUAL_CARRIAGEWAY_M
  ) {
    return false;
  }
  if (lengthM <= SAME_JUNCTION_M) {
    return true;
  }
  const [here, there] = [points[0], startOf(back)].map(point =>
    streetsPassing(graph, point),
  );
  return here.some(name => name !== back.segment.name && there.includes(name));
}

/** The named streets that both reach the point and leave it. */
function streetsPassing(graph: RoadGraph, point: LatLon): string[] {
  const names = graph.linksAt(point).map(link => link.segment.name);
  return names.filter((name, index) => name && names.indexOf(name) !== index);
}

/** Around a ring, directions are taken from its centre, since the arms curve as they leave it. */
function armsOf(exits: Exit[], ring: LatLon[]): Arm[] {
  const centre = ring.length > 0 ? centreOf(ring) : null;
  const arms: Arm[] = [];
  for (const {link, stretch} of sortBy(exits, exit =>
    exit.link.segment.name ? 0 : 1,
  )) {
    const label = labelOf(link.segment);
    const bearingDeg = bearingBetween(
      centre ?? stretch.points[0],
      pointAlong(stretch.points, ARM_SAMPLE_M),
    );
    const twin = arms.find(
      arm =>
        arm.label === label &&
        angleBetween(arm.bearingDeg, bearingDeg) <= CARRIAGEWAYS_WITHIN_DEG,
    );
    if (twin) {
      twin.links.push(link);
      twin.bearingDeg +=
        wrapDegrees(bearingDeg - twin.bearingDeg) / twin.links.length;
    } else {
      arms.push({label, bearingDeg, links: [link]});
    }
  }
  return arms;
}

function kindOf(arms: Arm[]): Junction['kind'] {
  if (arms.length > 2) {
    return 'junction';
  }
  return arms.length === 2 && arms[0].label !== arms[1].label
    ? 'nameChange'
    : 'none';
}
