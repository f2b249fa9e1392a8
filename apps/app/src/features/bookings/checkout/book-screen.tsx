import { zodResolver } from '@hookform/resolvers/zod';
import { HOLD_MINUTES, type ParticipantInput, partySchema, type SeatDefaults } from '@scuba-social/core/bookings';
import { LIMITS, newId } from '@scuba-social/core/common';
import { OFFERING_TOPIC, type Offering, type Slot } from '@scuba-social/core/offerings';
import { useQuery } from '@tanstack/react-query';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { Controller, type Resolver, useFieldArray, useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { api, dataOf } from '../../../api/index.ts';
import { useLeaveGuard, useNavigator, useParams } from '../../../navigation/index.ts';
import { useMe } from '../../../session/index.ts';
import {
  Badge,
  Button,
  Card,
  counted,
  IconButton,
  QueryView,
  Row,
  Screen,
  Section,
  Text,
  useSubmit,
} from '../../../ui/index.ts';
import { NewsOptIn } from '../../marketing/index.ts';
import { DepartureHero } from '../parts/departure-hero.tsx';
import { useRefreshBookings, useSeatDefaults } from '../queries.ts';
import { PriceSummary } from './price-summary.tsx';
import { ownSeat, SeatFields } from './seat-fields.tsx';

interface Party {
  participants: ParticipantInput[];
}

const resolver = zodResolver(z.object({ participants: partySchema })) as Resolver<Party>;
const GUEST: ParticipantInput = { name: '', certId: null, rentalSizes: {}, extraIds: [], isMe: false };

function PartyForm({
  offering,
  slot,
  defaults,
}: {
  offering: Offering;
  slot: Slot;
  defaults: SeatDefaults;
}): ReactNode {
  const navigator = useNavigator();
  const refresh = useRefreshBookings();
  const me = { ...ownSeat(useMe().displayName, defaults), isMe: true };
  const [id] = useState(newId);
  const form = useForm<Party>({ resolver, defaultValues: { participants: [me] } });
  const { control } = form;
  const { fields, append, prepend, remove } = useFieldArray({ control, name: 'participants' });
  const people = useWatch({ control, name: 'participants' });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const { submit, busy, failure } = useSubmit(form, async ({ participants }) => {
    const { status } = await dataOf(api.POST('/api/bookings', { body: { id, slotId: slot.id, participants } }));
    void refresh();
    allowLeaving();
    navigator.replace(status === 'pending_payment' ? 'Pay' : 'BookingConfirmation', { id });
  });

  const isFree = offering.priceMinor === 0 && people.every((person) => person.extraIds.length === 0);
  const hasRoom = fields.length < LIMITS.bookingPeople;
  const footer = (
    <>
      {failure}
      <Button
        label={isFree ? 'Confirm booking' : 'Continue to payment'}
        variant="primary"
        loading={busy}
        onPress={submit}
      />
      {!isFree && (
        <Text variant="caption" color="muted" align="center">
          Seats are held for {HOLD_MINUTES} minutes while you pay.
        </Text>
      )}
    </>
  );
  const seatsLeft = (
    <Badge
      label={`${counted(slot.seatsLeft, 'seat')} left`}
      tone={slot.seatsLeft < fields.length ? 'danger' : 'info'}
    />
  );
  const departure = { ...slot, operatorName: offering.operatorName, terms: offering };

  return (
    <Screen title="Book" hero={<DepartureHero departure={departure} />} footer={footer}>
      <Section title="Who is coming?" action={seatsLeft}>
        {fields.map(({ id: key, isMe }, index) => (
          <Card key={key} gap="sm">
            <Row justify="space-between">
              <Text variant="strong" heading={3}>
                {isMe ? 'You' : `Participant ${index + 1}`}
              </Text>
              {fields.length > 1 && (
                <IconButton
                  icon={X}
                  label={isMe ? 'Remove me' : `Remove participant ${index + 1}`}
                  onPress={() => remove(index)}
                />
              )}
            </Row>
            <Controller
              control={control}
              name={`participants.${index}`}
              render={({ field, formState }) => (
                <SeatFields
                  value={field.value}
                  onChange={field.onChange}
                  terms={offering}
                  cards={isMe ? defaults.cards : undefined}
                  nameLabel={isMe ? 'Your full name' : `Full name of participant ${index + 1}`}
                  nameError={formState.errors.participants?.[index]?.name?.message}
                />
              )}
            />
          </Card>
        ))}
        <Row gap="sm" wrap>
          <Button label="Add participant" icon={UserPlus} disabled={!hasRoom} onPress={() => append(GUEST)} />
          {hasRoom && !fields.some((person) => person.isMe) && (
            <Button label="Add me" variant="ghost" onPress={() => prepend(me)} />
          )}
        </Row>
      </Section>
      <PriceSummary terms={offering} people={people} />
      <NewsOptIn operatorId={offering.operatorId} operatorName={offering.operatorName} />
    </Screen>
  );
}

export function BookScreen(): ReactNode {
  const { slotId } = useParams('Book');
  const defaults = useSeatDefaults();
  const offer = useQuery({
    queryKey: ['offer', slotId],
    async queryFn() {
      const slot = await dataOf(api.GET('/api/slots/{id}', { params: { path: { id: slotId } } }));
      return {
        slot,
        offering: await dataOf(api.GET('/api/offerings/{id}', { params: { path: { id: slot.offeringId } } })),
      };
    },
    meta: { live: ['seats', OFFERING_TOPIC] },
    staleTime: 0,
  });
  if (offer.data && defaults.data) return <PartyForm {...offer.data} defaults={defaults.data} />;
  return (
    <Screen title="Book">
      <QueryView query={offer}>{() => <QueryView query={defaults}>{() => null}</QueryView>}</QueryView>
    </Screen>
  );
}
