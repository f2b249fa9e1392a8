import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../testing/index.ts';
import { publishTrip } from './testing/index.ts';

const server = await startTestServer();
afterAll(server.close);

test('lists a published trip for someone who is signed out', async () => {
  const { shop, offering, slot } = await publishTrip(server);
  await shop.hire();
  const { items } = await server.signedOut.get(`/api/offerings?q=largo&from=2020-01-01&operatorId=${shop.id}`);
  expect(items).toMatchObject([{ id: offering.id, currency: 'USD', nextStartAt: slot.startAt }]);
});
