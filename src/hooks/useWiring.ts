import {type ComponentType, createContext, useContext} from 'react';
import type {HostInstance} from 'react-native';

import type {FingerSurfaceProps} from '@/components/FingerSurface';
import type {Core} from '@/core/createCore';

/** What an entry point builds and hands to the app. */
export interface Wiring {
  core: Core;
  Surface: ComponentType<FingerSurfaceProps>;
  moveFocus: (view: HostInstance) => void;
}

export const WiringContext = createContext<Wiring | null>(null);

export function useWiring(): Wiring {
  const wiring = useContext(WiringContext);
  if (!wiring) {
    throw new Error('This component must be rendered inside App');
  }
  return wiring;
}

export function useCore(): Core {
  return useWiring().core;
}
