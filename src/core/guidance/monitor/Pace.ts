import type {Fix} from '@/models/Fix';
import {bearingBetween, metresBetween} from '@/utils/geo';
import {SECOND_MS} from '@/utils/time';

import {courseOf} from '../../position/fixQuality';

const RIDING_ABOVE_MPS = 5;
const WALKING_BELOW_MPS = 2.2;
// One fast fix may be a glitch. After this many in a row, the user is aboard.
const ABOARD_AFTER_FIXES = 3;
// A bus in traffic creeps at walking pace too, but seldom this far.
const ALIGHTED_AFTER_M = 40;
// A receiver at rest reports small speeds, but on average less than this.
const SHUFFLING_FROM_MPS = 0.35;
const SPEED_SMOOTHING = 0.15;
// How far a fix with no course must stray to count as a move.
const LEAST_MOVE_M = {underWay: 6, atRest: 28};

export interface Stride {
  metres: number;
  courseDeg: number | null;
}

/** Tells standing from walking from riding. */
export class Pace {
  private lastMove: Fix | null = null;
  private lastFix: Fix | null = null;
  private usualSpeedMps = 0;
  private fastFixes = 0;
  private leftToAlightM = 0;

  get isRiding(): boolean {
    return this.fastFixes > 0 || this.leftToAlightM > 0;
  }

  /** The ground covered by this fix, or null while the user stands still. */
  strideTo(fix: Fix): Stride | null {
    const stride = this.measure(fix);
    if (stride) {
      const seconds = Math.max(
        1,
        (fix.takenAt - (this.lastMove ?? fix).takenAt) / SECOND_MS,
      );
      const speedMps =
        fix.speedMps ??
        Math.max(0, stride.metres - fix.accuracyM / 2) / seconds;
      this.noteSpeed(speedMps, Math.min(stride.metres, speedMps * seconds));
      this.lastMove = fix;
    }
    this.lastFix = fix;
    this.usualSpeedMps +=
      ((fix.speedMps ?? 0) - this.usualSpeedMps) * SPEED_SMOOTHING;
    return stride;
  }

  forgetPosition(): void {
    this.lastMove = null;
  }

  private measure(fix: Fix): Stride | null {
    const {lastMove, lastFix} = this;
    const courseDeg = courseOf(fix);
    if (!lastMove || !lastFix) {
      return {metres: 0, courseDeg};
    }
    if (courseDeg !== null) {
      return {metres: metresBetween(lastFix, fix), courseDeg};
    }
    const metres = metresBetween(lastMove, fix);
    const isUnderWay =
      fix.speedMps === null ||
      Math.min(fix.speedMps, this.usualSpeedMps) > SHUFFLING_FROM_MPS;
    const leastM = isUnderWay
      ? LEAST_MOVE_M.underWay
      : Math.max(LEAST_MOVE_M.atRest, 2 * fix.accuracyM);
    return metres >= leastM
      ? {metres, courseDeg: bearingBetween(lastMove, fix)}
      : null;
  }

  private noteSpeed(speedMps: number, metres: number): void {
    this.fastFixes = speedMps > RIDING_ABOVE_MPS ? this.fastFixes + 1 : 0;
    if (speedMps < WALKING_BELOW_MPS) {
      this.leftToAlightM -= metres;
    } else if (this.fastFixes >= ABOARD_AFTER_FIXES || this.leftToAlightM > 0) {
      this.leftToAlightM = ALIGHTED_AFTER_M;
    }
  }
}
