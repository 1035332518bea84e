import {atom} from 'jotai/vanilla';

import type {Favourite} from '@/models/Favourite';
import type {ImportPlan} from '@/models/ImportPlan';
import type {OfflineArea} from '@/models/OfflineArea';
import {defaultSettings} from '@/models/Settings';

export const settingsAtom = atom(defaultSettings(true));

/** In order of name. */
export const favouritesAtom = atom<Favourite[]>([]);

export const importPlanAtom = atom<ImportPlan | null>(null);

export const areasAtom = atom<OfflineArea[]>([]);

/** Bytes received by each download under way, by area id. */
export const areaProgressAtom = atom<Record<string, number | undefined>>({});
