import {t} from '@/i18n';
import {sentences} from '@/i18n/phrases';
import type {Fix} from '@/models/Fix';
import type {Stop} from '@/ports/Stop';

import type {Base} from '../Base';
import {isAccurate} from '../position/fixQuality';
import type {Whereabouts} from '../position/Whereabouts';
import type {Records} from '../saved/Records';
import {type Guide, type GuideName, guideWords, offWords} from './Guide';
import {Pocket} from './Pocket';
import {ProximityAlerts} from './ProximityAlerts';
import {markRunning} from './runningMark';
import {SignalWatch} from './SignalWatch';

/** What Monitor and Report share while either is on: GPS, alerts and the background task. */
export class Outing {
  private guides: Guide[] = [];
  private stopFollowing: Stop | null = null;
  private readonly pocket: Pocket;
  private readonly alerts: ProximityAlerts;
  private readonly signal: SignalWatch;

  constructor(
    private readonly base: Base,
    private readonly whereabouts: Whereabouts,
    private readonly records: Records,
  ) {
    this.pocket = new Pocket(base);
    this.alerts = new ProximityAlerts(base);
    this.signal = new SignalWatch(
      base.clock,
      () => this.loseSignal(),
      () => this.tell(t('guidance.signalFound')),
    );
    base.inFront.onChange(isInFront => {
      if (this.guides.length > 0) {
        return isInFront ? this.comeToFront() : this.goToBackground();
      }
    });
  }

  get names(): GuideName[] {
    return this.guides.map(guide => guide.name);
  }

  /** Call it only once location is granted. */
  async join(guide: Guide): Promise<void> {
    const {gate, position} = this.whereabouts;
    this.setGuides([...this.guides.filter(other => other !== guide), guide]);
    const fix = position.currentFix;
    this.stopFollowing ??= position.follow({
      onFix: next => this.receive(next),
      onFault: () => this.stopIfLocationIsOff(),
      runsInBackground: () => this.pocket.isRunning,
    });
    this.signal.listen();
    if (fix) {
      this.receive(fix);
    }
    if (this.signal.isLost) {
      this.base.speech.news(guide.name, t('guidance.signalLost'));
    }

    const isAllowed = await gate.ensureBackground();
    if (isAllowed) {
      await this.base.permissions.requestNotifications();
    }
    await this.pocket.runFor(this.names, isAllowed);
    if (this.guides.includes(guide) && !this.pocket.isRunning) {
      this.base.speech.news(
        guide.name,
        t('guidance.onlyWhileOpen', {guide: guideWords([guide.name])}),
      );
    }
  }

  /** GPS and the task outlive the farewell, because a locked phone falls silent when they end. */
  async leave(guides: Guide[], farewell = offWords(guides)): Promise<void> {
    const {speech} = this.base;
    this.setGuides(this.guides.filter(guide => !guides.includes(guide)));
    for (const guide of guides) {
      guide.reset();
      speech.withdraw(
        ({feature, priority}) =>
          feature === guide.name && priority !== 'urgent',
      );
    }
    if (this.guides.length === 0) {
      this.signal.stop();
      this.alerts.reset();
    }
    await speech.say({
      feature: guides[0].name,
      text: farewell,
      priority: 'urgent',
      topic: farewell,
    });
    if (this.guides.length === 0) {
      this.stopFollowing?.();
      this.stopFollowing = null;
    }
    await this.pocket.runFor(this.names);
  }

  async stopAll(reason?: string): Promise<void> {
    if (this.guides.length > 0) {
      const off = offWords(this.guides);
      await this.leave(this.guides, reason ? sentences(reason, off) : off);
    }
  }

  private setGuides(guides: Guide[]): void {
    this.guides = guides;
    markRunning(this.records, this.names);
  }

  private receive(fix: Fix): void {
    this.pocket.keepAwake();
    if (isAccurate(fix) && this.guides.length > 0) {
      this.signal.noteGoodFix();
      this.alerts.onFix(fix);
      this.guides.forEach(guide => guide.onFix(fix));
    }
  }

  private async loseSignal(): Promise<void> {
    this.markGap();
    await this.stopIfLocationIsOff();
    if (this.signal.isLost) {
      this.tell(t('guidance.signalLost'));
    }
  }

  private async stopIfLocationIsOff(): Promise<void> {
    const problem = await this.whereabouts.gate.findProblem();
    if (problem) {
      this.stopAll(t(`location.${problem}`));
    }
  }

  private async goToBackground(): Promise<void> {
    // The task may be half way through starting.
    await this.pocket.runFor(this.names);
    this.whereabouts.position.switchWatch();
    if (!this.pocket.isRunning && !this.base.inFront.get()) {
      this.signal.stop();
      this.markGap();
      this.tell(t('guidance.paused', {guides: guideWords(this.names)}));
    }
  }

  /** The user may have changed either permission while they were away. */
  private async comeToFront(): Promise<void> {
    this.signal.listen();
    await this.stopIfLocationIsOff();
    const isAllowed = await this.base.permissions.checkBackgroundLocation();
    const wasRunning = this.pocket.isRunning;
    if (this.guides.length > 0) {
      await this.pocket.runFor(this.names, isAllowed);
    }
    if (wasRunning && !isAllowed) {
      this.tell(
        t('guidance.onlyWhileOpen', {
          guide: guideWords(this.names.slice(0, 1)),
        }),
      );
    }
  }

  private markGap(): void {
    this.base.speech.withdraw(
      ({priority}) => priority === 'monitor' || priority === 'report',
    );
    this.guides.forEach(guide => guide.onGap());
  }

  /** Says it once, and makes it each guide's last message. */
  private tell(text: string): void {
    const [first, ...others] = this.names;
    others.forEach(name => this.base.speech.show(name, text));
    if (first) {
      this.base.speech.news(first, text);
    }
  }
}
