import {followedStreetAtom} from '@/atoms/guidance';
import {lastFixAtom} from '@/atoms/position';
import {t} from '@/i18n';
import {accuracyWords, ageWords, compassWord, sentences} from '@/i18n/phrases';
import type {Fix, Heading} from '@/models/Fix';
import type {Units} from '@/models/Settings';

import type {Base} from '../Base';
import {isAccurate} from '../position/fixQuality';
import type {Whereabouts} from '../position/Whereabouts';
import type {AreaShelf} from '../saved/areas/AreaShelf';
import {explainingWait} from '../speech/explainingWait';
import {type Place, placeSentences, placeWords} from '../streets/lookup/Place';
import type {PlaceFinder} from '../streets/lookup/PlaceFinder';

export class WhereAmI {
  private isBusy = false;

  constructor(
    private readonly base: Base,
    private readonly whereabouts: Whereabouts,
    private readonly places: PlaceFinder,
    private readonly areas: AreaShelf,
  ) {}

  async ask(): Promise<void> {
    const {speech} = this.base;
    if (this.isBusy) {
      speech.status('whereAmI', t('location.finding'));
      return;
    }
    this.isBusy = true;
    if (await this.whereabouts.gate.ensure('whereAmI')) {
      speech.show('whereAmI', t('location.finding'));
      const words = this.whereabouts.position
        .waitForFix()
        .then(fix => (fix ? this.describe(fix) : this.describeLastKnown()));
      speech.answer(
        'whereAmI',
        await explainingWait(
          this.base,
          'whereAmI',
          t('location.finding'),
          words,
        ),
      );
    }
    this.isBusy = false;
  }

  private async describe(fix: Fix): Promise<string> {
    const {store, settings} = this.base;
    const [place, heading] = await Promise.all([
      // Monitor ignores poor fixes, so its street may by now be far behind.
      this.places.find(
        fix,
        isAccurate(fix) ? store.get(followedStreetAtom) : undefined,
      ),
      this.whereabouts.bearings.headingAt(fix),
    ]);
    const {units} = settings.current;
    const isCutOff = this.isCutOff(fix);
    return sentences(
      isCutOff ? t('place.offline') : placeSentences(place, fix, units),
      headingWords(heading),
      accuracyWords(fix.accuracyM, units),
      !isAccurate(fix) && t('location.uncertain'),
      isCutOff && lastLoadedWords(place, units),
    );
  }

  private async describeLastKnown(): Promise<string> {
    const {store, clock, settings} = this.base;
    const fix = store.get(lastFixAtom);
    if (!fix) {
      return t('location.noFix');
    }
    const place = await this.places.find(fix);
    const age = ageWords(clock.now() - fix.takenAt);
    const where = placeWords(place, settings.current.units);
    return place.kind === 'unknown'
      ? sentences(t('location.uncertain'), t('whereAmI.lastFix', {age}), where)
      : sentences(
          t('location.uncertain'),
          t('whereAmI.lastKnown', {age, place: where}),
          this.isCutOff(fix) && t('place.offline'),
        );
  }

  /** No network and no offline area. Streets that happen to be cached may be old. */
  private isCutOff(fix: Fix): boolean {
    return !this.base.online.get() && !this.areas.covers(fix);
  }
}

function lastLoadedWords(place: Place, units: Units): string | null {
  const isKnown = place.kind !== 'unknown' && place.kind !== 'nowhere';
  return isKnown
    ? t('whereAmI.lastLoaded', {place: placeWords(place, units)})
    : null;
}

function headingWords(heading: Heading | null): string {
  return heading
    ? t(`location.${heading.source}`, {direction: compassWord(heading.degrees)})
    : t('location.headingUnknown');
}
