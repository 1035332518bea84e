import {codegenNativeComponent} from 'react-native';
import type {CodegenTypes, HostComponent, ViewProps} from 'react-native';

/** `x` and `y` are in dp from the view's top left corner. */
export type FingerHoverEvent = Readonly<{
  x: CodegenTypes.Double;
  y: CodegenTypes.Double;
  lifted: boolean;
}>;

export interface NativeProps extends ViewProps {
  onFingerHover?: CodegenTypes.DirectEventHandler<FingerHoverEvent>;
}

export default codegenNativeComponent<NativeProps>('HoverSurface', {
  excludedPlatforms: ['iOS'],
}) as HostComponent<NativeProps>;
