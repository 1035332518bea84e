import {t} from '@/i18n';
import type {en} from '@/i18n/en';
import type {StreetSegment} from '@/models/StreetData';

export type WayClass = keyof typeof en.wayKind;

const CLASS_BY_KIND: Record<string, WayClass | undefined> = {
  motorway: 'motorway',
  trunk: 'mainRoad',
  primary: 'mainRoad',
  secondary: 'mainRoad',
  tertiary: 'mainRoad',
  motorway_link: 'slipRoad',
  trunk_link: 'slipRoad',
  primary_link: 'slipRoad',
  secondary_link: 'slipRoad',
  tertiary_link: 'slipRoad',
  unclassified: 'road',
  residential: 'road',
  living_street: 'road',
  road: 'road',
  busway: 'busway',
  bus_guideway: 'busway',
  service: 'service',
  escape: 'service',
  emergency_bay: 'service',
  driveway: 'driveway',
  track: 'track',
  pedestrian: 'pedestrian',
  sidewalk: 'sidewalk',
  crossing: 'crossing',
  cycleway: 'cycleway',
  steps: 'steps',
};

const ROAD_CLASSES = new Set<WayClass>([
  'motorway',
  'mainRoad',
  'slipRoad',
  'road',
  'busway',
]);

export function classOf(segment: StreetSegment): WayClass {
  return CLASS_BY_KIND[segment.kind] ?? 'footpath';
}

/** A way for through traffic, named or not. An area is only the paving around one. */
export function isRoad(segment: StreetSegment): boolean {
  return segment.shape !== 'area' && ROAD_CLASSES.has(classOf(segment));
}

/** Anything named, and any road. The rest are pavements, paths and service roads. */
export function isStreet(segment: StreetSegment): boolean {
  return segment.name !== '' || isRoad(segment);
}

export function isNamedOnSurface({name, level}: StreetSegment): boolean {
  return name !== '' && level !== 'tunnel';
}

/** What the way is called aloud. */
export function labelOf(segment: StreetSegment): string {
  if (segment.name) {
    return segment.name;
  }
  if (segment.shape === 'roundabout') {
    return t('wayKind.roundabout');
  }
  return (isRoad(segment) && segment.ref) || t(`wayKind.${classOf(segment)}`);
}
