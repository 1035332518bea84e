import Flatbush from 'flatbush';

import type {Box} from '@/models/Geo';
import type {
  Address,
  Landmark,
  StreetData,
  StreetSegment,
} from '@/models/StreetData';
import {boxOf} from '@/utils/box';
import {groupBy} from '@/utils/list';

type Finder<T> = (box: Box) => T[];

/** One download or one street file, indexed. */
export interface StreetSheet {
  /** The ground that it describes in full. Its streets may run on past the edge. */
  box: Box;
  segmentsIn: Finder<StreetSegment>;
  landmarksIn: Finder<Landmark>;
  addressesByStreet: Map<string, Address[]>;
}

export function indexSheet(box: Box, data: StreetData): StreetSheet {
  return {
    box,
    segmentsIn: finderOf(data.segments, segment => boxOf(segment.points)),
    landmarksIn: finderOf(data.landmarks, landmark => boxOf([landmark])),
    addressesByStreet: groupBy(data.addresses, address => address.street),
  };
}

function finderOf<T>(items: T[], boxFor: (item: T) => Box): Finder<T> {
  if (items.length === 0) {
    return () => [];
  }
  const index = new Flatbush(items.length);
  items.forEach(item => {
    const {west, south, east, north} = boxFor(item);
    index.add(west, south, east, north);
  });
  index.finish();
  return ({west, south, east, north}) =>
    index.search(west, south, east, north).map(found => items[found]);
}
