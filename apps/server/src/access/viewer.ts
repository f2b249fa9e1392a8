import type { IncomingHttpHeaders } from 'node:http';

/** Who is making a request. */
export interface Viewer {
  userId: string;
  /** Names this sign-in. It is not its token. */
  sessionId: string;
  isModerator: boolean;
  isSuspended: boolean;
}

/**
 * Finds the sign-in in one query: by the bearer header where there is an `Authorization` header, and otherwise by
 * the cookie. Null means missing, unknown or expired. The Origin check has been made before.
 */
export type Authenticator = (headers: IncomingHttpHeaders) => Promise<Viewer | null>;
