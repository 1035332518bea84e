import type {ReactElement} from 'react';
import {Circle, G, Path} from 'react-native-svg';
import {useTheme} from 'styled-components/native';

import {compassAtom, lastFixAtom} from '@/atoms/position';
import {courseOf} from '@/core/position/fixQuality';
import {useVisibleAtom} from '@/hooks/useVisibleAtom';
import {
  type CentredView,
  pointsPerMetre,
  toCanvas,
  viewRadiusM,
} from '@/utils/projection';

export function OwnPosition({view}: {view: CentredView}): ReactElement | null {
  const {colour} = useTheme();
  const fix = useVisibleAtom(lastFixAtom);
  const compassDeg = useVisibleAtom(compassAtom);
  if (!fix || view.isRemote) {
    return null;
  }
  const {x, y} = toCanvas(view, fix);
  const headingDeg = courseOf(fix) ?? compassDeg;
  const accuracy =
    Math.min(fix.accuracyM, viewRadiusM(view)) * pointsPerMetre(view);
  return (
    <G
      transform={`translate(${x} ${y}) rotate(${headingDeg ?? 0})`}
      fill={colour.accent}>
      <Circle
        r={accuracy}
        fillOpacity={0.2}
        stroke={colour.accent}
        strokeWidth={1.5}
      />
      {headingDeg !== null && (
        <Path
          d="M0 -29L10 -14H-10Z"
          stroke={colour.page}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      )}
      <Circle r={11.5} stroke={colour.page} strokeWidth={4} />
    </G>
  );
}
