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
  /** What it is, such as "bus stop". Empty when the name already says so. */
  what: string;
}

export interface NearbyThing {
  thing: Thing;
  /** "40 metres, 2 o'clock". Worded on demand, since a city centre lists hundreds. */
  where: () => string;
}
