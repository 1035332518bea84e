import type {Box, LatLon, XY} from '@/models/Geo';
import type {MapView} from '@/models/MapView';

import {boxAround} from './box';
import {RADIANS_PER_DEGREE, movedBy, offsetFrom} from './geo';

export interface CentredView extends MapView {
  centre: LatLon;
}

export function hasCentre(view: MapView): view is CentredView {
  return view.centre !== null;
}

export function pointsPerMetre({size, spanM}: MapView): number {
  return Math.min(size.width, size.height) / spanM;
}

/** From the centre to a corner, which is as far as the canvas shows however it is turned. */
export function viewRadiusM(view: MapView): number {
  return (
    Math.hypot(view.size.width, view.size.height) / 2 / pointsPerMetre(view)
  );
}

export function boxInView(view: CentredView): Box {
  return boxAround(view.centre, viewRadiusM(view));
}

/** Points right of and below the canvas's centre, with north up. */
export function toCanvas(view: CentredView, place: LatLon): XY {
  const {x, y} = offsetFrom(view.centre, place);
  const scale = pointsPerMetre(view);
  return {x: x * scale, y: -y * scale};
}

/** The place under a touch, on a map with `bearingDeg` at the top. */
export function fromTouch(
  view: CentredView,
  bearingDeg: number,
  touch: XY,
): LatLon {
  const scale = pointsPerMetre(view);
  const right = (touch.x - view.size.width / 2) / scale;
  const up = (view.size.height / 2 - touch.y) / scale;
  const sin = Math.sin(bearingDeg * RADIANS_PER_DEGREE);
  const cos = Math.cos(bearingDeg * RADIANS_PER_DEGREE);
  return movedBy(view.centre, {
    x: right * cos + up * sin,
    y: up * cos - right * sin,
  });
}
