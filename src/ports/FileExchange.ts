export interface PickedFile {
  /** Null when the file's provider does not say. */
  bytes: number | null;
  read(): Promise<Uint8Array>;
}

/** The system's share sheet and file picker. */
export interface FileExchange {
  /** Resolves when the sheet closes, whether or not anything was sent. */
  shareGpx(fileName: string, text: string): Promise<void>;
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
}
