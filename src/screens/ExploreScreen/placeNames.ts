import type {LatLon, XY} from '@/models/Geo';
import type {StreetSegment} from '@/models/StreetData';
import {containsPoint} from '@/utils/box';
import {bearingBetween, metresBetween, movedToward, partWay} from '@/utils/geo';
import {nearestOnLine} from '@/utils/line';
import {groupBy, sortBy} from '@/utils/list';
import {
  type CentredView,
  boxInView,
  pointsPerMetre,
  toCanvas,
} from '@/utils/projection';

import {layerOf} from './streetPaths';

// Sizes are in screen points.
export const NAME_SIZE = 15;
export const NAME_HEIGHT = 20;
const CHARACTER_WIDTH = 8.2;
const TRY_EVERY = 24;
const MOST_STRAY = 5;
const CLEARANCE = 23;
const WIDEST_SPAN_M: Record<string, number | undefined> = {
  main: 400,
  street: 200,
};

export interface PlacedName extends XY {
  name: string;
  width: number;
  /** Clockwise from left-to-right, with north up. */
  angleDeg: number;
}

interface Perch {
  point: LatLon;
  bearingDeg: number;
}

/** Sets each street's name on a straight stretch, clear of the centre, the markers and other names. */
export function placeNames(
  view: CentredView,
  segments: StreetSegment[],
  markers: LatLon[],
): PlacedName[] {
  const scale = pointsPerMetre(view);
  const named = segments.filter(
    segment =>
      segment.name && view.spanM <= (WIDEST_SPAN_M[layerOf(segment)] ?? 0),
  );
  const mainFirst = sortBy(named, segment =>
    layerOf(segment) === 'main' ? 0 : 1,
  );
  const taken = [view.centre, ...markers].map(place => toCanvas(view, place));
  const isFree = ({x, y}: XY): boolean =>
    Math.abs(x) < (view.size.width - NAME_HEIGHT) / 2 &&
    Math.abs(y) < (view.size.height - NAME_HEIGHT) / 2 &&
    taken.every(other => Math.hypot(other.x - x, other.y - y) > CLEARANCE);

  return [...groupBy(mainFirst, segment => segment.name)].flatMap(
    ([name, ofStreet]) => {
      const lines = ofStreet.map(segment => segment.points);
      const width = name.length * CHARACTER_WIDTH + NAME_HEIGHT / 2;
      for (const {point, bearingDeg} of perchesOn(view, lines)) {
        const spine = [-0.5, -0.25, 0, 0.25, 0.5].map(share =>
          movedToward(point, bearingDeg, (share * width) / scale),
        );
        const drawn = spine.map(place => toCanvas(view, place));
        if (
          drawn.every(isFree) &&
          spine.every(place =>
            lines.some(
              line => nearestOnLine(line, place).distanceM * scale < MOST_STRAY,
            ),
          )
        ) {
          taken.push(...drawn);
          return [
            {name, width, angleDeg: bearingDeg - 90, ...toCanvas(view, point)},
          ];
        }
      }
      return [];
    },
  );
}

/** Points along the lines that are in view, nearest the centre first. */
function perchesOn(view: CentredView, lines: LatLon[][]): Perch[] {
  const box = boxInView(view);
  const perches = lines.flatMap(line =>
    line.slice(1).flatMap((to, i) => {
      const count = Math.ceil(
        (metresBetween(line[i], to) * pointsPerMetre(view)) / TRY_EVERY,
      );
      return Array.from({length: count}, (_, step) =>
        partWay(line[i], to, (step + 0.5) / count),
      )
        .filter(point => containsPoint(box, point))
        .map(point => ({point, bearingDeg: bearingBetween(line[i], to)}));
    }),
  );
  return sortBy(perches, ({point}) => metresBetween(view.centre, point));
}
