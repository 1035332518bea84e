import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import {isAccurate} from '@/core/position/fixQuality';
import type {Fix} from '@/models/Fix';
import {metresBetween} from '@/utils/geo';

import {useCore} from './useWiring';

// A screen reader reads a row again whenever its label changes.
const WORTH_UPDATING_M = 20;

/** The user's position while this screen is on top, if location is already granted. */
export function useKnownPosition(): Fix | null {
  const {gate, position} = useCore();
  const [known, setKnown] = useState<Fix | null>(null);

  useFocusEffect(
    useCallback(() => {
      const onFix = (fix: Fix | null): void => {
        if (fix && isAccurate(fix)) {
          setKnown(last =>
            last && metresBetween(last, fix) < WORTH_UPDATING_M ? last : fix,
          );
        }
      };
      setKnown(null);
      onFix(position.currentFix);
      const following = gate
        .isGranted()
        .then(isGranted => (isGranted ? position.follow({onFix}) : null));
      return () => following.then(stop => stop?.());
    }, [gate, position]),
  );
  return known;
}
