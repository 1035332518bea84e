import type {AxiosInstance} from 'axios';

import type {LatLon} from '@/models/Geo';
import type {ReverseAddress, SearchResult} from '@/models/Lookup';
import {PUBLIC_SERVERS} from '@/models/Settings';
import {ANSWER_LIMIT_MS, type ServiceCall} from '@/ports/AddressService';
import type {Clock} from '@/ports/Clock';

import {createHttpClient} from '../http';
import {Turnstile} from '../Turnstile';
import {readReverseReply, readSearchReply} from './readReply';

const PUBLIC_GAP_MS = 1000;
const OWN_SERVER_GAP_MS = 500;
const FORMAT = 'format=jsonv2&addressdetails=1';

// iOS adds the phone's language unless we send one. A translated street name
// would not match the street data, so reverse lookups name no language.
const LOCAL_NAMES = '*';
const APP_LANGUAGE = 'en';

export function gapMsFor(server: string): number {
  return server.toLowerCase().startsWith(PUBLIC_SERVERS.nominatimUrl)
    ? PUBLIC_GAP_MS
    : OWN_SERVER_GAP_MS;
}

export class Nominatim {
  private readonly turnstile: Turnstile;
  private readonly http: AxiosInstance;

  constructor(clock: Clock, userAgent: string) {
    this.turnstile = new Turnstile(clock);
    this.http = createHttpClient(userAgent);
  }

  async search(text: string, call: ServiceCall): Promise<SearchResult[]> {
    const path = `/search?q=${encodeURIComponent(text)}&${FORMAT}&limit=10`;
    return readSearchReply(await this.get(path, APP_LANGUAGE, call));
  }

  async reverse(
    point: LatLon,
    call: ServiceCall,
  ): Promise<ReverseAddress | null> {
    const path = `/reverse?lat=${point.lat.toFixed(5)}&lon=${point.lon.toFixed(5)}&${FORMAT}`;
    return readReverseReply(await this.get(path, LOCAL_NAMES, call), point);
  }

  private get(
    path: string,
    language: string,
    call: ServiceCall,
  ): Promise<string> {
    return this.turnstile.send(call, gapMsFor(call.server), () =>
      this.http.get(path, {
        baseURL: call.server,
        signal: call.signal,
        timeout: ANSWER_LIMIT_MS,
        headers: {'Accept-Language': language},
      }),
    );
  }
}
