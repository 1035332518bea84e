import {utf8fromString} from '@exodus/bytes/utf8.js';

import type {Box} from '@/models/Geo';
import type {StreetData} from '@/models/StreetData';
import type {FileEntry, Folder} from '@/ports/Folder';

import {readStreetFile, writeStreetFile} from './streetFormat';

const UNFINISHED = '.part';

export interface StreetFile {
  name: string;
  box: Box;
  savedAt: number;
}

/** Offline areas and the street cache are each one of these. */
export interface StreetShelf {
  /** Resolves once the shelf has been checked against the folder at launch. */
  readonly checked: Promise<void>;
  files(): StreetFile[];
  reportDamaged(file: StreetFile): void;
}

/** The folder of street files. A file appears under its name whole, or not at all. */
export class StreetFiles {
  /** What the folder held at launch, or null if it could not be listed. */
  readonly atLaunch: Promise<FileEntry[] | null>;

  constructor(private readonly folder: Folder) {
    this.atLaunch = this.sweep().catch(() => null);
  }

  async read(name: string): Promise<StreetData> {
    return readStreetFile(await this.folder.read(name));
  }

  /** Gives the size of the file in bytes. */
  async write(name: string, areaId: string, data: StreetData): Promise<number> {
    const draft = name + UNFINISHED;
    try {
      const text = writeStreetFile(areaId, data);
      await this.folder.write(draft, text);
      const {bytes = 0} =
        (await this.folder.list()).find(file => file.name === draft) ?? {};
      if (bytes !== utf8fromString(text).length) {
        throw new Error('The street file was not written whole');
      }
      await this.folder.move(draft, name);
      return bytes;
    } catch (error) {
      await this.discard(draft);
      throw error;
    }
  }

  /** Says whether the file is gone. One that stays is found again at the next launch. */
  discard(name: string): Promise<boolean> {
    return this.folder.remove(name).then(
      () => true,
      () => false,
    );
  }

  private async sweep(): Promise<FileEntry[]> {
    const files = await this.folder.list();
    const drafts = files.filter(({name}) => name.endsWith(UNFINISHED));
    await Promise.all(drafts.map(({name}) => this.discard(name)));
    return files.filter(file => !drafts.includes(file));
  }
}
