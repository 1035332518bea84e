import type {Box, LatLon} from '@/models/Geo';
import type {Address, Landmark, StreetSegment} from '@/models/StreetData';
import {containsBox, containsPoint} from '@/utils/box';

import {cellsIn} from './grid';
import type {StreetSheet} from './StreetSheet';

/** The sheets in memory, read as one map. It never changes: new streets make a new map. */
export class StreetMap {
  /** Where sheets disagree, the earlier one wins. */
  constructor(private readonly sheets: StreetSheet[]) {}

  covers(point: LatLon): boolean {
    return this.sheets.some(sheet => containsPoint(sheet.box, point));
  }

  missingCells(box: Box): Box[] {
    return cellsIn(box).filter(
      cell => !this.sheets.some(sheet => containsBox(sheet.box, cell)),
    );
  }

  coversAll(box: Box): boolean {
    return this.missingCells(box).length === 0;
  }

  segmentsIn(box: Box): StreetSegment[] {
    return onceEach(this.sheets.map(sheet => sheet.segmentsIn(box)));
  }

  landmarksIn(box: Box): Landmark[] {
    return onceEach(this.sheets.map(sheet => sheet.landmarksIn(box)));
  }

  addressesIn(box: Box, street: string): Address[] {
    return this.sheets.flatMap(
      sheet =>
        sheet.addressesByStreet
          .get(street)
          ?.filter(address => containsPoint(box, address)) ?? [],
    );
  }
}

function onceEach<T extends {id: string}>(lists: T[][]): T[] {
  if (lists.length === 1) {
    return lists[0];
  }
  const seen = new Set<string>();
  return lists.flat().filter(({id}) => !seen.has(id) && seen.add(id));
}
