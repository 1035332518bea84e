import type {LatLon} from '@/models/Geo';
import type {RemotePlace} from '@/models/MapView';

/** What the editor opens on. */
export type EditorSubject =
  | {position: 'saved'; id: string}
  | {position: 'current'}
  | {position: 'centre'}
  | {position: 'place'; name: string; point: LatLon};

export type Routes = {
  Safety: undefined;
  Home: undefined;
  Explore: {place: RemotePlace} | undefined;
  Find: undefined;
  WhereAmI: undefined;
  AroundMe: {spot: LatLon} | undefined;
  Monitor: undefined;
  Report: undefined;
  Favourites: undefined;
  Editor: EditorSubject;
  Import: undefined;
  Areas: undefined;
  NewArea: undefined;
  Preferences: undefined;
  Servers: undefined;
  About: undefined;
  Help: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}

/** The core holds one map and one Around me, so going to such a screen returns to the one that is open. */
export const REUSE_SCREEN = {pop: true};
