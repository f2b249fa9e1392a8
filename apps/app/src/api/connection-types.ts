import type { Transport } from '@scuba-social/core/accounts';

/** How this platform reaches the server and proves who it is. */
export interface Connection {
  /** The server's origin, with no slash at the end. */
  serverUrl: string;
  transport: Transport;
  /** Whether the browser holds a sign-in, which it may do with nothing cached. */
  hasCookie(): boolean;
  dropCookie(): void;
  openSocket(url: string, headers: Record<string, string>): WebSocket;
}
