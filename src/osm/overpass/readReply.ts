import type {StreetData} from '@/models/StreetData';
import {ServiceError} from '@/ports/AddressService';

import {parseReply} from '../parseReply';
import type {Element} from './Element';
import {readAddresses} from './readAddresses';
import {readLandmarks} from './readLandmarks';
import {readSegments} from './readSegments';

export function readStreetReply(text: string): StreetData {
  const reply = parseReply(text) as {
    elements?: Element[];
    remark?: string;
  } | null;
  // A query that runs out of time or memory gives status 200, part of the data and a remark.
  if (!Array.isArray(reply?.elements) || reply.remark !== undefined) {
    throw new ServiceError('incomplete');
  }
  const segments = readSegments(reply.elements);
  return {
    segments,
    addresses: readAddresses(reply.elements, segments),
    landmarks: readLandmarks(reply.elements),
  };
}
