import type { Booking, BookingTerms, Participant, PricedExtra } from '@scuba-social/core/bookings';
import {
  formatMoney,
  PAYMENT_KIND_LABELS,
  PAYMENT_METHOD_LABELS,
  type PaymentStatus,
  sumMinor,
} from '@scuba-social/core/money';
import type { ReactNode } from 'react';
import { Column, Divider, formatInstant, Row, Text } from '../../../ui/index.ts';

export interface AmountLine {
  key: string;
  label: string;
  note?: string;
  amountMinor: number;
  /** Listed, but no money has moved. */
  isVoid?: boolean;
}

/** One line for the seats, and one for each extra that anyone takes. */
export function priceLines(
  terms: Pick<BookingTerms, 'title' | 'priceMinor' | 'currency'>,
  extrasOfEach: PricedExtra[][],
): AmountLine[] {
  const line = (key: string, label: string, priceMinor: number, count: number): AmountLine => ({
    key,
    label,
    note: `${count} × ${formatMoney(priceMinor, terms.currency)}`,
    amountMinor: count * priceMinor,
  });
  const taken = extrasOfEach.flat();
  const extras = [...new Map(taken.map((extra) => [extra.id, extra])).values()];
  return [
    line('seats', terms.title, terms.priceMinor, extrasOfEach.length),
    ...extras.map(({ id, name, priceMinor }) =>
      line(id, name, priceMinor, taken.filter((one) => one.id === id).length),
    ),
  ];
}

export function bookedLines({ terms }: Booking, people: Participant[]): AmountLine[] {
  const lines = priceLines(
    terms,
    people.map((person) => person.details?.extras ?? []),
  );
  // A partial refund lowers a seat's price.
  const amountMinor = sumMinor(people, (person) => person.details?.priceMinor ?? terms.priceMinor) - totalOf(lines);
  return amountMinor === 0 ? lines : [...lines, { key: 'discount', label: 'Discount', amountMinor }];
}

const SUFFIXES: Record<PaymentStatus, string> = { succeeded: '', processing: ' (processing)', failed: ' (failed)' };

/** Payments and refunds, oldest first. */
export function moneyLines({ payments, refunds, timeZone }: Booking): AmountLine[] {
  const when = (instant: string): string => formatInstant(instant, 'dateTime', timeZone);
  const paid = payments.map(({ id, kind, method, status, failure, payerName, amountMinor, createdAt }) => ({
    key: id,
    label: PAYMENT_KIND_LABELS[kind] + SUFFIXES[status],
    note: [when(createdAt), payerName, failure ?? PAYMENT_METHOD_LABELS[method]].filter(Boolean).join(' · '),
    amountMinor,
    isVoid: status !== 'succeeded',
  }));
  const returned = refunds.map(({ id, paymentId, status, amountMinor, createdAt }) => ({
    key: id,
    label: `Refund${SUFFIXES[status]}`,
    note: [when(createdAt), payments.find((payment) => payment.id === paymentId)?.payerName]
      .filter(Boolean)
      .join(' · '),
    amountMinor: -amountMinor,
    isVoid: status !== 'succeeded',
  }));
  return [...paid, ...returned].sort((a, b) => (a.key < b.key ? -1 : 1));
}

export function totalOf(lines: AmountLine[]): number {
  return sumMinor(lines, (line) => (line.isVoid ? 0 : line.amountMinor));
}

export function AmountLines({
  lines,
  currency,
  totalLabel,
}: {
  lines: AmountLine[];
  currency: string;
  totalLabel: string;
}): ReactNode {
  return (
    <Column gap="md">
      {lines.map(({ key, label, note, amountMinor, isVoid }) => (
        <Row key={key} gap="md" align="flex-start">
          <Column grow>
            <Text color={isVoid ? 'muted' : 'text'}>{label}</Text>
            <Text variant="caption" color="muted">
              {note}
            </Text>
          </Column>
          <Text tabular color={isVoid ? 'muted' : 'text'}>
            {formatMoney(amountMinor, currency)}
          </Text>
        </Row>
      ))}
      <Divider />
      <Row gap="md" justify="space-between">
        <Text variant="strong">{totalLabel}</Text>
        <Text variant="strong" tabular>
          {formatMoney(totalOf(lines), currency)}
        </Text>
      </Row>
    </Column>
  );
}
