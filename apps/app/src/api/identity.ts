import { ACCOUNT_HEADER } from '@scuba-social/core/accounts';

/** Who requests are made for. A browser has no `token`: its cookies carry it. */
export interface Identity {
  accountId: string;
  token: string | undefined;
  /** Called when the server no longer accepts this sign-in. */
  onRefused(): void;
}

let current: Identity | null = null;

/** Only the session calls this. */
export function setIdentity(identity: Identity | null): void {
  current = identity;
}

export function findIdentity(): Identity | null {
  return current;
}

/** For a request that the client does not make, such as an image on a phone. */
export function authHeaders(accountId = current?.accountId): Record<string, string> {
  return {
    ...(accountId && { [ACCOUNT_HEADER]: accountId }),
    ...(current?.token && { authorization: `Bearer ${current.token}` }),
  };
}
