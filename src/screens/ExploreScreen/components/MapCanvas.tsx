import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import styled from 'styled-components/native';

import {type Action, asCustomActions} from '@/components/Action';
import {useWiring} from '@/hooks/useWiring';

import {MapDrawing} from './MapDrawing';

export function MapCanvas({actions}: {actions: Action[]}): ReactElement {
  const {t} = useTranslation();
  const {core, Surface} = useWiring();
  const {explore} = core;
  return (
    <Canvas
      onLayout={({nativeEvent: {layout}}) =>
        explore.resize({width: layout.width, height: layout.height})
      }>
      <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
        <MapDrawing />
      </View>
      <Surface
        accessible
        accessibilityRole="image"
        accessibilityLabel={t('explore.canvas')}
        accessibilityHint={t('explore.canvasHint')}
        {...asCustomActions(actions)}
        onFingerAt={point => explore.touch(point)}
        onFingerLift={() => explore.lift()}
      />
    </Canvas>
  );
}

const Canvas = styled.View`
  flex: 1;
  overflow: hidden;
  border-bottom-width: 1px;
  border-bottom-color: ${({theme}) => theme.colour.border};
  background-color: ${({theme}) => theme.colour.surface};
`;
