import { describeSeatsLeft, type Group, type SeatDefaults } from '@scuba-social/core/bookings';
import { formatMoney } from '@scuba-social/core/money';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactNode, useState } from 'react';
import { api, dataOf } from '../../../api/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { useMe } from '../../../session/index.ts';
import {
  Banner,
  Button,
  Card,
  counted,
  type Option,
  RadioList,
  Screen,
  Section,
  Text,
  useSubmit,
} from '../../../ui/index.ts';
import { NewsOptIn } from '../../marketing/index.ts';
import { DepartureHero } from '../parts/departure-hero.tsx';
import { useRefreshBookings } from '../queries.ts';
import { PriceSummary } from './price-summary.tsx';
import { ownSeat, SeatFields } from './seat-fields.tsx';
import { useSeatForm } from './use-seat-form.ts';

const NEW_SEAT = 'new';

function seatOptions({ people, leadName, seatsLeft, terms }: Group): Option[] {
  const claimable = people.filter((person) => person.isClaimable);
  const price = formatMoney(terms.priceMinor, terms.currency);
  return [
    ...claimable.map(({ id, name }) => ({
      value: id,
      label: `I am ${name}`,
      description: `${leadName} booked this seat, and will be asked to approve.`,
    })),
    {
      value: NEW_SEAT,
      label: 'Take a new seat',
      description:
        seatsLeft > 0 ? `You pay your own ${price}. ${counted(seatsLeft, 'seat')} left.` : describeSeatsLeft(0),
    },
  ];
}

export function GroupForm({
  code,
  group,
  defaults,
}: {
  code: string;
  group: Group;
  defaults: SeatDefaults;
}): ReactNode {
  const navigator = useNavigator();
  const refresh = useRefreshBookings();
  const { bookingId: id, leadName, terms, claimedParticipantId } = group;
  const options = seatOptions(group);
  const [picked, setPicked] = useState(claimedParticipantId ?? NEW_SEAT);
  const choice = options.some((option) => option.value === picked) ? picked : NEW_SEAT;
  const isNew = choice === NEW_SEAT;
  const { form, fields } = useSeatForm(ownSeat(useMe().displayName, defaults));
  const { submit, busy, failure } = useSubmit(form, async (body) => {
    const params = { path: { code } };
    if (isNew) {
      const { share } = await dataOf(api.POST('/api/groups/{code}/seats', { params, body }));
      navigator.replace(share.options.length > 0 ? 'Pay' : 'BookingConfirmation', { id });
    } else await api.POST('/api/groups/{code}/claims', { params, body: { ...body, participantId: choice } });
    await refresh();
  });

  const frame = { title: `${leadName}'s group`, hero: <DepartureHero departure={group} /> };
  const company = <Text color="muted">Going: {group.people.map((person) => person.name).join(', ')}</Text>;
  if (group.isMember && !busy) {
    return (
      <Screen
        {...frame}
        footer={<Button label="View booking" variant="primary" onPress={() => navigator.replace('Booking', { id })} />}
      >
        <Banner tone="success" message="You have a seat in this group." />
        {company}
      </Screen>
    );
  }

  const footer =
    choice === claimedParticipantId ? (
      <Banner
        icon={Hourglass}
        title={`Waiting for ${leadName} to approve`}
        message="You can leave this page. We'll tell you their answer."
      />
    ) : (
      <>
        {failure}
        <Button label={isNew ? 'Join group' : 'Claim this seat'} variant="primary" loading={busy} onPress={submit} />
      </>
    );
  return (
    <Screen {...frame} footer={footer}>
      {company}
      <Card padding="none">
        <RadioList label="Your seat" options={options} value={choice} onChange={setPicked} />
      </Card>
      <Section title="Your details">
        <SeatFields
          {...fields}
          cards={defaults.cards}
          terms={isNew ? terms : { ...terms, extras: [] }}
          nameLabel={isNew ? 'Your full name' : null}
        />
      </Section>
      {isNew && <PriceSummary terms={terms} people={[fields.value]} />}
      <NewsOptIn operatorId={group.operatorId} operatorName={group.operatorName} />
    </Screen>
  );
}
