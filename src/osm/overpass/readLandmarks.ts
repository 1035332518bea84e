import type {CrossingFeature, Landmark} from '@/models/StreetData';

import {type Element, type Tags, idOf, isPoint} from './Element';

const RAIL_STOPS = ['station', 'halt', 'tram_stop', 'subway_entrance'];
const TERMINALS = ['bus_station', 'ferry_terminal'];

type Sort = Pick<Landmark, 'kind' | 'type'>;

export function readLandmarks(elements: Element[]): Landmark[] {
  const landmarks: Landmark[] = [];
  elements.forEach(element => {
    const {tags} = element;
    const sort = tags && !element.geometry && sortOf(tags);
    const point = element.center ?? element;
    if (sort && isPoint(point)) {
      landmarks.push({
        id: idOf(element.type, element.id),
        kind: sort.kind,
        type: sort.type,
        name: tags.name ?? '',
        lat: point.lat,
        lon: point.lon,
        features: sort.kind === 'crossing' ? featuresOf(tags) : [],
      });
    }
  });
  return landmarks;
}

function sortOf(tags: Tags): Sort | null {
  const {name, highway, railway} = tags;
  if (!name && !highway && !railway) {
    return null;
  }
  const stop = stopTypeOf(tags);
  if (stop) {
    return {kind: 'stop', type: stop};
  }
  if (isCrossing(tags)) {
    return {kind: 'crossing', type: highway ? 'road' : 'tracks'};
  }
  if (highway === 'traffic_signals') {
    return {kind: 'lights', type: highway};
  }
  const trade = tags.amenity ?? tags.shop;
  if (name && trade && trade !== 'vacant' && trade !== 'no') {
    return {kind: 'shop', type: trade === 'yes' ? 'shop' : trade};
  }
  return null;
}

function stopTypeOf(tags: Tags): string | null {
  const {highway, railway = '', amenity = '', public_transport: role} = tags;
  if (RAIL_STOPS.includes(railway)) {
    return railway === 'halt' ? 'station' : railway;
  }
  if (TERMINALS.includes(amenity)) {
    return amenity;
  }
  if (highway === 'bus_stop' || (role && tags.bus === 'yes')) {
    return 'bus_stop';
  }
  if (role && tags.tram === 'yes') {
    return 'tram_stop';
  }
  if (role) {
    return role === 'station' || tags.train === 'yes' || tags.subway === 'yes'
      ? 'station'
      : 'stop';
  }
  return null;
}

/** `crossing=no` marks a place where one must not cross. */
function isCrossing({highway, railway, crossing}: Tags): boolean {
  const isTagged =
    highway === 'crossing' ||
    railway === 'crossing' ||
    (highway === 'traffic_signals' && Boolean(crossing));
  return isTagged && crossing !== 'no';
}

/** Only what the map affirms. A missing tag means unknown, and is not spoken. */
function featuresOf(tags: Tags): CrossingFeature[] {
  const hasLights =
    [tags.highway, tags.crossing].includes('traffic_signals') ||
    tags['crossing:signals'] === 'yes';
  const hasStripes = [
    tags.crossing,
    tags.crossing_ref,
    tags['crossing:markings'],
  ].includes('zebra');
  const present: [CrossingFeature, boolean][] = [
    // "Zebra" suggests right of way, which stripes under lights do not give.
    ['zebra', hasStripes && !hasLights],
    ['lights', hasLights],
    ['sound', ['yes', 'walk'].includes(tags['traffic_signals:sound'] ?? '')],
    ['tactile', ['yes', 'contrasted'].includes(tags.tactile_paving ?? '')],
  ];
  return present
    .filter(([, isPresent]) => isPresent)
    .map(([feature]) => feature);
}
