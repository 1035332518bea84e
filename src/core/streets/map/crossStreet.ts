import type {LatLon} from '@/models/Geo';
import {boxAround} from '@/utils/box';
import {metresBetween} from '@/utils/geo';
import {sortBy} from '@/utils/list';

import {segmentsThrough} from './matching';
import type {StreetMap} from './StreetMap';
import {isRoad} from './wayKinds';

export interface CrossStreet extends LatLon {
  name: string;
}

/** The nearest point that the street shares with one of another name. A bridge shares none. */
export function nearestCrossStreet(
  map: StreetMap,
  street: string,
  from: LatLon,
  reachM: number,
): CrossStreet | undefined {
  const points = map
    .segmentsIn(boxAround(from, reachM))
    .filter(segment => segment.name === street)
    .flatMap(segment => segment.points)
    .filter(point => metresBetween(from, point) <= reachM);

  for (const point of sortBy(points, other => metresBetween(from, other))) {
    const others = segmentsThrough(
      map,
      point,
      ({name}) => name !== '' && name !== street,
    );
    if (others.length > 0) {
      const {name} = others.find(isRoad) ?? others[0];
      return {lat: point.lat, lon: point.lon, name};
    }
  }
  return undefined;
}
