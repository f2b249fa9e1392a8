import { zodResolver } from '@hookform/resolvers/zod';
import type { Booking, Participant } from '@scuba-social/core/bookings';
import { type CounterMethod, partialRefundSchema } from '@scuba-social/core/departures';
import { formatMoney, parseTypedAmount, plainAmount, sumMinor } from '@scuba-social/core/money';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { api } from '../../../api/index.ts';
import { Button, FormNumberField, SegmentedControl, Sheet, Text, toast, useSubmit } from '../../../ui/index.ts';
import { pathOf } from '../manager/queries.ts';
import { useRefreshBookings } from '../queries.ts';
import { isSeated } from '../wording.ts';
import { COUNTER_METHOD_OPTIONS, PeopleChoice } from './choices.tsx';

export interface CounterSheetProps {
  booking: Booking;
  onClose: () => void;
}

export const paidFor = ({ details }: Participant): number => details?.paidMinor ?? 0;
export const dueFor = (person: Participant): number =>
  isSeated(person) ? (person.details?.priceMinor ?? 0) - paidFor(person) : 0;

interface AmountSheetProps extends CounterSheetProps {
  title: string;
  submitLabel: string;
  /** The most that can be entered for one person. */
  limitOf: (person: Participant) => number;
  limitLabel: string;
  /** Starts the amount at the limit. */
  fills?: boolean;
  send: (chosen: { participantIds: string[]; amountMinor: number }, limitMinor: number) => Promise<unknown>;
  children: ReactNode;
}

function AmountSheet(props: AmountSheetProps): ReactNode {
  const { title, submitLabel, limitOf, limitLabel, fills, send, onClose, children } = props;
  // Kept as it was when the sheet opened, so that the server notices a colleague's change instead of us hiding it.
  const [{ participants, terms }] = useState(props.booking);
  const { currency } = terms;
  const refresh = useRefreshBookings();
  const people = participants.filter((person) => limitOf(person) > 0);
  const [participantIds, setParticipantIds] = useState(people.map(({ id }) => id));
  const limitFor = (ids: string[]): number =>
    sumMinor(
      people.filter(({ id }) => ids.includes(id)),
      limitOf,
    );
  const form = useForm({
    resolver: zodResolver(
      z
        .custom<{ amountMinor: string }>()
        .transform(({ amountMinor }) => ({ amountMinor: parseTypedAmount(amountMinor, currency) ?? Number.NaN }))
        .pipe(partialRefundSchema.pick({ amountMinor: true })),
    ),
    defaultValues: { amountMinor: fills ? plainAmount(limitFor(participantIds), currency) : '' },
  });
  const { submit, busy, failure } = useSubmit(form, async ({ amountMinor }) => {
    await send({ participantIds, amountMinor }, limitFor(participantIds));
    await refresh();
    onClose();
    toast(`${formatMoney(amountMinor, currency)} recorded.`);
  });

  function choose(ids: string[]): void {
    setParticipantIds(ids);
    if (fills) form.setValue('amountMinor', plainAmount(limitFor(ids), currency));
  }
  const footer = (
    <Button
      label={submitLabel}
      variant="primary"
      disabled={participantIds.length === 0}
      loading={busy}
      onPress={submit}
    />
  );
  return (
    <Sheet visible title={title} onClose={onClose} footer={footer}>
      <PeopleChoice people={people} value={participantIds} onChange={choose} />
      <FormNumberField
        control={form.control}
        name="amountMinor"
        label="Amount"
        unit={currency}
        hint={`${formatMoney(limitFor(participantIds), currency)} ${limitLabel}`}
      />
      {children}
      {failure}
    </Sheet>
  );
}

export function PaymentSheet(props: CounterSheetProps): ReactNode {
  const [method, setMethod] = useState<CounterMethod>('cash');
  return (
    <AmountSheet
      {...props}
      fills
      title="Take a payment"
      submitLabel="Record payment"
      limitOf={dueFor}
      limitLabel="is due"
      send={(chosen, balanceMinor) =>
        api.POST('/api/operators/{operatorId}/bookings/{bookingId}/counter-payments', {
          params: pathOf(props.booking),
          body: { ...chosen, method, balanceMinor },
        })
      }
    >
      <SegmentedControl label="Paid by" options={COUNTER_METHOD_OPTIONS} value={method} onChange={setMethod} />
    </AmountSheet>
  );
}

export function RefundSheet(props: CounterSheetProps): ReactNode {
  return (
    <AmountSheet
      {...props}
      title="Partial refund"
      submitLabel="Refund"
      limitOf={paidFor}
      limitLabel="was paid"
      send={(chosen, paidMinor) =>
        api.POST('/api/operators/{operatorId}/bookings/{bookingId}/refunds', {
          params: pathOf(props.booking),
          body: { ...chosen, paidMinor },
        })
      }
    >
      <Text variant="small" color="muted">
        The seats stay, and their price falls by as much. It goes back the way that it was paid, latest payment first;
        cash and terminal payments you hand back yourself.
      </Text>
    </AmountSheet>
  );
}
