import {hushedAtom, monitorOnAtom} from '@/atoms/guidance';
import {t} from '@/i18n';
import {sentences} from '@/i18n/phrases';
import type {Fix} from '@/models/Fix';

import type {Base} from '../../Base';
import type {LocationGate} from '../../position/LocationGate';
import type {Guide} from '../Guide';
import type {Outing} from '../Outing';
import {BatteryGuard, STOP_BELOW_PERCENT, isFlat} from './BatteryGuard';
import type {Narrator} from './Narrator';

/** Monitor's switch: permission, battery and Hush. The narrator does the talking. */
export class Monitor implements Guide {
  readonly name = 'monitor';
  private readonly battery: BatteryGuard;
  private isWanted = false;

  constructor(
    private readonly base: Base,
    private readonly gate: LocationGate,
    private readonly outing: Outing,
    private readonly narrator: Narrator,
  ) {
    this.battery = new BatteryGuard(base, () => this.stopForBattery());
  }

  switchTo(isOn: boolean): Promise<void> {
    return isOn ? this.start() : this.outing.leave([this]);
  }

  hush(isHushed: boolean): void {
    const {store, speech} = this.base;
    store.set(hushedAtom, isHushed);
    speech.withdraw(({priority}) => priority === 'monitor');
    speech.answer('app', t(isHushed ? 'monitor.hushed' : 'monitor.unhushed'));
    if (!isHushed) {
      // The street may have changed unheard, so the next fix names it.
      this.narrator.forgetPosition();
    }
  }

  onFix(fix: Fix): void {
    this.narrator.onFix(fix);
  }

  onGap(): void {
    this.narrator.forgetPosition();
  }

  reset(): void {
    const {store} = this.base;
    this.isWanted = false;
    this.battery.stop();
    this.narrator.stop();
    store.set(monitorOnAtom, false);
    // A Hush left on from yesterday would be an unexplained silence.
    store.set(hushedAtom, false);
  }

  private async start(): Promise<void> {
    const {store, speech, battery} = this.base;
    this.isWanted = true;
    if (isFlat(await battery.read())) {
      speech.answer(
        'monitor',
        t('monitor.batteryRefusal', {limit: STOP_BELOW_PERCENT}),
      );
      return;
    }
    if (
      (await this.gate.ensure('monitor')) &&
      this.isWanted &&
      !store.get(monitorOnAtom)
    ) {
      store.set(monitorOnAtom, true);
      speech.answer(
        'monitor',
        sentences(t('monitor.started'), t('monitor.batteryWarning')),
      );
      this.battery.watch();
      await this.outing.join(this);
    }
  }

  private stopForBattery(): void {
    const alerts = t(
      this.outing.names.includes('report')
        ? 'monitor.alertsOn'
        : 'monitor.alertsOff',
    );
    this.outing.leave(
      [this],
      sentences(t('monitor.batteryStop', {limit: STOP_BELOW_PERCENT}), alerts),
    );
  }
}
