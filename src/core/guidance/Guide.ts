import {t} from '@/i18n';
import {listWords} from '@/i18n/phrases';
import type {Fix} from '@/models/Fix';

export const GUIDE_NAMES = ['monitor', 'report'] as const;

export type GuideName = (typeof GUIDE_NAMES)[number];

/** Monitor or Report, as the outing that they share sees them. */
export interface Guide {
  readonly name: GuideName;
  /** Gets only fixes that are current and accurate. */
  onFix(fix: Fix): void;
  /** Fixes have stopped, so what the guide knew of the position no longer holds. */
  onGap(): void;
  /** Switches off without a word. */
  reset(): void;
}

/** "Monitor off". */
export function offWords(guides: Guide[]): string {
  return t('guidance.off', {guides: guideWords(guides.map(({name}) => name))});
}

/** "Monitor and Report". */
export function guideWords(names: GuideName[]): string {
  return listWords(
    GUIDE_NAMES.filter(name => names.includes(name)).map(name =>
      t(`${name}.title`),
    ),
  );
}
