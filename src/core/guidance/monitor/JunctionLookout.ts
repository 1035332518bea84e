import {distanceWords} from '@/i18n/phrases';
import type {Units} from '@/models/Settings';
import {angleBetween, angleToLine, metresBetween} from '@/utils/geo';

import {describeJunction} from '../../streets/junctions/describeJunction';
import {isSameJunction} from '../../streets/junctions/Junction';
import {type Arrival, legFrom} from '../../streets/junctions/Leg';
import {
  type RoadGraph,
  canBeArm,
  linksAlong,
} from '../../streets/junctions/RoadGraph';
import {type StreetMatch, bearingOf} from '../../streets/map/matching';

// The farthest that still rounds to 25 metres.
const ANNOUNCE_AT_M = 27;
// Any nearer, GPS cannot tell whether the junction is ahead or behind.
const TOO_LATE_M = 8;
const FORGET_BEYOND_M = 60;
const ALONG_STREET_DEG = 40;

/** Someone who overshoots and turns back meets the junction with left and right swapped. */
function isSameApproach(a: Arrival, b: Arrival): boolean {
  return (
    isSameJunction(a.junction, b.junction) &&
    angleBetween(a.cameBy.bearingDeg, b.cameBy.bearingDeg) <= ALONG_STREET_DEG
  );
}

/** Describes each junction once, as a walker comes up to it. */
export class JunctionLookout {
  private told: Arrival[] = [];
  private lastCourseDeg: number | null = null;

  look(
    graph: RoadGraph,
    match: StreetMatch,
    courseDeg: number | null,
    units: Units,
  ): string | null {
    this.told = this.told.filter(({junction}) =>
      junction.points.some(
        point => metresBetween(point, match.foot) < FORGET_BEYOND_M,
      ),
    );
    // One wild course would describe the junction behind, with left and right swapped.
    const isSteady =
      courseDeg !== null &&
      angleBetween(courseDeg, this.lastCourseDeg ?? courseDeg) <=
        ALONG_STREET_DEG;
    this.lastCourseDeg = courseDeg ?? this.lastCourseDeg;
    const streetDeg = bearingOf(match);
    if (
      !isSteady ||
      !canBeArm(match.segment) ||
      angleToLine(courseDeg, streetDeg) > ALONG_STREET_DEG
    ) {
      return null;
    }

    const [up, down] = linksAlong(match);
    const {end, lengthM} = legFrom(
      graph,
      angleBetween(courseDeg, streetDeg) < 90 ? up : down,
      match.foot,
      ANNOUNCE_AT_M,
    );
    if (
      typeof end === 'string' ||
      end.beganInside ||
      end.junction.kind === 'nameChange' ||
      lengthM > ANNOUNCE_AT_M ||
      lengthM < TOO_LATE_M
    ) {
      return null;
    }

    const {junction, cameBy} = end;
    if (this.told.some(other => isSameApproach(other, end))) {
      return null;
    }
    this.told.push(end);
    return describeJunction(graph.map, junction, {
      cameBy,
      distance: distanceWords(lengthM, units),
    });
  }
}
