import type {LatLon} from '@/models/Geo';

export type Tags = Record<string, string | undefined>;

export interface Member {
  type: string;
  ref: number;
  role: string;
  geometry?: LatLon[];
}

/** One object in a reply. Which fields it has depends on how the query printed it. */
export interface Element {
  type: 'node' | 'way' | 'relation';
  id: number;
  tags?: Tags;
  lat?: number;
  lon?: number;
  center?: LatLon;
  geometry?: LatLon[];
  members?: Member[];
}

/** Nodes, ways and relations are numbered separately, so an id needs its type. */
export function idOf(type: string, id: number): string {
  return type[0] + id;
}

export function isPoint(
  value: Partial<LatLon> | null | undefined,
): value is LatLon {
  return typeof value?.lat === 'number' && typeof value.lon === 'number';
}

export function isLine(points: LatLon[] | undefined): points is LatLon[] {
  return points !== undefined && points.length >= 2 && points.every(isPoint);
}
