import {lastMessageByFeatureAtom, noticesAtom} from '@/atoms/speech';
import {t} from '@/i18n';
import type {Feature} from '@/models/Feature';
import type {Message} from '@/models/Message';
import type {Ports} from '@/ports/Ports';
import {unique} from '@/utils/list';

import type {Store} from '../Base';
import {Mouth} from './Mouth';
import {SpeechQueue} from './SpeechQueue';

/** All that the app says goes through here, and is kept for Repeat. */
export class Speech {
  private readonly mouth: Mouth;
  private readonly queue: SpeechQueue;
  private unspokenNotices: string[] | null = [];

  constructor(
    ports: Ports,
    private readonly store: Store,
  ) {
    this.mouth = new Mouth(ports, store, () =>
      this.news('app', t('app.voiceBack')),
    );
    this.queue = new SpeechQueue(ports.clock, store, this.mouth);
  }

  /** Resolves once the message has been spoken or dropped. */
  say(message: Message): Promise<void> {
    this.show(message.feature, message.text);
    return this.queue.add(message);
  }

  /** Replies to what the user just did. */
  answer(feature: Feature, text: string): void {
    this.say({feature, text, priority: 'answer', topic: feature});
  }

  /** Waits for its turn, and gives way to anything newer from the same feature. */
  status(feature: Feature, text: string): void {
    this.say({feature, text, priority: 'news', topic: feature});
  }

  /** Waits for its turn, and is never replaced. */
  news(feature: Feature, text: string): void {
    this.say({feature, text, priority: 'news'});
  }

  /** Sets or clears a feature's last message without speaking. */
  show(feature: Feature, text: string | undefined): void {
    this.store.set(lastMessageByFeatureAtom, last => ({
      ...last,
      [feature]: text,
    }));
  }

  repeat(feature: Feature): void {
    const text =
      this.store.get(lastMessageByFeatureAtom)[feature] ??
      t('common.nothingToRepeat');
    this.queue.add({feature, text, priority: 'answer', topic: 'repeat'});
  }

  /** Drops waiting messages that are no longer true. */
  withdraw(isStale: (message: Message) => boolean): void {
    this.queue.drop(isStale);
  }

  /** A screen reader drops what it is saying when its focus moves, so messages wait a moment. */
  waitForFocus(): void {
    if (this.mouth.usesScreenReader) {
      this.queue.holdForFocus();
    }
  }

  stopWaitingForFocus(): void {
    this.queue.release();
  }

  /** A trouble that is spoken, and stays on Home until dismissed. */
  notice(text: string): void {
    this.store.set(noticesAtom, notices => unique([...notices, text]));
    if (this.unspokenNotices) {
      this.unspokenNotices.push(text);
    } else {
      this.news('app', text);
    }
  }

  /** Notices raised at launch wait for this, since it is not yet known whether a screen reader is on. */
  startSpeakingNotices(): void {
    this.unspokenNotices?.forEach(text => this.news('app', text));
    this.unspokenNotices = null;
  }

  dismissNotices(): void {
    this.store.set(noticesAtom, []);
  }
}
