import { newId } from '@scuba-social/core/common';
import type { Conversation, Message, Recipient } from '@scuba-social/core/messages';
import type { TestClient } from '../../../testing/client.ts';

export const openThread = (user: TestClient, type: Recipient['type'], id: string): Promise<Conversation> =>
  user.post('/api/conversations', { type, id });

export const say = (
  user: TestClient,
  thread: { id: string },
  text: string,
  photoIds: string[] = [],
): Promise<Message> => user.post(`/api/conversations/${thread.id}/messages`, { requestId: newId(), text, photoIds });

/** Oldest first. */
export async function textsIn(user: TestClient, thread: { id: string }): Promise<string[]> {
  const { items }: { items: Message[] } = await user.get(`/api/conversations/${thread.id}/messages?limit=100`);
  return items.map(({ text }) => text).reverse();
}
