/** A JPEG of at most `MAX_EDGE_PX` on its longer side, upright. */
export interface PickedPhoto {
  bytes: Uint8Array;
}

export type CropShape = 'square' | 'free';

export interface PickOptions {
  /** How many photos there is room for. */
  limit: number;
  /** Offers each photo for cropping. One whose crop is cancelled is left out. */
  crop?: CropShape;
  camera?: boolean;
  /** Gets a sentence for the user about each photo that was left out. The others are still returned. */
  onRefused(message: string): void;
}

/** A file that the user chose, not yet read. */
export interface ChosenFile {
  name: string;
  toPhoto(): Promise<PickedPhoto>;
}

export interface PhotoSource {
  /** Resolves with nothing if the user cancels. */
  choose(options: { limit: number; camera: boolean }): Promise<ChosenFile[]>;
  /** Resolves with null if the user cancels. */
  crop(photo: PickedPhoto, shape: CropShape): Promise<PickedPhoto | null>;
}
