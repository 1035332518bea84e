import type {LatLon} from '@/models/Geo';
import type {Address} from '@/models/StreetData';
import {lengthOf, pointAlong} from '@/utils/line';
import {groupBy} from '@/utils/list';

import {type Element, isLine} from './Element';

// A longer run is a typing slip in the map, not a block of houses.
const MAX_NUMBERS = 200;
// The digits that count up may follow a fixed part, as in "223-06".
const COUNTED_DIGITS = /^(.*?)(\d+)\D*$/;
const COUNTED_LETTER = /^(\d+ ?)([a-z])$/i;

/** The houses between the numbered points of `addr:interpolation` lines. */
export function interpolate(lines: Element[], mapped: Address[]): Address[] {
  if (lines.length === 0) {
    return [];
  }
  const byLatitude = groupBy(mapped, address => address.lat);
  const byStreet = groupBy(mapped, address => address.street);
  const addressAt = ({lat, lon}: LatLon): Address | undefined =>
    byLatitude.get(lat)?.find(address => address.lon === lon);

  const estimates = lines.flatMap(line => estimatesAlong(line, addressAt));
  return [...groupBy(estimates, estimate => estimate.street)].flatMap(
    ([street, ofStreet]) => {
      const known = new Set(
        byStreet.get(street)?.map(address => address.number),
      );
      return ofStreet.filter(estimate => !known.has(estimate.number));
    },
  );
}

function estimatesAlong(
  {geometry, tags = {}}: Element,
  addressAt: (point: LatLon) => Address | undefined,
): Address[] {
  if (!isLine(geometry)) {
    return [];
  }
  const ends = geometry.flatMap((point, index) => {
    const address = addressAt(point);
    return address ? [{address, index}] : [];
  });
  return ends.slice(1).flatMap((to, i) => {
    const from = ends[i];
    const street =
      tags['addr:street'] ?? sharedStreet(from.address, to.address);
    const numbers = numbersBetween(
      from.address.number,
      to.address.number,
      tags['addr:interpolation'],
    );
    return spreadAlong(
      geometry.slice(from.index, to.index + 1),
      numbers,
      street,
    );
  });
}

/** Empty when the two ends disagree. */
function sharedStreet(a: Address, b: Address): string {
  return a.street && b.street && a.street !== b.street
    ? ''
    : a.street || b.street;
}

function spreadAlong(
  line: LatLon[],
  numbers: string[],
  street: string,
): Address[] {
  const gapM = lengthOf(line) / (numbers.length + 1);
  return numbers.map((number, index) => {
    const {lat, lon} = pointAlong(line, gapM * (index + 1));
    return {
      lat: toMapPrecision(lat),
      lon: toMapPrecision(lon),
      street,
      number,
      isEstimate: true,
    };
  });
}

/** Street files keep seven decimals, and must give the same words as a fresh reply. */
function toMapPrecision(degrees: number): number {
  return Math.round(degrees * 1e7) / 1e7;
}

function numbersBetween(first: string, last: string, rule = ''): string[] {
  const pattern = rule === 'alphabetic' ? COUNTED_LETTER : COUNTED_DIGITS;
  const [, prefix, from] = pattern.exec(first) ?? [];
  const [, lastPrefix, to] = pattern.exec(last) ?? [];
  if (!from || !to || prefix !== lastPrefix) {
    return [];
  }
  if (rule === 'alphabetic') {
    return stepsBetween(from.charCodeAt(0), to.charCodeAt(0), 1).map(
      code => prefix + String.fromCharCode(code),
    );
  }
  const step = {odd: 2, even: 2, all: 1}[rule] ?? Number(rule);
  const width = Math.min(from.length, to.length);
  return stepsBetween(Number(from), Number(to), step).map(
    value => prefix + String(value).padStart(width, '0'),
  );
}

function stepsBetween(from: number, to: number, step: number): number[] {
  const count = Math.abs(to - from) / step - 1;
  if (!Number.isInteger(count) || count < 1 || count > MAX_NUMBERS) {
    return [];
  }
  return Array.from(
    {length: count},
    (_, index) => from + Math.sign(to - from) * step * (index + 1),
  );
}
