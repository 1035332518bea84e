import type {LatLon} from '@/models/Geo';
import {boxAround, containsPoint} from '@/utils/box';
import {isSamePoint, metresBetween} from '@/utils/geo';
import {minBy} from '@/utils/list';

import {classOf} from '../map/wayKinds';
import {type Junction, junctionAt} from './Junction';
import {type RoadGraph, canBeArm} from './RoadGraph';

/** The junction with a point in reach where two different streets meet. */
export function junctionNear(
  graph: RoadGraph,
  point: LatLon,
  reachM: number,
): Junction | undefined {
  const box = boxAround(point, reachM);
  const inBox = graph.map
    .segmentsIn(box)
    .filter(canBeArm)
    .flatMap(segment =>
      segment.points.filter(other => containsPoint(box, other)),
    );
  // Only a point that two ways share can be a corner, and that test is the cheap one.
  const corners = inBox
    .filter(
      (other, index) =>
        inBox.findIndex(twin => isSamePoint(twin, other)) < index,
    )
    .filter(
      shared =>
        metresBetween(point, shared) <= reachM && isCorner(graph, shared),
    );
  const nearest = minBy(corners, corner => metresBetween(point, corner));
  const junction = nearest && junctionAt(graph, nearest);
  return junction?.kind === 'junction' || junction?.kind === 'roundabout'
    ? junction
    : undefined;
}

/** Where only its own slip road leaves a street, the house number is worth more. */
function isCorner(graph: RoadGraph, point: LatLon): boolean {
  const [first, ...others] = graph
    .linksAt(point)
    .map(link => link.segment)
    .filter(segment => segment.name || classOf(segment) !== 'slipRoad');
  return (
    others.length > 1 &&
    others.some(({name, shape}) => name !== first.name || shape !== first.shape)
  );
}
