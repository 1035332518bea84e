import type {LatLon} from '@/models/Geo';
import type {ReverseAddress, SearchResult} from '@/models/Lookup';
import {ANSWER_LIMIT_MS, type ServiceCall} from '@/ports/AddressService';

import type {Base} from '../../Base';
import {callService} from '../supply/callService';
import {AddressCache} from './AddressCache';

/** The core's calls to Nominatim. Each rejects when offline, on a fault, or after 8 s. */
export class Geocoder {
  private readonly cache: AddressCache;

  constructor(private readonly base: Base) {
    this.cache = new AddressCache(base);
  }

  search(text: string, signal?: AbortSignal): Promise<SearchResult[]> {
    return this.call(
      call => this.base.addressService.search(text, call),
      signal,
    );
  }

  async reverse(
    point: LatLon,
    signal?: AbortSignal,
  ): Promise<ReverseAddress | null> {
    const cached = this.cache.get(point);
    if (cached) {
      return cached;
    }
    const address = await this.call(
      call => this.base.addressService.reverse(point, call),
      signal,
    );
    if (address) {
      this.cache.put(point, address);
    }
    return address;
  }

  private call<T>(
    request: (call: ServiceCall) => Promise<T>,
    signal?: AbortSignal,
  ): Promise<T> {
    const server = this.base.settings.current.nominatimUrl;
    return callService(
      this.base,
      {server, signal, limitMs: ANSWER_LIMIT_MS},
      request,
    );
  }
}

/** A corner house is often listed under its other street, and then its number is no use. */
export function numberOn(
  street: string,
  address: ReverseAddress | null | undefined,
): string | undefined {
  return (address?.street === street && address.houseNumber) || undefined;
}
