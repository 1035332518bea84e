import type {Favourite} from '@/models/Favourite';
import {compareText, foldText, sortKeyOf, tidyText} from '@/utils/text';

interface SearchKeys {
  favourite: Favourite;
  name: string;
  address: string;
  order: string;
}

// Folding text is slow, and a favourite never changes: an edit makes a new one.
const knownKeys = new WeakMap<Favourite, SearchKeys>();
// Each keystroke searches the same list.
const knownLists = new WeakMap<Favourite[], SearchKeys[]>();

export function inNameOrder(favourites: Favourite[]): Favourite[] {
  return favourites
    .map(keysOf)
    .sort((a, b) => compareText(a.order, b.order))
    .map(keys => keys.favourite);
}

/** Those whose name matches, then those whose address does. */
export function searchFavourites(
  favourites: Favourite[],
  query: string,
): Favourite[] {
  const wanted = foldText(tidyText(query));
  const all = knownLists.get(favourites) ?? favourites.map(keysOf);
  knownLists.set(favourites, all);
  return [
    ...all.filter(({name}) => name.includes(wanted)),
    ...all.filter(
      ({name, address}) => address.includes(wanted) && !name.includes(wanted),
    ),
  ].map(keys => keys.favourite);
}

function keysOf(favourite: Favourite): SearchKeys {
  let keys = knownKeys.get(favourite);
  if (!keys) {
    const name = foldText(favourite.name);
    keys = {
      favourite,
      name,
      address: foldText(favourite.address),
      order: sortKeyOf(name),
    };
    knownKeys.set(favourite, keys);
  }
  return keys;
}
