import {atom} from 'jotai/vanilla';

import type {Feature} from '@/models/Feature';
import type {Message} from '@/models/Message';

export const lastMessageByFeatureAtom = atom<Partial<Record<Feature, string>>>(
  {},
);

export const speakingAtom = atom<Message | null>(null);

/** Troubles that Home shows until they are dismissed. */
export const noticesAtom = atom<string[]>([]);

export const voiceFailedAtom = atom(false);
