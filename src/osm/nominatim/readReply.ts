import {z} from 'zod';

import {latSchema, lonSchema} from '@/models/Favourite';
import type {LatLon} from '@/models/Geo';
import type {ReverseAddress, SearchResult} from '@/models/Lookup';
import {metresBetween} from '@/utils/geo';

import {parseReply} from '../parseReply';

// A reverse lookup gives the nearest object, however far away that is.
const NUMBER_REACH_M = 50;
const STREET_REACH_M = 100;

const STREET_KEYS = ['road', 'pedestrian', 'footway'];
const TOWN_FIRST_KEYS = [
  'city',
  'town',
  'village',
  'hamlet',
  'suburb',
  'neighbourhood',
];
const NEAREST_FIRST_KEYS = [
  'hamlet',
  'neighbourhood',
  'suburb',
  'village',
  'town',
  'city',
];

const placeSchema = z.object({
  lat: z.string().transform(parseFloat).pipe(latSchema),
  lon: z.string().transform(parseFloat).pipe(lonSchema),
  display_name: z.string(),
  name: z.string().nullish(),

  address: z.record(z.string(), z.string().optional()).default({}),
});

const noAddressSchema = z.object({error: z.literal('Unable to geocode')});

type Place = z.infer<typeof placeSchema>;

export function readSearchReply(text: string): SearchResult[] {
  return z.array(placeSchema).parse(parseReply(text)).map(toSearchResult);
}

export function readReverseReply(
  text: string,
  asked: LatLon,
): ReverseAddress | null {
  const place = z.union([noAddressSchema, placeSchema]).parse(parseReply(text));
  if ('error' in place) {
    return null;
  }
  const awayM = metresBetween(asked, place);
  const street = awayM <= STREET_REACH_M ? firstOf(place, STREET_KEYS) : '';
  const houseNumber =
    (awayM <= NUMBER_REACH_M && place.address.house_number) || null;
  const where = street || firstOf(place, NEAREST_FIRST_KEYS);
  return where
    ? {text: numbered(houseNumber, where), street, houseNumber}
    : null;
}

function toSearchResult(place: Place): SearchResult {
  const street = firstOf(place, STREET_KEYS);
  const address = street && numbered(place.address.house_number, street);
  const name = place.name || address || place.display_name.split(',')[0];
  return {
    lat: place.lat,
    lon: place.lon,
    name,
    locality: firstOf(place, TOWN_FIRST_KEYS),
    country: place.address.country ?? '',
    street,
  };
}

function firstOf({address}: Place, keys: string[]): string {
  return keys.map(key => address[key]).find(Boolean) ?? '';
}

function numbered(
  houseNumber: string | null | undefined,
  where: string,
): string {
  return houseNumber ? `${houseNumber} ${where}` : where;
}
