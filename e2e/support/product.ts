import { randomUUID } from 'node:crypto';
import type { BrowserContext } from '@playwright/test';
import type { MePatch } from '@scuba-social/core/accounts';
import type { Environment } from '@scuba-social/server';
import {
  createClient,
  createOutbox,
  startTestServer,
  type TestClient,
  type TestServer,
} from '@scuba-social/server/testing';
import { outputFolder } from '../../scripts/support/builds.ts';
import { createRunningClock } from './clock.ts';

/** A signed-up user, who is also an API client with a session of their own. */
export interface Diver extends TestClient {
  id: string;
  displayName: string;
  email: string;
  password: string;
}

export interface Product extends Omit<TestServer, 'signUp'> {
  /** The mails and texts that the server has sent. */
  outbox: ReturnType<typeof createOutbox>;
  /** Signs up through the API and finishes onboarding. */
  signUp(profile?: MePatch): Promise<Diver>;
  /** Gives the browser a new session as the diver, as signing in on that device would. */
  signIn(context: BrowserContext, diver: Diver): Promise<void>;
}

/** The real server and web build on a free port, with a database of its own in the test run's PostgreSQL. */
export async function startProduct(env: Environment = {}): Promise<Product> {
  const outbox = createOutbox();
  const server = await startTestServer({
    env: { WEB_DIR: outputFolder('web'), ...env },
    clock: createRunningClock(),
    providers: outbox.providers,
    jobs: 'background',
  });

  return {
    ...server,
    outbox,
    async signUp(profile = {}) {
      const credentials = { email: `diver-${randomUUID().slice(0, 8)}@example.com`, password: 'a long safety stop' };
      const { token } = await server.signedOut.post('/api/auth/sign-up', { ...credentials, transport: 'bearer' });
      const client = createClient(server.url, { authorization: `Bearer ${token}` });
      const { id, displayName } = await client.patch('/api/me', {
        displayName: 'Test Diver',
        onboarded: true,
        ...profile,
      });
      await server.db.updateTable('users').set({ emailConfirmed: true }).where('id', '=', id).execute();
      return { id, displayName, ...credentials, ...client };
    },
    async signIn(context, { email, password }) {
      const data = { email, password, transport: 'cookie' };
      await context.request.post(`${server.url}/api/auth/sign-in`, { data, failOnStatusCode: true });
    },
  };
}
