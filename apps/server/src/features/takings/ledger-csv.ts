import { NEEDS_TEXT_MARK } from '@scuba-social/core/common';
import { PAYMENT_METHOD_LABELS, type PaymentMethod, plainAmount } from '@scuba-social/core/money';
import { wallClockIn } from '@scuba-social/core/offerings';
import type { ReportRange } from '@scuba-social/core/takings';
import { sql } from 'kysely';
import Papa from 'papaparse';
import type { Db } from '../../infra/index.ts';
import type { Books, EntryKind } from '../../ledger/index.ts';

interface Line {
  id: number;
  kind: EntryKind;
  day: string;
  postedAt: Date;
  method: PaymentMethod | null;
  amountMinor: number;
  currency: string;
  title: string | null;
  leadName: string | null;
  groupCode: string | null;
}

/** `sign` is 1 for money that comes to the shop's takings, and -1 for money that leaves them. */
const KINDS: Record<EntryKind, { label: string; sign: 1 | -1 }> = {
  sale: { label: 'Sale', sign: 1 },
  refund: { label: 'Refund', sign: -1 },
  fee: { label: 'Platform fee', sign: -1 },
  payout: { label: 'Payout', sign: -1 },
  top_up: { label: 'Marketing top-up', sign: 1 },
  spend: { label: 'Marketing spend', sign: -1 },
};

const HEADER = [
  'Date',
  'Time',
  'Time zone',
  'Type',
  'Method',
  'Amount',
  'Currency',
  'Offering',
  'Customer',
  'Booking',
  'Entry',
];

const asText = (text: string | null): string => (text && NEEDS_TEXT_MARK.test(text) ? `'${text}` : (text ?? ''));

function cellsOf(line: Line, timeZone: string): string[] {
  const { label, sign } = KINDS[line.kind];
  return [
    line.day,
    wallClockIn(line.postedAt, timeZone).slice(11),
    timeZone,
    line.amountMinor < 0 ? `${label} reversed` : label,
    line.method ? PAYMENT_METHOD_LABELS[line.method] : '',
    plainAmount(sign * line.amountMinor, line.currency),
    line.currency,
    asText(line.title),
    asText(line.leadName),
    // Without the sign, a spreadsheet would read a code such as 2345E234 as a number.
    line.groupCode ? `#${line.groupCode}` : '',
    String(line.id),
  ];
}

/** One row for each ledger entry. The byte-order mark tells Excel that the file is UTF-8. */
export async function writeLedgerCsv(db: Db, { operatorId, timeZone }: Books, range: ReportRange): Promise<string> {
  // A sale's source is its payment's id, and a refund's begins with the refund's.
  const { rows } = await sql<Line>`
    with entries as (
      select *, case when kind in ('sale', 'refund', 'fee') then left(source_id, 36)::uuid end as cause_id
      from ledger_entries where operator_id = ${operatorId} and day between ${range.from} and ${range.to}
    )
    select entries.id, entries.kind, day, posted_at, entries.method, entries.amount_minor, entries.currency,
      title, lead_name, group_code
    from entries
    left join refunds on refunds.id = cause_id
    left join payments on payments.id = coalesce(refunds.payment_id, cause_id)
    left join bookings on bookings.id = payments.reference_id
    left join offerings on offerings.id = entries.item_id
    order by entries.id`.execute(db);
  return `\ufeff${Papa.unparse([HEADER, ...rows.map((line) => cellsOf(line, timeZone))])}\r\n`;
}
