import type {PropsWithChildren, ReactElement} from 'react';
import {G} from 'react-native-svg';

import {mapBearingAtom} from '@/atoms/map';
import {useVisibleAtom} from '@/hooks/useVisibleAtom';
import type {XY} from '@/models/Geo';

/** Turns what is drawn north-up around (0, 0) to the map's bearing, and sets it at a point. */
export function Turntable({
  x,
  y,
  children,
}: PropsWithChildren<XY>): ReactElement {
  const bearingDeg = useVisibleAtom(mapBearingAtom);
  return (
    <G transform={`translate(${x} ${y}) rotate(${-bearingDeg})`}>{children}</G>
  );
}
