import { newToken } from '@scuba-social/core/common';
import type { Person } from './world.ts';

/** Uploads a picture as the person, and gives its photo id. */
export async function uploadPhoto({ api }: Person, picture: Buffer): Promise<string> {
  const id = newToken();
  await api.PUT('/api/media/{id}', {
    params: { path: { id } },
    headers: { 'content-type': 'image/jpeg' },
    // OpenAPI types a binary body as a string.
    body: '',
    bodySerializer: () => picture,
  });
  return id;
}
