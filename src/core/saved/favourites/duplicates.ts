import type {LatLon} from '@/models/Geo';
import {boxAround} from '@/utils/box';
import {metresBetween} from '@/utils/geo';
import {addToGroup} from '@/utils/list';

const SAME_PLACE_M = 10;
const CELLS_PER_DEGREE = 1000;

interface NamedPoint extends LatLon {
  name: string;
}

export function nameKeyOf(name: string): string {
  return name.toLowerCase().replaceAll(' ', '');
}

/** Finds the same name at the same place, at a cost that does not grow with the number of places. */
export class KnownPlaces {
  private readonly names = new Set<string>();
  private readonly byNameAndCell = new Map<string, LatLon[]>();

  constructor(places: NamedPoint[]) {
    places.forEach(place => this.add(place));
  }

  add(place: NamedPoint): void {
    const name = nameKeyOf(place.name);
    this.names.add(name);
    addToGroup(this.byNameAndCell, keyOf(name, place.lat, place.lon), place);
  }

  has(place: NamedPoint): boolean {
    const name = nameKeyOf(place.name);
    if (!this.names.has(name)) {
      return false;
    }
    const {south, west, north, east} = boxAround(place, SAME_PLACE_M);
    return [south, north]
      .flatMap(lat => [west, place.lon, east].map(lon => keyOf(name, lat, lon)))
      .some(key =>
        this.byNameAndCell
          .get(key)
          ?.some(other => metresBetween(place, other) <= SAME_PLACE_M),
      );
  }
}

function keyOf(name: string, lat: number, lon: number): string {
  return `${Math.floor(lat * CELLS_PER_DEGREE)} ${Math.floor(lon * CELLS_PER_DEGREE)} ${name}`;
}
