import type {Units} from '@/models/Settings';
import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '@/utils/time';
import {METRES_PER_MILE, inShortUnit} from '@/utils/units';

import {t} from '.';

const COMPASS_POINTS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;
const LONG_UNIT_FROM = 1000;

type Part = string | false | null | undefined;

/** Rounded for a listener: to 5 under 100, to 10 under 1000, then to a tenth of the long unit. */
export function distanceWords(metres: number, units: Units): string {
  const exact = inShortUnit(metres, units);
  const step = exact < 100 ? 5 : 10;
  const count = Math.max(step, Math.round(exact / step) * step);
  if (count < LONG_UNIT_FROM) {
    return shortUnitWords(count, units);
  }
  return units === 'metric'
    ? t('measure.kilometres', {count: toTenths(metres / 1000)})
    : t('measure.miles', {count: toTenths(metres / METRES_PER_MILE)});
}

/** To the metre or the foot, for accuracy and for distances that the user set. */
export function exactDistanceWords(metres: number, units: Units): string {
  return shortUnitWords(
    Math.max(1, Math.round(inShortUnit(metres, units))),
    units,
  );
}

export function accuracyWords(accuracyM: number, units: Units): string {
  return Number.isFinite(accuracyM)
    ? t('location.accuracy', {distance: exactDistanceWords(accuracyM, units)})
    : t('location.accuracyUnknown');
}

export function compassWord(bearingDeg: number): string {
  return t(
    `measure.${COMPASS_POINTS[sectorOf(bearingDeg, COMPASS_POINTS.length)]}`,
  );
}

/** 12 o'clock is straight ahead. */
export function clockWords(turnDeg: number): string {
  return t('measure.clock', {hour: sectorOf(turnDeg, 12) || 12});
}

export function ageWords(ms: number): string {
  if (ms >= DAY_MS) {
    return t('measure.days', {count: Math.floor(ms / DAY_MS)});
  }
  if (ms >= HOUR_MS) {
    return t('measure.hours', {count: Math.floor(ms / HOUR_MS)});
  }
  return ms >= MINUTE_MS
    ? t('measure.minutes', {count: Math.floor(ms / MINUTE_MS)})
    : t('measure.seconds', {count: Math.floor(ms / SECOND_MS)});
}

/** "7 January 2027". */
export function dateWords(isoDate: string): string {
  return new Date(isoDate).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
}

export function sizeWords(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1000);
  return kilobytes < 1000
    ? t('measure.kilobytes', {count: kilobytes})
    : t('measure.megabytes', {count: toTenths(kilobytes / 1000)});
}

/** "A, B and C". */
export function listWords(items: string[]): string {
  return items.length < 2
    ? items.join('')
    : t('common.and', {
        first: items.slice(0, -1).join(', '),
        last: items[items.length - 1],
      });
}

/** Joins the parts that are present with commas. */
export function clauses(...parts: Part[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Joins the parts that are present, ending each with one full stop. */
export function sentences(...parts: Part[]): string {
  return parts
    .flatMap(part => (part ? [part.endsWith('.') ? part : `${part}.`] : []))
    .join(' ');
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function shortUnitWords(count: number, units: Units): string {
  return t(units === 'metric' ? 'measure.metres' : 'measure.feet', {count});
}

function toTenths(value: number): number {
  return Math.round(value * 10) / 10;
}

function sectorOf(degrees: number, sectors: number): number {
  return (
    ((Math.round((degrees * sectors) / 360) % sectors) + sectors) % sectors
  );
}
