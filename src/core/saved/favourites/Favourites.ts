import {v4 as uuid} from 'uuid';

import {favouritesAtom} from '@/atoms/saved';
import {t} from '@/i18n';
import {
  type Favourite,
  type FavouriteDraft,
  MAX_FAVOURITES,
  favouriteSchema,
} from '@/models/Favourite';
import {isoNow} from '@/utils/time';

import type {Base} from '../../Base';
import type {Records} from '../Records';
import {nameKeyOf} from './duplicates';
import {inNameOrder} from './search';

const FOLDER = 'favourite/';

export function limitWords(): string {
  return t('favourites.limit', {limit: MAX_FAVOURITES.toLocaleString('en')});
}

/** The one writer of favourites. The list changes only after the write has worked. */
export class Favourites {
  private readonly deleteListeners: ((favourite: Favourite) => void)[] = [];

  constructor(
    private readonly base: Base,
    private readonly records: Records,
  ) {
    this.publish(records.readAll(FOLDER, favouriteSchema));
  }

  get all(): Favourite[] {
    return this.base.store.get(favouritesAtom);
  }

  byId(id: string | undefined): Favourite | undefined {
    return this.all.find(favourite => favourite.id === id);
  }

  /** False for a favourite that keeps its own name, even if the user once chose to share it. */
  isNameTaken(name: string, editedId?: string): boolean {
    const key = nameKeyOf(name);
    const namesakes = this.all.filter(
      favourite => nameKeyOf(favourite.name) === key,
    );
    return namesakes.length > 0 && !namesakes.some(({id}) => id === editedId);
  }

  hasRoomFor(count: number): boolean {
    return this.all.length + count <= MAX_FAVOURITES;
  }

  /** Adds a favourite, or changes the one with this id. Says whether it was saved, aloud too. */
  save(draft: FavouriteDraft, id?: string): boolean {
    const {speech, clock} = this.base;
    const existing = this.byId(id);
    if (!existing && !this.hasRoomFor(1)) {
      speech.answer('favourites', limitWords());
      return false;
    }
    const now = isoNow(clock);
    const favourite = favouriteSchema.parse(
      existing ? {...existing, ...draft, updatedAt: now} : created(draft, now),
    );
    if (!this.records.write(FOLDER + favourite.id, favourite)) {
      speech.answer('favourites', t('common.notSaved'));
      return false;
    }
    this.publish([...this.all.filter(other => other !== existing), favourite]);
    speech.answer('favourites', t('favourites.saved', {name: favourite.name}));
    return true;
  }

  /** All or nothing. */
  addAll(drafts: FavouriteDraft[]): boolean {
    const now = isoNow(this.base.clock);
    const added = drafts.map(draft => created(draft, now));
    const isSaved = this.records.addAll(
      added.map(favourite => [FOLDER + favourite.id, favourite]),
    );
    if (isSaved) {
      this.publish([...this.all, ...added]);
    }
    return isSaved;
  }

  delete(favourite: Favourite): void {
    const {speech} = this.base;
    if (!this.records.remove(FOLDER + favourite.id)) {
      speech.answer('favourites', t('favourites.notDeleted'));
      return;
    }
    this.publish(this.all.filter(({id}) => id !== favourite.id));
    speech.answer(
      'favourites',
      t('favourites.deleted', {name: favourite.name}),
    );
    this.deleteListeners.forEach(listener => listener(favourite));
  }

  onDelete(listener: (favourite: Favourite) => void): void {
    this.deleteListeners.push(listener);
  }

  private publish(favourites: Favourite[]): void {
    this.base.store.set(favouritesAtom, inNameOrder(favourites));
  }
}

function created(
  {name, address, lat, lon, alertDistanceM, alertEnabled}: FavouriteDraft,
  now: string,
): Favourite {
  return {
    id: uuid(),
    name,
    address,
    lat,
    lon,
    alertDistanceM,
    alertEnabled,
    createdAt: now,
    updatedAt: now,
  };
}
