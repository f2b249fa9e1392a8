import { mediaUrl } from './addresses.ts';
import { send } from './send.ts';

export async function downloadPhoto(ownerId: string, photoId: string): Promise<Uint8Array> {
  const response = await send(new Request(mediaUrl(ownerId, photoId)));
  return new Uint8Array(await response.arrayBuffer());
}
