import {type AlertLogEntry, alertLogAtom} from '@/atoms/guidance';
import {favouritesAtom} from '@/atoms/saved';
import {t} from '@/i18n';
import {distanceWords} from '@/i18n/phrases';
import type {Favourite} from '@/models/Favourite';
import type {Fix} from '@/models/Fix';
import {METRES_PER_DEGREE, metresBetween} from '@/utils/geo';
import {sortBy} from '@/utils/list';
import {isoNow} from '@/utils/time';

import type {Base} from '../Base';

// GPS drifts a walker who waits at the edge in and out of the zone.
const RESET_BEYOND = 1.2;

/** Speaks once on entering a favourite's zone. It is given only accurate fixes. */
export class ProximityAlerts {
  constructor(private readonly base: Base) {}

  onFix(fix: Fix): void {
    const {store, clock} = this.base;
    const log = store.get(alertLogAtom);
    const near = store
      .get(favouritesAtom)
      .filter(
        favourite =>
          favourite.alertEnabled && isWithin(fix, favourite, RESET_BEYOND),
      );
    const nearIds = new Set(near.map(({id}) => id));
    const left = [...log.values()].filter(
      entry => entry.insideZone && !nearIds.has(entry.favouriteId),
    );
    const entered = near.filter(
      favourite =>
        !log.get(favourite.id)?.insideZone && isWithin(fix, favourite, 1),
    );

    const changes: AlertLogEntry[] = [
      ...left.map(entry => ({...entry, insideZone: false})),
      ...entered.map(({id}) => ({
        favouriteId: id,
        lastAlertAt: isoNow(clock),
        insideZone: true,
      })),
    ];
    if (changes.length > 0) {
      const updated = new Map(log);
      changes.forEach(entry => updated.set(entry.favouriteId, entry));
      store.set(alertLogAtom, updated);
    }
    sortBy(entered, favourite => metresBetween(fix, favourite)).forEach(
      favourite => this.alert(favourite, fix),
    );
  }

  reset(): void {
    this.base.store.set(alertLogAtom, new Map());
  }

  private alert(favourite: Favourite, fix: Fix): void {
    const {speech, haptics, settings} = this.base;
    const distance = distanceWords(
      metresBetween(fix, favourite),
      settings.current.units,
    );
    haptics.play('alert');
    speech.say({
      feature: 'alert',
      priority: 'urgent',
      text: t('guidance.alert', {name: favourite.name, distance}),
    });
  }
}

/** Latitude alone rules out most favourites, at a fraction of the haversine's cost. */
function isWithin(fix: Fix, favourite: Favourite, zones: number): boolean {
  const reachM = favourite.alertDistanceM * zones;
  const northM = (favourite.lat - fix.lat) * METRES_PER_DEGREE;
  return (
    northM < reachM + 1 &&
    northM > -reachM - 1 &&
    metresBetween(fix, favourite) <= reachM
  );
}
