import {
  reportProgressAtom,
  reportStartAtom,
  reportTargetAtom,
  reportTargetIdAtom,
} from '@/atoms/guidance';
import {t} from '@/i18n';
import {distanceWords} from '@/i18n/phrases';
import type {Favourite} from '@/models/Favourite';
import type {Fix} from '@/models/Fix';
import type {LatLon} from '@/models/Geo';
import {metresBetween} from '@/utils/geo';
import {Alarm, MINUTE_MS} from '@/utils/time';
import {clamp} from '@/utils/units';

import type {Base} from '../../Base';
import {isCurrent} from '../../position/fixQuality';
import type {LocationGate} from '../../position/LocationGate';
import type {Favourites} from '../../saved/favourites/Favourites';
import {SILENT_WAIT_MS} from '../../speech/explainingWait';
import type {Guide} from '../Guide';
import type {Outing} from '../Outing';
import {milestonesFor} from './milestones';

const ARRIVED_WITHIN_M = 25;
const ARRIVAL_ACCURACY_M = 25;
// Less than this in a minute is GPS drift, not travel.
const MOVED_M = 15;
const PERCENT = {min: 0, max: 100};

/** Tells a rider how far it still is to a favourite. It needs no map. */
export class Report implements Guide {
  readonly name = 'report';
  private readonly nextMessage: Alarm;
  private lastFix: Fix | null = null;
  private lastSpokenAt: LatLon | null = null;
  private leastRemainingM = Infinity;
  private wantedId: string | null = null;

  constructor(
    private readonly base: Base,
    private readonly gate: LocationGate,
    private readonly outing: Outing,
    favourites: Favourites,
  ) {
    this.nextMessage = new Alarm(base.clock);
    favourites.onDelete(({id, name}) => {
      if (id === this.wantedId) {
        outing.leave([this], t('report.deleted', {name}));
      }
    });
  }

  async start({id, name}: Favourite): Promise<void> {
    const {store, speech} = this.base;
    this.wantedId = id;
    const isAllowed = await this.gate.ensure('report');
    if (this.wantedId !== id) {
      return;
    }
    this.reset();
    if (isAllowed) {
      this.wantedId = id;
      store.set(reportTargetIdAtom, id);
      speech.show('report', t('report.waiting', {name}));
      this.nextMessage.set(SILENT_WAIT_MS, () =>
        this.say(t('report.waiting', {name})),
      );
      await this.outing.join(this);
    }
  }

  stop(): Promise<void> {
    return this.outing.leave([this]);
  }

  onFix(fix: Fix): void {
    const {store, settings} = this.base;
    const target = store.get(reportTargetAtom);
    if (!target) {
      return;
    }
    const start = store.get(reportStartAtom) ?? {lat: fix.lat, lon: fix.lon};
    const tripM = metresBetween(start, target);
    const remainingM = metresBetween(fix, target);
    const percent = clamp(
      Math.round(100 * (1 - remainingM / (tripM || 1))),
      PERCENT,
    );
    const figures = (): Record<string, unknown> => ({
      name: target.name,
      distance: distanceWords(remainingM, settings.current.units),
      percent,
    });
    if (remainingM <= ARRIVED_WITHIN_M && fix.accuracyM <= ARRIVAL_ACCURACY_M) {
      this.outing.leave([this], t('report.arrived', figures()));
      return;
    }
    this.lastFix = fix;
    store.set(reportStartAtom, start);
    store.set(reportProgressAtom, {remainingM, percent});
    if (this.passMilestones(tripM, remainingM) || this.isDue(fix)) {
      this.lastSpokenAt = fix;
      this.nextMessage.set(MINUTE_MS, () => this.speakIfMoving());
      this.say(t('report.progress', figures()));
    }
  }

  onGap(): void {
    this.nextMessage.clear();
    this.lastFix = null;
    this.lastSpokenAt = null;
    this.base.store.set(reportProgressAtom, null);
  }

  reset(): void {
    this.onGap();
    this.wantedId = null;
    this.leastRemainingM = Infinity;
    this.base.store.set(reportTargetIdAtom, null);
    this.base.store.set(reportStartAtom, null);
  }

  /** Each counts once, however GPS wavers around it. */
  private passMilestones(tripM: number, remainingM: number): boolean {
    const isPassing = milestonesFor(tripM).some(
      markM => remainingM < markM && markM <= this.leastRemainingM,
    );
    this.leastRemainingM = Math.min(this.leastRemainingM, remainingM);
    return isPassing;
  }

  private isDue(fix: Fix): boolean {
    return (
      !this.lastSpokenAt ||
      (!this.nextMessage.isSet &&
        metresBetween(this.lastSpokenAt, fix) >= MOVED_M)
    );
  }

  private speakIfMoving(): void {
    if (this.lastFix && isCurrent(this.lastFix, this.base.clock.now())) {
      this.onFix(this.lastFix);
    }
  }

  private say(text: string): void {
    this.base.speech.say({
      feature: 'report',
      text,
      priority: 'report',
      topic: 'progress',
    });
  }
}
