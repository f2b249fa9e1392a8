import createClient, { type Client } from 'openapi-fetch';
import type { paths } from '../../apps/app/src/api/schema.generated';

export type Api = Client<paths>;

/** The public API, as any client sees it. A refused request throws. */
export function connect(baseUrl: string, token?: string): Api {
  const api = createClient<paths>({ baseUrl, headers: token ? { authorization: `Bearer ${token}` } : {} });
  api.use({
    async onResponse({ request, response }) {
      if (!response.ok) throw new Error(`${request.method} ${request.url}: ${await response.text()}`);
    },
  });
  return api;
}

export async function dataOf<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  return (await call).data as Data;
}
