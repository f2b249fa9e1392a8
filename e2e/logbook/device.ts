import { AppError } from '@scuba-social/core/errors';
import type { TestServer, TestUser } from '@scuba-social/server/testing';
import createClient from 'openapi-fetch';
import { Account, type DeviceModule } from '../../apps/app/src/account/account.ts';
import { logbookModule } from '../../apps/app/src/features/logbook/store/logbook.ts';
import { openMemoryDriver } from '../../apps/app/src/platform/sql/testing/memory-driver.ts';

export type Fault = 'none' | 'lost request' | 'lost reply';
export type Device = Awaited<ReturnType<typeof openDevice>>;

/** The app's own store and sync, on real SQLite and against the real server. Only the network and the clock are staged. */
export async function openDevice(
  server: Pick<TestServer, 'url' | 'clock'>,
  user: Pick<TestUser, 'id' | 'headers'>,
  clockErrorMs = 0,
  modules: DeviceModule[] = [logbookModule],
) {
  const driver = await openMemoryDriver();
  const network = { nextFault: (_url: string): Fault => 'none', bytes: 0 };

  async function send(request: Request) {
    const fault = network.nextFault(request.url);
    if (fault === 'lost request') throw new AppError('unavailable');
    const sent = await request.clone().arrayBuffer();
    const response = await fetch(request);
    network.bytes += sent.byteLength + (await response.clone().arrayBuffer()).byteLength;
    if (fault === 'lost reply') throw new AppError('unavailable');
    if (response.ok) return response;
    const { error } = await response.json();
    throw new AppError(error.code, error.message);
  }

  const start = () =>
    Account.open({
      id: user.id,
      driver,
      api: createClient({ baseUrl: server.url, headers: user.headers, fetch: send }),
      async uploadPhoto(id, body) {
        await send(
          new Request(`${server.url}/api/media/${id}`, {
            method: 'PUT',
            headers: { ...user.headers, 'content-type': 'image/jpeg' },
            body,
          }),
        );
      },
      now: () => new Date(server.clock.now().getTime() + clockErrorMs),
      units: () => 'metric',
      modules,
    });

  let account = await start();
  return {
    network,
    get account() {
      return account;
    },
    get logbook() {
      return account.service(logbookModule);
    },
    /** Goes online until its work is done or has failed. */
    async sync() {
      account.setSyncEnabled(true);
      await account.sync();
      // The first pass can leave work for another loop, such as profiles to download.
      await account.sync(['logbook-wanted-profiles', 'outbox:photos']);
      account.setSyncEnabled(false);
    },
    async restart() {
      await account.close({ wipe: false });
      account = await start();
    },
    close: () => driver.destroy(),
  };
}
