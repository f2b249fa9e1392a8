import { newToken } from '@scuba-social/core/common';
import { File, Paths } from 'expo-file-system';
import type { ShownPhoto } from './types.ts';

export function showPhotoBytes(bytes: Uint8Array): ShownPhoto {
  const file = new File(Paths.cache, `${newToken()}.jpg`);
  file.write(bytes);
  return {
    uri: file.uri,
    release() {
      // The system may have cleared the cache folder already.
      if (file.exists) file.delete();
    },
  };
}
