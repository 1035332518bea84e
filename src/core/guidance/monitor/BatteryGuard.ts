import {t} from '@/i18n';
import type {BatteryState} from '@/ports/Battery';
import {Alarm, SECOND_MS} from '@/utils/time';

import type {Base} from '../../Base';

export const STOP_BELOW_PERCENT = 10;
const WARN_AT_PERCENT = 15;
const CHECK_EVERY_MS = 30 * SECOND_MS;

export function isFlat(battery: BatteryState): boolean {
  return usablePercent(battery) < STOP_BELOW_PERCENT;
}

/** Watches the battery while Monitor is on. */
export class BatteryGuard {
  private readonly nextCheck: Alarm;
  private hasWarned = false;

  constructor(
    private readonly base: Base,
    private readonly onFlat: () => void,
  ) {
    this.nextCheck = new Alarm(base.clock);
  }

  async watch(): Promise<void> {
    this.nextCheck.set(CHECK_EVERY_MS, () => this.watch());
    const battery = await this.base.battery.read();
    const percent = usablePercent(battery);
    if (!this.nextCheck.isSet) {
      return;
    }
    if (isFlat(battery)) {
      this.onFlat();
    } else if (percent <= WARN_AT_PERCENT && !this.hasWarned) {
      this.hasWarned = true;
      this.base.speech.news(
        'monitor',
        t('monitor.batteryLow', {percent, limit: STOP_BELOW_PERCENT}),
      );
    }
  }

  stop(): void {
    this.nextCheck.clear();
    this.hasWarned = false;
  }
}

/** A battery that is charging, or whose level is unknown, is never low. */
function usablePercent({percent, isCharging}: BatteryState): number {
  return isCharging || percent === null ? 100 : percent;
}
