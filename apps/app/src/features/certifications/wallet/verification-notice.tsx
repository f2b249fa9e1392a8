import type { Certification } from '@scuba-social/core/certifications';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { api } from '../../../api/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { Banner, Button, Card, Text } from '../../../ui/index.ts';
import { useCardAction } from './use-card-action.ts';

/** Where the card stands with the moderators, and the holder's next step. */
export function VerificationNotice({ card }: { card: Certification }): ReactNode {
  const { id, verifyStatus, photoId, rejectionReason } = card;
  const edit = useNavigator().link('CertificationEditor', { id });
  const request = useCardAction(() => api.POST('/api/certifications/{id}/verification', { params: { path: { id } } }));
  if (verifyStatus === 'verified') return null;
  if (verifyStatus === 'pending') {
    return (
      <Banner icon={Clock} message="A moderator will compare this card with its photo. You can use it meanwhile." />
    );
  }
  if (verifyStatus === 'rejected') {
    const message = `${rejectionReason} Until it is corrected, it counts for no booking.`;
    return (
      <Banner
        tone="danger"
        title="A moderator rejected this card"
        message={message}
        action={{ label: 'Correct', ...edit }}
      />
    );
  }
  return (
    <Card gap="sm">
      <Text variant="strong">Get this card verified</Text>
      <Text variant="small" color="muted">
        A moderator compares it with your photo of the card, and shops then see it marked as verified.
      </Text>
      {photoId ? (
        <Button
          label="Request verification"
          icon={BadgeCheck}
          loading={request.isPending}
          onPress={() => request.mutate()}
        />
      ) : (
        <Button label="Add a photo first" {...edit} />
      )}
    </Card>
  );
}
