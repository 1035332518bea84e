import {atom} from 'jotai';
import {useMemo} from 'react';

import {lastMessageByFeatureAtom} from '@/atoms/speech';
import type {Feature} from '@/models/Feature';

import {useVisibleAtom} from './useVisibleAtom';

export function useLastMessage(feature: Feature): string | undefined {
  return useVisibleAtom(
    useMemo(
      () => atom(get => get(lastMessageByFeatureAtom)[feature]),
      [feature],
    ),
  );
}
