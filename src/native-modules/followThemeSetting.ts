import {Appearance} from 'react-native';

import {settingsAtom} from '@/atoms/saved';
import type {Store} from '@/core/Base';

/** Scroll bars, the keyboard and Android's navigation bar are the system's, and need telling. */
export function followThemeSetting(store: Store): void {
  function apply(): void {
    const {theme} = store.get(settingsAtom);
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }
  apply();
  store.sub(settingsAtom, apply);
}
