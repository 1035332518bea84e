import {magvar} from 'magvar';

import {compassAtom, lastFixAtom} from '@/atoms/position';
import type {Fix, Heading} from '@/models/Fix';
import type {LatLon} from '@/models/Geo';
import type {Stop} from '@/ports/Stop';
import {metresBetween} from '@/utils/geo';

import type {Base} from '../Base';
import {waitUntil} from '../waitUntil';
import {courseOf} from './fixQuality';

const COMPASS_WAIT_MS = 500;
// The magnetic model is slow to run, and barely changes within this distance.
const DECLINATION_HOLDS_M = 20_000;

/** Which way the user faces. The compass runs only while followed, with the app in front. */
export class Bearings {
  private readonly followers = new Set<symbol>();
  private stopCompass: Stop | null = null;
  private magneticDeg: number | null = null;
  private declination: (LatLon & {degrees: number}) | null = null;

  constructor(private readonly base: Base) {
    base.inFront.onChange(() => this.switchCompass());
    base.store.sub(lastFixAtom, () => this.publish());
  }

  followCompass(): Stop {
    const follower = Symbol();
    this.followers.add(follower);
    this.switchCompass();
    return () => {
      this.followers.delete(follower);
      this.switchCompass();
    };
  }

  async headingAt(fix: Fix): Promise<Heading | null> {
    const course = courseOf(fix);
    if (course !== null) {
      return {degrees: course, source: 'course'};
    }
    const degrees = await this.readCompass();
    return degrees === null ? null : {degrees, source: 'compass'};
  }

  async readCompass(): Promise<number | null> {
    const {store} = this.base;
    const stop = this.followCompass();
    if (this.stopCompass) {
      await waitUntil(
        this.base,
        compassAtom,
        () => store.get(compassAtom) !== null,
        COMPASS_WAIT_MS,
      );
    }
    const degrees = store.get(compassAtom);
    stop();
    return degrees;
  }

  private switchCompass(): void {
    if (this.followers.size > 0 && this.base.inFront.get()) {
      this.stopCompass ??= this.base.compass.watch(magneticDeg => {
        this.magneticDeg = magneticDeg;
        this.publish();
      });
    } else {
      this.stopCompass?.();
      this.stopCompass = null;
      this.magneticDeg = null;
      this.base.store.set(compassAtom, null);
    }
  }

  private publish(): void {
    const {store} = this.base;
    const fix = store.get(lastFixAtom);
    if (fix && this.magneticDeg !== null) {
      store.set(
        compassAtom,
        Math.round(this.magneticDeg + this.declinationAt(fix) + 360) % 360,
      );
    }
  }

  private declinationAt({lat, lon}: LatLon): number {
    if (
      !this.declination ||
      metresBetween(this.declination, {lat, lon}) > DECLINATION_HOLDS_M
    ) {
      this.declination = {lat, lon, degrees: magvar(lat, lon)};
    }
    return this.declination.degrees;
  }
}
