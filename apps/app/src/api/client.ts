import { AppError } from '@scuba-social/core/errors';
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

/** The body of a reply. Failures are thrown, so the `error` that openapi-fetch's types allow never arrives. */
export async function dataOf<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  try {
    return (await call).data as Data;
  } catch (cause) {
    // The connection can also drop while the body is being read.
    throw cause instanceof AppError ? cause : new AppError('unavailable', undefined, { cause });
  }
}
