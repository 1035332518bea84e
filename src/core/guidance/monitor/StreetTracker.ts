import {t} from '@/i18n';
import type {Fix} from '@/models/Fix';
import {angleToLine} from '@/utils/geo';

import {
  type StreetMatch,
  bearingOf,
  streetAt,
} from '../../streets/map/matching';
import type {StreetMap} from '../../streets/map/StreetMap';
import {labelOf} from '../../streets/map/wayKinds';
import type {Stride} from './Pace';
import {StreetFollower} from './StreetFollower';

const ON_STREET_M = 15;
// Someone who waits at the edge of that would otherwise hear "On" and "Near" in turn.
const LEAVING_MARGIN_M = 12;
// A train crosses streets without being on them.
const RIDING_ALONG_DEG = 25;

/**
 * How far new words must hold before they are said. GPS strays for a few seconds
 * at a time, and a railway can run beside a street for a long way.
 */
const MUST_HOLD_M = {
  walking: {turned: 0, joined: 0, near: 20, away: 30},
  riding: {turned: 20, joined: 400, near: 100, away: 300},
};

export interface Standing {
  /** "On Alder Road", "Near Alder Road" or "Footpath". */
  words: string;
  /** The street, while the words say that the user is on it and this fix agrees. */
  on: StreetMatch | null;
}

/** Puts the followed street into words that do not flicker. */
export class StreetTracker {
  private readonly follower = new StreetFollower();
  private settled = {words: '', isOn: false};
  private pending = {words: '', heldM: 0};

  update(
    map: StreetMap,
    fix: Fix,
    stride: Stride,
    isRiding: boolean,
  ): Standing {
    const match = this.follower.follow(map, fix, stride);
    const on =
      match && this.isOn(match, fix, isRiding ? stride.courseDeg : null)
        ? match
        : null;
    const words = on ? onWords(on) : offStreetWords(map, fix, match);

    const heldM =
      (words === this.pending.words ? this.pending.heldM : 0) + stride.metres;
    this.pending = {words, heldM};
    const {turned, joined, near, away} =
      MUST_HOLD_M[isRiding ? 'riding' : 'walking'];
    const toBeOnM = this.settled.isOn ? turned : joined;
    const toBeOffM = match ? near : away;
    if (!this.settled.words || heldM >= (on ? toBeOnM : toBeOffM)) {
      this.settled = {words, isOn: on !== null};
    }
    return {
      words: this.settled.words,
      on: words === this.settled.words ? on : null,
    };
  }

  private isOn(
    match: StreetMatch,
    fix: Fix,
    vehicleCourseDeg: number | null,
  ): boolean {
    const isAlong =
      vehicleCourseDeg === null ||
      angleToLine(vehicleCourseDeg, bearingOf(match)) <= RIDING_ALONG_DEG;
    const overM = match.distanceM - ON_STREET_M - fix.accuracyM;
    const isClose =
      overM <= 0 ||
      (overM <= LEAVING_MARGIN_M && this.settled.words === onWords(match));
    return this.follower.isSure && isAlong && isClose;
  }
}

function onWords({segment}: StreetMatch): string {
  return t('monitor.on', {street: labelOf(segment)});
}

function offStreetWords(
  map: StreetMap,
  fix: Fix,
  near: StreetMatch | undefined,
): string {
  if (near) {
    return t('place.near', {address: labelOf(near.segment)});
  }
  const path = streetAt(map, fix, ON_STREET_M + fix.accuracyM);
  return path ? labelOf(path.segment) : t('monitor.noStreet');
}
