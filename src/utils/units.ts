import type {Units} from '@/models/Settings';

const METRES_PER_FOOT = 0.3048;
export const METRES_PER_MILE = 1609.344;

export interface Range {
  min: number;
  max: number;
}

export function clamp(value: number, {min, max}: Range): number {
  return Math.min(max, Math.max(min, value));
}

/** Metres, or feet. */
export function inShortUnit(metres: number, units: Units): number {
  return units === 'metric' ? metres : metres / METRES_PER_FOOT;
}

/**
 * Reads a distance typed in metres or feet, with any spaces and either decimal
 * mark. Gives whole metres, or null if it is no number or is out of range.
 */
export function parseDistance(
  text: string,
  units: Units,
  rangeM: Range,
): number | null {
  const digits = text.replace(/\s/g, '').replace(',', '.');
  if (!/^\d+\.?\d*$/.test(digits)) {
    return null;
  }
  const metres = Math.round(
    Number(digits) * (units === 'metric' ? 1 : METRES_PER_FOOT),
  );
  return clamp(metres, rangeM) === metres ? metres : null;
}
