import type {Box} from '@/models/Geo';

const NOT_STREETS = [
  'abandoned',
  'bus_stop',
  'construction',
  'corridor',
  'disused',
  'elevator',
  'no',
  'platform',
  'proposed',
  'raceway',
  'razed',
  'rest_area',
  'services',
];
const ROAD_POINTS = ['bus_stop', 'crossing', 'traffic_signals'];
const RAIL_POINTS = [
  'station',
  'halt',
  'tram_stop',
  'subway_entrance',
  'crossing',
  'level_crossing',
];
const TRANSIT_POINTS = ['platform', 'station', 'stop_position'];

function anyOf(values: string[]): string {
  return `"^(${values.join('|')})$"`;
}

/** Asks for streets with their shapes, then addresses and landmarks as points, then relations. */
export function streetQuery({south, west, north, east}: Box): string {
  const box = [south, west, north, east]
    .map(degrees => degrees.toFixed(4))
    .join(',');
  return [
    `[out:json][timeout:25][maxsize:67108864][bbox:${box}];`,
    `(way[highway][highway!~${anyOf(NOT_STREETS)}];way["addr:interpolation"];)->.lines;`,
    '.lines out tags geom qt;',
    'way.lines["addr:interpolation"]->.ranges;',
    '(nwr["addr:housenumber"];node(w.ranges);',
    `node[highway~${anyOf(ROAD_POINTS)}];`,
    `nwr[railway~${anyOf(RAIL_POINTS)}];`,
    `nwr[public_transport~${anyOf(TRANSIT_POINTS)}][name];`,
    'nwr[amenity][name];nwr[shop][name];);',
    'out tags center qt;',
    `rel[highway~${anyOf(['pedestrian', 'footway'])}][name];`,
    'out geom qt;',
    `rel[type~${anyOf(['associatedStreet'])}];`,
    'out qt;',
  ].join('\n');
}
