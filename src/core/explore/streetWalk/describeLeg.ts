import {match} from 'ts-pattern';

import {t} from '@/i18n';
import {capitalised, distanceWords, listWords, sentences} from '@/i18n/phrases';
import type {LatLon} from '@/models/Geo';
import type {Units} from '@/models/Settings';
import type {Landmark} from '@/models/StreetData';
import {boxOf, widened} from '@/utils/box';
import {
  bearingBetween,
  isSamePoint,
  metresBetween,
  wrapDegrees,
} from '@/utils/geo';
import {type LinePosition, nearestOnLine} from '@/utils/line';
import {unique} from '@/utils/list';

import {describeJunction} from '../../streets/junctions/describeJunction';
import type {Leg} from '../../streets/junctions/Leg';
import {startOf} from '../../streets/junctions/RoadGraph';
import {addressesBeside} from '../../streets/map/houseNumbers';
import {onceEachLandmark, stopWords} from '../../streets/map/landmarks';
import {segmentsThrough} from '../../streets/map/matching';
import {rangeWords} from '../../streets/map/numberWords';
import type {StreetMap} from '../../streets/map/StreetMap';
import {labelOf} from '../../streets/map/wayKinds';

export const ROADSIDE_M = 25;
// What is mapped this near the centre line could be on either side.
const MIDDLE_M = 2;
const MAX_SHOPS_A_SIDE = 4;
const SIDES = ['left', 'right', 'middle'] as const;

type Side = (typeof SIDES)[number];

/** The distance, the numbers passed, what is on each side, and where the leg ends. */
export function describeLeg(map: StreetMap, leg: Leg, units: Units): string {
  const {segment} = leg.back;
  const passed = roadside(map, leg.points);
  return sentences(
    t('streetWalk.along', {
      distance: distanceWords(leg.lengthM, units),
      street: labelOf(segment),
    }),
    capitalised(rangeWords(addressesBeside(map, segment.name, leg.points))),
    ...SIDES.filter(side => passed[side].length > 0).map(side =>
      t(`streetWalk.${side}`, {places: sideWords(passed[side])}),
    ),
    endWords(map, leg),
  );
}

function endWords(map: StreetMap, {end, back, points}: Leg): string {
  return match(end)
    .with('open', () =>
      t('streetWalk.continues', {street: labelOf(back.segment)}),
    )
    .with('loop', () => t('streetWalk.loop'))
    .with('deadEnd', () => {
      const [path] = segmentsThrough(
        map,
        startOf(back),
        ({id, kind}) => id !== back.segment.id && kind !== 'driveway',
      );
      return sentences(
        t('streetWalk.deadEnd'),
        path && t('streetWalk.continues', {street: labelOf(path)}),
      );
    })
    .otherwise(({junction, cameBy, beganInside}) => {
      const hasLooped =
        !beganInside &&
        junction.points.some(point => isSamePoint(point, points[0]));
      return sentences(
        describeJunction(map, junction, {cameBy}),
        hasLooped && t('streetWalk.loop'),
      );
    });
}

/** Stops and shops, in the order in which they are passed. */
function roadside(map: StreetMap, path: LatLon[]): Record<Side, Landmark[]> {
  const passed = map
    .landmarksIn(widened(boxOf(path), ROADSIDE_M))
    .filter(({kind}) => kind === 'stop' || kind === 'shop')
    .map(landmark => ({landmark, ...nearestOnLine(path, landmark)}))
    .filter(({distanceM, isPastEnd}) => distanceM <= ROADSIDE_M && !isPastEnd)
    .sort(
      (a, b) =>
        a.edge - b.edge ||
        metresBetween(path[a.edge], a.foot) -
          metresBetween(path[b.edge], b.foot),
    );
  const [left, right, middle] = SIDES.map(side =>
    onceEachLandmark(
      passed
        .filter(other => sideOf(path, other.landmark, other) === side)
        .map(other => other.landmark),
    ),
  );
  const sideNames = [...left, ...right].map(({name}) => name);
  return {
    left,
    right,
    middle: middle.filter(({name}) => !sideNames.includes(name)),
  };
}

function sideOf(
  path: LatLon[],
  point: LatLon,
  {foot, edge, distanceM}: LinePosition,
): Side {
  if (distanceM < MIDDLE_M) {
    return 'middle';
  }
  return wrapDegrees(
    bearingBetween(foot, point) - bearingBetween(path[edge], path[edge + 1]),
  ) < 0
    ? 'left'
    : 'right';
}

/** Every stop is named. A long row of shops is cut short. */
function sideWords(landmarks: Landmark[]): string {
  const unlistedShops = landmarks
    .filter(({kind}) => kind === 'shop')
    .slice(MAX_SHOPS_A_SIDE);
  const names = landmarks
    .filter(landmark => !unlistedShops.includes(landmark))
    .map(landmark =>
      landmark.kind === 'stop' ? stopWords(landmark) : landmark.name,
    );
  const rest =
    unlistedShops.length > 0
      ? [t('common.more', {count: unlistedShops.length})]
      : [];
  return listWords([...unique(names), ...rest]);
}
