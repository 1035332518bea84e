import {createStore} from 'jotai/vanilla';

import type {Ports} from '@/ports/Ports';

import {AroundMe} from './ask/AroundMe';
import {PlaceSearch} from './ask/PlaceSearch';
import {WhereAmI} from './ask/WhereAmI';
import type {Base, Store} from './Base';
import {ExploreMap} from './explore/ExploreMap';
import {Monitor} from './guidance/monitor/Monitor';
import {Narrator} from './guidance/monitor/Narrator';
import {answerNotificationActions} from './guidance/notificationActions';
import {Outing} from './guidance/Outing';
import {Report} from './guidance/report/Report';
import {reportIfKilled} from './guidance/runningMark';
import {type Whereabouts, createWhereabouts} from './position/Whereabouts';
import {AreaShelf} from './saved/areas/AreaShelf';
import {OfflineAreas} from './saved/areas/OfflineAreas';
import {Favourites} from './saved/favourites/Favourites';
import {Transfer} from './saved/favourites/Transfer';
import {Preferences} from './saved/Preferences';
import {Records} from './saved/Records';
import {reportUnreadable} from './saved/reportUnreadable';
import {Speech} from './speech/Speech';
import {clearLookups} from './streets/clearLookups';
import {Geocoder} from './streets/lookup/Geocoder';
import {PlaceFinder} from './streets/lookup/PlaceFinder';
import {StreetCache} from './streets/supply/StreetCache';
import {StreetFiles} from './streets/supply/StreetFiles';
import {StreetSupply} from './streets/supply/StreetSupply';

/** The whole app but its screens. They call these parts, and read the store. */
export interface Core extends Whereabouts {
  appVersion: string;
  store: Store;
  speech: Speech;
  settings: Preferences;
  places: PlaceFinder;
  explore: ExploreMap;
  whereAmI: WhereAmI;
  aroundMe: AroundMe;
  search: PlaceSearch;
  favourites: Favourites;
  transfer: Transfer;
  areas: OfflineAreas;
  monitor: Monitor;
  report: Report;
  clearLookups: () => Promise<void>;
}

export function createCore(ports: Ports): Core {
  const store = createStore();
  const records = new Records(ports.records);
  const speech = new Speech(ports, store);
  const settings = new Preferences(
    store,
    records,
    speech,
    ports.device.usesMetric,
  );
  const base: Base = {...ports, store, speech, settings};
  const whereabouts = createWhereabouts(base);
  const favourites = new Favourites(base, records);

  const streetFiles = new StreetFiles(ports.streetFolder);
  const areaShelf = new AreaShelf(base, records, streetFiles, favourites);
  const streetCache = new StreetCache(ports.clock, streetFiles);
  const streets = new StreetSupply(base, streetFiles, areaShelf, streetCache);
  const geocoder = new Geocoder(base);
  const places = new PlaceFinder(base, streets, geocoder);
  const areas = new OfflineAreas(base, areaShelf, streetFiles, streets);
  favourites.onDelete(favourite => areas.deleteAround(favourite));

  const whereAmI = new WhereAmI(base, whereabouts, places, areaShelf);
  const outing = new Outing(base, whereabouts, records);
  answerNotificationActions(base, outing, whereAmI);

  reportUnreadable(records, speech);
  reportIfKilled(records, speech);

  return {
    ...whereabouts,
    appVersion: ports.device.appVersion,
    store,
    speech,
    settings,
    places,
    explore: new ExploreMap(base, whereabouts, streets, geocoder, places),
    whereAmI,
    aroundMe: new AroundMe(base, whereabouts, streets),
    search: new PlaceSearch(base, geocoder),
    favourites,
    transfer: new Transfer(base, favourites),
    areas,
    monitor: new Monitor(
      base,
      whereabouts.gate,
      outing,
      new Narrator(base, streets, areaShelf, places),
    ),
    report: new Report(base, whereabouts.gate, outing, favourites),
    clearLookups: () => clearLookups(base, streetCache, streets),
  };
}
