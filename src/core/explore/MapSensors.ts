import {locationProblemAtom} from '@/atoms/position';
import {t} from '@/i18n';
import {accuracyWords, sentences} from '@/i18n/phrases';
import type {Fix} from '@/models/Fix';
import type {Stop} from '@/ports/Stop';

import type {Base} from '../Base';
import {isAccurate} from '../position/fixQuality';
import type {Whereabouts} from '../position/Whereabouts';
import {explainingWait} from '../speech/explainingWait';
import type {MapCamera} from './MapCamera';

/** Runs GPS and the compass for as long as the map is on screen and needs them. */
export class MapSensors {
  private stops: Stop[] = [];
  private isWanted = false;

  constructor(
    private readonly base: Base,
    private readonly whereabouts: Whereabouts,
    private readonly camera: MapCamera,
  ) {
    // The user may come back from the system's settings with the permission mended.
    base.store.sub(locationProblemAtom, () => {
      if (this.isWanted && !base.store.get(locationProblemAtom)) {
        this.start();
      }
    });
  }

  /** Gives the current fix. If there is none, the user has been told why. */
  async start(): Promise<Fix | null> {
    const {gate, position, bearings} = this.whereabouts;
    this.isWanted = true;
    if (!(await gate.ensure('explore')) || !this.isWanted) {
      return null;
    }
    if (this.stops.length === 0) {
      this.stops = [
        position.follow({onFix: fix => this.camera.walkerIsAt(fix)}),
        bearings.followCompass(),
      ];
    }
    const fix = await explainingWait(
      this.base,
      'explore',
      t('location.finding'),
      position.waitForFix(),
    );
    if (!fix) {
      this.tell(t('location.noFix'));
    } else if (this.isWanted) {
      this.camera.walkerIsAt(fix);
      this.checkAccuracy(fix);
      this.checkCompass();
    }
    return this.isWanted ? fix : null;
  }

  stop(): void {
    this.isWanted = false;
    this.stops.forEach(stop => stop());
    this.stops = [];
  }

  private checkAccuracy(fix: Fix): void {
    const {speech, settings} = this.base;
    if (this.camera.followsWalker && !isAccurate(fix)) {
      speech.news(
        'explore',
        sentences(
          t('location.uncertain'),
          accuracyWords(fix.accuracyM, settings.current.units),
        ),
      );
    }
  }

  /** Someone who believes that the map has turned would read every direction wrongly. */
  private async checkCompass(): Promise<void> {
    if (
      this.camera.view.isHeadingUp &&
      (await this.whereabouts.bearings.readCompass()) === null
    ) {
      this.base.speech.news('explore', t('explore.noCompass'));
    }
  }

  private tell(text: string): void {
    if (this.isWanted) {
      this.base.speech.status('explore', text);
    }
  }
}
