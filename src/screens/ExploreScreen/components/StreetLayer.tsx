import type {ReactElement} from 'react';
import {G, Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';

import {mapContentsAtom} from '@/atoms/map';
import {useVisibleAtom} from '@/hooks/useVisibleAtom';
import type {CentredView} from '@/utils/projection';

import {streetPaths, strokeWidthOf} from '../streetPaths';

export function StreetLayer({view}: {view: CentredView}): ReactElement {
  const {colour} = useTheme();
  const paths = streetPaths(view, useVisibleAtom(mapContentsAtom).segments);
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={paths.square}
        fill={colour.border}
        fillOpacity={0.3}
        fillRule="evenodd"
        stroke={colour.border}
        strokeWidth={1.5}
      />
      <Path
        d={paths.tunnel}
        stroke={colour.border}
        strokeWidth={strokeWidthOf('tunnel', view)}
        strokeDasharray="0.1 7"
      />
      <Path
        d={paths.footpath}
        stroke={colour.border}
        strokeWidth={strokeWidthOf('footpath', view)}
        strokeDasharray="4 5"
      />
      <Path
        d={paths.lane}
        stroke={colour.border}
        strokeWidth={strokeWidthOf('lane', view)}
      />
      <Path
        d={paths.street}
        stroke={colour.street}
        strokeWidth={strokeWidthOf('street', view)}
      />
      <Path
        d={paths.main}
        stroke={colour.street}
        strokeWidth={strokeWidthOf('main', view)}
      />
    </G>
  );
}
