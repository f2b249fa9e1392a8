import { ACCOUNT_PARAM } from '@scuba-social/core/accounts';
import { LIVE_PATH } from '@scuba-social/core/live';
import { type PhotoSize, photoPath } from '@scuba-social/core/media';
import { connection } from './connection';
import { authHeaders } from './identity.ts';

export const serverUrl = connection.serverUrl;

export function socketUrl(accountId: string): string {
  return `${serverUrl.replace(/^http/, 'ws')}${LIVE_PATH}?${ACCOUNT_PARAM}=${accountId}`;
}

/** The live channel, signed in as the account. */
export function openSocket(accountId: string): WebSocket {
  return connection.openSocket(socketUrl(accountId), authHeaders(accountId));
}

export function mediaUrl(ownerId: string, photoId: string, size?: PhotoSize): string {
  return serverUrl + photoPath(ownerId, photoId, size);
}

export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

/** A photo as the `source` of an image. A browser sends its cookies by itself. */
export function mediaSource(ownerId: string, photoId: string, size?: PhotoSize): MediaSource {
  const uri = mediaUrl(ownerId, photoId, size);
  return connection.transport === 'bearer' ? { uri, headers: authHeaders() } : { uri };
}
