import {useFocusEffect, useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {type RefObject, useCallback, useContext, useRef} from 'react';
import type {Text} from 'react-native';

import {LastFocusContext, useMoveFocus} from '@/hooks/useMoveFocus';
import {useCore} from '@/hooks/useWiring';

import type {Routes} from './routes';

// A screen that appears with no transition reports no end of one.
const LONGEST_TRANSITION_MS = 700;

/** Puts the screen reader on the heading each time the screen arrives. Results are spoken after that. */
export function useHeadingFocus(): RefObject<Text | null> {
  const navigation = useNavigation<NativeStackNavigationProp<Routes>>();
  const {speech} = useCore();
  const moveFocus = useMoveFocus();
  const noteFocus = useContext(LastFocusContext);
  const heading = useRef<Text>(null);

  useFocusEffect(
    useCallback(() => {
      noteFocus?.(heading);
      speech.waitForFocus();
      const timer = setTimeout(arrive, LONGEST_TRANSITION_MS);
      const stopListening = navigation.addListener(
        'transitionEnd',
        ({data}) => !data.closing && arrive(),
      );

      function stopWaiting(): void {
        clearTimeout(timer);
        stopListening();
      }

      function arrive(): void {
        stopWaiting();
        moveFocus(heading.current);
        speech.startSpeakingNotices();
      }

      return stopWaiting;
    }, [moveFocus, navigation, noteFocus, speech]),
  );
  return heading;
}
