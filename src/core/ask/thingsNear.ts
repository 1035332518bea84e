import {t} from '@/i18n';
import {capitalised} from '@/i18n/phrases';
import type {Favourite} from '@/models/Favourite';
import type {LatLon} from '@/models/Geo';
import type {Thing} from '@/models/NearbyThing';
import type {Landmark} from '@/models/StreetData';
import {boxAround, containsPoint} from '@/utils/box';
import {metresBetween} from '@/utils/geo';
import {groupBy, sortBy, withoutTwins} from '@/utils/list';

import {onceEachLandmark, typeWords} from '../streets/map/landmarks';
import {matchesNear, nearestOf, segmentsThrough} from '../streets/map/matching';
import type {StreetMap} from '../streets/map/StreetMap';
import {
  classOf,
  isNamedOnSurface,
  isRoad,
  labelOf,
} from '../streets/map/wayKinds';

export const AROUND_M = 200;
// The halves of a crossing with an island, or over a dual carriageway.
const SAME_CROSSING_M = 20;
const CROSSED_BESIDES_ROADS = ['service', 'pedestrian', 'cycleway'];

export function favouritesNear(
  favourites: Favourite[],
  origin: LatLon,
): Thing[] {
  const box = boxAround(origin, AROUND_M);
  return favourites
    .filter(
      favourite =>
        containsPoint(box, favourite) &&
        metresBetween(origin, favourite) <= AROUND_M,
    )
    .map(({id, name, lat, lon}) => ({
      id,
      kind: 'favourite',
      name,
      what: () => t('landmark.favourite'),
      lat,
      lon,
    }));
}

/** Each named street, at its nearest point. */
export function streetsNear(map: StreetMap, origin: LatLon): Thing[] {
  const matches = matchesNear(map, origin, AROUND_M, isNamedOnSurface);
  return [...groupBy(matches, match => match.segment.name).values()]
    .flatMap(ofStreet => nearestOf(ofStreet) ?? [])
    .map(({segment, foot, isInside}) => ({
      id: segment.id,
      kind: 'street',
      name: segment.name,
      what: () =>
        t(segment.shape === 'area' ? 'landmark.square' : 'landmark.street'),
      lat: isInside ? origin.lat : foot.lat,
      lon: isInside ? origin.lon : foot.lon,
    }));
}

export function landmarksNear(map: StreetMap, origin: LatLon): Thing[] {
  const inReach = map
    .landmarksIn(boxAround(origin, AROUND_M))
    .filter(landmark => metresBetween(origin, landmark) <= AROUND_M);
  const nearestFirst = sortBy(inReach, landmark =>
    metresBetween(origin, landmark),
  );
  const places = onceEachLandmark(
    nearestFirst.filter(({kind}) => kind === 'stop' || kind === 'shop'),
  );
  const crossings = nearestFirst
    .filter(({kind}) => kind === 'crossing')
    .flatMap(crossing => toCrossing(map, crossing));
  return [...places.map(toPlace), ...withoutTwins(crossings, isSameCrossing)];
}

function toPlace(landmark: Landmark): Thing {
  const {id, name, lat, lon} = landmark;

  return {
    id,
    kind: landmark.kind === 'stop' ? 'stop' : 'shop',
    name: name || capitalised(typeWords(landmark)),
    what: () => name && typeWords(landmark),
    lat,
    lon,
  };
}

/** A crossing is named by what it crosses. Where the map does not say, it is left out. */
function toCrossing(map: StreetMap, crossing: Landmark): Thing[] {
  const {id, lat, lon, type} = crossing;
  const ways = segmentsThrough(
    map,
    crossing,
    way => isRoad(way) || CROSSED_BESIDES_ROADS.includes(classOf(way)),
  );
  const crossed =
    ways.find(way => isRoad(way) && way.name) ?? ways.find(isRoad) ?? ways[0];
  const name =
    type === 'tracks' ? t('landmark.tracks') : crossed && labelOf(crossed);
  return name
    ? [{id, kind: 'crossing', name, what: () => typeWords(crossing), lat, lon}]
    : [];
}

function isSameCrossing(a: Thing, b: Thing): boolean {
  return (
    a.name === b.name &&
    metresBetween(a, b) <= SAME_CROSSING_M &&
    a.what() === b.what()
  );
}
