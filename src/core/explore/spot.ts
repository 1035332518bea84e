import {clauses} from '@/i18n/phrases';
import type {LatLon} from '@/models/Geo';
import type {StreetSegment} from '@/models/StreetData';
import {metresBetween, partWay} from '@/utils/geo';

import {describeJunction} from '../streets/junctions/describeJunction';
import {junctionNear} from '../streets/junctions/junctionNear';
import type {RoadGraph} from '../streets/junctions/RoadGraph';
import {addressAt} from '../streets/map/houseNumbers';
import {streetAt} from '../streets/map/matching';
import {numberWords} from '../streets/map/numberWords';
import {labelOf} from '../streets/map/wayKinds';

const STREET_REACH_M = 15;
const JUNCTION_REACH_M = 8;
// Under twice the reach, so that no street fits between two steps.
const SWEEP_STEP_M = 25;

/** What a finger finds. */
export interface Spot {
  segment: StreetSegment;
  /** The street, or the streets of a junction. */
  label: string;
  number?: string;
  isJunction: boolean;
}

export function spotAt(graph: RoadGraph, point: LatLon): Spot | null {
  const match = streetAt(graph.map, point, STREET_REACH_M);
  if (!match) {
    return null;
  }
  const {segment} = match;
  const junction = junctionNear(graph, point, JUNCTION_REACH_M);
  // A junction in a tunnel, or under a bridge, is not on the street that the finger has.
  if (
    junction &&
    (junction.kind === 'roundabout' ||
      segment.shape === 'area' ||
      junction.arms.some(arm => arm.label === labelOf(segment)))
  ) {
    return {
      segment,
      label: describeJunction(graph.map, junction),
      isJunction: true,
    };
  }
  const address = segment.name ? addressAt(graph.map, match, point) : undefined;
  return {
    segment,
    label: labelOf(segment),
    number: address && numberWords(address),
    isJunction: false,
  };
}

/** At a wide span, a finger can jump clean over a street between two touch events. */
export function lastSpotBetween(
  graph: RoadGraph,
  from: LatLon,
  to: LatLon,
): Spot | null {
  const steps = Math.ceil(metresBetween(from, to) / SWEEP_STEP_M);
  for (let step = steps - 1; step > 0; step--) {
    const match = streetAt(
      graph.map,
      partWay(from, to, step / steps),
      STREET_REACH_M,
    );
    if (match) {
      return {
        segment: match.segment,
        label: labelOf(match.segment),
        isJunction: false,
      };
    }
  }
  return null;
}

/** What is new comes first, since the next move may cut off the rest. */
export function spotWords({label, number}: Spot, isNewStreet: boolean): string {
  return isNewStreet ? clauses(label, number) : clauses(number, label);
}
