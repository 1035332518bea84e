import type {FileEntry, Folder} from '@/ports/Folder';
import type {KeyValueStore} from '@/ports/KeyValueStore';

/** What outlives the app. */
export class FakeDisk {
  readonly records = new Map<string, string>();
  readonly lookups = new Map<string, string>();
  readonly files = new Map<string, string>();
  /** Writes fail once this many have been made. Deleting still works. */
  writesLeft = Infinity;
  /** Nothing at all changes once this many changes have been made, as if the app were killed. */
  changesLeft = Infinity;
  readonly filesRead: string[] = [];

  storeOf(entries: Map<string, string>): KeyValueStore {
    return {
      keys: () => [...entries.keys()],
      get: key => entries.get(key),
      set: (key, value) => this.write(() => entries.set(key, value)),
      remove: key => this.change(() => entries.delete(key)),
      clear: () => this.change(() => entries.clear()),
    };
  }

  folder(): Folder {
    const {files} = this;
    return {
      list: async (): Promise<FileEntry[]> =>
        [...files].map(([name, text]) => ({
          name,
          bytes: new TextEncoder().encode(text).length,
        })),
      read: async name => {
        this.filesRead.push(name);
        return this.textOf(name);
      },
      write: async (name, text) => this.write(() => files.set(name, text)),
      move: async (from, to) => {
        if (files.has(to)) {
          throw new Error(`${to} exists`);
        }
        this.change(() => files.set(to, this.textOf(from)).delete(from));
      },
      remove: async name => this.change(() => files.delete(name)),
    };
  }

  private textOf(name: string): string {
    const text = this.files.get(name);
    if (text === undefined) {
      throw new Error(`${name} does not exist`);
    }
    return text;
  }

  private write(apply: () => void): void {
    if (this.writesLeft-- <= 0) {
      throw new Error('The disk is full');
    }
    this.change(apply);
  }

  private change(apply: () => void): void {
    if (this.changesLeft-- <= 0) {
      throw new Error('The app was killed');
    }
    apply();
  }
}
