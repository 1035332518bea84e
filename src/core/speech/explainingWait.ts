import type {Feature} from '@/models/Feature';

import type {Base} from '../Base';

// A longer silence sounds like a fault.
export const SILENT_WAIT_MS = 1500;

/** Awaits the work, and says what the wait is for if it goes on. */
export async function explainingWait<T>(
  {clock, speech}: Base,
  feature: Feature,
  text: string,
  work: Promise<T>,
): Promise<T> {
  const stop = clock.after(SILENT_WAIT_MS, () => speech.status(feature, text));
  try {
    return await work;
  } finally {
    stop();
  }
}
