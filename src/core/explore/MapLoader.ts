import {mapContentsAtom} from '@/atoms/map';
import {t} from '@/i18n';
import {ANSWER_LIMIT_MS} from '@/ports/AddressService';
import {type CentredView, boxInView} from '@/utils/projection';
import {Alarm} from '@/utils/time';

import type {Base} from '../Base';
import {outageWords} from '../streets/supply/callService';
import {StreetFeed} from '../streets/supply/StreetFeed';
import type {StreetSupply} from '../streets/supply/StreetSupply';

// Streets that come sooner than this need no "Loading map".
const QUIET_LOAD_MS = 400;

type Status = 'loading' | 'outage' | 'ready';

/** Keeps the streets in view loaded, and tells the user when they are not. */
export class MapLoader {
  private readonly feed: StreetFeed;
  private readonly slow: Alarm;
  private view: CentredView | null = null;
  /** What the user last heard about this place. */
  private told: Status | null = null;

  constructor(
    private readonly base: Base,
    private readonly streets: StreetSupply,
  ) {
    this.feed = new StreetFeed(base, streets);
    this.slow = new Alarm(base.clock);
    streets.onChange(() => this.publish());
    base.online.onChange(() => this.view && this.drift(this.view));
  }

  /** The next view is a new place, so the user will hear when it is ready. */
  startAfresh(): void {
    this.told = null;
  }

  /** The finger is about to name a street, which says more than "Map ready". */
  takeAsReady(): void {
    this.told = 'ready';
  }

  /** A view that the user asked for. An outage there is said again. */
  show(view: CentredView): void {
    if (this.told === 'outage' && !this.streets.map.covers(view.centre)) {
      this.startAfresh();
    }
    this.view = view;
    this.publish();
    this.load(view);
  }

  /** A view that moved with the walker. */
  drift(view: CentredView): void {
    this.view = view;
    this.publish();
    if (this.feed.isIdle) {
      this.load(view);
    }
  }

  close(): void {
    this.view = null;
    this.slow.clear();
    this.feed.release();
  }

  /** Answers a finger on ground that has not loaded. */
  explainGap(): void {
    if (this.view) {
      this.drift(this.view);
    }
    this.told =
      this.slow.isSet && this.base.online.get() ? 'loading' : 'outage';
    this.base.speech.answer('explore', this.wordsFor(this.told));
  }

  private async load(view: CentredView): Promise<void> {
    this.slow.set(QUIET_LOAD_MS, () => {
      if (this.told !== 'outage') {
        this.tellTrouble('loading', view);
      }
      this.slow.set(ANSWER_LIMIT_MS - QUIET_LOAD_MS, () =>
        this.tellTrouble('outage', view),
      );
    });
    const loading = this.feed.load(boxInView(view));
    const isLoaded = await loading;
    if (this.view && this.feed.loading === loading) {
      this.slow.clear();
      if (isLoaded) {
        this.tell('ready');
      } else {
        this.tellTrouble('outage', view);
      }
    }
  }

  /** A map whose centre has loaded can be used. The finger explains any gap at its edge. */
  private tellTrouble(status: Status, {centre}: CentredView): void {
    if (!this.streets.map.covers(centre) || this.told === 'loading') {
      this.tell(status);
    } else if (this.told === null) {
      this.tell('ready');
    }
  }

  private tell(status: Status): void {
    if (status !== this.told) {
      this.told = status;
      this.base.speech.status('explore', this.wordsFor(status));
    }
  }

  private wordsFor(status: Status): string {
    return status === 'outage'
      ? outageWords(this.base)
      : t(`explore.${status}`);
  }

  private publish(): void {
    if (this.view) {
      const {map} = this.streets;
      const box = boxInView(this.view);
      this.base.store.set(mapContentsAtom, {
        segments: map.segmentsIn(box),
        landmarks: map.landmarksIn(box),
      });
    }
  }
}
