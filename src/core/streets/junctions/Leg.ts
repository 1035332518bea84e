import type {LatLon} from '@/models/Geo';
import {angleBetween, bearingBetween, metresBetween} from '@/utils/geo';
import {lengthOf} from '@/utils/line';
import {minBy} from '@/utils/list';

import {segmentsThrough} from '../map/matching';
import {labelOf} from '../map/wayKinds';
import {
  type Arm,
  type Junction,
  junctionAt,
  squareAsJunction,
} from './Junction';
import {
  type Link,
  type RoadGraph,
  type Stretch,
  isSameLink,
  startOf,
} from './RoadGraph';

const BEHIND_WITHIN_DEG = 60;

export interface Arrival {
  junction: Junction;
  cameBy: Arm;
  beganInside: boolean;
}

/** The way along a street to the next place where a walker has something to learn. */
export interface Leg extends Omit<Stretch, 'end'> {
  end: Arrival | 'deadEnd' | 'loop' | 'open';
}

export function legFrom(
  graph: RoadGraph,
  first: Link,
  from: LatLon,
  limitM: number,
): Leg {
  const points = [from];
  for (let link = first; ;) {
    const stretch = graph.follow(
      link,
      limitM - lengthOf(points),
      points[points.length - 1],
    );
    points.push(...stretch.points.slice(1));
    const end = endOf(graph, stretch);
    const leg = {
      points,
      lengthM: lengthOf(points),
      back: stretch.back,
      onward: stretch.onward,
    };
    if (typeof end === 'string') {
      return {...leg, end};
    }
    const {junction, cameBy} = end;
    if (junction.kind !== 'none') {
      // A street can change its name a few metres short of the junction itself.
      points.push(nearestTo(startOf(stretch.back), junction.points));
      return {...leg, lengthM: lengthOf(points), end};
    }
    const onward = junction.arms.find(arm => arm !== cameBy);
    if (!onward || leg.lengthM >= limitM) {
      return {
        ...leg,
        end: onward ? 'open' : 'deadEnd',
        onward: onward?.links[0],
      };
    }
    link = onward.links[0];
    points.push(startOf(link));
  }
}

function endOf(graph: RoadGraph, stretch: Stretch): Leg['end'] {
  const {end, back} = stretch;
  if (end === 'open' || end === 'loop') {
    return end;
  }
  const point = startOf(back);
  if (end === 'deadEnd') {
    const [square] = segmentsThrough(
      graph.map,
      point,
      ({shape}) => shape === 'area',
    );
    return square ? arrivalAt(squareAsJunction(graph, square), stretch) : end;
  }
  return arrivalAt(junctionAt(graph, point), stretch);
}

/** A leg that began inside the junction takes the arm that lies behind it, or makes one. */
function arrivalAt(junction: Junction, {back, points}: Stretch): Arrival {
  const cameBy = junction.arms.find(arm =>
    arm.links.some(link => isSameLink(link, back)),
  );
  if (cameBy) {
    return {junction, cameBy, beganInside: false};
  }
  const own = {
    label: labelOf(back.segment),
    bearingDeg: bearingBetween(startOf(back), points[0]),
    links: [back],
  };
  const behind = junction.arms.find(
    arm =>
      arm.label === own.label &&
      angleBetween(arm.bearingDeg, own.bearingDeg) < BEHIND_WITHIN_DEG,
  );
  const kind =
    behind || junction.kind === 'roundabout' || junction.kind === 'square'
      ? junction.kind
      : 'junction';
  return {
    junction: {...junction, kind},
    cameBy: behind ?? own,
    beganInside: true,
  };
}

function nearestTo(point: LatLon, points: LatLon[]): LatLon {
  return minBy(points, other => metresBetween(point, other)) ?? point;
}
