import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {G, Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';

import {mapContentsAtom} from '@/atoms/map';
import {favouritesAtom} from '@/atoms/saved';
import {useVisibleAtom} from '@/hooks/useVisibleAtom';
import type {LatLon} from '@/models/Geo';
import {containsPoint} from '@/utils/box';
import {type CentredView, boxInView, toCanvas} from '@/utils/projection';

const WIDEST_SPAN_M = {stop: 400, crossing: 200};

// Each shape is drawn relative to its centre, so that one path can hold many.
const STAR =
  'm0 -13l3.8 8.2 8.9 1.1-6.6 6.1 1.8 8.8-7.9-4.4-7.9 4.4 1.8-8.8-6.6-6.1 8.9-1.1z';
const SIGN = 'm-9 -9h18v18h-18z';
const BUS = 'm-4 5v-10h8v10m0 -2h-8m0 -3.5h8';
const PLATE = 'm-5 -5h10v10h-10z';
const STRIPES = 'm-2 -3v6m4 -6v6';
const CROSSHAIR = 'M-9 0H9M0 -9V9';

/** Crossings, stops, favourites and the map's centre. */
export function Markers({view}: {view: CentredView}): ReactElement {
  const {colour} = useTheme();
  const {landmarks} = useVisibleAtom(mapContentsAtom);
  const box = boxInView(view);
  const favourites = useAtomValue(favouritesAtom).filter(favourite =>
    containsPoint(box, favourite),
  );
  const [stops, crossings] = (['stop', 'crossing'] as const).map(kind =>
    view.spanM <= WIDEST_SPAN_M[kind]
      ? landmarks.filter(landmark => landmark.kind === kind)
      : [],
  );

  const stamped = (shape: string, places: LatLon[]): string =>
    places
      .map(place => toCanvas(view, place))
      .map(({x, y}) => `M${x.toFixed(1)} ${y.toFixed(1)}${shape}`)
      .join('');

  return (
    <G fill="none" strokeLinejoin="round" strokeLinecap="round">
      <Path
        d={stamped(PLATE, crossings)}
        fill={colour.page}
        stroke={colour.text}
        strokeWidth={1}
      />
      <Path
        d={stamped(STRIPES, crossings)}
        stroke={colour.text}
        strokeWidth={1.8}
      />
      <Path
        d={stamped(SIGN, stops)}
        fill={colour.accent}
        stroke={colour.page}
        strokeWidth={2}
      />
      <Path d={stamped(BUS, stops)} stroke={colour.onFill} strokeWidth={1.6} />
      <Path
        d={stamped(STAR, favourites)}
        fill={colour.danger}
        stroke={colour.page}
        strokeWidth={2}
      />
      <Path d={CROSSHAIR} stroke={colour.page} strokeWidth={7} />
      <Path d={CROSSHAIR} stroke={colour.text} strokeWidth={3} />
    </G>
  );
}
