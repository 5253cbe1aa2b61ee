export interface KeyValueStorage {
  getBoolean(key: string): boolean | undefined;
  getNumber(key: string): number | undefined;
  /** Throws when storage is full. */
  setValue(key: string, value: boolean | number): void;
  /** Calls `listener` after each `setValue`. Returns a function that removes it. */
  addChangeListener(listener: () => void): () => void;
}
