import { decisionHeadline } from '@scuba-social/core/moderation';
import { useInfiniteQuery } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { api, dataOf } from '../../api/index.ts';
import { useNavigator } from '../../navigation/index.ts';
import { Banner, Button, Column, EmptyState, PagedList, Row, Screen } from '../../ui/index.ts';
import { DecisionEntry } from './decision-entry.tsx';
import { moderationMeta } from './queries.ts';

export function StandingScreen(): ReactNode {
  const { link } = useNavigator();
  const query = useInfiniteQuery({
    queryKey: ['standing'],
    queryFn: ({ pageParam: cursor }) => dataOf(api.GET('/api/me/standing', { params: { query: { cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    meta: moderationMeta,
  });
  const footer = (
    <Row justify="center" wrap>
      <Button compact variant="ghost" label="Community rules" {...link('Page', { name: 'rules' })} />
      <Button compact variant="ghost" label="Ask about a decision" {...link('Page', { name: 'contact' })} />
    </Row>
  );
  return (
    <Screen title="Account standing" scroll={false} footer={footer}>
      {query.data?.pages[0]?.suspended && (
        <Column padding="lg">
          <Banner
            tone="warning"
            title="Your account is suspended"
            message="You and other divers cannot see or reach each other. Your logbook still works, and you can download your data."
          />
        </Column>
      )}
      <PagedList
        query={query}
        itemsOf={(page) => page.items}
        keyOf={({ id }) => id}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title="All clear"
            message="If a moderator hides something of yours, you see why here."
          />
        }
        renderItem={(decision) => (
          <Column role="article" padding="lg">
            <DecisionEntry headline={decisionHeadline(decision)} decision={decision} />
          </Column>
        )}
      />
    </Screen>
  );
}
