import {type ReactElement, useMemo} from 'react';
import {G, Rect, Text} from 'react-native-svg';
import {useTheme} from 'styled-components/native';

import {mapBearingAtom, mapContentsAtom} from '@/atoms/map';
import {FONT} from '@/constant/theme';
import {useVisibleAtom} from '@/hooks/useVisibleAtom';
import {angleBetween} from '@/utils/geo';
import type {CentredView} from '@/utils/projection';

import {NAME_HEIGHT, NAME_SIZE, placeNames} from '../placeNames';

export function StreetNames({view}: {view: CentredView}): ReactElement {
  const {colour} = useTheme();
  const {segments, landmarks} = useVisibleAtom(mapContentsAtom);
  const bearingDeg = useVisibleAtom(mapBearingAtom);
  const names = useMemo(
    () =>
      placeNames(
        view,
        segments,
        landmarks.filter(({kind}) => kind === 'stop'),
      ),
    [view, segments, landmarks],
  );

  return (
    <>
      {names.map(({name, x, y, width, angleDeg}) => {
        const isUpsideDown = angleBetween(angleDeg, bearingDeg) > 90;
        return (
          <G
            key={name}
            transform={`translate(${x} ${y}) rotate(${angleDeg + (isUpsideDown ? 180 : 0)})`}>
            <Rect
              x={-width / 2}
              y={-NAME_HEIGHT / 2}
              width={width}
              height={NAME_HEIGHT}
              rx={NAME_HEIGHT / 2}
              fill={colour.street}
            />
            <Text
              y={NAME_SIZE * 0.35}
              textAnchor="middle"
              fontFamily={FONT.bold}
              fontWeight="700"
              fontSize={NAME_SIZE}
              fill={colour.page}>
              {name}
            </Text>
          </G>
        );
      })}
    </>
  );
}
