import {type ReactElement, type ReactNode, useContext, useRef} from 'react';
import {
  Pressable,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import {useTheme} from 'styled-components/native';

import type {Colour} from '@/constant/theme';
import {LastFocusContext} from '@/hooks/useMoveFocus';

import {type Action, asCustomActions} from './Action';

interface Props {
  label: string;
  role: 'button' | 'switch' | 'radio' | 'checkbox';
  onPress: () => void;
  hint?: string;
  isChecked?: boolean;
  isBusy?: boolean;
  actions?: Action[];
  pressedColour?: Colour;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The only way to make something pressable, so that nothing lacks a label or a role. */
export function Tappable({
  label,
  role,
  onPress,
  hint,
  isChecked,
  isBusy,
  actions = [],
  pressedColour = 'tint',
  style,
  children,
}: Props): ReactElement {
  const {colour} = useTheme();
  const control = useRef<View>(null);
  const noteFocus = useContext(LastFocusContext);
  const noted = (run: () => void) => () => {
    noteFocus?.(control);
    run();
  };
  const pressedStyle = {
    backgroundColor: colour[pressedColour],
    borderColor: colour.text,
    opacity: 0.85,
  };

  return (
    <Pressable
      ref={control}
      accessibilityRole={role}
      accessibilityLabel={label}
      accessibilityHint={hint}
      aria-checked={isChecked}
      aria-busy={isBusy}
      {...asCustomActions(
        actions.map(action => ({...action, run: noted(action.run)})),
      )}
      onPress={isBusy ? undefined : noted(onPress)}
      style={({pressed}) => [style, pressed && pressedStyle]}>
      {children}
    </Pressable>
  );
}
