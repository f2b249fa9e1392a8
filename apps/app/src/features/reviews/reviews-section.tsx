import { useInfiniteQuery } from '@tanstack/react-query';
import { Fragment, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useAccountIfSignedIn } from '../../account/index.ts';
import { $api, api, dataOf } from '../../api/index.ts';
import {
  Banner,
  Button,
  Column,
  counted,
  Divider,
  Figure,
  ProgressBar,
  QueryView,
  Row,
  Section,
  SkeletonRows,
  Text,
} from '../../ui/index.ts';
import { ReviewItem } from './review-item.tsx';
import { ReviewSheet } from './review-sheet.tsx';
import { formatRating, RATINGS, Stars } from './stars.tsx';
import type { ReviewSummary, ReviewTarget } from './types.ts';

const PAGE_SIZE = 5;

function Breakdown({ summary: { ratingAvg, reviewCount, starCounts } }: { summary: ReviewSummary }): ReactNode {
  if (ratingAvg === null) return <Text color="muted">No reviews yet.</Text>;
  return (
    <Row gap="xl">
      <Column align="center" gap="xs">
        <Figure size="large" value={formatRating(ratingAvg)} />
        <Stars rating={ratingAvg} />
        <Text variant="caption" color="muted">
          {counted(reviewCount, 'review')}
        </Text>
      </Column>
      <Column grow>
        {[...RATINGS].reverse().map((stars) => (
          <Row key={stars} gap="sm">
            <Text variant="caption" color="muted" tabular>
              {stars}
            </Text>
            <View style={{ flex: 1 }}>
              <ProgressBar
                label={`Reviews with ${stars} of 5 stars`}
                value={(starCounts[stars - 1] ?? 0) / reviewCount}
              />
            </View>
          </Row>
        ))}
      </Column>
    </Row>
  );
}

interface ReviewsSectionProps {
  target: ReviewTarget;
  /** Refreshes whatever else shows the rating. */
  onChanged: () => Promise<unknown>;
  /** Asks a visitor to sign in and come back. */
  onSignIn: () => void;
}

function Reviews({ target, onChanged }: ReviewsSectionProps): ReactNode {
  const [writing, setWriting] = useState(false);
  const summary = $api.useQuery('get', '/api/reviews/{targetType}/{targetId}/summary', { params: { path: target } });
  const pages = useInfiniteQuery({
    queryKey: ['reviews', target],
    queryFn: ({ pageParam: cursor }) =>
      dataOf(
        api.GET('/api/reviews/{targetType}/{targetId}', {
          params: { path: target, query: { cursor, limit: PAGE_SIZE } },
        }),
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  const mine = summary.data?.mine ?? null;
  const mayWrite = summary.data?.refusal === null || mine !== null;
  const action = mayWrite && (
    <Button
      label={mine ? 'Edit my review' : 'Write a review'}
      variant="ghost"
      compact
      onPress={() => setWriting(true)}
    />
  );

  return (
    <Section title="Reviews" action={action}>
      {summary.data && <Breakdown summary={summary.data} />}
      {!mayWrite && summary.data && (
        <Text variant="small" color="muted">
          {summary.data.refusal}
        </Text>
      )}
      {mine?.hidden && <Banner tone="warning" message="A moderator has hidden your review." />}
      <QueryView query={pages} skeleton={<SkeletonRows count={2} />}>
        {(data) =>
          data.pages
            .flatMap((page) => page.items)
            .map((review) => (
              <Fragment key={review.id}>
                <Divider />
                <ReviewItem review={review} />
              </Fragment>
            ))
        }
      </QueryView>
      {pages.hasNextPage && (
        <Button
          label={pages.isFetchNextPageError ? 'Retry' : 'More reviews'}
          loading={pages.isFetchingNextPage}
          onPress={() => pages.fetchNextPage()}
        />
      )}
      {writing && (
        <ReviewSheet
          target={target}
          review={mine}
          onChanged={() => Promise.all([summary.refetch(), pages.refetch(), onChanged()])}
          onClose={() => setWriting(false)}
        />
      )}
    </Section>
  );
}

/** The rating and reviews of a site or an offering, with the way to write one. */
export function ReviewsSection(props: ReviewsSectionProps): ReactNode {
  if (useAccountIfSignedIn()) return <Reviews {...props} />;
  return (
    <Section title="Reviews">
      <Button label="Sign in to read and write reviews" onPress={props.onSignIn} />
    </Section>
  );
}
