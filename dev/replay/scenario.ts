import {z} from 'zod';

const point = {lat: z.number(), lon: z.number()};
const reading = z.number().nullish();

const stepSchema = z.strictObject({
  fix: z
    .object({...point, accuracy: reading, speed: reading, course: reading})
    .optional(),
  touch: z.object(point).optional(),
  ask: z.enum(['whereAmI', 'aroundMe']).optional(),
  monitor: z.boolean().optional(),
  favourite: z
    .object({
      ...point,
      name: z.string(),
      alertDistanceM: z.number().default(100),
      alertEnabled: z.boolean().default(true),
    })
    .optional(),
  report: z.string().optional(),
  import: z.string().optional(),
  download: z.object({favourite: z.string(), radiusM: z.number()}).optional(),
  online: z.boolean().optional(),
  wait: z.number().default(1),
});

export const scenarioSchema = z.object({
  town: z.string(),
  steps: z.array(stepSchema),
});

export type Step = z.infer<typeof stepSchema>;
