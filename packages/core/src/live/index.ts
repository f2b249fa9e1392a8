export const LIVE_PATH = '/api/live';

/** Each message on the socket, as JSON. It says that something changed, never what: the client fetches that. */
export interface Hint {
  topic: string;
  id: string;
}

/** The close code for a sign-in that has ended. After any other, the client reconnects and refetches. */
export const SIGNED_OUT_CLOSE_CODE = 4401;
