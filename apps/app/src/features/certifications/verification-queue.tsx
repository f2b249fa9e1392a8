import { cardTitle, type VerificationRequest } from '@scuba-social/core/certifications';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { api, dataOf } from '../../api/index.ts';
import { Button, Column, Row, useIsWide } from '../../ui/index.ts';
import { DecisionButton, QueueList, useDecision } from '../moderation/index.ts';
import { PhotoGallery } from '../photos/index.ts';
import { ShownCardView } from './shown-card.tsx';

function Request({ request: { id, card } }: { request: VerificationRequest }): ReactNode {
  const wide = useIsWide();
  const Sides = wide ? Row : Column;
  const params = { path: { id } };
  const approval = useDecision(() => api.POST('/api/verification-requests/{id}/approve', { params }), 'Card verified');
  return (
    <>
      <Sides gap="lg" align="stretch">
        <Column grow={wide}>
          <ShownCardView card={{ ...card, photoId: null }} />
        </Column>
        <Column grow={wide}>{card.photoId && <PhotoGallery ownerId={card.holder.id} ids={[card.photoId]} />}</Column>
      </Sides>
      <Row gap="sm" wrap>
        <Button
          label="Verify"
          icon={BadgeCheck}
          compact
          loading={approval.isPending}
          onPress={() => approval.mutate()}
        />
        <DecisionButton
          label="Reject"
          variant="dangerGhost"
          decision={{
            title: `Reject ${cardTitle(card)}`,
            effect: `It counts for nothing until ${card.holder.displayName} corrects it.`,
            confirmLabel: 'Reject card',
            destructive: true,
            done: 'Card rejected',
            send: (body) => api.POST('/api/verification-requests/{id}/reject', { params, body }),
          }}
        />
      </Row>
    </>
  );
}

/** For a moderator: each card as it was typed, beside its photo. */
export function VerificationQueue(): ReactNode {
  return (
    <QueueList
      name="certifications"
      emptyTitle="No cards to verify"
      fetchPage={(query) => dataOf(api.GET('/api/verification-requests', { params: { query } }))}
      renderItem={(request) => <Request request={request} />}
    />
  );
}
