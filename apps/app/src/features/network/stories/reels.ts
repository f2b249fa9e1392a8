import type { Person } from '@scuba-social/core/people';
import type { Post } from '@scuba-social/core/posts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { findSavedValue, saveValue, useAccount, useDeviceQuery } from '../../../account/index.ts';
import { useStories } from '../posts/queries.ts';

const SEEN = 'stories-seen';
/** More than can be on show at once. */
const SEEN_KEPT = 500;

/** One person's stories, oldest first. */
export interface Reel {
  author: Person;
  stories: Post[];
  /** The index of the first that this device has not shown, or -1. */
  firstUnseen: number;
}

export function useReels(): { query: UseQueryResult<Post[]>; reels: Reel[] } {
  const query = useStories();
  const seen = useDeviceQuery([SEEN], [SEEN], ({ store }) => findSavedValue<string[]>(store, SEEN)).data ?? [];
  const current = (query.data ?? []).filter(({ expiresAt }) => new Date(expiresAt ?? 0) > new Date());
  const authors = new Map(current.map(({ author }) => [author.id, author]));
  const reels = [...authors.values()].map((author) => {
    const stories = current.filter(({ authorId }) => authorId === author.id).reverse();
    return { author, stories, firstUnseen: stories.findIndex(({ id }) => !seen.includes(id)) };
  });
  return { query, reels };
}

export function useMarkSeen(): (storyId: string) => Promise<void> {
  const { store } = useAccount();
  return useCallback(
    (storyId) =>
      store.transaction(async (tx) => {
        const seen = new Set(await findSavedValue<string[]>(tx, SEEN)).add(storyId);
        await saveValue(tx, SEEN, [...seen].slice(-SEEN_KEPT));
        tx.changed(SEEN);
      }),
    [store],
  );
}

export const reelLabel = ({ author, firstUnseen }: Reel): string =>
  `Stories by ${author.displayName}${firstUnseen < 0 ? '' : ', new'}`;
