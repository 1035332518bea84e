import type {ReactElement} from 'react';
import type {GestureResponderEvent, ViewProps} from 'react-native';
import styled from 'styled-components/native';

import type {XY} from '@/models/Geo';

export interface FingerSurfaceProps extends ViewProps {
  /** The finger landed or moved. Points from the surface's top left corner. */
  onFingerAt: (point: XY) => void;
  onFingerLift: () => void;
}

/**
 * An empty view that fills its parent and follows one finger. It hears nothing
 * under a screen reader, so each platform wraps it in src/native-modules.
 */
export function FingerSurface({
  onFingerAt,
  onFingerLift,
  ...viewProps
}: FingerSurfaceProps): ReactElement {
  const follow = ({nativeEvent}: GestureResponderEvent): void =>
    onFingerAt({x: nativeEvent.locationX, y: nativeEvent.locationY});

  return (
    <Glass
      {...viewProps}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={follow}
      onResponderMove={follow}
      onResponderRelease={onFingerLift}
      onResponderTerminate={onFingerLift}
    />
  );
}

const Glass = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
`;
