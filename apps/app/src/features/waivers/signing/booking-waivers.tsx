import type { SeatWaiver } from '@scuba-social/core/waivers';
import { useMutation } from '@tanstack/react-query';
import FileCheck from 'lucide-react-native/icons/file-check';
import FilePen from 'lucide-react-native/icons/file-pen-line';
import type { ReactNode } from 'react';
import { $api, api, dataOf } from '../../../api/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { Button, errorMessage, ListGroup, ListRow, Section, toast } from '../../../ui/index.ts';
import { LinkSheet } from '../link-sheet.tsx';
import { WAIVER_QUERY } from '../queries.ts';

function SeatRow({ seat: { participantId, name, isMe, isSigned, canSendLink } }: { seat: SeatWaiver }): ReactNode {
  const navigator = useNavigator();
  const link = useMutation({
    mutationFn: () =>
      dataOf(api.POST('/api/participants/{participantId}/waiver-link', { params: { path: { participantId } } })),
    onError: (error) => toast(errorMessage(error), { tone: 'danger' }),
  });
  const row = { icon: isSigned ? FileCheck : FilePen, title: name, subtitle: isSigned ? 'Signed' : 'Not signed yet' };
  if (isMe) {
    const open = navigator.link('MyWaiver', { participantId });
    return <ListRow {...row} trailing={<Button compact label={isSigned ? 'View' : 'Sign waiver'} {...open} />} />;
  }
  const send = (
    <Button
      compact
      label="Send link"
      accessibilityLabel={`Send link to ${name}`}
      loading={link.isPending}
      onPress={() => link.mutate()}
    />
  );
  return (
    <>
      <ListRow {...row} trailing={canSendLink && !isSigned && send} />
      {link.data && <LinkSheet name={name} link={link.data} onClose={link.reset} />}
    </>
  );
}

/** Shows nothing where the shop asks for no waiver. */
export function BookingWaivers({ bookingId }: { bookingId: string }): ReactNode {
  const params = { path: { bookingId } };
  const { data: seats } = $api.useQuery('get', '/api/bookings/{bookingId}/waivers', { params }, WAIVER_QUERY);
  if (!seats?.length) return null;
  return (
    <Section title="Waivers">
      <ListGroup>
        {seats.map((seat) => (
          <SeatRow key={seat.participantId} seat={seat} />
        ))}
      </ListGroup>
    </Section>
  );
}
