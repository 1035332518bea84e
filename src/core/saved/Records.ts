import {type ZodType, z} from 'zod';

import type {KeyValueStore} from '@/ports/KeyValueStore';
import {parseStored} from '@/utils/json';

// The format is in the key, so this version cannot touch what a newer one wrote.
const FORMAT = 'v1/';
const ANY_FORMAT = /^v\d+\//;
const UNFINISHED_BATCH = `${FORMAT}unfinishedBatch`;
const SET_ASIDE = 'damaged/';

/** What the user saved, one record to a key, so that a damaged one costs no other. */
export class Records {
  /** Paths that have been read and found damaged. */
  readonly damaged = new Set<string>();

  constructor(private readonly storage: KeyValueStore) {
    this.undoUnfinishedBatch();
  }

  get hasNewerFormat(): boolean {
    return this.storage
      .keys()
      .some(key => !key.startsWith(FORMAT) && ANY_FORMAT.test(key));
  }

  read<T>(path: string, schema: ZodType<T>): T | undefined {
    const text = this.storage.get(FORMAT + path);
    const value = parseStored(text, schema);
    if (text !== undefined && value === undefined) {
      this.damaged.add(path);
    }
    return value;
  }

  readAll<T>(folder: string, schema: ZodType<T>): T[] {
    const prefix = FORMAT + folder;
    return this.storage
      .keys()
      .filter(key => key.startsWith(prefix))
      .map(key => this.read(key.slice(FORMAT.length), schema))
      .filter(value => value !== undefined);
  }

  /** Like the other writes, says whether it worked. */
  write(path: string, value: unknown): boolean {
    return succeeds(() => {
      if (this.damaged.has(path)) {
        this.storage.set(
          SET_ASIDE + path,
          this.storage.get(FORMAT + path) ?? '',
        );
        this.damaged.delete(path);
      }
      this.storage.set(FORMAT + path, JSON.stringify(value));
    });
  }

  /** Adds all the records or none, even if the app is killed half way. */
  addAll(records: [path: string, value: unknown][]): boolean {
    const isDone = succeeds(() => {
      this.storage.set(
        UNFINISHED_BATCH,
        JSON.stringify(records.map(([path]) => path)),
      );
      records.forEach(([path, value]) =>
        this.storage.set(FORMAT + path, JSON.stringify(value)),
      );
      this.storage.remove(UNFINISHED_BATCH);
    });
    this.undoUnfinishedBatch();
    return isDone;
  }

  remove(path: string): boolean {
    return succeeds(() => this.storage.remove(FORMAT + path));
  }

  private undoUnfinishedBatch(): void {
    const paths = parseStored(
      this.storage.get(UNFINISHED_BATCH),
      z.array(z.string()),
    );
    if (paths?.every(path => this.remove(path))) {
      succeeds(() => this.storage.remove(UNFINISHED_BATCH));
    }
  }
}

function succeeds(change: () => void): boolean {
  try {
    change();
    return true;
  } catch {
    return false;
  }
}
