import { PEOPLE_TOPIC } from '@scuba-social/core/people';
import { type FeedFilter, NEW_POSTS_TOPIC, POSTS_TOPIC, type Post } from '@scuba-social/core/posts';
import {
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useLiveHint } from '../../../account/index.ts';
import { api, dataOf } from '../../../api/index.ts';
import { useIsFocused } from '../../../navigation/index.ts';

type Pages = InfiniteData<{ items: Post[]; nextCursor: string | null }>;

const FEEDS = ['posts', 'feed'];
const STORIES = ['posts', 'stories'];
const SINGLE = ['posts', 'single'];
const meta = { live: [PEOPLE_TOPIC, POSTS_TOPIC] };

/** Every open app hears of each community post, so each asks about them only this often. */
const ASK_EVERY_MS = 10_000;

function useRefetchOnNewPosts({ refetch }: Pick<UseQueryResult, 'refetch'>, wanted: boolean): void {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const nextAt = useRef(0);
  useEffect(() => () => clearTimeout(timer.current), []);
  useLiveHint(NEW_POSTS_TOPIC, () => {
    if (!wanted) return;
    clearTimeout(timer.current);
    timer.current = setTimeout(
      () => {
        nextAt.current = Date.now() + ASK_EVERY_MS;
        void refetch();
      },
      Math.max(0, nextAt.current - Date.now()),
    );
  });
}

const topIdOf = (feed: Pages | undefined): string | undefined => feed?.pages[0]?.items[0]?.id;

/** Reading it again keeps the same post at the top, so nothing moves under the reader. `showLatest` lets newer ones in. */
export function useFeed(filter: FeedFilter): UseInfiniteQueryResult<Pages> {
  return useInfiniteQuery({
    queryKey: [...FEEDS, filter],
    queryFn: ({ pageParam: cursor, client, queryKey }) => {
      const query = { ...filter, cursor, upTo: topIdOf(client.getQueryData<Pages>(queryKey)) };
      return dataOf(api.GET('/api/posts', { params: { query } }));
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    meta,
  });
}

export function useHasNewPosts(filter: FeedFilter, shown: Pages | undefined): boolean {
  const enabled = useIsFocused() && filter.feed !== 'saved' && shown !== undefined;
  const newest = useQuery({
    queryKey: ['posts', 'newest', filter],
    queryFn: () => dataOf(api.GET('/api/posts/newest', { params: { query: filter } })),
    enabled,
    staleTime: 0,
    meta,
  });
  useRefetchOnNewPosts(newest, enabled);
  return enabled && (newest.data?.id ?? '') > (topIdOf(shown) ?? '');
}

/** Starts every list of posts again from its newest. */
export function showLatest(queries: QueryClient): Promise<void> {
  return queries.resetQueries({ queryKey: ['posts'] });
}

export function usePost(id: string): UseQueryResult<Post> {
  return useQuery({
    queryKey: [...SINGLE, id],
    queryFn: () => dataOf(api.GET('/api/posts/{id}', { params: { path: { id } } })),
    staleTime: 0,
    meta,
  });
}

export function useStories(): UseQueryResult<Post[]> {
  const stories = useQuery({
    queryKey: STORIES,
    queryFn: async () => (await dataOf(api.GET('/api/stories'))).items,
    meta,
  });
  useRefetchOnNewPosts(stories, useIsFocused());
  return stories;
}

/** Changes a post wherever it is cached. */
export function patchPost(queries: QueryClient, id: string, values: Partial<Post>): void {
  const patch = (post: Post): Post => (post.id === id ? { ...post, ...values } : post);
  queries.setQueryData<Post>([...SINGLE, id], (post) => post && patch(post));
  queries.setQueryData<Post[]>(STORIES, (stories) => stories?.map(patch));
  queries.setQueriesData<Pages>(
    { queryKey: FEEDS },
    (feed) => feed && { ...feed, pages: feed.pages.map((page) => ({ ...page, items: page.items.map(patch) })) },
  );
}

export function refreshSaved(queries: QueryClient): Promise<void> {
  return queries.invalidateQueries({ queryKey: [...FEEDS, { feed: 'saved' }], refetchType: 'none' });
}
