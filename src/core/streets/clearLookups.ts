import {t} from '@/i18n';

import type {Base} from '../Base';
import type {StreetCache} from './supply/StreetCache';
import type {StreetSupply} from './supply/StreetSupply';

/** The address cache and the street cache together are a history of where the user has been. */
export async function clearLookups(
  {lookups, speech}: Base,
  cache: StreetCache,
  streets: StreetSupply,
): Promise<void> {
  lookups.clear();
  const areStreetsGone = await cache.clear();
  streets.forgetUnsaved();
  speech.answer(
    'settings',
    t(
      areStreetsGone && lookups.keys().length === 0
        ? 'settings.cleared'
        : 'settings.notCleared',
    ),
  );
}
