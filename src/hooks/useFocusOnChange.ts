import {useNavigation} from '@react-navigation/native';
import {type RefObject, useEffect, useRef} from 'react';
import type {Text} from 'react-native';

import {useMoveFocus} from './useMoveFocus';

// An effect can run before the native view exists.
const MOUNTING_MS = 100;

/** For a screen that swaps its content: the control that had focus is gone, so this text takes it. */
export function useFocusOnChange(stage: unknown): RefObject<Text | null> {
  const navigation = useNavigation();
  const moveFocus = useMoveFocus();
  const text = useRef<Text>(null);
  const lastStage = useRef(stage);

  useEffect(() => {
    const hasChanged = stage !== lastStage.current;
    lastStage.current = stage;
    if (hasChanged && navigation.isFocused()) {
      const timer = setTimeout(() => moveFocus(text.current), MOUNTING_MS);
      return () => clearTimeout(timer);
    }
  }, [moveFocus, navigation, stage]);
  return text;
}
