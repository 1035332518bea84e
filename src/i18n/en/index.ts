import {app, common, home, location, safety} from './app';
import {areas} from './areas';
import {editor, favourites, transfer} from './favourites';
import {guidance, monitor, report} from './guidance';
import {help} from './help';
import {around, explore, search, streetWalk, whereAmI} from './map';
import {settings} from './settings';
import {junction, landmark, measure, place, wayKind} from './words';

export const en = {
  app,
  areas,
  around,
  common,
  editor,
  explore,
  favourites,
  guidance,
  help,
  home,
  junction,
  landmark,
  location,
  measure,
  monitor,
  place,
  report,
  safety,
  search,
  settings,
  streetWalk,
  transfer,
  wayKind,
  whereAmI,
};
