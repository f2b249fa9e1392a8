import { zodResolver } from '@hookform/resolvers/zod';
import { type Joiner, priceSeat } from '@scuba-social/core/bookings';
import { LIMITS, newId } from '@scuba-social/core/common';
import { type CounterMethod, type PlannedDeparture, walkInSchema } from '@scuba-social/core/departures';
import { formatMoney, sumMinor } from '@scuba-social/core/money';
import type { Offering } from '@scuba-social/core/offerings';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { api } from '../../api/index.ts';
import { useLeaveGuard, useNavigator, useParams } from '../../navigation/index.ts';
import { Button, Card, counted, QueryView, Screen, SegmentedControl, toast, useSubmit } from '../../ui/index.ts';
import { AmountLines, COUNTER_METHOD_OPTIONS, priceLines, SeatFields } from '../bookings/index.ts';
import { useOffering } from '../offerings/index.ts';
import { ManifestGate } from './manifest-gate.tsx';
import { pathOf, useRefreshDock } from './queries.ts';
import { describeWhen } from './wording.ts';

const NOBODY: Joiner = { name: '', certId: null, rentalSizes: {}, extraIds: [] };
const PAYMENTS = [...COUNTER_METHOD_OPTIONS, { value: 'later' as const, label: 'Later' }];

function WalkIn({ departure, offering }: { departure: PlannedDeparture; offering: Offering }): ReactNode {
  const navigator = useNavigator();
  const refresh = useRefreshDock();
  const [id] = useState(newId);
  const [payment, setPayment] = useState<CounterMethod | 'later'>('cash');
  const form = useForm({
    resolver: zodResolver(walkInSchema.pick({ people: true })),
    defaultValues: { people: [NOBODY] },
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'people' });
  const party = useWatch({ control: form.control, name: 'people' }).map((person) => ({ ...NOBODY, ...person }));
  const seats = party.map(({ extraIds }) =>
    priceSeat(
      offering,
      extraIds.filter((one) => offering.extras.some(({ id }) => id === one)),
    ),
  );
  const totalMinor = sumMinor(seats, (seat) => seat.priceMinor);
  const { errors, isDirty, isSubmitted } = form.formState;
  const leave = useLeaveGuard(isDirty);

  const { submit, busy, failure } = useSubmit(form, async ({ people }) => {
    const { operatorId, slotId } = pathOf(departure);
    const body = { id, slotId, people, totalMinor, method: payment === 'later' ? null : payment };
    await api.POST('/api/operators/{operatorId}/walk-ins', { params: { path: { operatorId } }, body });
    await refresh();
    toast(`Booked ${people.map(({ name }) => name).join(', ')}.`);
    leave();
    navigator.popTo('Manifest', { operatorId, slotId });
  });
  const label =
    payment === 'later' || totalMinor === 0 ? 'Book' : `Book and take ${formatMoney(totalMinor, offering.currency)}`;
  return (
    <Screen
      title="Walk-in"
      subtitle={`${describeWhen(departure)} · ${counted(departure.seatsLeft, 'seat')} left`}
      footer={<Button label={label} variant="primary" loading={busy} onPress={submit} />}
    >
      {fields.map((field, index) => (
        <Card key={field.id} gap="md">
          <SeatFields
            value={party[index] ?? NOBODY}
            terms={{ ...offering, minCertLevel: null }}
            nameError={errors.people?.[index]?.name?.message}
            onChange={(person) =>
              form.setValue(`people.${index}`, person, { shouldDirty: true, shouldValidate: isSubmitted })
            }
          />
          {fields.length > 1 && (
            <Button compact variant="dangerGhost" label="Remove this person" onPress={() => remove(index)} />
          )}
        </Card>
      ))}
      {fields.length < Math.min(departure.seatsLeft, LIMITS.bookingPeople) && (
        <Button label="Add a person" icon={UserPlus} onPress={() => append(NOBODY)} />
      )}
      <Card>
        <AmountLines
          lines={priceLines(
            offering,
            seats.map((seat) => seat.extras),
          )}
          currency={offering.currency}
          totalLabel="Total"
        />
      </Card>
      {totalMinor > 0 && <SegmentedControl label="Pays by" options={PAYMENTS} value={payment} onChange={setPayment} />}
      {failure}
    </Screen>
  );
}

function WithOffering({ departure }: { departure: PlannedDeparture }): ReactNode {
  const query = useOffering(departure.offeringId);
  if (query.data) return <WalkIn departure={departure} offering={query.data} />;
  return (
    <Screen title="Walk-in">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

export function WalkInScreen(): ReactNode {
  return (
    <ManifestGate {...useParams('WalkIn')} title="Walk-in">
      {({ manifest }) => <WithOffering departure={manifest.departure} />}
    </ManifestGate>
  );
}
