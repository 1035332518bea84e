import type {ReactElement} from 'react';
import {G, Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';

import {mapContentsAtom, touchedSegmentAtom} from '@/atoms/map';
import {useVisibleAtom} from '@/hooks/useVisibleAtom';
import type {CentredView} from '@/utils/projection';

import {layerOf, pathOf, strokeWidthOf} from '../streetPaths';

const EXTRA_WIDTH = 5;
const EDGE_WIDTH = 3;

export function TouchedStreet({
  view,
}: {
  view: CentredView;
}): ReactElement | null {
  const {colour} = useTheme();
  const {segments} = useVisibleAtom(mapContentsAtom);
  const touched = useVisibleAtom(touchedSegmentAtom);
  if (!touched) {
    return null;
  }
  const path = pathOf(
    view,
    touched.name
      ? segments.filter(({name}) => name === touched.name)
      : [touched],
  );
  const width = strokeWidthOf(layerOf(touched), view) + EXTRA_WIDTH;
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={path}
        stroke={colour.page}
        strokeWidth={width + 2 * EDGE_WIDTH}
      />
      <Path d={path} stroke={colour.touchedStreet} strokeWidth={width} />
    </G>
  );
}
