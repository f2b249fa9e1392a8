import type { Booking } from '@scuba-social/core/bookings';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { serverUrl } from '../../../api/index.ts';
import { Button, Card, Row, shareWithToast, Text, toast } from '../../../ui/index.ts';
import { showFailure } from '../queries.ts';
import { describeDeparture } from '../wording.ts';

export function GroupCodeCard({ booking }: { booking: Booking }): ReactNode {
  const { groupCode, terms } = booking;
  const invitation = `Join me on ${terms.title}, ${describeDeparture(booking)}. Group code ${groupCode}: ${serverUrl}/join?code=${groupCode}`;
  const copy = (): Promise<void> => setStringAsync(groupCode).then(() => toast('Code copied'), showFailure);
  const share = (): Promise<void> => shareWithToast(invitation, 'Invitation copied');
  return (
    <Card gap="sm">
      <Text variant="overline" color="muted" align="center">
        Group code
      </Text>
      <Text variant="display" align="center" selectable testID="group-code" style={{ letterSpacing: 6 }}>
        {groupCode}
      </Text>
      <Text variant="small" color="muted" align="center">
        Friends use it to claim a seat that was booked for them, or to take and pay for their own.
      </Text>
      <Row gap="sm" justify="center" wrap>
        <Button label="Copy code" icon={Copy} compact onPress={copy} />
        <Button label="Share invitation" icon={Share2} compact onPress={share} />
      </Row>
    </Card>
  );
}
