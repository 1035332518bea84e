import {importPlanAtom} from '@/atoms/saved';
import {t} from '@/i18n';
import {sentences} from '@/i18n/phrases';
import type {Favourite} from '@/models/Favourite';
import {
  UnreadableFile,
  type Waypoint,
  checkSize,
  readGpx,
} from '@/utils/gpx/readGpx';
import {writeGpx} from '@/utils/gpx/writeGpx';

import type {Base} from '../../Base';
import {type Favourites, limitWords} from './Favourites';
import {outcomeWords, planImport, previewWords} from './importPlan';

/** Favourites leaving and arriving as GPX files. */
export class Transfer {
  constructor(
    private readonly base: Base,
    private readonly favourites: Favourites,
  ) {}

  /** Says nothing on success, because the share sheet does not tell whether anything was sent. */
  async share(favourites: Favourite[]): Promise<void> {
    try {
      await this.base.fileExchange.shareGpx(
        t('transfer.fileName'),
        writeGpx(favourites),
      );
    } catch {
      this.say(t('transfer.notShared'));
    }
  }

  /** Lets the user pick a file. True if there is now a plan to preview. */
  async openFile(): Promise<boolean> {
    const waypoints = await this.pickWaypoints();
    if (!waypoints) {
      return false;
    }
    const plan = planImport(
      waypoints,
      this.favourites.all,
      this.base.settings.current.defaultAlertM,
    );
    if (plan.entries.length === 0) {
      this.say(t('transfer.noPlaces'));
      return false;
    }
    if (!this.favourites.hasRoomFor(plan.newCount)) {
      this.say(sentences(t('transfer.nothingImported'), limitWords()));
      return false;
    }
    this.base.store.set(importPlanAtom, plan);
    this.say(previewWords(plan));
    return true;
  }

  /** Carries out the plan. Says whether it was saved. */
  confirmImport(): boolean {
    const plan = this.base.store.get(importPlanAtom);
    const drafts = plan?.entries
      .filter(entry => !entry.isDuplicate)
      .map(entry => entry.draft);
    if (!plan || !drafts || !this.favourites.addAll(drafts)) {
      this.say(
        sentences(t('transfer.nothingImported'), plan && t('common.notSaved')),
      );
      return false;
    }
    this.base.store.set(importPlanAtom, null);
    this.say(outcomeWords(plan));
    return true;
  }

  cancelImport(): void {
    if (this.base.store.get(importPlanAtom)) {
      this.base.store.set(importPlanAtom, null);
      this.base.speech.show('favourites', t('transfer.nothingImported'));
    }
  }

  private async pickWaypoints(): Promise<Waypoint[] | null> {
    try {
      const file = await this.base.fileExchange.pick();
      checkSize(file?.bytes ?? 0);
      return file && readGpx(await file.read());
    } catch (error) {
      const why = error instanceof UnreadableFile ? error.why : 'unopened';
      this.say(sentences(t('transfer.unreadable'), t(`transfer.why.${why}`)));
      return null;
    }
  }

  /** Each of these comes just as a system sheet or a screen closes. */
  private say(text: string): void {
    this.base.speech.waitForFocus();
    this.base.speech.answer('favourites', text);
  }
}
