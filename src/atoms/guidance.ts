import {atom} from 'jotai/vanilla';

import type {LatLon} from '@/models/Geo';

import {favouritesAtom} from './saved';

export const monitorOnAtom = atom(false);

export const hushedAtom = atom(false);

/** The named street that Monitor has the walker on. */
export const followedStreetAtom = atom<string | undefined>(undefined);

export const lastStopPassedAtom = atom<string | null>(null);

export const reportTargetIdAtom = atom<string | null>(null);

export const reportTargetAtom = atom(get => {
  const targetId = get(reportTargetIdAtom);
  return get(favouritesAtom).find(({id}) => id === targetId);
});

export const reportStartAtom = atom<LatLon | null>(null);

/** Null while there is no GPS signal, so that no stale figure is shown. */
export const reportProgressAtom = atom<{
  remainingM: number;
  percent: number;
} | null>(null);

/** True while Monitor or Report is on but may not run in the background. */
export const onlyWhileOpenAtom = atom(false);

export interface AlertLogEntry {
  favouriteId: string;
  lastAlertAt: string;
  insideZone: boolean;
}

export const alertLogAtom = atom<ReadonlyMap<string, AlertLogEntry>>(new Map());
