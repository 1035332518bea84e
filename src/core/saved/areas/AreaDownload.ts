import {areaProgressAtom} from '@/atoms/saved';
import {t} from '@/i18n';
import {clauses, sizeWords} from '@/i18n/phrases';
import type {AreaFailure, OfflineArea} from '@/models/OfflineArea';
import type {StreetData} from '@/models/StreetData';
import {ServiceError} from '@/ports/AddressService';
import {Alarm, SECOND_MS} from '@/utils/time';

import type {Base} from '../../Base';
import {downloadStreets} from '../../streets/supply/callService';
import type {StreetFiles} from '../../streets/supply/StreetFiles';
import {type AreaShelf, fileOf} from './AreaShelf';

const SPEAK_PROGRESS_EVERY_MS = 15 * SECOND_MS;
// Every change of the figure draws the list again.
const SHOW_PROGRESS_EVERY_BYTES = 50_000;

export type Outcome = 'ready' | 'cancelled' | AreaFailure;

/** One attempt to fetch an area and put it on the shelf. */
export class AreaDownload {
  private readonly cancellation = new AbortController();
  private readonly reminder: Alarm;
  private shownBytes = 0;

  constructor(
    private readonly base: Base,
    private readonly shelf: AreaShelf,
    private readonly streetFiles: StreetFiles,
    private readonly area: OfflineArea,
  ) {
    this.reminder = new Alarm(base.clock);
  }

  /** The request, and so its time limit, starts only when `turn` resolves. */
  async run(turn: Promise<unknown>): Promise<Outcome> {
    const {signal} = this.cancellation;
    this.showProgress(0);
    this.remindLater();
    await turn;
    const outcome = await downloadStreets(this.base, fileOf(this.area).box, {
      signal,
      onProgress: bytes => this.noteProgress(bytes),
    }).then(
      data => this.shelve(data),
      error => this.failureOf(error),
    );
    if (signal.aborted) {
      return 'cancelled';
    }
    this.endProgress();
    return outcome;
  }

  cancel(): void {
    this.cancellation.abort();
    this.endProgress();
  }

  private async shelve(data: StreetData): Promise<Outcome> {
    // The time is in the file's name, which must differ from the old copy's.
    const savedAt = Math.max(
      this.base.clock.now(),
      fileOf(this.area).savedAt + 1,
    );
    const fresh: OfflineArea = {
      ...this.area,
      downloadedAt: new Date(savedAt).toISOString(),
      status: 'ready',
      failure: null,
    };
    const {name} = fileOf(fresh);
    const bytes = await this.streetFiles
      .write(name, fresh.id, data)
      .catch(() => null);
    const isShelved =
      bytes !== null &&
      !this.cancellation.signal.aborted &&
      this.shelf.save({...fresh, bytes});
    this.streetFiles.discard(isShelved ? fileOf(this.area).name : name);
    return isShelved ? 'ready' : 'notSaved';
  }

  private failureOf(error: unknown): AreaFailure {
    if (!this.base.online.get()) {
      return 'offline';
    }
    return error instanceof ServiceError ? error.failure : 'notResponding';
  }

  private remindLater(): void {
    this.reminder.set(SPEAK_PROGRESS_EVERY_MS, () => {
      const received =
        this.shownBytes > 0 &&
        t('areas.received', {size: sizeWords(this.shownBytes)});
      this.base.speech.status(
        'areas',
        clauses(
          t('areas.stillDownloading', {area: this.shelf.nameOf(this.area)}),
          received,
        ),
      );
      this.remindLater();
    });
  }

  private noteProgress(bytes: number): void {
    if (
      this.shownBytes === 0 ||
      bytes - this.shownBytes >= SHOW_PROGRESS_EVERY_BYTES
    ) {
      this.showProgress(bytes);
    }
  }

  private showProgress(bytes: number | undefined): void {
    this.shownBytes = bytes ?? 0;
    this.base.store.set(areaProgressAtom, progress => ({
      ...progress,
      [this.area.id]: bytes,
    }));
  }

  private endProgress(): void {
    this.reminder.clear();
    this.showProgress(undefined);
  }
}
