import type {Box} from '@/models/Geo';
import type {StreetData} from '@/models/StreetData';
import {containsBox, overlaps} from '@/utils/box';
import {sortBy} from '@/utils/list';

import type {Base} from '../../Base';
import {RoadGraph} from '../junctions/RoadGraph';
import {boxesAround} from '../map/grid';
import {StreetMap} from '../map/StreetMap';
import {type StreetSheet, indexSheet} from '../map/StreetSheet';
import {downloadStreets} from './callService';
import type {StreetCache} from './StreetCache';
import type {StreetFile, StreetFiles, StreetShelf} from './StreetFiles';

/**
 * Keeps in memory the streets that features are using. It looks in offline
 * areas, then in the cache, and asks the server only for what is left.
 */
export class StreetSupply {
  map = new StreetMap([]);
  graph = new RoadGraph(this.map);

  private loaded: {file: StreetFile; sheet: StreetSheet}[] = [];
  private readonly wanted = new Map<object, Box>();
  /** Stays in memory, because the next question is usually about the same place. */
  private lastReleased: Box | null = null;
  private download: {box: Box; cancellation: AbortController} | null = null;
  private readonly listeners: (() => void)[] = [];
  // Two lines, so that a saved file never waits behind the network.
  private diskLine: Promise<unknown>;
  private networkLine: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly base: Base,
    private readonly streetFiles: StreetFiles,
    private readonly areas: StreetShelf,
    private readonly cache: StreetCache,
  ) {
    this.diskLine = Promise.all([areas.checked, cache.checked]);
  }

  /** Loads a box and holds it for `user`, in place of their last. Says whether all of it came. */
  async load(user: object, box: Box): Promise<boolean> {
    this.wanted.set(user, box);
    if (!this.map.coversAll(box)) {
      await this.openSaved(box);
    }
    if (!this.map.coversAll(box)) {
      this.abandonUnwantedDownload();
      this.networkLine = this.networkLine.then(() => this.downloadFor(user));
      await this.networkLine;
    }
    return this.map.coversAll(box);
  }

  release(user: object): void {
    this.lastReleased = this.wanted.get(user) ?? this.lastReleased;
    this.wanted.delete(user);
    this.keep(this.loaded);
  }

  onChange(listener: () => void): void {
    this.listeners.push(listener);
  }

  /** Lets go of streets whose file was deleted or replaced. */
  forgetUnsaved(): void {
    const names = [...this.areas.files(), ...this.cache.files()].map(
      file => file.name,
    );
    this.keep(this.loaded.filter(({file}) => names.includes(file.name)));
    this.wanted.forEach(box => this.openSaved(box));
  }

  private async openSaved(box: Box): Promise<void> {
    this.diskLine = this.diskLine.then(async () => {
      await this.openFrom(this.areas, box);
      await this.openFrom(this.cache, box);
    });
    await this.diskLine;
  }

  private async openFrom(shelf: StreetShelf, box: Box): Promise<void> {
    const nearby = shelf.files().filter(file => overlaps(file.box, box));
    for (const file of sortBy(nearby, ({savedAt}) => -savedAt)) {
      if (
        this.map.missingCells(box).some(cell => containsBox(file.box, cell))
      ) {
        try {
          this.add(file, await this.streetFiles.read(file.name));
        } catch {
          shelf.reportDamaged(file);
        }
      }
    }
  }

  /** Asks for what the user wants by now, which may be less or more than when they joined the line. */
  private async downloadFor(user: object): Promise<void> {
    const wanted = this.wanted.get(user);
    if (!wanted) {
      return;
    }
    await this.openSaved(wanted);
    const areaBoxes = this.areas.files().map(file => file.box);
    for (const box of boxesAround(this.map.missingCells(wanted), areaBoxes)) {
      this.download = {box, cancellation: new AbortController()};
      const data = await downloadStreets(this.base, box, {
        signal: this.download.cancellation.signal,
      }).catch(() => null);
      if (!data) {
        return;
      }
      this.add(this.cache.add(box, data), data);
    }
  }

  /** A download that nobody waits for may finish, but not while another waits behind it. */
  private abandonUnwantedDownload(): void {
    const {download} = this;
    if (
      download &&
      ![...this.wanted.values()].some(box => overlaps(box, download.box))
    ) {
      download.cancellation.abort();
    }
  }

  private add(file: StreetFile, data: StreetData): void {
    const added = {file, sheet: indexSheet(file.box, data)};
    this.keep(sortBy([added, ...this.loaded], entry => -entry.file.savedAt));
  }

  private keep(candidates: typeof this.loaded): void {
    const boxes = [...this.wanted.values(), this.lastReleased];
    const inUse = candidates.filter(({sheet}) =>
      boxes.some(box => box && overlaps(box, sheet.box)),
    );
    const isSame =
      inUse.length === this.loaded.length &&
      inUse.every(entry => this.loaded.includes(entry));
    if (!isSame) {
      this.loaded = inUse;
      this.map = new StreetMap(inUse.map(({sheet}) => sheet));
      this.graph = new RoadGraph(this.map);
      this.listeners.forEach(listener => listener());
    }
  }
}
