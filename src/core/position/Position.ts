import {lastFixAtom} from '@/atoms/position';
import type {Fix} from '@/models/Fix';
import type {Stop} from '@/ports/Stop';
import {isSamePoint} from '@/utils/geo';
import {Alarm, SECOND_MS} from '@/utils/time';

import type {Base} from '../Base';
import {waitUntil} from '../waitUntil';
import {isCurrent} from './fixQuality';

const FIX_WAIT_MS = 8 * SECOND_MS;
const BRIEF_WAIT_MS = 400;
const LIVE_WITHIN_MS = 400;
const RESTART_AFTER_FAULT_MS = 5 * SECOND_MS;
const RESTART_AFTER_SILENCE_MS = 30 * SECOND_MS;

export interface Follower {
  /** Gets each new fix that is current. */
  onFix?: (fix: Fix) => void;
  onFault?: () => void;
  runsInBackground?: () => boolean;
}

/** The one GPS watch. It runs only while something follows it. */
export class Position {
  private readonly followers = new Set<Follower>();
  private readonly restart: Alarm;
  private stopWatch: Stop | null = null;
  private lastReport: {fix: Fix; receivedAt: number} | null = null;

  constructor(private readonly base: Base) {
    this.restart = new Alarm(base.clock);
    base.inFront.onChange(() => this.switchWatch());
  }

  get currentFix(): Fix | null {
    const fix = this.base.store.get(lastFixAtom);
    return fix && isCurrent(fix, this.base.clock.now()) ? fix : null;
  }

  follow(follower: Follower = {}): Stop {
    this.followers.add(follower);
    this.switchWatch();
    return () => {
      this.followers.delete(follower);
      this.switchWatch();
    };
  }

  async waitForFix(): Promise<Fix | null> {
    const leftOver = this.stopWatch ? null : this.currentFix;
    const limitMs = leftOver
      ? newerFixWaitMs(leftOver, this.base.clock.now())
      : FIX_WAIT_MS;
    const hasCome = (): boolean =>
      this.currentFix !== null && this.currentFix !== leftOver;
    const stop = this.follow();
    await waitUntil(this.base, lastFixAtom, hasCome, limitMs);
    stop();
    return this.currentFix;
  }

  /** Starts or stops the watch to suit its followers. */
  switchWatch(): void {
    const isInFront = this.base.inFront.get();
    const isNeeded = [...this.followers].some(
      follower => isInFront || follower.runsInBackground?.(),
    );
    if (!isNeeded) {
      this.endWatch();
    } else if (!this.stopWatch) {
      this.restartIn(RESTART_AFTER_SILENCE_MS);
      this.stopWatch = this.base.location.watch(
        fix => this.receive(fix),
        () => this.recover(),
      );
    }
  }

  private endWatch(): void {
    this.restart.clear();
    this.stopWatch?.();
    this.stopWatch = null;
  }

  private restartIn(delayMs: number): void {
    this.restart.set(delayMs, () => {
      this.endWatch();
      this.switchWatch();
    });
  }

  private receive(reported: Fix): void {
    const now = this.base.clock.now();
    const last = this.lastReport;
    const sinceLastMs = reported.takenAt - (last?.fix.takenAt ?? -Infinity);
    // A stuck receiver repeats its last fix, which must not count as a signal.
    if (
      last &&
      sinceLastMs <= 0 &&
      (isSamePoint(reported, last.fix) || !isCurrent(reported, now))
    ) {
      return;
    }
    // Fixes that arrive as far apart as they were taken are live, even if the phone's clock is wrong.
    const isLive =
      last &&
      Math.abs(sinceLastMs - (now - last.receivedAt)) < LIVE_WITHIN_MS &&
      sinceLastMs < FIX_WAIT_MS;
    const fix = {
      ...reported,
      takenAt: isLive ? now : Math.min(now, reported.takenAt),
    };
    this.lastReport = {fix: reported, receivedAt: now};
    this.restartIn(RESTART_AFTER_SILENCE_MS);
    this.base.store.set(lastFixAtom, fix);
    if (isCurrent(fix, now)) {
      [...this.followers].forEach(follower => follower.onFix?.(fix));
    }
  }

  private recover(): void {
    this.restartIn(RESTART_AFTER_FAULT_MS);
    [...this.followers].forEach(follower => follower.onFault?.());
  }
}

/** A fix left over from the last question will do, unless the user has moved on or it is about to expire. */
function newerFixWaitMs(leftOver: Fix, now: number): number {
  const movedSinceM =
    ((leftOver.speedMps ?? 0) * (now - leftOver.takenAt)) / SECOND_MS;
  const willDo =
    movedSinceM <= leftOver.accuracyM &&
    isCurrent(leftOver, now + BRIEF_WAIT_MS);
  return willDo ? BRIEF_WAIT_MS : FIX_WAIT_MS;
}
