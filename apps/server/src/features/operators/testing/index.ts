import type { OperatorInput } from '@scuba-social/core/operators';
import { transact } from '../../../infra/index.ts';
import type { TestServer, TestUser } from '../../../testing/index.ts';
import { inviteStaff } from '../staff.ts';

export function operatorInput(values: Partial<OperatorInput> = {}): OperatorInput {
  return {
    name: 'Lantern Divers',
    description: '',
    location: 'Key Largo',
    country: 'US',
    currency: 'USD',
    timeZone: 'America/New_York',
    email: '',
    phone: '',
    website: '',
    photoIds: [],
    ...values,
  };
}

export type TestShop = Awaited<ReturnType<typeof openShop>>;

/** A shop with active payouts. `path` starts each of its routes. */
export async function openShop(server: TestServer, values: Partial<OperatorInput> = {}) {
  const owner = await server.signUp({ displayName: 'Olive Owner' });
  const { id, timeZone }: { id: string; timeZone: string } = await owner.post('/api/operators', operatorInput(values));
  const path = `/api/operators/${id}`;
  await owner.post(`${path}/payout-account`);
  return {
    id,
    path,
    owner,
    timeZone,
    async hire(user?: TestUser): Promise<TestUser> {
      const staff = user ?? (await server.signUp({ displayName: 'Sam Staff' }));
      const invitation = await transact(server.db, (tx) => inviteStaff(tx, server.services, id, { userId: staff.id }));
      await staff.post('/api/invitations/accept', { id: invitation.id });
      return staff;
    },
  };
}
