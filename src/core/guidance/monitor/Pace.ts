import type {Fix} from '@/models/Fix';
import {bearingBetween, metresBetween} from '@/utils/geo';
import {SECOND_MS} from '@/utils/time';

import {courseOf, isMoving} from '../../position/fixQuality';

const RIDING_ABOVE_MPS = 5;
const WALKING_BELOW_MPS = 2.2;
// A bus in traffic creeps at walking pace too, but seldom this far.
const ALIGHTED_AFTER_M = 40;
// How far a fix must stray to count as a move, where the receiver gives no speed, or says we stand.
const UNMEASURED_MOVE_M = 6;
const DENIED_MOVE_M = 20;

export interface Stride {
  metres: number;
  courseDeg: number | null;
}

/** Tells standing from walking from riding. */
export class Pace {
  isRiding = false;
  private lastMove: Fix | null = null;
  private lastFix: Fix | null = null;
  private walkedSinceRideM = 0;

  /** The ground covered by this fix, or null while the user stands still. */
  strideTo(fix: Fix): Stride | null {
    const {lastMove, lastFix} = this;
    this.lastFix = fix;
    const stride =
      lastMove && lastFix
        ? strideBetween(lastMove, lastFix, fix)
        : {metres: 0, courseDeg: courseOf(fix)};
    if (stride) {
      const seconds = lastMove
        ? Math.max(1, (fix.takenAt - lastMove.takenAt) / SECOND_MS)
        : 1;
      const speedMps =
        fix.speedMps ??
        Math.max(0, stride.metres - fix.accuracyM / 2) / seconds;
      this.noteSpeed(speedMps, Math.min(stride.metres, speedMps * seconds));
      this.lastMove = fix;
    }
    return stride;
  }

  forgetPosition(): void {
    this.lastMove = null;
  }

  private noteSpeed(speedMps: number, metres: number): void {
    this.walkedSinceRideM =
      speedMps < WALKING_BELOW_MPS ? this.walkedSinceRideM + metres : 0;
    this.isRiding =
      speedMps > RIDING_ABOVE_MPS ||
      (this.isRiding && this.walkedSinceRideM < ALIGHTED_AFTER_M);
  }
}

function strideBetween(lastMove: Fix, lastFix: Fix, fix: Fix): Stride | null {
  const metres = metresBetween(lastMove, fix);
  const courseDeg = courseOf(fix);
  if (courseDeg !== null) {
    return {metres: metresBetween(lastFix, fix), courseDeg};
  }
  // A slow walker and a receiver with no speed still get somewhere in the end.
  const leastM =
    fix.speedMps === null || isMoving(fix)
      ? UNMEASURED_MOVE_M
      : DENIED_MOVE_M + fix.accuracyM;
  const wasMovingToo =
    lastFix.speedMps === null || isMoving(lastFix) || !isMoving(fix);
  return metres >= leastM && wasMovingToo
    ? {metres, courseDeg: bearingBetween(lastMove, fix)}
    : null;
}
