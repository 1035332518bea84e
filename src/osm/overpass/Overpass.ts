import type {AxiosInstance, AxiosResponse} from 'axios';

import type {Box} from '@/models/Geo';
import type {StreetData} from '@/models/StreetData';
import {
  MAX_REPLY_BYTES,
  type ServiceCall,
  ServiceError,
} from '@/ports/AddressService';
import type {Clock} from '@/ports/Clock';

import {createHttpClient} from '../http';
import {Turnstile} from '../Turnstile';
import {streetQuery} from './query';
import {readStreetReply} from './readReply';

export class Overpass {
  private readonly turnstile: Turnstile;
  private readonly http: AxiosInstance;

  constructor(clock: Clock, userAgent: string) {
    this.turnstile = new Turnstile(clock);
    this.http = createHttpClient(userAgent);
  }

  async streetsIn(box: Box, call: ServiceCall): Promise<StreetData> {
    const text = await this.turnstile.send(call, 0, () =>
      this.download(box, call),
    );
    // Progress may count compressed bytes, so the text is measured as well.
    if (text.length > MAX_REPLY_BYTES) {
      throw new ServiceError('tooLarge');
    }
    return readStreetReply(text);
  }

  private async download(
    box: Box,
    call: ServiceCall,
  ): Promise<AxiosResponse<string>> {
    const transfer = new AbortController();
    call.signal.addEventListener('abort', () => transfer.abort());
    let isTooLarge = false;
    try {
      return await this.http.post(
        call.server,
        `data=${encodeURIComponent(streetQuery(box))}`,
        {
          headers: {'Content-Type': 'application/x-www-form-urlencoded'},
          signal: transfer.signal,
          // axios enforces maxContentLength on Node, but not on a phone.
          onDownloadProgress: ({loaded}) => {
            call.onProgress?.(loaded);
            if (loaded > MAX_REPLY_BYTES) {
              isTooLarge = true;
              transfer.abort();
            }
          },
        },
      );
    } catch (error) {
      throw isTooLarge ? new ServiceError('tooLarge') : error;
    }
  }
}
