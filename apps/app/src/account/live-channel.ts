import type { Hint } from '@scuba-social/core/live';

const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 60_000;

export interface LiveEvents {
  onHint(hint: Hint): void;
  /** Hints are not kept for a closed socket, so anything may have changed. */
  onOpen(): void;
  /** Also the only sign that a sign-in was ended from elsewhere. */
  onClose(code: number): void;
}

/** Keeps a socket open, reconnecting with growing pauses, until the returned function is called. */
export function keepSocketOpen(open: () => WebSocket, events: LiveEvents): () => void {
  let socket: WebSocket;
  let retryMs = FIRST_RETRY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function connect(): void {
    socket = open();
    socket.onopen = () => {
      retryMs = FIRST_RETRY_MS;
      events.onOpen();
    };
    socket.onmessage = (message: MessageEvent<string>) => events.onHint(JSON.parse(message.data) as Hint);
    socket.onclose = ({ code }) => {
      // Spread out, so that a restarted server is not met by every device at once.
      timer = setTimeout(connect, retryMs * (0.5 + Math.random()));
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
      events.onClose(code);
    };
  }

  connect();
  return () => {
    clearTimeout(timer);
    socket.onclose = null;
    socket.close();
  };
}
