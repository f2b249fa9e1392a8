export { showPhotoBytes } from './photo-uri';
export type { ShownPhoto } from './types.ts';
