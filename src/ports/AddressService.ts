import type {Box, LatLon} from '@/models/Geo';
import type {ReverseAddress, SearchResult} from '@/models/Lookup';
import type {StreetData} from '@/models/StreetData';

/** How long a user waits before hearing that the service is not responding. */
export const ANSWER_LIMIT_MS = 8000;
export const MAX_REPLY_BYTES = 50_000_000;

export interface ServiceCall {
  /** The server's address, which is a setting. */
  server: string;
  signal: AbortSignal;
  onProgress?: (bytes: number) => void;
}

/** Each call rejects on any reply that is not whole and well formed. */
export interface AddressService {
  search(text: string, call: ServiceCall): Promise<SearchResult[]>;
  /** Null where the service knows no address. */
  reverse(point: LatLon, call: ServiceCall): Promise<ReverseAddress | null>;
  streetsIn(box: Box, call: ServiceCall): Promise<StreetData>;
}

export type ServiceFailure =
  'notResponding' | 'busy' | 'incomplete' | 'tooLarge';

export class ServiceError extends Error {
  constructor(readonly failure: ServiceFailure) {
    super(`Address service failed: ${failure}`);
  }
}
