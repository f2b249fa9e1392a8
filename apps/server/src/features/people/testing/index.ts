import type { TestClient } from '../../../testing/client.ts';

type Diver = Pick<TestClient, 'post'> & { id: string };

export async function befriend(one: Diver, other: Diver): Promise<void> {
  await one.post(`/api/people/${other.id}/friend-request`);
  await other.post(`/api/people/${one.id}/friend-request/accept`);
}
