import type { DiveTag } from '@scuba-social/core/shared-dives';
import { useInfiniteQuery } from '@tanstack/react-query';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { api, dataOf } from '../../../api/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { Column, EmptyState, PagedList, Screen, Text } from '../../../ui/index.ts';
import { PersonRow } from '../../people/index.ts';
import { DiveCard } from './dive-card.tsx';
import { TagActions } from './tag-actions.tsx';
import { diveMeta } from './topics.ts';

function TaggedDive({ tag: { id, owner, dive, copyId } }: { tag: DiveTag }): ReactNode {
  const navigator = useNavigator();
  return (
    <Column gap="md" padding="lg">
      <PersonRow person={owner} detail="Tagged you as a buddy" />
      {dive ? (
        <DiveCard dive={dive} {...navigator.link('SharedDive', { id })} />
      ) : (
        <Text color="muted">This dive is not shared with you.</Text>
      )}
      <TagActions key={id} diveId={id} mayCopy={dive !== null} copyId={copyId} />
    </Column>
  );
}

export function TaggedDivesScreen(): ReactNode {
  const query = useInfiniteQuery({
    queryKey: ['dive-tags'],
    queryFn: ({ pageParam: cursor }) => dataOf(api.GET('/api/dive-tags', { params: { query: { cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    meta: diveMeta,
  });
  return (
    <Screen title="Tagged dives" scroll={false}>
      <PagedList
        query={query}
        itemsOf={(page) => page.items}
        keyOf={(tag) => tag.id}
        renderItem={(tag) => <TaggedDive tag={tag} />}
        empty={
          <EmptyState
            icon={Tag}
            title="No tags yet"
            message="When a friend names you as their buddy, you can copy the dive from here."
          />
        }
      />
    </Screen>
  );
}
