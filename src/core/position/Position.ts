import {lastFixAtom} from '@/atoms/position';
import type {Fix} from '@/models/Fix';
import type {Stop} from '@/ports/Stop';
import {isSamePoint} from '@/utils/geo';
import {Alarm, SECOND_MS} from '@/utils/time';

import type {Base} from '../Base';
import {waitUntil} from '../waitUntil';
import {isCurrent} from './fixQuality';

const FIX_WAIT_MS = 8 * SECOND_MS;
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
    const stop = this.follow();
    await waitUntil(
      this.base,
      lastFixAtom,
      () => this.currentFix !== null,
      FIX_WAIT_MS,
    );
    stop();
    return this.currentFix;
  }

  private switchWatch(): void {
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

  private receive(fix: Fix): void {
    const {store, clock} = this.base;
    const last = store.get(lastFixAtom);
    const isFresh = isCurrent(fix, clock.now());
    // A stuck receiver repeats its last fix, which must not count as a signal.
    const isNews =
      !last ||
      fix.takenAt > last.takenAt ||
      (isFresh && !isSamePoint(fix, last));
    if (!isNews) {
      return;
    }
    this.restartIn(RESTART_AFTER_SILENCE_MS);
    store.set(lastFixAtom, fix);
    if (isFresh) {
      [...this.followers].forEach(follower => follower.onFix?.(fix));
    }
  }

  private recover(): void {
    this.restartIn(RESTART_AFTER_FAULT_MS);
    [...this.followers].forEach(follower => follower.onFault?.());
  }
}
