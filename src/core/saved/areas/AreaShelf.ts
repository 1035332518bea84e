import {areasAtom} from '@/atoms/saved';
import {t} from '@/i18n';
import {distanceWords, sentences} from '@/i18n/phrases';
import type {LatLon} from '@/models/Geo';
import {type OfflineArea, offlineAreaSchema} from '@/models/OfflineArea';
import type {FileEntry} from '@/ports/Folder';
import {boxAround, containsPoint} from '@/utils/box';

import type {Base} from '../../Base';
import {snappedToGrid} from '../../streets/map/grid';
import type {
  StreetFile,
  StreetFiles,
  StreetShelf,
} from '../../streets/supply/StreetFiles';
import type {Favourites} from '../favourites/Favourites';
import type {Records} from '../Records';

const FOLDER = 'area/';
const FILE_NAME = /^area1_(.+)_\d+\.json$/;

/** Each download gets a new file name, so the old copy stands until the record points at the new. */
export function fileOf({
  id,
  downloadedAt,
  centre,
  radiusM,
}: OfflineArea): StreetFile {
  const savedAt = Date.parse(downloadedAt);
  return {
    name: `area1_${id}_${savedAt}.json`,
    savedAt,
    box: snappedToGrid(boxAround(centre, radiusM)),
  };
}

/** The records of offline areas, kept in step with their files. */
export class AreaShelf implements StreetShelf {
  readonly checked: Promise<void>;

  constructor(
    private readonly base: Base,
    private readonly records: Records,
    private readonly streetFiles: StreetFiles,
    private readonly favourites: Favourites,
  ) {
    const stored = records.readAll(FOLDER, offlineAreaSchema);
    base.store.set(areasAtom, stored);
    stored
      .filter(({status}) => status === 'downloading')
      .forEach(area => this.save(this.withNotice(area, 'interrupted')));
    this.checked = streetFiles.atLaunch.then(entries => {
      if (entries) {
        this.checkAgainst(entries, stored);
      }
    });
  }

  get all(): OfflineArea[] {
    return this.base.store.get(areasAtom);
  }

  files(): StreetFile[] {
    return this.all.filter(({status}) => status === 'ready').map(fileOf);
  }

  covers(point: LatLon): boolean {
    return this.files().some(({box}) => containsPoint(box, point));
  }

  nameOf({centreFavouriteId, radiusM}: OfflineArea): string {
    return t('areas.name', {
      name: this.favourites.byId(centreFavouriteId)?.name ?? t('areas.unnamed'),
      radius: distanceWords(radiusM, this.base.settings.current.units),
    });
  }

  /** Stores the record, and shows it only if that worked. */
  save(area: OfflineArea): boolean {
    const isSaved = this.records.write(FOLDER + area.id, area);
    if (isSaved) {
      this.show(area);
    }
    return isSaved;
  }

  /** Changes the list for this launch only. */
  show(area: OfflineArea): void {
    const isListed = this.all.some(({id}) => id === area.id);
    this.base.store.set(
      areasAtom,
      isListed
        ? this.all.map(other => (other.id === area.id ? area : other))
        : [area, ...this.all],
    );
  }

  remove(area: OfflineArea): boolean {
    const isRemoved = this.records.remove(FOLDER + area.id);
    if (isRemoved) {
      this.base.store.set(
        areasAtom,
        this.all.filter(({id}) => id !== area.id),
      );
      this.streetFiles.discard(fileOf(area).name);
    }
    return isRemoved;
  }

  /** Not stored, in case the fault was a passing one. */
  reportDamaged({name}: StreetFile): void {
    this.all
      .filter(area => fileOf(area).name === name)
      .forEach(area => this.withNotice(area, 'damaged'));
  }

  /** Sizes are enough to spot a missing or truncated file, so launch reads none. */
  private checkAgainst(entries: FileEntry[], stored: OfflineArea[]): void {
    const sizes = new Map(entries.map(({name, bytes}) => [name, bytes]));
    for (const area of stored.filter(({status}) => status === 'ready')) {
      const {name} = fileOf(area);
      if (sizes.get(name) !== area.bytes) {
        this.save(this.withNotice(area, 'damaged'));
      }
      sizes.delete(name);
    }
    [...sizes.keys()]
      .filter(name => this.isLeftOver(name))
      .forEach(name => this.streetFiles.discard(name));
  }

  /** A file may belong to a record that this version cannot read. Then it stays. */
  private isLeftOver(name: string): boolean {
    const id = FILE_NAME.exec(name)?.[1];
    return (
      id !== undefined &&
      !this.records.damaged.has(FOLDER + id) &&
      !this.records.hasNewerFormat
    );
  }

  private withNotice(
    area: OfflineArea,
    failure: 'interrupted' | 'damaged',
  ): OfflineArea {
    const failed: OfflineArea = {...area, status: 'failed', failure};
    this.show(failed);
    this.base.speech.notice(
      sentences(
        t('areas.unusable', {area: this.nameOf(area)}),
        t(`areas.failure.${failure}`),
      ),
    );
    return failed;
  }
}
