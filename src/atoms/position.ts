import {atom} from 'jotai/vanilla';

import type {Fix} from '@/models/Fix';
import type {LocationProblem} from '@/models/LocationAccess';

/** The newest fix, however old. */
export const lastFixAtom = atom<Fix | null>(null);

/** Degrees from true north. Null while the compass is off or silent. */
export const compassAtom = atom<number | null>(null);

export const locationProblemAtom = atom<LocationProblem | null>(null);

/** Our own explanation, which comes before the system's dialog. */
export interface LocationPrompt {
  kind: 'foreground' | 'background';
  answer: (agrees: boolean) => void;
}

export const locationPromptAtom = atom<LocationPrompt | null>(null);
