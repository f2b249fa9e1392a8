import type { CommentParentRef } from '@scuba-social/core/comments';
import type { ReactNode } from 'react';
import { Button, Column, QueryView, Section, SkeletonRows, Text } from '../../ui/index.ts';
import { CommentForm } from './comment-form.tsx';
import { CommentItem } from './comment-item.tsx';
import { useComments } from './use-comments.ts';

interface CommentsSectionProps {
  parent: CommentParentRef;
  /** Refreshes whatever shows the count. */
  onChanged: () => Promise<unknown>;
}

/** The comments under a post or a report, oldest first and live, with the field to add one. For a scrolling screen. */
export function CommentsSection({ parent, onChanged }: CommentsSectionProps): ReactNode {
  const query = useComments(parent);
  const refresh = (): Promise<unknown> => Promise.all([query.refetch(), onChanged()]);
  return (
    <Section title="Comments">
      {query.hasNextPage && (
        <Button
          label={query.isFetchNextPageError ? 'Retry' : 'Earlier comments'}
          variant="ghost"
          loading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
      <QueryView query={query} skeleton={<SkeletonRows count={1} />}>
        {({ pages }) => {
          const comments = pages.flatMap((page) => page.items).reverse();
          return (
            <Column gap="lg">
              {comments.length === 0 && <Text color="muted">No comments yet.</Text>}
              {comments.map((comment) => (
                <CommentItem key={comment.id} comment={comment} onDeleted={refresh} />
              ))}
            </Column>
          );
        }}
      </QueryView>
      <CommentForm parent={parent} onAdded={refresh} />
    </Section>
  );
}
