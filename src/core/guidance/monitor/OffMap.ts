import {t} from '@/i18n';
import {sentences} from '@/i18n/phrases';
import type {Fix} from '@/models/Fix';
import type {ReverseAddress} from '@/models/Lookup';
import {metresBetween} from '@/utils/geo';
import {SECOND_MS} from '@/utils/time';

import type {Base} from '../../Base';
import type {PlaceFinder} from '../../streets/lookup/PlaceFinder';
import {outageWords} from '../../streets/supply/callService';
import type {MonitorVoice} from './MonitorVoice';

const LOOKUP_EVERY_MS = 15 * SECOND_MS;

/** What Monitor says where it has no street data: a reverse lookup's answer, or the outage, once. */
export class OffMap {
  private nextLookupAt = 0;
  private question: object | null = null;
  private told: {address: ReverseAddress; fix: Fix} | null = null;
  private isOutageTold = false;

  constructor(
    private readonly base: Base,
    private readonly places: PlaceFinder,
    private readonly voice: MonitorVoice,
    private readonly onSpoke: () => void,
  ) {}

  async onFix(
    fix: Fix,
    loading: Promise<unknown>,
    hasLeftArea: () => boolean,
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
      this.tellAddress(source, fix);
    } else if (!this.isOutageTold) {
      const words = outageWords(this.base);
      this.isOutageTold = true;
      this.told = null;
      this.onSpoke();
      speech.news(
        'monitor',
        hasLeftArea() ? sentences(t('monitor.leftArea'), words) : words,
      );
    }
  }

  /** Drops an answer that is still on its way. */
  cancel(): void {
    this.question = null;
    this.told = null;
  }

  /** The next outage is news again. */
  reset(): void {
    this.cancel();
    this.isOutageTold = false;
  }

  private tellAddress(address: ReverseAddress, fix: Fix): void {
    const {told} = this;
    const hasMovedOn =
      !told ||
      metresBetween(told.fix, fix) >=
        this.base.settings.current.monitorIntervalM;
    if (hasMovedOn && address.text !== told?.address.text) {
      this.told = {address, fix};
      this.voice.say('street', t('place.near', {address: address.text}));
      this.onSpoke();
    }
  }
}
