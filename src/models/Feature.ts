/** Each has its own last message and its own Repeat. */
export type Feature =
  | 'explore'
  | 'streetWalk'
  | 'whereAmI'
  | 'aroundMe'
  | 'search'
  | 'monitor'
  | 'alert'
  | 'report'
  | 'favourites'
  | 'areas'
  | 'settings'
  | 'app';
