import {speakingAtom} from '@/atoms/speech';
import {type Message, PRIORITIES} from '@/models/Message';
import type {Clock} from '@/ports/Clock';
import {minBy} from '@/utils/list';
import {Alarm} from '@/utils/time';

import type {Store} from '../Base';
import type {Mouth} from './Mouth';

// Long enough for a screen reader to read a heading.
const FOCUS_SETTLES_MS = 1000;

interface Entry {
  message: Message;
  done: () => void;
  /** It stopped being true while it was being spoken. */
  isStale?: boolean;
}

/** Decides what is said next, and what may cut off what. */
export class SpeechQueue {
  private current: Entry | null = null;
  private waiting: Entry[] = [];
  private begunAt = 0;
  private readonly hold: Alarm;

  constructor(
    private readonly clock: Clock,
    private readonly store: Store,
    private readonly mouth: Mouth,
  ) {
    this.hold = new Alarm(clock);
  }

  add(message: Message): Promise<void> {
    return new Promise(done => {
      this.drop(older => replaces(message, older));
      const entry = {message, done};
      if (this.mustWait(entry)) {
        this.waiting.push(entry);
      } else if (!this.current) {
        this.begin(entry, cutsIn(message));
      } else if (
        cutsIn(message) &&
        this.current.message.priority !== 'urgent'
      ) {
        this.setAside(this.current, message);
        this.begin(entry, true);
      } else {
        this.waiting.push(entry);
      }
    });
  }

  drop(isStale: (message: Message) => boolean): void {
    if (this.current && isStale(this.current.message)) {
      this.current.isStale = true;
    }
    const stale = this.waiting.filter(({message}) => isStale(message));
    this.waiting = this.waiting.filter(entry => !stale.includes(entry));
    stale.forEach(entry => entry.done());
  }

  /** A message that has only just begun was about to be cut off, and is said again afterwards. */
  holdForFocus(): void {
    const {current} = this;
    this.hold.set(FOCUS_SETTLES_MS, () => this.release());
    if (
      current &&
      this.mustWait(current) &&
      this.clock.now() - this.begunAt < FOCUS_SETTLES_MS
    ) {
      this.mouth.abandon();
      this.waiting.unshift(current);
      this.beginNext();
    }
  }

  release(): void {
    this.hold.clear();
    if (!this.current) {
      this.beginNext();
    }
  }

  private mustWait({message}: Entry): boolean {
    return this.hold.isSet && message.priority !== 'urgent';
  }

  /** What is cut off is said again afterwards, unless the user has moved on from it. */
  private setAside(entry: Entry, cutBy: Message): void {
    const areBothAnswers =
      entry.message.priority === 'answer' && cutBy.priority === 'answer';
    if (areBothAnswers || entry.isStale) {
      entry.done();
    } else {
      this.waiting.unshift(entry);
    }
  }

  private begin(entry: Entry, interrupt: boolean): void {
    this.current = entry;
    this.begunAt = this.clock.now();
    this.store.set(speakingAtom, entry.message);
    this.mouth.utter(entry.message, interrupt, () => {
      entry.done();
      this.beginNext();
    });
  }

  private beginNext(): void {
    this.drop(({expiresAt = Infinity}) => expiresAt < this.clock.now());
    const ready = this.waiting.filter(entry => !this.mustWait(entry));
    const next = minBy(ready, ({message}) =>
      PRIORITIES.indexOf(message.priority),
    );
    this.waiting = this.waiting.filter(entry => entry !== next);
    if (next) {
      this.begin(next, false);
    } else {
      this.current = null;
      this.store.set(speakingAtom, null);
    }
  }
}

function cutsIn({priority}: Message): boolean {
  return priority === 'urgent' || priority === 'answer';
}

/** Repeat also replaces the message that it repeats, or the user would hear it twice. */
function replaces(newer: Message, older: Message): boolean {
  const isRepeat =
    newer.priority === 'answer' &&
    newer.text === older.text &&
    older.priority !== 'urgent';
  return isRepeat || (newer.topic !== undefined && newer.topic === older.topic);
}
