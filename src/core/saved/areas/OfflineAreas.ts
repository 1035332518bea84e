import {v4 as uuid} from 'uuid';

import {t} from '@/i18n';
import {sentences} from '@/i18n/phrases';
import type {Favourite} from '@/models/Favourite';
import type {AreaFailure, OfflineArea} from '@/models/OfflineArea';
import {isSamePoint} from '@/utils/geo';
import {isoNow} from '@/utils/time';

import type {Base} from '../../Base';
import type {StreetFiles} from '../../streets/supply/StreetFiles';
import type {StreetSupply} from '../../streets/supply/StreetSupply';
import {AreaDownload} from './AreaDownload';
import type {AreaShelf} from './AreaShelf';

/** What the user can do with offline areas, and what they hear about it. */
export class OfflineAreas {
  private readonly downloads = new Map<string, AreaDownload>();
  private lastInLine: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly base: Base,
    private readonly shelf: AreaShelf,
    private readonly streetFiles: StreetFiles,
    private readonly streets: StreetSupply,
  ) {}

  nameOf(area: OfflineArea): string {
    return this.shelf.nameOf(area);
  }

  around({id}: Favourite): OfflineArea[] {
    return this.shelf.all.filter(area => area.centreFavouriteId === id);
  }

  /** Asking again for an area that exists refreshes it. */
  add(favourite: Favourite, radiusM: number): Promise<void> {
    const existing = this.around(favourite).find(
      area => area.radiusM === radiusM && isSamePoint(area.centre, favourite),
    );
    return this.download(
      existing ?? {
        id: uuid(),
        centreFavouriteId: favourite.id,
        centre: {lat: favourite.lat, lon: favourite.lon},
        radiusM,
        downloadedAt: isoNow(this.base.clock),
        bytes: 0,
        status: 'downloading',
        failure: null,
      },
    );
  }

  /** A ready area stays ready, on its old copy, until the new one is safely stored. */
  async download(area: OfflineArea): Promise<void> {
    const {speech} = this.base;
    speech.answer('areas', t('areas.started', {area: this.nameOf(area)}));
    if (this.downloads.has(area.id)) {
      return;
    }
    if (
      area.status !== 'ready' &&
      !this.shelf.save({...area, status: 'downloading', failure: null})
    ) {
      this.fail(area, 'notSaved');
      return;
    }
    const download = new AreaDownload(
      this.base,
      this.shelf,
      this.streetFiles,
      area,
    );
    this.downloads.set(area.id, download);
    const running = download.run(this.lastInLine);
    this.lastInLine = running;
    const outcome = await running;
    if (outcome === 'cancelled') {
      return;
    }
    this.downloads.delete(area.id);
    if (outcome === 'ready') {
      this.streets.forgetUnsaved();
      speech.news('areas', t('areas.finished', {area: this.nameOf(area)}));
    } else {
      this.fail(area, outcome);
    }
  }

  cancel(area: OfflineArea): void {
    this.stopDownload(area);
    if (area.status !== 'ready') {
      this.shelf.remove(area);
    }
    this.base.speech.answer('areas', t('areas.cancelled'));
  }

  delete(id: string): void {
    const isDeleted = this.shelf.all
      .filter(area => area.id === id)
      .every(area => this.remove(area));
    this.base.speech.answer(
      'areas',
      t(isDeleted ? 'areas.deleted' : 'favourites.notDeleted'),
    );
  }

  deleteAround(favourite: Favourite): void {
    this.around(favourite).forEach(area => this.remove(area));
  }

  private remove(area: OfflineArea): boolean {
    this.stopDownload(area);
    const isRemoved = this.shelf.remove(area);
    this.streets.forgetUnsaved();
    return isRemoved;
  }

  private stopDownload({id}: OfflineArea): void {
    this.downloads.get(id)?.cancel();
    this.downloads.delete(id);
  }

  private fail(area: OfflineArea, failure: AreaFailure): void {
    const hasOldCopy = area.status === 'ready';
    const failed: OfflineArea = {
      ...area,
      status: hasOldCopy ? 'ready' : 'failed',
      failure,
    };
    this.shelf.show(failed);
    this.shelf.save(failed);
    this.base.speech.news(
      'areas',
      sentences(
        t('areas.failedDownload', {area: this.nameOf(area)}),
        t(`areas.failure.${failure}`),
        hasOldCopy && t('areas.oldCopyKept'),
      ),
    );
  }
}
