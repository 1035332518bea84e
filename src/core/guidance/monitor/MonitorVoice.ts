import {hushedAtom} from '@/atoms/guidance';
import {SECOND_MS} from '@/utils/time';

import type {Base} from '../../Base';

const RIDING_GAP_MS = 15 * SECOND_MS;
// After this, "in 25 metres" or "numbers 12 to 18" is no longer true.
const DETAIL_HOLDS_MS = 8 * SECOND_MS;

export type Topic = 'street' | 'junction' | 'numbers' | 'stop';

/** Monitor's routine messages. */
export class MonitorVoice {
  private lastSaidAt = -Infinity;

  constructor(private readonly base: Base) {}

  /** Whether a rider may be told something more by now. */
  get isRested(): boolean {
    return this.base.clock.now() - this.lastSaidAt >= RIDING_GAP_MS;
  }

  /** The first fix after a gap always speaks. */
  startAfresh(): void {
    this.lastSaidAt = -Infinity;
  }

  /** Hushed, the message is still shown, and Repeat still says it. */
  say(topic: Topic, text: string): void {
    const {clock, speech, store} = this.base;
    this.lastSaidAt = clock.now();
    if (topic === 'street') {
      speech.withdraw(({priority}) => priority === 'monitor');
    }
    if (store.get(hushedAtom)) {
      speech.show('monitor', text);
    } else {
      const expiresAt =
        topic === 'street' ? undefined : clock.now() + DETAIL_HOLDS_MS;
      speech.say({
        feature: 'monitor',
        priority: 'monitor',
        topic,
        text,
        expiresAt,
      });
    }
  }
}
