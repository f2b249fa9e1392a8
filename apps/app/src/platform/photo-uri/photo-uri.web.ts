import type { ShownPhoto } from './types.ts';

export function showPhotoBytes(bytes: Uint8Array): ShownPhoto {
  const uri = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: 'image/jpeg' }));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
