import type {LatLon} from './Geo';

export const NEARBY_FILTERS = [
  'all',
  'favourite',
  'stop',
  'crossing',
  'shop',
  'street',
] as const;

export type NearbyFilter = (typeof NEARBY_FILTERS)[number];

export interface Thing extends LatLon {
  id: string;
  kind: Exclude<NearbyFilter, 'all'>;
  name: string;
  /** "bus stop", or nothing when the name says so. Worded on demand, since a city centre lists hundreds. */
  what: () => string;
}

export interface NearbyThing {
  thing: Thing;
  /** "40 metres, 2 o'clock". */
  where: () => string;
}
