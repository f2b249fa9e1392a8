import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api, dataOf } from '../../../api/index.ts';
import { useParams } from '../../../navigation/index.ts';
import { Thread, ThreadFallback } from './thread.tsx';

export function ConversationScreen(): ReactNode {
  const { id } = useParams('Conversation');
  return <Thread key={id} id={id} />;
}

export function MessageToScreen(): ReactNode {
  const body = useParams('MessageTo');
  const query = useQuery({
    queryKey: ['conversation-with', body],
    queryFn: async () => (await dataOf(api.POST('/api/conversations', { body }))).id,
    staleTime: Number.POSITIVE_INFINITY,
  });
  return query.data ? <Thread key={query.data} id={query.data} /> : <ThreadFallback query={query} />;
}
