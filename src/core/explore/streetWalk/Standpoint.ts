import {t} from '@/i18n';
import {compassWord} from '@/i18n/phrases';
import type {LatLon} from '@/models/Geo';
import {angleBetween} from '@/utils/geo';
import {minBy, sortBy} from '@/utils/list';

import {
  armsLeftToRight,
  describeJunction,
  turnDegrees,
  turnWord,
} from '../../streets/junctions/describeJunction';
import {centreOf} from '../../streets/junctions/Junction';
import {junctionNear} from '../../streets/junctions/junctionNear';
import type {Leg} from '../../streets/junctions/Leg';
import {
  type Link,
  type RoadGraph,
  canBeArm,
  linksAlong,
  startOf,
} from '../../streets/junctions/RoadGraph';
import {bearingOf, matchesNear, nearestOf} from '../../streets/map/matching';
import {labelOf} from '../../streets/map/wayKinds';

const START_REACH_M = 100;
const START_AT_JUNCTION_M = 15;
// Staying on the same street is the likelier wish, unless it turns this much more sharply.
const SAME_STREET_BONUS_DEG = 90;

export interface Way {
  /** "Birch Lane, left". */
  words: string;
  link: Link;
  from: LatLon;
}

/** A place where a rehearsed walk stands, and the ways on from it. */
export interface Standpoint {
  point: LatLon;
  name: string;
  ways: Way[];
  chosen: number;
}

/** With no direction of travel yet, the ways are named by the compass, clockwise from north. */
export function standpointNear(
  graph: RoadGraph,
  point: LatLon,
): Standpoint | null {
  const match = nearestOf(
    matchesNear(
      graph.map,
      point,
      START_REACH_M,
      segment => canBeArm(segment) && segment.level !== 'tunnel',
    ),
  );
  if (!match) {
    return null;
  }
  const junction = junctionNear(graph, match.foot, START_AT_JUNCTION_M);
  const exits = junction
    ? junction.arms.map(({links: [link], bearingDeg}) => ({
        link,
        bearingDeg,
        from: startOf(link),
      }))
    : linksAlong(match).map(link => ({
        link,
        bearingDeg: bearingOf(match) + (link.step === 1 ? 0 : 180),
        from: match.foot,
      }));
  const northmost =
    minBy(exits, exit => angleBetween(exit.bearingDeg, 0))?.bearingDeg ?? 0;
  return {
    point: junction ? centreOf(junction.points) : match.foot,
    name: junction
      ? describeJunction(graph.map, junction)
      : labelOf(match.segment),
    ways: sortBy(exits, exit => (exit.bearingDeg - northmost + 720) % 360).map(
      ({link, from, bearingDeg}) => wayOf(link, compassWord(bearingDeg), from),
    ),
    chosen: 0,
  };
}

/** The ways run from left to right, and the way back comes last. */
export function standpointAfter(
  graph: RoadGraph,
  {end, back, onward}: Leg,
): Standpoint {
  if (typeof end === 'string') {
    const ahead = onward ? [wayOf(onward, t('junction.ahead'))] : [];
    return {
      point: startOf(back),
      name: labelOf(back.segment),
      ways: [...ahead, wayOf(back, t('junction.back'))],
      chosen: 0,
    };
  }
  const {junction, cameBy} = end;
  const arms = armsLeftToRight(junction, cameBy);
  const straightest = minBy(
    arms,
    arm =>
      Math.abs(turnDegrees(cameBy, arm)) -
      (arm.label === cameBy.label ? SAME_STREET_BONUS_DEG : 0),
  );
  return {
    point: centreOf(junction.points),
    name: junction.name || describeJunction(graph.map, junction),
    ways: [
      ...arms.map(arm => wayOf(arm.links[0], turnWord(junction, cameBy, arm))),
      wayOf(back, t('junction.back')),
    ],
    chosen: straightest ? arms.indexOf(straightest) : 0,
  };
}

function wayOf(link: Link, direction: string, from = startOf(link)): Way {
  return {
    words: t('streetWalk.way', {street: labelOf(link.segment), direction}),
    link,
    from,
  };
}
