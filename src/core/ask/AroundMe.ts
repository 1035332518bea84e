import {aroundAtom} from '@/atoms/map';
import {favouritesAtom} from '@/atoms/saved';
import {t} from '@/i18n';
import {
  clauses,
  clockWords,
  compassWord,
  distanceWords,
  sentences,
} from '@/i18n/phrases';
import type {LatLon} from '@/models/Geo';
import type {NearbyFilter, NearbyThing, Thing} from '@/models/NearbyThing';
import {ANSWER_LIMIT_MS} from '@/ports/AddressService';
import {boxAround} from '@/utils/box';
import {bearingBetween, metresBetween} from '@/utils/geo';
import {sortBy} from '@/utils/list';
import {within} from '@/utils/time';

import type {Base} from '../Base';
import {isAccurate} from '../position/fixQuality';
import type {Whereabouts} from '../position/Whereabouts';
import {explainingWait} from '../speech/explainingWait';
import {outageWords} from '../streets/supply/callService';
import type {StreetSupply} from '../streets/supply/StreetSupply';
import {
  AROUND_M,
  favouritesNear,
  landmarksNear,
  streetsNear,
} from './thingsNear';

const SPOKEN_COUNT = 5;
// How far the user may get while the streets load.
const WALKS_ON_M = 20;
// Any nearer, and a direction means nothing.
const HERE_M = 3;

interface Question {
  spot?: LatLon;
  filter: NearbyFilter;
}

interface Viewpoint {
  origin: LatLon;
  /** Null where directions are given by the compass. */
  facingDeg: number | null;
  isUncertain: boolean;
}

export class AroundMe {
  /** Changes with each question, so that a late answer to an old one is dropped. */
  private question: Question | null = null;

  constructor(
    private readonly base: Base,
    private readonly whereabouts: Whereabouts,
    private readonly streets: StreetSupply,
  ) {}

  /** Looks around a spot on the map, or around the user. */
  async ask(spot?: LatLon, filter: NearbyFilter = 'all'): Promise<void> {
    const question = {spot, filter};
    this.question = question;
    this.base.store.set(aroundAtom, {filter, things: []});
    if (spot || (await this.whereabouts.gate.ensure('aroundMe'))) {
      this.base.speech.show('aroundMe', t('around.looking'));
      await explainingWait(
        this.base,
        'aroundMe',
        t('around.looking'),
        this.answer(question),
      );
    }
  }

  close(): void {
    this.question = null;
    this.base.speech.withdraw(({feature}) => feature === 'aroundMe');
  }

  private async answer(question: Question): Promise<void> {
    const {position} = this.whereabouts;
    const {spot, filter} = question;
    const origin = spot ?? (await position.waitForFix());
    // GPS stays on while the streets load, because the user walks on meanwhile.
    const stopFollowing = spot ? null : position.follow();
    if (origin) {
      await this.loadAround(origin, question);
    }
    const viewpoint = spot
      ? {origin: spot, facingDeg: null, isUncertain: false}
      : await this.ownViewpoint();
    stopFollowing?.();
    if (this.question === question) {
      const things = viewpoint ? this.thingsAround(viewpoint, filter) : [];
      this.base.store.set(aroundAtom, {filter, things});
      this.base.speech.answer(
        'aroundMe',
        viewpoint ? this.summary(viewpoint, things) : t('location.noFix'),
      );
    }
  }

  /** Waits up to 8 s. Streets that come later than that answer the question again. */
  private async loadAround(origin: LatLon, question: Question): Promise<void> {
    const loading = this.streets.load(
      question,
      boxAround(origin, AROUND_M + WALKS_ON_M),
    );
    const isLate =
      (await within(this.base.clock, ANSWER_LIMIT_MS, loading)) === undefined;
    this.streets.release(question);
    loading.then(isLoaded => {
      if (isLate && isLoaded && this.question === question) {
        this.answer(question);
      }
    });
  }

  private async ownViewpoint(): Promise<Viewpoint | null> {
    const {position, bearings} = this.whereabouts;
    const fix = position.currentFix;
    const heading = fix && (await bearings.headingAt(fix));
    return (
      fix && {
        origin: fix,
        facingDeg: heading?.degrees ?? null,
        isUncertain: !isAccurate(fix),
      }
    );
  }

  private thingsAround(
    viewpoint: Viewpoint,
    filter: NearbyFilter,
  ): NearbyThing[] {
    const {origin} = viewpoint;
    const {map} = this.streets;
    const things =
      filter === 'street'
        ? streetsNear(map, origin)
        : [
            ...favouritesNear(this.base.store.get(favouritesAtom), origin),
            ...landmarksNear(map, origin),
          ];
    const wanted = things.filter(
      ({kind}) => filter === 'all' || kind === filter,
    );
    return sortBy(wanted, thing => metresBetween(origin, thing)).map(thing => ({
      thing,
      where: () => this.whereWords(viewpoint, thing),
    }));
  }

  private whereWords({origin, facingDeg}: Viewpoint, thing: Thing): string {
    const metres = metresBetween(origin, thing);
    if (metres < HERE_M) {
      return t('around.here');
    }
    const bearingDeg = bearingBetween(origin, thing);
    return clauses(
      distanceWords(metres, this.base.settings.current.units),
      facingDeg === null
        ? compassWord(bearingDeg)
        : clockWords(bearingDeg - facingDeg),
    );
  }

  private summary(
    {origin, isUncertain}: Viewpoint,
    things: NearbyThing[],
  ): string {
    const {map} = this.streets;
    const isComplete = map.coversAll(boxAround(origin, AROUND_M));
    const gap = map.covers(origin)
      ? t('around.partial')
      : outageWords(this.base);
    return sentences(
      isUncertain && t('location.uncertain'),
      !isComplete && gap,
      ...things
        .slice(0, SPOKEN_COUNT)
        .map(({thing, where}) => clauses(thing.name, thing.what(), where())),
      isComplete &&
        things.length === 0 &&
        t('around.nothing', {
          distance: distanceWords(AROUND_M, this.base.settings.current.units),
        }),
    );
  }
}
