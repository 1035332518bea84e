import {z} from 'zod';

export const MAX_NAME_LENGTH = 80;
export const MAX_FAVOURITES = 10_000;
export const ALERT_DISTANCE_M = {min: 20, max: 1000};

export const latSchema = z.number().min(-90).max(90);
export const lonSchema = z.number().min(-180).max(180);
export const alertDistanceSchema = z
  .int()
  .min(ALERT_DISTANCE_M.min)
  .max(ALERT_DISTANCE_M.max);

// Counts an emoji as one character, which `length` does not.
export const favouriteNameSchema = z
  .string()
  .min(1)
  .refine(
    name =>
      name.length <= MAX_NAME_LENGTH || [...name].length <= MAX_NAME_LENGTH,
  );

export const favouriteSchema = z.object({
  id: z.string(),
  name: favouriteNameSchema,
  address: z.string(),
  lat: latSchema,
  lon: lonSchema,
  alertDistanceM: alertDistanceSchema,
  alertEnabled: z.boolean(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export type Favourite = z.infer<typeof favouriteSchema>;

export type FavouriteDraft = Omit<Favourite, 'id' | 'createdAt' | 'updatedAt'>;
