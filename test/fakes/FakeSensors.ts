import type {Fix} from '@/models/Fix';
import type {Compass} from '@/ports/Compass';
import type {LocationSource} from '@/ports/LocationSource';
import type {Stop} from '@/ports/Stop';

/** A watch that starts late gets the last reading, as on a phone. */
class FakeSensor<Reading> {
  readonly watches = new Map<
    (reading: Reading) => void,
    (() => void) | undefined
  >();
  starts = 0;
  private last: Reading | undefined;

  watch(onReading: (reading: Reading) => void, onFault?: () => void): Stop {
    const {last} = this;
    this.starts += 1;
    this.watches.set(onReading, onFault);
    Promise.resolve().then(
      () =>
        last !== undefined &&
        last === this.last &&
        this.watches.has(onReading) &&
        onReading(last),
    );
    return () => this.watches.delete(onReading);
  }

  report(reading: Reading): void {
    this.last = reading;
    [...this.watches.keys()].forEach(onReading => onReading(reading));
  }

  fail(): void {
    [...this.watches.values()].forEach(onFault => onFault?.());
  }
}

export class FakeLocation extends FakeSensor<Fix> implements LocationSource {}

export class FakeCompass extends FakeSensor<number> implements Compass {}
