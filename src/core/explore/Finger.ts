import {touchedSegmentAtom} from '@/atoms/map';
import {lastMessageByFeatureAtom} from '@/atoms/speech';
import {t} from '@/i18n';
import {clauses} from '@/i18n/phrases';
import type {LatLon} from '@/models/Geo';
import type {ReverseAddress} from '@/models/Lookup';
import {Alarm} from '@/utils/time';

import type {Base} from '../Base';
import {type Geocoder, numberOn} from '../streets/lookup/Geocoder';
import type {StreetSupply} from '../streets/supply/StreetSupply';
import type {MapLoader} from './MapLoader';
import {RestingLookup} from './RestingLookup';
import {type Spot, lastSpotBetween, spotAt, spotWords} from './spot';

const NO_STREET_AFTER_MS = 500;

/** Turns the places that a finger passes into words, each said once. */
export class Finger {
  private readonly noStreet: Alarm;
  private readonly lookup: RestingLookup;
  private lastPoint: LatLon | null = null;
  /** What this touch last told the user. */
  private told: Spot | 'noStreet' | 'noMap' | null = null;

  constructor(
    private readonly base: Base,
    private readonly streets: StreetSupply,
    private readonly loader: MapLoader,
    geocoder: Geocoder,
  ) {
    this.noStreet = new Alarm(base.clock);
    this.lookup = new RestingLookup(base, geocoder, address =>
      this.tellLookedUp(address),
    );
    streets.onChange(() => {
      if (
        this.lastPoint &&
        this.told === 'noMap' &&
        streets.map.covers(this.lastPoint)
      ) {
        loader.takeAsReady();
        this.moveTo(this.lastPoint);
      }
    });
  }

  moveTo(point: LatLon): void {
    const from = this.lastPoint;
    this.lastPoint = point;
    if (!from) {
      this.told = null;
    }
    const {graph, map} = this.streets;
    if (!map.covers(point)) {
      this.overMissingMap(point);
      return;
    }
    const spot = spotAt(graph, point);
    if (spot) {
      this.overStreet(spot, point);
    } else {
      this.offStreet(from && lastSpotBetween(graph, from, point));
    }
  }

  lift(): void {
    this.lastPoint = null;
    this.lookup.cancel();
    // A quick tap on nothing still gets its answer.
    if (this.told) {
      this.noStreet.clear();
    }
  }

  private overStreet(spot: Spot, point: LatLon): void {
    this.noStreet.clear();
    this.tell(spot);
    if (spot.segment.name && !spot.number && !spot.isJunction) {
      this.lookup.restAt(point);
    } else {
      this.lookup.cancel();
    }
  }

  private offStreet(crossed: Spot | null): void {
    this.lookup.cancel();
    if (crossed) {
      this.noStreet.clear();
      this.tell(crossed);
    }
    if (this.told !== 'noStreet' && !this.noStreet.isSet) {
      this.noStreet.set(NO_STREET_AFTER_MS, () => {
        this.told = 'noStreet';
        this.base.store.set(touchedSegmentAtom, null);
        this.base.speech.status('explore', t('place.noStreet'));
      });
    }
  }

  private overMissingMap(point: LatLon): void {
    this.noStreet.clear();
    if (this.told !== 'noMap') {
      this.told = 'noMap';
      this.base.store.set(touchedSegmentAtom, null);
      this.loader.explainGap();
    }
    this.lookup.restAt(point);
  }

  private tell(spot: Spot): void {
    const {store, haptics, speech} = this.base;
    const before = typeof this.told === 'string' ? null : this.told;
    const isNewStreet = before?.label !== spot.label;
    store.set(touchedSegmentAtom, spot.segment);
    if (isNewStreet) {
      this.lookup.cancel();
      haptics.play(spot.isJunction ? 'junction' : 'street');
    }
    if (isNewStreet || (spot.number && spot.number !== before.number)) {
      this.told = spot;
      speech.answer('explore', spotWords(spot, isNewStreet));
    }
  }

  private tellLookedUp(address: ReverseAddress): void {
    if (this.told === 'noMap') {
      const {street, houseNumber, text} = address;
      const words = street
        ? clauses(street, houseNumber)
        : t('place.near', {address: text});
      if (words !== this.base.store.get(lastMessageByFeatureAtom).explore) {
        this.base.speech.answer('explore', words);
      }
    } else if (this.told && this.told !== 'noStreet') {
      this.tell({...this.told, number: numberOn(this.told.label, address)});
    }
  }
}
