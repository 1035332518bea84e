import type {Feature} from './Feature';

/**
 * First to last in the queue. `urgent` is for alerts and stop notices. `answer`
 * replies to what the user just did. Those two cut in, and the rest wait.
 */
export const PRIORITIES = [
  'urgent',
  'answer',
  'news',
  'report',
  'monitor',
] as const;

export interface Message {
  feature: Feature;
  text: string;
  priority: (typeof PRIORITIES)[number];
  /** A newer message replaces a waiting one of the same topic. */
  topic?: string;
  /** For words that soon turn false. They are dropped if they have not begun by then. */
  expiresAt?: number;
  /** Uses text-to-speech even with a screen reader on. */
  needsOwnVoice?: boolean;
}
