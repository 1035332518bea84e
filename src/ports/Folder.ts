export interface FileEntry {
  name: string;
  bytes: number;
}

/** One private folder of UTF-8 text files, addressed by bare file name. */
export interface Folder {
  list(): Promise<FileEntry[]>;
  read(name: string): Promise<string>;
  write(name: string, text: string): Promise<void>;
  /** `to` must not exist. */
  move(from: string, to: string): Promise<void>;
  /** A missing file is no error. */
  remove(name: string): Promise<void>;
}
