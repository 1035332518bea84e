import {z} from 'zod';

import {latSchema, lonSchema} from './Favourite';

export const AREA_RADII_M = [500, 1000, 2000];

const failureSchema = z.enum([
  'offline',
  'notResponding',
  'busy',
  'incomplete',
  'tooLarge',
  'notSaved',
  'interrupted',
  'damaged',
]);

export const offlineAreaSchema = z.object({
  id: z.string(),
  centreFavouriteId: z.string(),
  /** Where the favourite was at the first download. */
  centre: z.object({lat: latSchema, lon: lonSchema}),
  radiusM: z.int().positive(),
  downloadedAt: z.iso.datetime(),
  bytes: z.int(),
  status: z.enum(['downloading', 'ready', 'failed']),
  /** Why the last download failed. A ready area has one after a failed refresh. */
  failure: failureSchema.nullable(),
});

export type OfflineArea = z.infer<typeof offlineAreaSchema>;

export type AreaFailure = z.infer<typeof failureSchema>;
