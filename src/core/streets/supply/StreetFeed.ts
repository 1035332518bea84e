import type {Box} from '@/models/Geo';
import {containsBox} from '@/utils/box';
import {SECOND_MS} from '@/utils/time';

import type {Base} from '../../Base';
import {snappedToGrid} from '../map/grid';
import type {StreetSupply} from './StreetSupply';

const REST_AFTER_FAILURE_MS = 30 * SECOND_MS;

/** Keeps streets loaded around something that moves, without pestering a failing server. */
export class StreetFeed {
  /** The load under way, or the last one. */
  loading = Promise.resolve(false);
  private busyUntil = 0;
  private held: Box | null = null;

  constructor(
    private readonly base: Base,
    private readonly supply: StreetSupply,
  ) {
    base.online.onChange(() => {
      this.busyUntil = 0;
    });
  }

  /** Whether a load that the user did not ask for may start now. */
  get isIdle(): boolean {
    return this.base.clock.now() >= this.busyUntil;
  }

  /** Whether the box is loaded, and will stay so until the next load. */
  holds(box: Box): boolean {
    return (
      this.held !== null &&
      containsBox(this.held, box) &&
      this.supply.map.coversAll(box)
    );
  }

  load(box: Box): Promise<boolean> {
    const {clock, online} = this.base;
    this.held = snappedToGrid(box);
    const loading: Promise<boolean> = this.supply
      .load(this, box)
      .then(isLoaded => {
        if (this.loading === loading && !this.isIdle) {
          this.busyUntil =
            isLoaded || !online.get() ? 0 : clock.now() + REST_AFTER_FAILURE_MS;
        }
        return isLoaded;
      });
    this.loading = loading;
    this.busyUntil = Infinity;
    return loading;
  }

  release(): void {
    this.busyUntil = 0;
    this.held = null;
    this.supply.release(this);
  }
}
