import {z} from 'zod';

import {t} from '@/i18n';

import type {Speech} from '../speech/Speech';
import type {Records} from './Records';

const TOLD = 'damageTold';

/** Damage is told once, since nothing can be done about it. A newer format is told at each launch. */
export function reportUnreadable(records: Records, speech: Speech): void {
  const damaged = [...records.damaged];
  const told = new Set(records.read(TOLD, z.array(z.string())));
  if (damaged.some(path => !told.has(path))) {
    speech.notice(t('app.damaged', {count: damaged.length}));
    records.write(TOLD, damaged);
  }
  if (records.hasNewerFormat) {
    speech.notice(t('app.newer'));
  }
}
