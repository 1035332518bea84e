import type {Box, LatLon} from '@/models/Geo';
import type {Address, Landmark, StreetSegment} from '@/models/StreetData';
import {containsBox, containsPoint, overlaps} from '@/utils/box';

import {cellsIn} from './grid';
import type {BoxedLine, StreetSheet} from './StreetSheet';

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
    return onceEach(this.sheetsFor(box).map(sheet => sheet.segmentsIn(box)));
  }

  landmarksIn(box: Box): Landmark[] {
    return onceEach(this.sheetsFor(box).map(sheet => sheet.landmarksIn(box)));
  }

  /** The shape of one street. Much quicker than picking it out of `segmentsIn`. */
  linesIn(box: Box, street: string): BoxedLine[] {
    return this.sheetsFor(box).flatMap(
      sheet =>
        sheet.linesByStreet
          .get(street)
          ?.filter(line => overlaps(line.box, box)) ?? [],
    );
  }

  addressesIn(box: Box, street: string): Address[] {
    return this.sheetsFor(box).flatMap(
      sheet =>
        sheet.addressesByStreet
          .get(street)
          ?.filter(address => containsPoint(box, address)) ?? [],
    );
  }

  /** A sheet that holds the whole box is enough, and saves merging. */
  private sheetsFor(box: Box): StreetSheet[] {
    const whole = this.sheets.find(sheet => containsBox(sheet.box, box));
    return whole
      ? [whole]
      : this.sheets.filter(sheet => overlaps(sheet.box, box));
  }
}

function onceEach<T extends {id: string}>(lists: T[][]): T[] {
  const filled = lists.filter(list => list.length > 0);
  if (filled.length <= 1) {
    return filled[0] ?? [];
  }
  const seen = new Set<string>();
  return filled.flat().filter(({id}) => !seen.has(id) && seen.add(id));
}
