import {t} from '@/i18n';
import type {HouseNumber} from '@/models/StreetData';
import {compareText, sortKeyOf} from '@/utils/text';

export function numberWords({number, isEstimate}: HouseNumber): string {
  return isEstimate ? t('place.about', {number}) : number;
}

/** "numbers 12 to 18", "number 12", or nothing. */
export function rangeWords(houses: HouseNumber[]): string {
  const sorted = houses
    .flatMap(separateNumbers)
    .map(house => ({
      house,
      key: sortKeyOf(house.number.toLowerCase().replace(' ', '')),
    }))
    .sort((a, b) => compareText(a.key, b.key));
  if (sorted.length === 0) {
    return '';
  }
  const lowest = sorted[0];
  const highest = sorted[sorted.length - 1];
  const first = numberWords({
    number: lowest.house.number,
    isEstimate: lowest.house.isEstimate || highest.house.isEstimate,
  });
  return lowest.key === highest.key
    ? t('place.number', {number: first})
    : t('place.numbers', {lowest: first, highest: highest.house.number});
}

/** One building can hold several: "15;17". The "c" of "5 b,c" is no end for a range. */
function separateNumbers({number, isEstimate}: HouseNumber): HouseNumber[] {
  return number
    .split(/[;,]/)
    .filter(part => /\d/.test(part))
    .map(part => ({number: part.trim(), isEstimate}));
}
