import type {createStore} from 'jotai/vanilla';

import type {Ports} from '@/ports/Ports';

import type {Preferences} from './saved/Preferences';
import type {Speech} from './speech/Speech';

export type Store = ReturnType<typeof createStore>;

/** What every part of the core stands on. */
export interface Base extends Ports {
  store: Store;
  speech: Speech;
  settings: Preferences;
}
