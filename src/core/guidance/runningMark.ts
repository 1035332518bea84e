import {z} from 'zod';

import {t} from '@/i18n';

import type {Records} from '../saved/Records';
import type {Speech} from '../speech/Speech';
import {GUIDE_NAMES, type GuideName, guideWords} from './Guide';

const MARK = 'runningGuides';

/** A killed app gets no last word, so it leaves a mark while it runs. */
export function markRunning(records: Records, guides: GuideName[]): void {
  if (guides.length > 0) {
    records.write(MARK, guides);
  } else {
    records.remove(MARK);
  }
}

export function reportIfKilled(records: Records, speech: Speech): void {
  const guides = records.read(MARK, z.array(z.enum(GUIDE_NAMES)));
  if (guides) {
    speech.notice(t('guidance.killed', {guides: guideWords(guides)}));
    markRunning(records, []);
  }
}
