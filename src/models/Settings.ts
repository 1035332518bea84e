import {z} from 'zod';

import {alertDistanceSchema} from './Favourite';

const SPEECH_RATE = {min: 0.5, max: 2};
const MONITOR_INTERVAL_M = {min: 10, max: 200};

export const PUBLIC_SERVERS = {
  nominatimUrl: 'https://nominatim.openstreetmap.org',
  overpassUrl: 'https://overpass-api.de/api/interpreter',
};

// A pattern, because React Native's URL class accepts almost any text.
const HTTPS_ADDRESS = /^https:\/\/[a-z\d][a-z\d.-]*(:\d+)?(\/[^\s?#]*)?$/i;

export const settingsSchema = z.object({
  units: z.enum(['metric', 'imperial']),
  speechRate: z.number().min(SPEECH_RATE.min).max(SPEECH_RATE.max),
  monitorIntervalM: z
    .int()
    .min(MONITOR_INTERVAL_M.min)
    .max(MONITOR_INTERVAL_M.max),
  defaultAlertM: alertDistanceSchema,
  theme: z.enum(['system', 'dark', 'light']),
  headingUp: z.boolean(),
  announceJunctions: z.boolean(),
  nominatimUrl: z.string().trim().regex(HTTPS_ADDRESS),
  overpassUrl: z.string().trim().regex(HTTPS_ADDRESS),
  disclaimerAccepted: z.boolean(),
  locationExplained: z.boolean(),
  backgroundExplained: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export type Units = Settings['units'];

export function defaultSettings(usesMetric: boolean): Settings {
  return {
    units: usesMetric ? 'metric' : 'imperial',
    speechRate: 1,
    monitorIntervalM: 25,
    defaultAlertM: 100,
    theme: 'system',
    headingUp: false,
    announceJunctions: true,
    ...PUBLIC_SERVERS,
    disclaimerAccepted: false,
    locationExplained: false,
    backgroundExplained: false,
  };
}
