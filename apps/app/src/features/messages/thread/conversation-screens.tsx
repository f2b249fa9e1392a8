import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { api, dataOf } from '../../../api/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { Thread, ThreadFallback } from './thread.tsx';

export function ConversationScreen(): ReactNode {
  const { id } = useParams('Conversation');
  return <Thread key={id} id={id} />;
}

export function MessageToScreen(): ReactNode {
  const body = useParams('MessageTo');
  const { replace } = useNavigator();
  const query = useQuery({
    queryKey: ['conversation-with', body],
    queryFn: async () => (await dataOf(api.POST('/api/conversations', { body }))).id,
    staleTime: Number.POSITIVE_INFINITY,
  });
  const id = query.data;
  useEffect(() => {
    if (id) replace('Conversation', { id });
  }, [id, replace]);
  return <ThreadFallback query={query} />;
}
