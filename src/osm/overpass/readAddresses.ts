import type {Address, StreetSegment} from '@/models/StreetData';

import {type Element, idOf, isPoint} from './Element';
import {interpolate} from './interpolate';

// Shops often put their floor in the number: "8, 2nd floor". "5, 7" and "5 b,c" are whole.
const DIRECTIONS_AFTER_COMMA = /,.*[a-z]{3}.*$/i;

/** An address that names no street is left out, since it could be paired with the wrong one. */
export function readAddresses(
  elements: Element[],
  segments: StreetSegment[],
): Address[] {
  const streetsByHouse = readAssociatedStreets(elements, segments);
  const mapped: Address[] = [];
  elements.forEach(element => {
    const {tags} = element;
    const number = tags?.['addr:housenumber'];
    const point = element.center ?? element;
    if (number && isPoint(point)) {
      mapped.push({
        lat: point.lat,
        lon: point.lon,
        street:
          tags['addr:street'] ??
          streetsByHouse.get(idOf(element.type, element.id)) ??
          tags['addr:place'] ??
          '',
        number: number.includes(',')
          ? number.replace(DIRECTIONS_AFTER_COMMA, '')
          : number,
        isEstimate: false,
      });
    }
  });
  const lines = elements.filter(
    element => element.geometry && element.tags?.['addr:interpolation'],
  );
  return mapped
    .concat(interpolate(lines, mapped))
    .filter(address => address.street);
}

function readAssociatedStreets(
  elements: Element[],
  segments: StreetSegment[],
): Map<string, string> {
  const streetsByHouse = new Map<string, string>();
  const relations = elements.filter(
    element => element.members && element.tags?.type === 'associatedStreet',
  );
  const names = new Map(
    relations.length > 0 ? segments.map(({id, name}) => [id, name]) : [],
  );
  for (const {members = [], tags} of relations) {
    // A relation's own name may carry a postcode or a district, so its ways come first.
    const street =
      members
        .filter(({role}) => role === 'street')
        .map(({type, ref}) => names.get(idOf(type, ref)))
        .find(Boolean) ?? tags?.name;
    if (street) {
      members.forEach(({type, ref}) =>
        streetsByHouse.set(idOf(type, ref), street),
      );
    }
  }
  return streetsByHouse;
}
