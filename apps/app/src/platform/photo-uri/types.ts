/** An address at which an image can show a JPEG held in memory, until it is released. */
export interface ShownPhoto {
  uri: string;
  release(): void;
}
