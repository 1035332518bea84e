import {useNavigation} from '@react-navigation/native';
import {type RefObject, useEffect, useRef} from 'react';
import type {Text} from 'react-native';

import {useMoveFocus} from './useMoveFocus';

/** For a screen that swaps its content: the control that had focus is gone, so this text takes it. */
export function useFocusOnChange(stage: unknown): RefObject<Text | null> {
  const navigation = useNavigation();
  const moveFocus = useMoveFocus();
  const text = useRef<Text>(null);
  const lastStage = useRef(stage);

  useEffect(() => {
    if (stage !== lastStage.current && navigation.isFocused()) {
      moveFocus(text.current);
    }
    lastStage.current = stage;
  }, [moveFocus, navigation, stage]);
  return text;
}
