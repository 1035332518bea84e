import {t} from '@/i18n';
import {listWords} from '@/i18n/phrases';
import type {Landmark} from '@/models/StreetData';
import {metresBetween} from '@/utils/geo';
import {groupBy, sortBy, withoutTwins} from '@/utils/list';

// A stop is often mapped as a pole, a platform and a point on the road, for each direction.
const SAME_STOP_M = 200;
const SAME_OBJECT_M = 30;

/** "bus stop", "bakery", or "zebra crossing with tactile paving". */
export function typeWords({kind, type, features}: Landmark): string {
  if (kind !== 'crossing') {
    return t(`landmark.type.${type}`, {
      defaultValue: type.replaceAll('_', ' ').replaceAll(';', ', '),
    });
  }
  const crossing = t(
    features.includes('zebra') ? 'landmark.zebraCrossing' : 'landmark.crossing',
  );
  const aids = features
    .filter(feature => feature !== 'zebra')
    .map(feature => t(`landmark.${feature}`));
  return aids.length > 0
    ? t('landmark.crossingWith', {crossing, features: listWords(aids)})
    : crossing;
}

/** "Town Hall bus stop", but not "Central Station station". */
export function stopWords(stop: Landmark): string {
  const type = typeWords(stop);
  return stop.name.toLowerCase().endsWith(type)
    ? stop.name
    : t('landmark.namedStop', {name: stop.name, type}).trim();
}

/** Of the objects that make up one stop or one shop, keeps the first that says what it is. */
export function onceEachLandmark(landmarks: Landmark[]): Landmark[] {
  const namedStops = landmarks.filter(
    ({kind, name}) => kind === 'stop' && name,
  );
  const distinct = landmarks.filter(
    landmark =>
      landmark.name || !namedStops.some(stop => areTwins(stop, landmark)),
  );
  const kept = new Set(
    [...groupBy(distinct, ({kind, name}) => kind + name).values()].flatMap(
      namesakes =>
        withoutTwins(
          sortBy(namesakes, landmark => Number(isVague(landmark))),
          areTwins,
        ),
    ),
  );
  return landmarks.filter(landmark => kept.has(landmark));
}

function areTwins(kept: Landmark, next: Landmark): boolean {
  const reachM =
    next.kind === 'stop' && next.name ? SAME_STOP_M : SAME_OBJECT_M;
  return (
    (kept.type === next.type || isVague(next)) &&
    metresBetween(kept, next) <= reachM
  );
}

/** It says that something stops here, but not what. */
function isVague({type}: Landmark): boolean {
  return type === 'stop';
}
