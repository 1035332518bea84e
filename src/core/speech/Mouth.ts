import {settingsAtom} from '@/atoms/saved';
import {voiceFailedAtom} from '@/atoms/speech';
import {t} from '@/i18n';
import type {Message} from '@/models/Message';
import type {Ports} from '@/ports/Ports';
import {Alarm} from '@/utils/time';

import type {Store} from '../Base';

// Slower than any usual voice, so that a guess at the end cuts nothing off.
const MS_PER_CHARACTER = 85;
const READER_START_MS = 400;
const VOICE_START_MS = 2500;

/** Says one message at a time, through the screen reader or the voice, never both. */
export class Mouth {
  private readonly overdue: Alarm;
  private onEnd: (() => void) | null = null;
  private isVoiceInUse = false;

  constructor(
    private readonly ports: Ports,
    private readonly store: Store,
    private readonly onVoiceBack: () => void,
  ) {
    this.overdue = new Alarm(ports.clock);
  }

  get usesScreenReader(): boolean {
    return this.ports.inFront.get() && this.ports.screenReader.isOn();
  }

  /** Calls `onEnd` once, unless a later message takes over first. */
  utter(
    {text, needsOwnVoice}: Message,
    interrupt: boolean,
    onEnd: () => void,
  ): void {
    this.onEnd = onEnd;
    const finish = (): void => {
      if (this.onEnd === onEnd) {
        this.abandon();
        onEnd();
      }
    };
    if (this.usesScreenReader && !needsOwnVoice) {
      this.announce(text, interrupt, finish);
    } else {
      this.speak(text, finish);
    }
  }

  /** Stops waiting for the end of the message. */
  abandon(): void {
    this.onEnd = null;
    this.overdue.clear();
  }

  private announce(text: string, interrupt: boolean, finish: () => void): void {
    if (this.isVoiceInUse) {
      this.isVoiceInUse = false;
      this.ports.voice.stop();
    }
    this.overdue.set(READER_START_MS + text.length * MS_PER_CHARACTER, finish);
    this.ports.screenReader.announce(text, {interrupt}).then(finish, finish);
  }

  private speak(text: string, finish: () => void): void {
    const {speechRate} = this.store.get(settingsAtom);
    this.isVoiceInUse = true;
    this.overdue.set(
      VOICE_START_MS +
        (text.length * MS_PER_CHARACTER) / Math.min(1, speechRate),
      finish,
    );
    this.ports.voice
      .speak(text, speechRate)
      .then(
        () => this.noteVoiceWorked(),
        () => this.noteVoiceFailed(text),
      )
      .then(finish);
  }

  private noteVoiceWorked(): void {
    if (this.store.get(voiceFailedAtom)) {
      this.store.set(voiceFailedAtom, false);
      this.onVoiceBack();
    }
  }

  /** With no voice, what is left is the screen reader, the screen and a vibration. */
  private noteVoiceFailed(unsaid: string): void {
    const {haptics, screenReader} = this.ports;
    const texts = [unsaid];
    if (!this.store.get(voiceFailedAtom)) {
      this.store.set(voiceFailedAtom, true);
      haptics.play('alert');
      texts.unshift(t('app.voiceFailed'));
    }
    if (screenReader.isOn()) {
      texts.forEach(text => screenReader.announce(text, {interrupt: false}));
    }
  }
}
