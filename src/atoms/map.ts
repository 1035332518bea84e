import {atom} from 'jotai/vanilla';

import {DEFAULT_SPAN_M, type MapView} from '@/models/MapView';
import type {NearbyFilter, NearbyThing} from '@/models/NearbyThing';
import type {Landmark, StreetSegment} from '@/models/StreetData';

export const mapViewAtom = atom<MapView>({
  centre: null,
  spanM: DEFAULT_SPAN_M,
  size: {width: 1, height: 1},
  isHeadingUp: false,
  isRemote: false,
});

/** The bearing at the top of the map. Apart from the view, so that turning redraws no street. */
export const mapBearingAtom = atom(0);

/** What lies within the view, however the map is turned. */
export const mapContentsAtom = atom<{
  segments: StreetSegment[];
  landmarks: Landmark[];
}>({
  segments: [],
  landmarks: [],
});

export const touchedSegmentAtom = atom<StreetSegment | null>(null);

export const isWalkingStreetAtom = atom(false);

export const aroundAtom = atom<{filter: NearbyFilter; things: NearbyThing[]}>({
  filter: 'all',
  things: [],
});
