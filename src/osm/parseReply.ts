import {ServiceError} from '@/ports/AddressService';

/** Both servers can send HTML, or half a reply, with status 200. */
export function parseReply(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ServiceError('incomplete');
  }
}
