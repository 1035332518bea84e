import {t} from '@/i18n';
import type {Box} from '@/models/Geo';
import type {Outage} from '@/models/Lookup';
import type {StreetData} from '@/models/StreetData';
import {type ServiceCall, ServiceError} from '@/ports/AddressService';
import {Alarm, SECOND_MS} from '@/utils/time';

import type {Base} from '../../Base';

// Overpass may queue a request for 15 s and then work on it for 25 s.
const STREET_LIMIT_MS = 45 * SECOND_MS;

interface CallOptions extends Partial<ServiceCall> {
  server: string;
  /** The longest wait for a reply, or for more of one. */
  limitMs: number;
}

/**
 * Holds a call to its time limit on our own clock. The HTTP client's timeout
 * leaves out time spent waiting in line, and differs between the platforms.
 */
export async function callService<T>(
  {clock, online}: Base,
  {server, limitMs, signal, onProgress}: CallOptions,
  request: (call: ServiceCall) => Promise<T>,
): Promise<T> {
  if (!online.get() || signal?.aborted) {
    throw new ServiceError('notResponding');
  }
  const call = new AbortController();
  const giveUp = (): void => call.abort();
  const givenUp = new Promise<never>((_, reject) => {
    call.signal.addEventListener('abort', () =>
      reject(new ServiceError('notResponding')),
    );
  });
  const deadline = new Alarm(clock);
  deadline.set(limitMs, giveUp);
  signal?.addEventListener('abort', giveUp);
  const stopWatchingNetwork = online.onChange(giveUp);
  const noteProgress = (bytes: number): void => {
    if (deadline.isSet) {
      deadline.set(limitMs, giveUp);
      onProgress?.(bytes);
    }
  };
  try {
    return await Promise.race([
      request({server, signal: call.signal, onProgress: noteProgress}),
      givenUp,
    ]);
  } finally {
    deadline.clear();
    signal?.removeEventListener('abort', giveUp);
    stopWatchingNetwork();
  }
}

export function downloadStreets(
  base: Base,
  box: Box,
  options: Partial<ServiceCall> = {},
): Promise<StreetData> {
  const server = base.settings.current.overpassUrl;
  return callService(
    base,
    {...options, server, limitMs: STREET_LIMIT_MS},
    call => base.addressService.streetsIn(box, call),
  );
}

/** On Android a timeout looks just like being offline, so the network's state decides. */
export function currentOutage({online}: Base): Outage {
  return online.get() ? 'notResponding' : 'offline';
}

export function outageWords(base: Base): string {
  return t(`place.${currentOutage(base)}`);
}
