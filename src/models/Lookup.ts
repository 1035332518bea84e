import {z} from 'zod';

import type {LatLon} from './Geo';

export interface SearchResult extends LatLon {
  name: string;
  /** Empty when the service gives none, as are `country` and `street`. */
  locality: string;
  country: string;
  /** The street that the result is, or stands on. */
  street: string;
}

export const reverseAddressSchema = z.object({
  /** "12 Alder Road", or the locality where there is no street. */
  text: z.string(),
  /** Empty where there is no street. */
  street: z.string(),
  houseNumber: z.string().nullable(),
});

export type ReverseAddress = z.infer<typeof reverseAddressSchema>;

export type Outage = 'offline' | 'notResponding';
