import type {LatLon} from '@/models/Geo';
import {type Element, isPoint} from '@/osm/overpass/Element';
import {metresBetween, partWay} from '@/utils/geo';
import {nearestOnLine} from '@/utils/line';

const TOUCHING_M = 0.2;

export function joinWays(elements: Element[]): void {
  const lines = elements.flatMap(({tags, geometry}) =>
    tags?.highway && !tags.bridge && geometry ? [geometry] : [],
  );
  const crossings = lines.flatMap((line, index) =>
    lines.slice(index + 1).flatMap(other => crossingsOf(line, other)),
  );
  const nodes = elements.flatMap(element =>
    isPoint(element) && element.tags?.highway ? [element] : [],
  );

  for (const {lat, lon} of [...lines.flat(), ...crossings, ...nodes]) {
    const point = {lat: Number(lat.toFixed(7)), lon: Number(lon.toFixed(7))};
    for (const line of lines) {
      const {edge, distanceM} = nearestOnLine(line, point);
      if (
        distanceM < TOUCHING_M &&
        line.every(other => metresBetween(other, point) > TOUCHING_M)
      ) {
        line.splice(edge + 1, 0, point);
      }
    }
  }
}

function crossingsOf(line: LatLon[], other: LatLon[]): LatLon[] {
  return line.slice(1).flatMap((b, i) =>
    other.slice(1).flatMap((d, j) => {
      const [a, c] = [line[i], other[j]];
      const isCrossing =
        sideOf(c, d, a) * sideOf(c, d, b) < 0 &&
        sideOf(a, b, c) * sideOf(a, b, d) < 0;
      return isCrossing
        ? [partWay(a, b, sideOf(c, d, a) / (sideOf(c, d, a) - sideOf(c, d, b)))]
        : [];
    }),
  );
}

/** Its sign says which side of the line the point is on, and its size how far. */
function sideOf(from: LatLon, to: LatLon, point: LatLon): number {
  return (
    (to.lon - from.lon) * (point.lat - from.lat) -
    (to.lat - from.lat) * (point.lon - from.lon)
  );
}
