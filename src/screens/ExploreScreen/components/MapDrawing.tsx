import {type ReactElement, memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Svg from 'react-native-svg';
import styled from 'styled-components/native';

import {mapViewAtom} from '@/atoms/map';
import {Icon} from '@/components/Icon';
import {StrongText} from '@/components/Typography';
import {useSettings} from '@/hooks/useSettings';
import {useVisibleAtom} from '@/hooks/useVisibleAtom';
import {distanceWords} from '@/i18n/phrases';
import {hasCentre} from '@/utils/projection';

import {Attribution} from './Attribution';
import {Markers} from './Markers';
import {NorthMark} from './NorthMark';
import {OwnPosition} from './OwnPosition';
import {StreetLayer} from './StreetLayer';
import {StreetNames} from './StreetNames';
import {TouchedStreet} from './TouchedStreet';
import {Turntable} from './Turntable';

const NORTH_MARK_INSET = 30;

export const MapDrawing = memo(function Drawing(): ReactElement {
  const {t} = useTranslation();
  const {units} = useSettings();
  const view = useVisibleAtom(mapViewAtom);
  if (!hasCentre(view)) {
    return (
      <Blank>
        <Icon name="map" size={64} colour="border" />
      </Blank>
    );
  }
  const {width, height} = view.size;
  return (
    <>
      {/* Android repaints a whole Svg when any part changes, so the streets have their own. */}
      <Svg width={width} height={height}>
        <Turntable x={width / 2} y={height / 2}>
          <StreetLayer view={view} />
        </Turntable>
      </Svg>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Turntable x={width / 2} y={height / 2}>
          <TouchedStreet view={view} />
          <Markers view={view} />
          <StreetNames view={view} />
          <OwnPosition view={view} />
        </Turntable>
        <Turntable x={width - NORTH_MARK_INSET} y={NORTH_MARK_INSET}>
          <NorthMark />
        </Turntable>
        <Attribution />
      </Svg>
      <Span>
        <StrongText $size="small">
          {t('explore.span', {distance: distanceWords(view.spanM, units)})}
        </StrongText>
      </Span>
    </>
  );
});

const Blank = styled.View`
  margin: auto;
`;

const Span = styled.View`
  position: absolute;
  bottom: 0;
  left: 0;
  padding: 0 8px;
  border-top-right-radius: 8px;
  background-color: ${({theme}) => theme.colour.page};
`;
