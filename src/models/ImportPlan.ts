import type {FavouriteDraft} from './Favourite';

export interface ImportEntry {
  draft: FavouriteDraft;
  isDuplicate: boolean;
  isFromOtherApp: boolean;
}

/** What importing a file would do. */
export interface ImportPlan {
  entries: ImportEntry[];
  newCount: number;
  badPositionCount: number;
}
