import Flatbush from 'flatbush';

import type {Box, LatLon} from '@/models/Geo';
import type {
  Address,
  Landmark,
  StreetData,
  StreetSegment,
} from '@/models/StreetData';
import {boxOf} from '@/utils/box';
import {groupBy} from '@/utils/list';

// Smaller than the default, which suits many searches of small boxes.
const INDEX_NODE_SIZE = 8;

type Finder<T> = (box: Box) => T[];

/** One download or one street file, indexed. */
export interface StreetSheet {
  /** The ground that it describes in full. Its streets may run on past the edge. */
  box: Box;
  segmentsIn: Finder<StreetSegment>;
  landmarksIn: Finder<Landmark>;
  linesByStreet: Map<string, BoxedLine[]>;
  addressesByStreet: Map<string, Address[]>;
}

export interface BoxedLine {
  street: string;
  points: LatLon[];
  box: Box;
}

export function indexSheet(box: Box, data: StreetData): StreetSheet {
  const lines = data.segments.map(({name, points}) => ({
    street: name,
    points,
    box: boxOf(points),
  }));
  return {
    box,
    segmentsIn: finderOf(
      data.segments,
      lines.map(line => line.box),
    ),
    landmarksIn: finderOf(
      data.landmarks,
      data.landmarks.map(landmark => boxOf([landmark])),
    ),
    linesByStreet: groupBy(lines, line => line.street),
    addressesByStreet: groupBy(data.addresses, address => address.street),
  };
}

function finderOf<T>(items: T[], boxes: Box[]): Finder<T> {
  if (items.length === 0) {
    return () => [];
  }
  const index = new Flatbush(items.length, INDEX_NODE_SIZE);
  boxes.forEach(({west, south, east, north}) =>
    index.add(west, south, east, north),
  );
  index.finish();
  return ({west, south, east, north}) =>
    index.search(west, south, east, north).map(found => items[found]);
}
