import { zodResolver } from '@hookform/resolvers/zod';
import {
  type CancellationChores,
  departureCancellationSchema,
  MOVE_OFFER_HOURS,
  type PlannedDeparture,
} from '@scuba-social/core/departures';
import { formatMoney, PAYMENT_METHOD_LABELS } from '@scuba-social/core/money';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { api, dataOf } from '../../../api/index.ts';
import { Banner, Button, Chip, FormSwitchRow, FormTextField, Row, Sheet, Text, useSubmit } from '../../../ui/index.ts';
import { pathOf, useRefreshDock } from '../queries.ts';
import { describeWhen, people } from '../wording.ts';

const REASONS = {
  Wind: 'The wind is too strong to go out safely.',
  Swell: 'The swell is too high to dive safely.',
  Boat: 'The boat cannot go out.',
};

function Chores({ toTell, toHandBack }: CancellationChores): ReactNode {
  const refunds = toHandBack.map(
    ({ name, method, amountMinor, currency }) =>
      `${name}: ${formatMoney(amountMinor, currency)} (${PAYMENT_METHOD_LABELS[method]})`,
  );
  return (
    <>
      <Banner tone="success" message="Everyone with an account has been told." />
      {toTell.length > 0 && <Banner tone="warning" title="Tell in person" message={toTell.join('\n')} />}
      {refunds.length > 0 && <Banner tone="warning" title="Hand back at the counter" message={refunds.join('\n')} />}
    </>
  );
}

export function CancelDepartureSheet({
  departure,
  onClose,
}: {
  departure: PlannedDeparture;
  onClose: () => void;
}): ReactNode {
  const refresh = useRefreshDock();
  const [chores, setChores] = useState<CancellationChores | null>(null);
  const form = useForm({
    resolver: zodResolver(departureCancellationSchema),
    defaultValues: { reason: '', offersMove: true },
  });
  const { submit, busy, failure } = useSubmit(form, async (body) => {
    const params = { path: pathOf(departure) };
    setChores(await dataOf(api.POST('/api/operators/{operatorId}/departures/{slotId}/cancellation', { params, body })));
    await refresh();
  });
  if (chores) {
    return (
      <Sheet
        visible
        title="Departure cancelled"
        onClose={onClose}
        footer={<Button label="Done" variant="primary" onPress={onClose} />}
      >
        <Chores {...chores} />
      </Sheet>
    );
  }
  return (
    <Sheet
      visible
      title="Cancel this departure?"
      onClose={onClose}
      footer={<Button label="Cancel and tell everyone" variant="danger" loading={busy} onPress={submit} />}
    >
      <Text>
        {departure.title}, {describeWhen(departure)}, has {people(departure.booked)} booked. This cannot be undone.
      </Text>
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="The divers see this."
        multiline
        maxLength={500}
      />
      <Row gap="sm" wrap>
        {Object.entries(REASONS).map(([label, reason]) => (
          <Chip key={label} label={label} onPress={() => form.setValue('reason', reason, { shouldValidate: true })} />
        ))}
      </Row>
      <FormSwitchRow
        control={form.control}
        name="offersMove"
        label="Offer another date"
        hint={`Each payer chooses a new date or a full refund, and is refunded after ${MOVE_OFFER_HOURS} hours without an answer. Off, all are refunded now.`}
      />
      {failure}
    </Sheet>
  );
}
