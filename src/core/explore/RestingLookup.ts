import {t} from '@/i18n';
import type {LatLon} from '@/models/Geo';
import type {ReverseAddress} from '@/models/Lookup';
import {metresBetween} from '@/utils/geo';
import {Alarm} from '@/utils/time';

import type {Base} from '../Base';
import type {Geocoder} from '../streets/lookup/Geocoder';

// Waiting this long before each lookup also holds them to one per 500 ms.
const REST_MS = 500;
// A resting finger trembles.
const SAME_PLACE_M = 5;

/** Looks up the address under a finger that has come to rest. */
export class RestingLookup {
  private readonly rest: Alarm;
  private place: LatLon | null = null;
  private call: AbortController | null = null;
  private isOutageTold = false;

  constructor(
    private readonly base: Base,
    private readonly geocoder: Geocoder,
    private readonly onAddress: (address: ReverseAddress) => void,
  ) {
    this.rest = new Alarm(base.clock);
  }

  restAt(point: LatLon): void {
    if (!this.place || metresBetween(this.place, point) > SAME_PLACE_M) {
      this.cancel();
      this.place = point;
      this.rest.set(REST_MS, () => this.lookUp(point));
    }
  }

  /** A reply that is on its way is dropped. */
  cancel(): void {
    this.rest.clear();
    this.call?.abort();
    this.call = null;
    this.place = null;
  }

  private async lookUp(point: LatLon): Promise<void> {
    this.call = new AbortController();
    const {signal} = this.call;
    try {
      const address = await this.geocoder.reverse(point, signal);
      this.isOutageTold = false;
      if (address && !signal.aborted) {
        this.onAddress(address);
      }
    } catch {
      // With no connection, either the street has been named or the gap has been explained.
      if (!signal.aborted && this.base.online.get() && !this.isOutageTold) {
        this.isOutageTold = true;
        this.base.speech.status('explore', t('place.notResponding'));
      }
    }
  }
}
