import { type CampaignInput, composeCampaignMail } from '@scuba-social/core/marketing';
import type { Operator } from '@scuba-social/core/operators';
import type { ReactNode } from 'react';
import { Card, Divider, QueryView, Section, Skeleton, Text } from '../../../ui/index.ts';
import { useOffering } from '../../offerings/index.ts';
import { PlacementCard } from '../placements.tsx';

type Content = Pick<CampaignInput, 'kind' | 'offeringId' | 'subject' | 'body'>;

function OfferingPreview({ kind, offeringId }: { kind: 'payg' | 'featured'; offeringId: string }): ReactNode {
  return (
    <QueryView query={useOffering(offeringId)} skeleton={<Skeleton height={104} />}>
      {(offering) => <PlacementCard kind={kind} offering={offering} />}
    </QueryView>
  );
}

function MailPreview({ shop, content }: { shop: Operator; content: Content }): ReactNode {
  const { subject, text } = composeCampaignMail(shop, content, { book: '(link)', unsubscribe: '(link)' });
  return (
    <Card gap="md">
      <Text variant="strong">{subject}</Text>
      <Divider />
      <Text variant="small">{text}</Text>
    </Card>
  );
}

/** What divers will see. */
export function CampaignPreview({ shop, content }: { shop: Operator; content: Content }): ReactNode {
  const { kind, offeringId, subject, body } = content;
  if (kind === 'email' ? subject + body === '' : !offeringId) return null;
  return (
    <Section title="Preview">
      {kind === 'email' ? (
        <MailPreview shop={shop} content={content} />
      ) : (
        offeringId && <OfferingPreview kind={kind} offeringId={offeringId} />
      )}
    </Section>
  );
}
