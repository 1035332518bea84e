import {mapViewAtom} from '@/atoms/map';
import {speakingAtom} from '@/atoms/speech';
import {type Core, createCore} from '@/core/createCore';
import type {FavouriteDraft} from '@/models/Favourite';
import type {Feature} from '@/models/Feature';
import type {Fix} from '@/models/Fix';
import {bearingBetween, metresBetween, partWay} from '@/utils/geo';
import {type CentredView, toCanvas} from '@/utils/projection';

import {FakeClock} from '../fakes/FakeClock';
import type {FakeDisk} from '../fakes/FakeDisk';
import {FakePhone} from '../fakes/FakePhone';
import {crossroads} from '../towns/crossroads';
import {type Point, type TownPlan, at} from '../towns/TownPlan';

export const CANVAS = {width: 400, height: 400};

export interface Setup {
  town?: TownPlan;
  disk?: FakeDisk;
  now?: number;
  /** Changes the phone before the app starts. */
  prepare?: (phone: FakePhone) => unknown;
}

/** The real core on a fake phone, with no screen mounted. */
export class Driver {
  readonly clock: FakeClock;
  readonly phone: FakePhone;
  readonly core: Core;
  private said: {text: string; feature?: Feature}[] = [];

  constructor(private readonly setup: Setup = {}) {
    this.clock = new FakeClock(setup.now);
    this.phone = new FakePhone(
      this.clock,
      (setup.town ?? crossroads()).data(),
      setup.disk,
    );
    setup.prepare?.(this.phone);
    this.core = createCore(this.phone.ports());
    this.phone.ear.onHeard = ({text}) => {
      this.said.push({
        text,
        feature: this.core.store.get(speakingAtom)?.feature,
      });
    };
  }

  /** How to start the app again on the same disk. */
  nextLaunch(afterMs = 0): Setup {
    return {
      town: this.setup.town,
      disk: this.phone.disk,
      now: this.clock.now() + afterMs,
    };
  }

  async relaunch(afterMs = 0) {
    const next = new Driver(this.nextLaunch(afterMs));
    next.core.speech.startSpeakingNotices();
    await next.wait();
    return next;
  }

  heard(feature?: Feature) {
    return this.said
      .filter(message => !feature || message.feature === feature)
      .map(({text}) => text);
  }

  heardLike(pattern: RegExp) {
    return this.heard().filter(text => pattern.test(text));
  }

  lastHeard() {
    return this.heard().at(-1);
  }

  forgetHeard() {
    this.said = [];
    this.phone.ear.heard = [];
  }

  async wait(seconds = 0) {
    await this.clock.advance(seconds * 1000);
  }

  /** Does something, then lets time pass. */
  async do(action: () => unknown, seconds = 0) {
    action();
    await this.wait(seconds);
  }

  async stand(point: Point, details: Partial<Fix> = {}, seconds = 1) {
    for (let second = 0; second < seconds; second++) {
      await this.do(() => this.phone.beAt(at(...point), details), 1);
    }
  }

  /** One fix a second, at walking pace unless the details give a speed. */
  async travel(route: Point[], details: Partial<Fix> = {}) {
    const speedMps = details.speedMps || 1.3;
    for (let leg = 1; leg < route.length; leg++) {
      const [from, to] = [at(...route[leg - 1]), at(...route[leg])];
      const steps = Math.ceil(metresBetween(from, to) / speedMps);
      for (let step = leg === 1 ? 0 : 1; step <= steps; step++) {
        await this.do(
          () =>
            this.phone.beAt(partWay(from, to, step / steps), {
              speedMps,
              courseDeg: bearingBetween(from, to),
              ...details,
            }),
          1,
        );
      }
    }
  }

  save(name: string, point: Point, details: Partial<FavouriteDraft> = {}) {
    const before = this.core.favourites.all;
    this.core.favourites.save({
      name,
      address: '',
      ...at(...point),
      alertDistanceM: 100,
      alertEnabled: false,
      ...details,
    });
    return this.core.favourites.all.find(
      favourite => !before.includes(favourite),
    )!;
  }

  /** Where a point of the town is on a north-up canvas. */
  onCanvas(point: Point) {
    const {x, y} = toCanvas(
      this.core.store.get(mapViewAtom) as CentredView,
      at(...point),
    );
    return {x: x + CANVAS.width / 2, y: y + CANVAS.height / 2};
  }

  async touch(...points: Point[]) {
    for (const point of points) {
      await this.do(() => this.core.explore.touch(this.onCanvas(point)), 0.02);
    }
  }

  /** Opens the map on a point, or with null on the user. */
  async openMap(centre: Point | null = [0, 0]) {
    const {explore} = this.core;
    explore.resize(CANVAS);
    explore.open(centre && at(...centre));
    await this.do(() => explore.resume());
  }

  async askWhereAmI(seconds = 1) {
    await this.do(() => this.core.whereAmI.ask(), seconds);
    return this.lastHeard();
  }

  async switchMonitor(isOn: boolean) {
    await this.do(() => this.core.monitor.switchTo(isOn));
  }

  async importFile(file: string | Uint8Array) {
    this.phone.fileToPick =
      typeof file === 'string' ? new TextEncoder().encode(file) : file;
    if (await this.core.transfer.openFile()) {
      this.core.transfer.confirmImport();
    }
    await this.wait();
  }
}

export async function exploring(town?: TownPlan, prepare?: Setup['prepare']) {
  const app = new Driver({town, prepare});
  await app.openMap();
  app.forgetHeard();
  return app;
}

export async function monitoring(town?: TownPlan, prepare?: Setup['prepare']) {
  const app = new Driver({town, prepare});
  await app.switchMonitor(true);
  app.forgetHeard();
  return app;
}
