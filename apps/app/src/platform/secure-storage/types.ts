/** A few small values that outlive the app and belong to no account's store. */
export interface SecureStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  /** Calls back when another window of the app changes the key. Returns the way to stop. */
  watch(key: string, onChange: () => void): () => void;
}
