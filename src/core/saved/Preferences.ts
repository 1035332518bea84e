import type {ZodType} from 'zod';

import {settingsAtom} from '@/atoms/saved';
import {t} from '@/i18n';
import {
  type Settings,
  defaultSettings,
  settingsSchema,
} from '@/models/Settings';

import type {Store} from '../Base';
import type {Speech} from '../speech/Speech';
import type {Records} from './Records';

const FOLDER = 'setting/';

type Milestone =
  'disclaimerAccepted' | 'locationExplained' | 'backgroundExplained';

/** The settings. Only those that the user has changed are stored. */
export class Preferences {
  constructor(
    private readonly store: Store,
    private readonly records: Records,
    private readonly speech: Speech,
    usesMetric: boolean,
  ) {
    const stored = Object.entries<ZodType>(settingsSchema.shape)
      .map(([name, schema]) => [name, records.read(FOLDER + name, schema)])
      .filter(([, value]) => value !== undefined);
    store.set(settingsAtom, {
      ...defaultSettings(usesMetric),
      ...Object.fromEntries(stored),
    });
  }

  get current(): Settings {
    return this.store.get(settingsAtom);
  }

  /** Says whether it was saved. If not, the user is told and the setting stays as it was. */
  change<Name extends keyof Settings>(
    name: Name,
    value: Settings[Name],
  ): boolean {
    const isSaved = this.records.write(FOLDER + name, value);
    if (isSaved) {
      this.store.set(settingsAtom, {...this.current, [name]: value});
    } else {
      this.speech.answer('settings', t('common.notSaved'));
    }
    return isSaved;
  }

  changeSpeechRate(rate: number): void {
    if (this.change('speechRate', rate)) {
      const text = t('settings.sample', {percent: Math.round(rate * 100)});
      this.speech.say({
        feature: 'settings',
        text,
        priority: 'answer',
        needsOwnVoice: true,
      });
    }
  }

  /** Holds for this launch even if it cannot be stored, so a full disk locks nobody out. */
  remember(milestone: Milestone): void {
    this.records.write(FOLDER + milestone, true);
    this.store.set(settingsAtom, {...this.current, [milestone]: true});
  }
}
