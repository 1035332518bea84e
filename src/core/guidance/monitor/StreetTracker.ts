import {t} from '@/i18n';
import type {Fix} from '@/models/Fix';
import {angleToLine} from '@/utils/geo';
import {clamp} from '@/utils/units';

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

// A railway can run beside a street for a while. So a vehicle that has left the
// streets must follow them three times as far, up to a limit, to be on them again.
const OFF_STREET_WEIGHT = 3;
const OFF_STREET_M = {min: 0, max: 400};
// GPS strays for a few seconds at a time, so new words must hold this far before they are said.
const MUST_HOLD_M = {
  walking: {on: 0, near: 20, away: 30},
  riding: {on: 20, near: 160, away: 300},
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
  private offStreetM = 0;

  update(
    map: StreetMap,
    fix: Fix,
    stride: Stride,
    isRiding: boolean,
  ): Standing {
    const match = this.follower.follow(map, fix, stride);
    const fits =
      match !== undefined &&
      this.fits(match, fix, isRiding ? stride.courseDeg : null);
    this.offStreetM = clamp(
      this.offStreetM + stride.metres * (fits ? -1 : OFF_STREET_WEIGHT),
      OFF_STREET_M,
    );
    const mayBeTrain = isRiding && !this.settled.isOn && this.offStreetM > 0;
    const on = fits && !mayBeTrain ? match : null;
    const words = on ? onWords(on) : offStreetWords(map, fix, match);

    const heldM =
      (words === this.pending.words ? this.pending.heldM : 0) + stride.metres;
    this.pending = {words, heldM};
    const mustHoldM = MUST_HOLD_M[isRiding ? 'riding' : 'walking'];
    const offStreet = match ? 'near' : 'away';
    if (!this.settled.words || heldM >= mustHoldM[on ? 'on' : offStreet]) {
      this.settled = {words, isOn: on !== null};
    }
    return {
      words: this.settled.words,
      on: words === this.settled.words ? on : null,
    };
  }

  private fits(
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
