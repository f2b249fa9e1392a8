import type { MyBooking } from '@scuba-social/core/bookings';
import { formatMoney, TEST_PAYMENTS_NOTICE } from '@scuba-social/core/money';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useParams } from '../../../navigation/index.ts';
import { saveText } from '../../../platform/file-export/index.ts';
import { Button, Card, Column, Screen, Text } from '../../../ui/index.ts';
import { type AmountLine, AmountLines, bookedLines, moneyLines, totalOf } from '../parts/amount-lines.tsx';
import { WithMyBooking } from '../parts/with-my-booking.tsx';
import { showFailure } from '../queries.ts';
import { describeDeparture, peopleIn, seatedOrAll } from '../wording.ts';

interface Receipt {
  issuer: string;
  currency: string;
  facts: string[];
  tables: { totalLabel: string; lines: AmountLine[] }[];
  notes: string[];
}

function receiptOf(booking: MyBooking): Receipt {
  const { share, terms } = booking;
  const people = seatedOrAll(peopleIn(booking, share.participantIds));
  const settled = booking.payments.filter((payment) => payment.status === 'succeeded');
  return {
    issuer: booking.operatorName,
    currency: terms.currency,
    facts: [
      describeDeparture(booking),
      `For ${people.map((person) => person.name).join(', ')}`,
      `Reference ${booking.groupCode}`,
    ],
    tables: [
      { totalLabel: 'Total', lines: bookedLines(booking, people) },
      { totalLabel: 'Net paid', lines: moneyLines({ ...booking, payments: settled }) },
    ],
    notes: [
      `Balance due: ${formatMoney(share.balanceMinor, terms.currency)}`,
      ...(settled.some((payment) => payment.isTest) ? [TEST_PAYMENTS_NOTICE] : []),
    ],
  };
}

function toText({ issuer, currency, facts, tables, notes }: Receipt): string {
  const blocks = tables.map(({ totalLabel, lines }) => [
    ...lines.map(({ label, note, amountMinor }) => `${label} (${note}): ${formatMoney(amountMinor, currency)}`),
    `${totalLabel}: ${formatMoney(totalOf(lines), currency)}`,
  ]);
  return `${[[`Receipt from ${issuer}`, ...facts], ...blocks, notes].map((block) => block.join('\n')).join('\n\n')}\n`;
}

function SmallPrint({ lines }: { lines: string[] }): ReactNode {
  return (
    <Text variant="small" color="muted">
      {lines.join('\n')}
    </Text>
  );
}

function ReceiptView({ booking }: { booking: MyBooking }): ReactNode {
  const receipt = receiptOf(booking);
  const save = (): Promise<void> =>
    saveText(`receipt-${booking.groupCode}.txt`, 'text/plain', toText(receipt)).catch(showFailure);
  return (
    <Screen title="Receipt" width="narrow" footer={<Button label="Save a copy" icon={Download} onPress={save} />}>
      <Card gap="xl" padding="xl">
        <Column gap="xs">
          <Text variant="title" heading={2}>
            {receipt.issuer}
          </Text>
          <SmallPrint lines={receipt.facts} />
        </Column>
        {receipt.tables.map((table) => (
          <AmountLines key={table.totalLabel} {...table} currency={receipt.currency} />
        ))}
        <SmallPrint lines={receipt.notes} />
      </Card>
    </Screen>
  );
}

export function ReceiptScreen(): ReactNode {
  return (
    <WithMyBooking id={useParams('Receipt').id} title="Receipt">
      {(booking) => <ReceiptView booking={booking} />}
    </WithMyBooking>
  );
}
