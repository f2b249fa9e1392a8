export { type MediaSource, mediaSource, mediaUrl, openSocket, serverUrl, socketUrl } from './addresses.ts';
export { $api, type Api, api, apiFor, dataOf } from './client.ts';
export { connection } from './connection';
export { authHeaders, setIdentity } from './identity.ts';
export type { components, paths } from './schema.generated';
export { send } from './send.ts';
