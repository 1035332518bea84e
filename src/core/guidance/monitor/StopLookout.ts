import type {LatLon} from '@/models/Geo';
import type {Landmark} from '@/models/StreetData';
import {boxOf, widened} from '@/utils/box';
import {nearestOnLine} from '@/utils/line';
import {minBy} from '@/utils/list';

import type {StreetMap} from '../../streets/map/StreetMap';

const STOP_REACH_M = 30;
// A station is mapped at its building, some way from the track.
const STATION_REACH_M = 80;
// The stop for the other direction comes soon after, with the same name.
const NAMES_REMEMBERED = 4;

/** Spots each stop or station that a ride passes. */
export class StopLookout {
  private lastPoint: LatLon | null = null;
  private recentNames: string[] = [];

  /** Off the road, as on a train, bus stops are only things that the line runs under. */
  look(map: StreetMap, point: LatLon, isOnRoad: boolean): Landmark | undefined {
    const path = [this.lastPoint ?? point, point];
    this.lastPoint = point;
    const gapM = (stop: Landmark): number =>
      nearestOnLine(path, stop).distanceM;
    const passed = map
      .landmarksIn(widened(boxOf(path), STATION_REACH_M))
      .filter(
        ({kind, name}) =>
          kind === 'stop' && name && !this.recentNames.includes(name),
      )
      .filter(
        ({type}) =>
          type !== 'subway_entrance' && (isOnRoad || type !== 'bus_stop'),
      )
      .filter(
        stop =>
          gapM(stop) <=
          (stop.type === 'station' ? STATION_REACH_M : STOP_REACH_M),
      );
    const nearest = minBy(passed, gapM);
    if (nearest) {
      this.recentNames = [nearest.name, ...this.recentNames].slice(
        0,
        NAMES_REMEMBERED,
      );
    }
    return nearest;
  }
}
