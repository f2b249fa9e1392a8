import { COMMENTS_TOPIC, type Comment, type CommentParentRef } from '@scuba-social/core/comments';
import { type InfiniteData, type UseInfiniteQueryResult, useInfiniteQuery } from '@tanstack/react-query';
import { useLiveHint } from '../../account/index.ts';
import { api, dataOf } from '../../api/index.ts';

export const COMMENTS_PATH = '/api/comments/{parentType}/{parentId}';

export function useComments(parent: CommentParentRef): UseInfiniteQueryResult<InfiniteData<{ items: Comment[] }>> {
  const query = useInfiniteQuery({
    queryKey: ['comments', parent],
    queryFn: ({ pageParam: cursor }) => dataOf(api.GET(COMMENTS_PATH, { params: { path: parent, query: { cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
    // No topic: it is fetched again when the socket reopens, and below for hints that name this parent.
    meta: { live: [] },
  });
  useLiveHint(COMMENTS_TOPIC, ({ id }) => {
    if (id === parent.parentId) void query.refetch();
  });
  return query;
}
