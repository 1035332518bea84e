import {type WayClass, classOf, isStreet} from '@/core/streets/map/wayKinds';
import type {LatLon} from '@/models/Geo';
import type {MapView} from '@/models/MapView';
import type {StreetSegment} from '@/models/StreetData';
import {METRES_PER_DEGREE, metresPerDegreeEast} from '@/utils/geo';
import {groupBy} from '@/utils/list';
import {type CentredView, pointsPerMetre} from '@/utils/projection';
import {clamp} from '@/utils/units';

/** Each layer's width on the ground, held within limits in screen points. */
const WIDTHS = {
  main: {metres: 12, min: 3.5, max: 44},
  street: {metres: 8, min: 1.8, max: 32},
  lane: {metres: 3, min: 1, max: 12},
  footpath: {metres: 1, min: 0.8, max: 3},
  tunnel: {metres: 2, min: 1.5, max: 4},
  square: {metres: 0, min: 1, max: 1},
};

type Layer = keyof typeof WIDTHS;

const LAYER_BY_CLASS: Partial<Record<WayClass, Layer>> = {
  motorway: 'main',
  mainRoad: 'main',
  slipRoad: 'street',
  road: 'street',
  busway: 'street',
  pedestrian: 'street',
  service: 'lane',
  driveway: 'lane',
  track: 'lane',
};

// At wider spans, unnamed paths and lanes blur into a grey haze over the streets.
const MINOR_WAYS_UP_TO_SPAN_M = 800;

/** One SVG path for each layer, north up, around (0, 0). */
export function streetPaths(
  view: CentredView,
  segments: StreetSegment[],
): Record<Layer, string> {
  const byLayer = groupBy(
    view.spanM <= MINOR_WAYS_UP_TO_SPAN_M
      ? segments
      : segments.filter(isStreet),
    layerOf,
  );
  const path = (layer: Layer): string => pathOf(view, byLayer.get(layer) ?? []);
  return {
    main: path('main'),
    street: path('street'),
    lane: path('lane'),
    footpath: path('footpath'),
    tunnel: path('tunnel'),
    square: path('square'),
  };
}

export function layerOf(segment: StreetSegment): Layer {
  if (segment.level === 'tunnel') {
    return 'tunnel';
  }
  return segment.shape === 'area'
    ? 'square'
    : (LAYER_BY_CLASS[classOf(segment)] ?? 'footpath');
}

export function strokeWidthOf(layer: Layer, view: MapView): number {
  return clamp(WIDTHS[layer].metres * pointsPerMetre(view), WIDTHS[layer]);
}

/** This runs for every point in view, so it projects in line and keeps to whole points. */
export function pathOf(view: CentredView, segments: StreetSegment[]): string {
  const {lat, lon} = view.centre;
  const xScale = pointsPerMetre(view) * metresPerDegreeEast(lat);
  const yScale = pointsPerMetre(view) * METRES_PER_DEGREE;
  let path = '';

  function trace(line: LatLon[]): void {
    for (let i = 0; i < line.length; i++) {
      path +=
        (i === 0 ? 'M' : 'L') +
        Math.round((line[i].lon - lon) * xScale) +
        ' ' +
        Math.round((lat - line[i].lat) * yScale);
    }
  }

  segments.forEach(({points, holes}) => {
    trace(points);
    holes?.forEach(trace);
  });
  return path;
}
