import type {Box} from '@/models/Geo';
import {overlaps, unionOf} from '@/utils/box';
import {RADIANS_PER_DEGREE} from '@/utils/geo';
import {clamp} from '@/utils/units';

// Edges are whole numbers of these units, so that equal edges compare as equal.
const UNITS_PER_DEGREE = 10_000;
// 500 metres of latitude.
const CELL_UNITS = 45;
const LONGITUDES = {min: -180, max: 180};

/**
 * The cells of the fixed grid that a box touches. Requests name whole cells, so
 * they can be reused, and do not give away a position.
 */
export function cellsIn(box: Box): Box[] {
  return stepsOver(box.south, box.north, CELL_UNITS).flatMap(
    ([south, north]) => {
      // Meridians draw together toward the poles, so a cell spans more of them there.
      const width =
        CELL_UNITS *
        Math.round(1 / Math.cos(((south + north) / 2) * RADIANS_PER_DEGREE));
      return stepsOver(box.west, box.east, width).map(([west, east]) => ({
        south,
        north,
        west: clamp(west, LONGITUDES),
        east: clamp(east, LONGITUDES),
      }));
    },
  );
}

export function snappedToGrid(box: Box): Box {
  return cellsIn(box).reduce(unionOf);
}

/** One box around all the cells, or a few where one would take in ground to avoid. */
export function boxesAround(cells: Box[], avoid: Box[]): Box[] {
  const isClear = (box: Box): boolean =>
    !avoid.some(other => overlaps(other, box));
  const boxes: Box[] = [];
  for (const cell of cells) {
    const index = boxes.findIndex(box => isClear(unionOf(box, cell)));
    if (index < 0) {
      boxes.push(cell);
    } else {
      boxes[index] = unionOf(boxes[index], cell);
    }
  }
  return boxes;
}

function stepsOver(
  fromDeg: number,
  toDeg: number,
  stepUnits: number,
): [number, number][] {
  const first = Math.floor((fromDeg * UNITS_PER_DEGREE) / stepUnits);
  const count = Math.ceil((toDeg * UNITS_PER_DEGREE) / stepUnits) - first;
  const edge = (index: number): number =>
    ((first + index) * stepUnits) / UNITS_PER_DEGREE;
  return Array.from({length: count}, (_, index) => [
    edge(index),
    edge(index + 1),
  ]);
}
