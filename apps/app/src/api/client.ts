import createFetchClient, { type Client } from 'openapi-fetch';
import createQueryClient from 'openapi-react-query';
import { connection } from './connection';
import type { paths } from './schema.generated';
import { send } from './send.ts';

export type Api = Client<paths>;

/**
 * A client that speaks for one account even after another has signed in, when the server refuses it.
 * Work that outlives a screen, such as sync, uses this.
 */
export function apiFor(accountId: string | undefined): Api {
  return createFetchClient<paths>({ baseUrl: connection.serverUrl, fetch: (request) => send(request, accountId) });
}

/** Speaks for whoever is signed in. */
export const api = apiFor(undefined);
export const $api = createQueryClient(api);
