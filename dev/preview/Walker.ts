import type {LatLon} from '@/models/Geo';
import {bearingBetween, movedToward} from '@/utils/geo';
import {lengthOf, pointAlong} from '@/utils/line';
import {SECOND_MS} from '@/utils/time';
import type {FakePhone} from '@test/fakes/FakePhone';
import {at} from '@test/towns/TownPlan';

const STEP_M = 10;
const WALKING_MPS = 1.8;

export const TRIPS = {
  walk: {
    speedMps: WALKING_MPS,
    route: [at(7, -45), at(7, 6), at(79, 6), at(64, 124), at(160, 124)],
  },
  'bus ride': {
    speedMps: 9,
    route: [
      at(-3, -300),
      at(-3, 133),
      at(170, 133),
      at(380, 163),
      at(700, 225),
    ],
  },
};

/** Reports a fix each second, standing or following a route. */
export class Walker {
  private position = at(7, 40);
  private facingDeg = 0;
  private ahead: LatLon[] = [];
  private speedMps = 0;

  constructor(private readonly phone: FakePhone) {
    this.tick();
    setInterval(() => this.tick(), SECOND_MS);
  }

  jumpTo(position: LatLon): void {
    this.position = position;
    this.stop();
    this.tick();
  }

  step(bearingDeg: number): void {
    this.ahead = [movedToward(this.position, bearingDeg, STEP_M)];
    this.speedMps = WALKING_MPS;
    this.tick();
  }

  play({route, speedMps}: typeof TRIPS.walk): void {
    this.jumpTo(route[0]);
    this.speedMps = speedMps;
    this.ahead = Array.from({length: lengthOf(route) / speedMps}, (_, second) =>
      pointAlong(route, (second + 1) * speedMps),
    );
  }

  stop(): void {
    this.ahead = [];
  }

  private tick(): void {
    const next = this.ahead.shift();
    if (next) {
      this.facingDeg = bearingBetween(this.position, next);
      this.position = next;
    }
    this.phone.beAt(
      this.position,
      next && {speedMps: this.speedMps, courseDeg: this.facingDeg},
    );
    this.phone.compass.report(this.facingDeg);
  }
}
