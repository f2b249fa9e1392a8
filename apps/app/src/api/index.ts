export { type MediaSource, mediaSource, mediaUrl, openSocket, serverUrl, socketUrl } from './addresses.ts';
export { $api, type Api, api, apiFor } from './client.ts';
export { connection } from './connection';
export { dataOf } from './data-of.ts';
export { downloadPhoto } from './download-photo.ts';
export { authHeaders, setIdentity } from './identity.ts';
export type { components, paths } from './schema.generated';
export { send } from './send.ts';
export { uploadPhoto } from './upload-photo.ts';
