import {match} from 'ts-pattern';

import {t} from '@/i18n';
import {
  capitalised,
  clauses,
  compassWord,
  distanceWords,
  sentences,
} from '@/i18n/phrases';
import type {LatLon} from '@/models/Geo';
import type {Outage} from '@/models/Lookup';
import type {Units} from '@/models/Settings';
import {bearingBetween, metresBetween} from '@/utils/geo';

import type {CrossStreet} from '../map/crossStreet';

// Any nearer, and the direction to a corner is within GPS error.
const AT_CORNER_M = 5;

export type Place =
  | {kind: 'street'; street: string; number?: string; cross?: CrossStreet}
  | {kind: 'away'; street: string; distanceM: number; path?: string}
  /** Known only by a line of text: a reverse lookup's, or the kind of an unnamed way. */
  | {kind: 'rough'; text: string}
  | {kind: 'nowhere'}
  | {kind: 'unknown'; outage: Outage};

/** "12 Alder Road", as it would be written down. Empty where there is none. */
export function addressOf(place: Place): string {
  return match(place)
    .with({kind: 'street'}, ({street, number}) =>
      number ? t('place.address', {number, street}) : street,
    )
    .with({kind: 'away'}, ({street}) => t('place.near', {address: street}))
    .with({kind: 'rough'}, ({text}) => text)
    .otherwise(() => '');
}

/** "near 12 Alder Road", or "60 metres from Alder Road". */
export function placeWords(place: Place, units: Units): string {
  return match(place)
    .with({kind: 'street'}, {kind: 'rough'}, () =>
      t('place.nearInSentence', {address: addressOf(place)}),
    )
    .with({kind: 'away'}, ({street, distanceM, path}) =>
      clauses(
        path,
        t('place.away', {street, distance: distanceWords(distanceM, units)}),
      ),
    )
    .with({kind: 'nowhere'}, () => t('place.noStreet'))
    .with({kind: 'unknown'}, ({outage}) => t(`place.${outage}`))
    .exhaustive();
}

/** "Near 12 Alder Road. Cross street Birch Lane, 40 metres north." */
export function placeSentences(
  place: Place,
  from: LatLon,
  units: Units,
): string {
  return sentences(
    capitalised(placeWords(place, units)),
    crossStreetWords(place, from, units),
  );
}

function crossStreetWords(
  place: Place,
  from: LatLon,
  units: Units,
): string | null {
  if (place.kind !== 'street' || !place.cross) {
    return null;
  }
  const {cross} = place;
  const metres = metresBetween(from, cross);
  if (metres < AT_CORNER_M) {
    return t('place.atCrossStreet', {street: cross.name});
  }
  return t('place.crossStreet', {
    street: cross.name,
    distance: distanceWords(metres, units),
    direction: compassWord(bearingBetween(from, cross)),
  });
}
