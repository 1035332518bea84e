import {useAtomValue} from 'jotai';

import {settingsAtom} from '@/atoms/saved';
import type {Settings} from '@/models/Settings';

export function useSettings(): Settings {
  return useAtomValue(settingsAtom);
}
