import type {Box} from '@/models/Geo';
import type {StreetData} from '@/models/StreetData';
import type {Clock} from '@/ports/Clock';
import type {FileEntry} from '@/ports/Folder';
import {sortBy} from '@/utils/list';
import {DAY_MS} from '@/utils/time';

import type {StreetFile, StreetFiles, StreetShelf} from './StreetFiles';

export const KEEP_LOOKUPS_MS = 30 * DAY_MS;
const MAX_CACHE_BYTES = 50_000_000;
// The name is the whole record, so there is no index to fall out of step with the folder.
const FILE_NAME = /^cache1_(\d+)_(.+)_(.+)_(.+)_(.+)\.json$/;

type CachedFile = StreetFile & FileEntry;

/** Streets fetched along the way. The oldest go first when it is full. */
export class StreetCache implements StreetShelf {
  readonly checked: Promise<void>;
  private cached: CachedFile[] = [];
  private writes: Promise<unknown>;

  constructor(
    private readonly clock: Clock,
    private readonly streetFiles: StreetFiles,
  ) {
    this.checked = streetFiles.atLaunch.then(entries => {
      this.cached = entries?.flatMap(toCachedFile) ?? [];
      this.evict();
    });
    this.writes = this.checked;
  }

  files(): StreetFile[] {
    return this.cached.filter(file => this.isFresh(file));
  }

  /** Names the file at once and writes it in the background. */
  add(box: Box, data: StreetData): StreetFile {
    const savedAt = Math.round(this.clock.now());
    const name = `cache1_${[savedAt, box.south, box.west, box.north, box.east].join('_')}.json`;
    const write = this.writes.then(async () => {
      const bytes = await this.streetFiles.write(name, 'cache', data);
      this.cached.push({name, box, savedAt, bytes});
      this.evict();
    });
    // A full disk costs only the saved copy. The streets are in memory, and can be fetched again.
    this.writes = Promise.allSettled([write]);
    return {name, box, savedAt};
  }

  reportDamaged({name}: StreetFile): void {
    this.cached = this.cached.filter(file => file.name !== name);
    this.streetFiles.discard(name);
  }

  /** Says whether every file is gone. */
  async clear(): Promise<boolean> {
    await this.writes;
    const files = this.cached;
    const isGone = await Promise.all(
      files.map(({name}) => this.streetFiles.discard(name)),
    );
    this.cached = files.filter((_, index) => !isGone[index]);
    return isGone.every(Boolean);
  }

  private isFresh(file: StreetFile): boolean {
    return this.clock.now() - file.savedAt < KEEP_LOOKUPS_MS;
  }

  private evict(): void {
    const newestFirst = sortBy(this.cached, file => -file.savedAt);
    this.cached = [];
    let totalBytes = 0;
    for (const file of newestFirst) {
      totalBytes += file.bytes;
      if (this.isFresh(file) && totalBytes <= MAX_CACHE_BYTES) {
        this.cached.push(file);
      } else {
        this.streetFiles.discard(file.name);
      }
    }
  }
}

function toCachedFile(entry: FileEntry): CachedFile[] {
  const parts = FILE_NAME.exec(entry.name);
  if (!parts) {
    return [];
  }
  const [savedAt, south, west, north, east] = parts.slice(1).map(Number);
  return [{...entry, savedAt, box: {south, west, north, east}}];
}
