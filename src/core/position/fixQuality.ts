import type {Fix} from '@/models/Fix';
import {SECOND_MS} from '@/utils/time';

const CURRENT_FOR_MS = 10 * SECOND_MS;
const WORST_GOOD_ACCURACY_M = 50;
// Below this speed, a receiver's course is noise.
const MOVING_FROM_MPS = 0.5;

export function isCurrent(fix: Fix, now: number): boolean {
  return now - fix.takenAt <= CURRENT_FOR_MS;
}

export function isAccurate({accuracyM}: Pick<Fix, 'accuracyM'>): boolean {
  return accuracyM <= WORST_GOOD_ACCURACY_M;
}

function isMoving(fix: Fix): boolean {
  return (fix.speedMps ?? 0) > MOVING_FROM_MPS;
}

export function courseOf(fix: Fix): number | null {
  return isMoving(fix) && fix.courseDeg !== null && fix.courseDeg >= 0
    ? fix.courseDeg
    : null;
}
