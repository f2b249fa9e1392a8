/** A file being made for the user. One that is never closed is never handed over. */
export interface ExportedFile {
  write(bytes: Uint8Array): void;
  /** Hands the file over: the share sheet on a phone, a download on the web. */
  close(): Promise<void>;
  /** Throws away a file that was not closed. After `close` it does nothing. */
  discard(): void;
}

export type CreateExport = (name: string, mimeType: string) => ExportedFile;
