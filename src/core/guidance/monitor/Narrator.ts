import {followedStreetAtom, lastStopPassedAtom} from '@/atoms/guidance';
import type {Fix} from '@/models/Fix';
import type {Box} from '@/models/Geo';
import {boxAround, unionOf} from '@/utils/box';
import {movedToward} from '@/utils/geo';

import type {Base} from '../../Base';
import {courseOf, isCurrent} from '../../position/fixQuality';
import type {AreaShelf} from '../../saved/areas/AreaShelf';
import type {PlaceFinder} from '../../streets/lookup/PlaceFinder';
import {StreetFeed} from '../../streets/supply/StreetFeed';
import type {StreetSupply} from '../../streets/supply/StreetSupply';
import {Commentary} from './Commentary';
import {MonitorVoice} from './MonitorVoice';
import {OffMap} from './OffMap';
import {Pace, type Stride} from './Pace';

// When less than the first is loaded, the second is fetched, so that requests are few.
const NEEDED = {aroundM: 200, aheadSeconds: 45};
const FETCHED = {aroundM: 350, aheadSeconds: 100};
const MAX_AHEAD_M = 2000;
// GPS wavers across the edge of the map. This far inside, the walker is really back on it.
const WELL_INSIDE_M = 30;

/** Keeps streets loaded ahead of the walker, and hands each fix to whoever can describe it. */
export class Narrator {
  private readonly feed: StreetFeed;
  private readonly voice: MonitorVoice;
  private readonly offMap: OffMap;
  private pace = new Pace();
  private commentary: Commentary;
  private lastFix: Fix | null = null;
  private lastOnMap: Fix | null = null;

  constructor(
    private readonly base: Base,
    private readonly streets: StreetSupply,
    private readonly areas: AreaShelf,
    places: PlaceFinder,
  ) {
    this.feed = new StreetFeed(base, streets);
    this.voice = new MonitorVoice(base);
    this.offMap = new OffMap(base, places, this.voice, () =>
      this.breakCommentary(),
    );
    this.commentary = new Commentary(base, this.voice);
    streets.onChange(() => this.catchUp());
  }

  onFix(fix: Fix): void {
    const {map} = this.streets;
    this.lastFix = fix;
    if (this.feed.isIdle && !this.feed.holds(boxAhead(fix, NEEDED))) {
      this.feed.load(boxAhead(fix, FETCHED));
    }
    const stride = this.pace.strideTo(fix);
    if (map.covers(fix)) {
      this.describe(fix, stride);
    } else {
      this.base.store.set(followedStreetAtom, undefined);
      const {lastOnMap} = this;
      const hasLeftArea = (): boolean =>
        lastOnMap !== null && this.areas.covers(lastOnMap);
      this.offMap.onFix(fix, this.feed.loading, hasLeftArea);
    }
  }

  forgetPosition(): void {
    this.lastFix = null;
    this.pace.forgetPosition();
    this.offMap.reset();
    this.voice.startAfresh();
    this.breakCommentary();
  }

  stop(): void {
    this.forgetPosition();
    this.pace = new Pace();
    this.lastOnMap = null;
    this.base.store.set(lastStopPassedAtom, null);
    this.feed.release();
  }

  /** Streets have just arrived. A walker who stands still should not have to wait for a move. */
  private catchUp(): void {
    const fix = this.lastFix;
    if (
      fix &&
      !this.commentary.hasBegun &&
      this.streets.map.covers(fix) &&
      isCurrent(fix, this.base.clock.now())
    ) {
      this.describe(fix, null);
    }
  }

  private describe(fix: Fix, moved: Stride | null): void {
    const {graph, map} = this.streets;
    this.lastOnMap = fix;
    if (map.coversAll(boxAround(fix, WELL_INSIDE_M))) {
      this.offMap.reset();
    } else {
      this.offMap.cancel();
    }
    const stride =
      moved ??
      (this.commentary.hasBegun ? null : {metres: 0, courseDeg: courseOf(fix)});
    if (this.pace.isRiding) {
      this.commentary.ride(map, fix, stride);
    } else if (stride) {
      this.commentary.walk(graph, fix, stride);
    }
  }

  private breakCommentary(): void {
    this.commentary = new Commentary(this.base, this.voice);
    this.base.store.set(followedStreetAtom, undefined);
  }
}

function boxAhead(fix: Fix, {aroundM, aheadSeconds}: typeof NEEDED): Box {
  const courseDeg = courseOf(fix);
  const aheadM = Math.min(MAX_AHEAD_M, (fix.speedMps ?? 0) * aheadSeconds);
  const ahead = courseDeg === null ? fix : movedToward(fix, courseDeg, aheadM);
  return unionOf(boxAround(fix, aroundM), boxAround(ahead, aroundM));
}
