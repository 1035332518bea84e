import {mapBearingAtom, mapViewAtom, touchedSegmentAtom} from '@/atoms/map';
import {compassAtom} from '@/atoms/position';
import type {LatLon} from '@/models/Geo';
import type {CanvasSize, MapView} from '@/models/MapView';
import {metresBetween} from '@/utils/geo';
import {hasCentre} from '@/utils/projection';

import type {Store} from '../Base';
import type {MapLoader} from './MapLoader';

// A shift of less than this share of the span is not worth drawing the streets again.
const SMALLEST_SHIFT = 0.005;

/** Where the map is and which way it points. It holds still while a finger is down. */
export class MapCamera {
  followsWalker = false;
  isOnScreen = false;
  isHeld = false;

  constructor(
    private readonly store: Store,
    private readonly loader: MapLoader,
  ) {
    store.sub(compassAtom, () => this.turn());
  }

  get view(): MapView {
    return this.store.get(mapViewAtom);
  }

  setOnScreen(isOnScreen: boolean): void {
    this.isOnScreen = isOnScreen;
    if (isOnScreen) {
      this.change({});
    } else {
      this.loader.close();
    }
  }

  /** A change that the user asked for. */
  change(changes: Partial<MapView>): void {
    this.store.set(touchedSegmentAtom, null);
    this.apply(changes, 'show');
  }

  /** Leaves the walker behind. */
  moveTo(centre: LatLon): void {
    this.followsWalker = false;
    this.change({centre});
  }

  resize(size: CanvasSize): void {
    this.apply({size}, 'drift');
  }

  walkerIsAt({lat, lon}: LatLon): void {
    const {centre, spanM} = this.view;
    if (!this.followsWalker) {
      return;
    }
    if (!centre) {
      this.change({centre: {lat, lon}});
    } else if (
      !this.isHeld &&
      metresBetween(centre, {lat, lon}) > spanM * SMALLEST_SHIFT
    ) {
      this.apply({centre: {lat, lon}}, 'drift');
    }
  }

  hold(isHeld: boolean): void {
    this.isHeld = isHeld;
    this.turn();
  }

  private apply(changes: Partial<MapView>, how: 'show' | 'drift'): void {
    const view = {...this.view, ...changes};
    this.store.set(mapViewAtom, view);
    this.turn();
    if (this.isOnScreen && hasCentre(view)) {
      this.loader[how](view);
    }
  }

  private turn(): void {
    if (!this.isHeld) {
      this.store.set(
        mapBearingAtom,
        this.view.isHeadingUp ? (this.store.get(compassAtom) ?? 0) : 0,
      );
    }
  }
}
