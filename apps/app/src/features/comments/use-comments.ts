import { COMMENTS_TOPIC, type Comment, type CommentParentRef } from '@scuba-social/core/comments';
import { PEOPLE_TOPIC } from '@scuba-social/core/people';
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
    // Hints about comments are taken below, so that only those for this parent cause a fetch.
    meta: { live: [PEOPLE_TOPIC] },
  });
  useLiveHint(COMMENTS_TOPIC, ({ id }) => {
    if (id === parent.parentId) void query.refetch();
  });
  return query;
}
