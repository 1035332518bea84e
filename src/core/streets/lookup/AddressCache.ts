import {z} from 'zod';

import type {LatLon} from '@/models/Geo';
import {type ReverseAddress, reverseAddressSchema} from '@/models/Lookup';
import {parseStored} from '@/utils/json';
import {isoNow} from '@/utils/time';

import type {Base} from '../../Base';
import {KEEP_LOOKUPS_MS} from '../supply/StreetCache';

const entrySchema = reverseAddressSchema.extend({fetchedAt: z.string()});

/** Answers to reverse lookups, kept for 30 days. */
export class AddressCache {
  private isSwept = false;

  constructor(private readonly base: Base) {}

  get(point: LatLon): ReverseAddress | undefined {
    return this.freshEntry(keyOf(point));
  }

  put(point: LatLon, address: ReverseAddress): void {
    const {lookups, clock} = this.base;
    try {
      this.sweepOnce();
      lookups.set(
        keyOf(point),
        JSON.stringify({...address, fetchedAt: isoNow(clock)}),
      );
    } catch {
      // A full disk costs only the saved copy. The user still gets the answer.
    }
  }

  /** Done at the first write, so that launch does not pay for it. */
  private sweepOnce(): void {
    const {lookups} = this.base;
    if (!this.isSwept) {
      this.isSwept = true;
      lookups
        .keys()
        .filter(key => !this.freshEntry(key))
        .forEach(key => lookups.remove(key));
    }
  }

  private freshEntry(key: string): ReverseAddress | undefined {
    const entry = parseStored(this.base.lookups.get(key), entrySchema);
    return entry &&
      this.base.clock.now() - Date.parse(entry.fetchedAt) < KEEP_LOOKUPS_MS
      ? entry
      : undefined;
  }
}

function keyOf({lat, lon}: LatLon): string {
  return `${lat.toFixed(5)},${lon.toFixed(5)}`;
}
