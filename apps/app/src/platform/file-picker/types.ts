/** A file that the user chose. It is read in pieces, so it may be larger than memory. */
export interface PickedFile {
  name: string;
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** Resolves to no files when the user backs out. */
export type PickFiles = () => Promise<PickedFile[]>;
