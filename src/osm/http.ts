import axios, {type AxiosInstance} from 'axios';

import {ServiceError} from '@/ports/AddressService';

/** Gives every reply as text, whatever its status, for the caller to judge. */
export function createHttpClient(userAgent: string): AxiosInstance {
  return axios.create({
    headers: {'User-Agent': userAgent},
    responseType: 'text',
    validateStatus: () => true,
  });
}

/** Both servers can send HTML, or half a reply, with status 200. */
export function parseReply(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ServiceError('incomplete');
  }
}
