/** Files by key, such as `{uid}/{id}.jpg`. */
export interface Storage {
  /** Resolves once the file would survive a power cut. A reader sees all of it or none. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  find(key: string): Promise<Buffer | undefined>;
  /** Deleting what is not there succeeds. */
  delete(key: string): Promise<void>;
}
