import type {AxiosResponse} from 'axios';

import {type ServiceCall, ServiceError} from '@/ports/AddressService';
import type {Clock} from '@/ports/Clock';
import {SECOND_MS} from '@/utils/time';

const REFUSED_STATUSES = [403, 406, 429];
const BUSY_STATUSES = [429, 503, 504];
// Overpass asks for this much quiet after a refusal. Nominatim gets the same.
const QUIET_AFTER_REFUSAL_MS = 30 * SECOND_MS;

/** Lets requests through one at a time, and only as often as the server allows. */
export class Turnstile {
  private lastInLine: Promise<unknown> = Promise.resolve();
  private readonly quietUntil = new Map<string, number>();

  constructor(private readonly clock: Clock) {}

  /** Gives the reply's text. A call that is aborted while it waits is never sent. */
  send(
    call: ServiceCall,
    gapMs: number,
    request: () => Promise<AxiosResponse<string>>,
  ): Promise<string> {
    const turn = this.lastInLine.then(async () => {
      await this.quietEnds(call);
      if (call.signal.aborted) {
        throw new ServiceError('notResponding');
      }
      this.keepQuiet(call.server, gapMs);
      return this.textOf(await request(), call.server);
    });
    this.lastInLine = Promise.allSettled([turn]).then(() => undefined);
    return turn;
  }

  private textOf(
    {status, headers, data}: AxiosResponse<string>,
    server: string,
  ): string {
    if (status === 200) {
      return data;
    }
    if (REFUSED_STATUSES.includes(status)) {
      this.keepQuiet(server, QUIET_AFTER_REFUSAL_MS);
    }
    this.keepQuiet(server, this.delayIn(String(headers['retry-after'] ?? 0)));
    throw new ServiceError(
      BUSY_STATUSES.includes(status) ? 'busy' : 'notResponding',
    );
  }

  /** Retry-After holds either seconds or a date. */
  private delayIn(retryAfter: string): number {
    return /^\d+$/.test(retryAfter)
      ? Number(retryAfter) * SECOND_MS
      : Date.parse(retryAfter) - this.clock.now();
  }

  private keepQuiet(server: string, forMs: number): void {
    if (forMs > this.quietLeftMs(server)) {
      this.quietUntil.set(server, this.clock.now() + forMs);
    }
  }

  private quietLeftMs(server: string): number {
    return (this.quietUntil.get(server) ?? 0) - this.clock.now();
  }

  private async quietEnds({server, signal}: ServiceCall): Promise<void> {
    const leftMs = this.quietLeftMs(server);
    if (leftMs > 0 && !signal.aborted) {
      await new Promise<void>(resolve => {
        const stop = this.clock.after(leftMs, resolve);
        signal.addEventListener('abort', () => {
          stop();
          resolve();
        });
      });
    }
  }
}
