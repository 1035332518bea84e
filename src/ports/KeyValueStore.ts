export interface KeyValueStore {
  keys(): string[];
  get(key: string): string | undefined;
  /** Throws when the value could not be stored. */
  set(key: string, value: string): void;
  /** Throws when the key is still there afterwards. */
  remove(key: string): void;
  clear(): void;
}
