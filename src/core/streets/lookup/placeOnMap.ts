import type {LatLon} from '@/models/Geo';

import {nearestCrossStreet} from '../map/crossStreet';
import {addressAt} from '../map/houseNumbers';
import {
  type StreetMatch,
  matchesNear,
  nearestOf,
  streetAt,
} from '../map/matching';
import {numberWords} from '../map/numberWords';
import type {StreetMap} from '../map/StreetMap';
import {isNamedOnSurface, labelOf} from '../map/wayKinds';
import type {Place} from './Place';

export const SURROUNDINGS_M = 250;
// Half a wide street, and some GPS error.
const ON_STREET_M = 25;
const KNOWN_STREET_REACH_M = 80;

/** What the loaded streets say of a point. A `knownStreet` overrules the nearest one. */
export function placeOnMap(
  map: StreetMap,
  point: LatLon,
  knownStreet?: string,
): Place {
  if (knownStreet) {
    const known = nearestOf(
      matchesNear(
        map,
        point,
        KNOWN_STREET_REACH_M,
        ({name}) => name === knownStreet,
      ),
    );
    return known
      ? placeOnStreet(map, known, point)
      : {kind: 'street', street: knownStreet};
  }
  const here = streetAt(map, point, ON_STREET_M);
  if (here?.segment.name) {
    return placeOnStreet(map, here, point);
  }
  const path = here && labelOf(here.segment);
  const named = nearestNamedStreet(map, point);
  if (named) {
    return {
      kind: 'away',
      street: named.segment.name,
      distanceM: named.distanceM,
      path,
    };
  }
  return path ? {kind: 'rough', text: path} : {kind: 'nowhere'};
}

function nearestNamedStreet(
  map: StreetMap,
  point: LatLon,
): StreetMatch | undefined {
  return nearestOf(matchesNear(map, point, SURROUNDINGS_M, isNamedOnSurface));
}

function placeOnStreet(
  map: StreetMap,
  match: StreetMatch,
  point: LatLon,
): Place {
  const street = match.segment.name;
  const address = addressAt(map, match, point);
  return {
    kind: 'street',
    street,
    number: address && numberWords(address),
    cross: nearestCrossStreet(map, street, point, SURROUNDINGS_M),
  };
}
