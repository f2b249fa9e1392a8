import { SESSION_COOKIES } from '@scuba-social/core/accounts';
import type { Connection } from './connection-types.ts';

export const connection: Connection = {
  serverUrl: window.location.origin,
  transport: 'cookie',
  hasCookie: () => document.cookie.includes(`${SESSION_COOKIES.removable}=`),
  dropCookie() {
    // biome-ignore lint/suspicious/noDocumentCookie: the Cookie Store API is missing before Safari 18.4
    document.cookie = `${SESSION_COOKIES.removable}=; Path=/; Max-Age=0`;
  },
  openSocket: (url) => new WebSocket(url),
};
