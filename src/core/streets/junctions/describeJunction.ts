import {t} from '@/i18n';
import {listWords, sentences} from '@/i18n/phrases';
import {wrapDegrees} from '@/utils/geo';
import {groupBy, sortBy, unique} from '@/utils/list';

import type {StreetMap} from '../map/StreetMap';
import {type Arm, type Junction, hasTrafficLights} from './Junction';

const AHEAD_WITHIN_DEG = 30;
const SHARP_BEYOND_DEG = 135;

export interface Approach {
  cameBy: Arm;
  /** "25 metres", for a junction that is still ahead. */
  distance?: string;
}

/**
 * The one description of a junction. A finger comes from no direction, so
 * without an approach it only names the streets.
 */
export function describeJunction(
  map: StreetMap,
  junction: Junction,
  approach?: Approach,
): string {
  if (!approach) {
    const named = labelsOf(
      junction.arms.filter(arm => arm.links[0].segment.name),
    );
    const streets = listWords(
      named.length > 1 ? named : labelsOf(junction.arms),
    );
    return junction.kind === 'roundabout'
      ? t('junction.withArms', {
          junction: t('junction.roundabout'),
          arms: streets,
        })
      : streets;
  }
  const {cameBy} = approach;
  const onward = armsLeftToRight(junction, cameBy);
  if (junction.kind === 'nameChange') {
    const turn = turnWord(junction, cameBy, onward[0]);
    const names = {from: cameBy.label, to: onward[0].label, turn};
    return sentences(
      t(
        turn === t('junction.ahead')
          ? 'junction.becomes'
          : 'junction.becomesAndTurns',
        names,
      ),
    );
  }
  const arms = [...groupBy(onward, arm => arm.label)]
    .map(([street, ofStreet]) =>
      t('junction.goes', {
        street,
        turns: listWords(
          unique(ofStreet.map(arm => turnWord(junction, cameBy, arm))),
        ),
      }),
    )
    .join(', ');
  const heading = headingWords(junction, onward.length, approach.distance);
  return sentences(
    arms ? t('junction.withArms', {junction: heading, arms}) : heading,
    junction.kind !== 'square' &&
      hasTrafficLights(map, junction) &&
      t('junction.lights'),
  );
}

/** Leaves out the arm behind. */
export function armsLeftToRight({arms}: Junction, cameBy: Arm): Arm[] {
  return sortBy(
    arms.filter(arm => arm !== cameBy),
    arm => turnDegrees(cameBy, arm),
  );
}

/** Negative to the left. */
export function turnDegrees(cameBy: Arm, arm: Arm): number {
  return wrapDegrees(arm.bearingDeg - cameBy.bearingDeg - 180);
}

export function turnWord(junction: Junction, cameBy: Arm, arm: Arm): string {
  const ahead = armsLeftToRight(junction, cameBy).filter(
    other => Math.abs(turnDegrees(cameBy, other)) <= AHEAD_WITHIN_DEG,
  );
  if (ahead.length === 2 && ahead.includes(arm)) {
    return t(arm === ahead[0] ? 'junction.aheadLeft' : 'junction.aheadRight');
  }
  if (ahead.includes(arm)) {
    return t('junction.ahead');
  }
  const degrees = turnDegrees(cameBy, arm);
  if (Math.abs(degrees) > SHARP_BEYOND_DEG) {
    return t(degrees < 0 ? 'junction.sharpLeft' : 'junction.sharpRight');
  }
  return t(degrees < 0 ? 'junction.left' : 'junction.right');
}

function labelsOf(arms: Arm[]): string[] {
  return unique(arms.map(arm => arm.label)).sort();
}

function headingWords(
  {kind, name}: Junction,
  exits: number,
  distance?: string,
): string {
  const noun =
    name ||
    t(kind === 'roundabout' ? 'junction.roundabout' : 'junction.junction');
  const heading = distance
    ? t('junction.inDistance', {junction: noun, distance})
    : noun;
  return kind === 'roundabout' && exits > 0
    ? t('junction.exits', {roundabout: heading, count: exits})
    : heading;
}
