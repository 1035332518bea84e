import {t} from '@/i18n';
import {clauses, sentences} from '@/i18n/phrases';
import {type Favourite, MAX_NAME_LENGTH} from '@/models/Favourite';
import type {ImportEntry, ImportPlan} from '@/models/ImportPlan';
import type {Waypoint} from '@/utils/gpx/readGpx';

import {KnownPlaces} from './duplicates';

export function planImport(
  waypoints: Waypoint[],
  saved: Favourite[],
  defaultAlertM: number,
): ImportPlan {
  const known = new KnownPlaces(saved);
  const entries: ImportEntry[] = [];
  waypoints.forEach(({position, name, address, alert}, index) => {
    if (!position) {
      return;
    }
    const draft = {
      name: shortened(name) || t('transfer.nameless', {position: index + 1}),
      address,
      lat: position.lat,
      lon: position.lon,
      alertDistanceM: alert?.distanceM ?? defaultAlertM,
      alertEnabled: alert?.isOn ?? false,
    };
    const isDuplicate = known.has(draft);
    if (!isDuplicate) {
      known.add(draft);
    }
    entries.push({draft, isDuplicate, isFromOtherApp: !alert});
  });
  return {
    entries,
    newCount: entries.filter(entry => !entry.isDuplicate).length,
    badPositionCount: waypoints.length - entries.length,
  };
}

export function previewWords(plan: ImportPlan): string {
  return sentences(
    t('transfer.toAdd', {count: plan.newCount}),
    skippedWords(plan),
    plan.entries.some(entry => entry.isFromOtherApp && !entry.isDuplicate) &&
      t('transfer.alertsOff'),
  );
}

export function outcomeWords(plan: ImportPlan): string {
  return clauses(
    t('transfer.added', {count: plan.newCount}),
    skippedWords(plan),
  );
}

function skippedWords({
  entries,
  newCount,
  badPositionCount,
}: ImportPlan): string {
  const duplicates = entries.length - newCount;
  const reasons = clauses(
    duplicates > 0 && t('transfer.duplicates', {count: duplicates}),
    badPositionCount > 0 &&
      t('transfer.badPositions', {count: badPositionCount}),
  );
  return (
    reasons &&
    t('transfer.skipped', {count: duplicates + badPositionCount, reasons})
  );
}

function shortened(name: string): string {
  return name.length <= MAX_NAME_LENGTH
    ? name
    : [...name].slice(0, MAX_NAME_LENGTH).join('').trim();
}
