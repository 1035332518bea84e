import {t} from '@/i18n';
import {sentences} from '@/i18n/phrases';
import type {Fix} from '@/models/Fix';
import {SECOND_MS} from '@/utils/time';

import type {Base} from '../../Base';
import type {PlaceFinder} from '../../streets/lookup/PlaceFinder';
import {currentOutage} from '../../streets/supply/callService';
import type {MonitorVoice} from './MonitorVoice';

const LOOKUP_EVERY_MS = 15 * SECOND_MS;

/** What Monitor says where it has no street data: a reverse lookup's answer, or the outage, once. */
export class OffMap {
  private nextLookupAt = 0;
  private question: object | null = null;
  private toldStreet = '';
  private isOutageTold = false;

  constructor(
    private readonly base: Base,
    private readonly places: PlaceFinder,
    private readonly voice: MonitorVoice,
  ) {}

  async onFix(
    fix: Fix,
    loading: Promise<unknown>,
    hasLeftArea: boolean,
  ): Promise<void> {
    const {clock, speech} = this.base;
    if (this.question || clock.now() < this.nextLookupAt) {
      return;
    }
    const question = {};
    this.question = question;
    const source = await this.places.firstSource(loading, fix);
    if (this.question !== question) {
      return;
    }
    this.question = null;
    if (source === 'streets') {
      return;
    }
    this.nextLookupAt = clock.now() + LOOKUP_EVERY_MS;
    if (source) {
      this.isOutageTold = false;
      this.tellStreet(
        source.street || source.text,
        t('place.near', {address: source.text}),
      );
    } else if (!this.isOutageTold) {
      const words = t(`place.${currentOutage(this.base)}`);
      this.isOutageTold = true;
      this.toldStreet = '';
      speech.news(
        'monitor',
        hasLeftArea ? sentences(t('monitor.leftArea'), words) : words,
      );
    }
  }

  /** Drops an answer that is still on its way. */
  cancel(): void {
    this.question = null;
    this.toldStreet = '';
  }

  /** The next outage is news again. */
  reset(): void {
    this.cancel();
    this.isOutageTold = false;
  }

  private tellStreet(street: string, words: string): void {
    if (street !== this.toldStreet) {
      this.toldStreet = street;
      this.voice.say('street', words);
    }
  }
}
