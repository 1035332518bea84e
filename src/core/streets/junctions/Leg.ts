import type {LatLon} from '@/models/Geo';
import {metresBetween} from '@/utils/geo';
import {lengthOf} from '@/utils/line';
import {minBy} from '@/utils/list';

import {segmentsThrough} from '../map/matching';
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

export interface Arrival {
  junction: Junction;
  cameBy: Arm;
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

function endOf(graph: RoadGraph, {end, back}: Stretch): Leg['end'] {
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
    return square ? arrivalAt(squareAsJunction(graph, square), back) : end;
  }
  return arrivalAt(junctionAt(graph, point), back);
}

/** A leg that began inside the junction came by none of its arms, and arrives nowhere new. */
function arrivalAt(junction: Junction, back: Link): Leg['end'] {
  const cameBy = junction.arms.find(arm =>
    arm.links.some(link => isSameLink(link, back)),
  );
  return cameBy ? {junction, cameBy} : 'open';
}

function nearestTo(point: LatLon, points: LatLon[]): LatLon {
  return minBy(points, other => metresBetween(point, other)) ?? point;
}
