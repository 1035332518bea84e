import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {NativeSyntheticEvent} from 'react-native';

import {FingerSurface} from '@/components/FingerSurface';
import type {FingerSurfaceProps} from '@/components/FingerSurface';

import HoverSurface from '../../../specs/HoverSurfaceNativeComponent';
import type {FingerHoverEvent} from '../../../specs/HoverSurfaceNativeComponent';

/**
 * Android only. TalkBack turns the finger into hover, which only a native view
 * receives. With TalkBack off, touches bubble up to the FingerSurface.
 */
export function TalkBackSurface(props: FingerSurfaceProps): ReactElement {
  function follow({
    nativeEvent: {x, y, lifted},
  }: NativeSyntheticEvent<FingerHoverEvent>): void {
    if (lifted) {
      props.onFingerLift();
    } else {
      props.onFingerAt({x, y});
    }
  }

  return (
    <FingerSurface {...props}>
      <HoverSurface
        testID="hover-surface"
        importantForAccessibility="no"
        onFingerHover={follow}
        style={StyleSheet.absoluteFill}
      />
    </FingerSurface>
  );
}
