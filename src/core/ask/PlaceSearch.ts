import {lastFixAtom} from '@/atoms/position';
import {t} from '@/i18n';
import type {SearchResult} from '@/models/Lookup';
import {metresBetween} from '@/utils/geo';
import {groupBy, sortBy, withoutTwins} from '@/utils/list';
import {tidyText} from '@/utils/text';

import type {Base} from '../Base';
import type {Geocoder} from '../streets/lookup/Geocoder';

export class PlaceSearch {
  constructor(
    private readonly base: Base,
    private readonly geocoder: Geocoder,
  ) {}

  /** Rejects when the service cannot be reached. */
  async find(text: string, signal?: AbortSignal): Promise<SearchResult[]> {
    const results = await this.geocoder.search(tidyText(text), signal);
    return withoutTwins(this.namesakesNearestFirst(results), readAlike);
  }

  tellSearching(): void {
    this.say(t('search.searching'));
  }

  tellFound({length}: SearchResult[]): void {
    this.say(
      length > 0 ? t('search.found', {count: length}) : t('search.none'),
    );
  }

  tellFailure(): void {
    this.say(
      t(this.base.online.get() ? 'place.notResponding' : 'search.offline'),
    );
  }

  /** The service ranks different names well, but cannot know which High Street is ours. */
  private namesakesNearestFirst(results: SearchResult[]): SearchResult[] {
    const fix = this.base.store.get(lastFixAtom);
    if (!fix) {
      return results;
    }
    return [...groupBy(results, result => result.name).values()].flatMap(
      namesakes => sortBy(namesakes, result => metresBetween(fix, result)),
    );
  }

  private say(text: string): void {
    this.base.speech.answer('search', text);
  }
}

/** A street comes back once for each of its pieces. */
function readAlike(a: SearchResult, b: SearchResult): boolean {
  return (
    a.name === b.name &&
    a.street === b.street &&
    a.locality === b.locality &&
    a.country === b.country
  );
}
