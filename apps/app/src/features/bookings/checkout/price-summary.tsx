import type { BookingTerms, Joiner } from '@scuba-social/core/bookings';
import type { ReactNode } from 'react';
import { Card, Section } from '../../../ui/index.ts';
import { AmountLines, priceLines } from '../parts/amount-lines.tsx';
import { PolicyNote } from '../parts/policy-note.tsx';

/** What the people in a form would cost, and on what terms. */
export function PriceSummary({ terms, people }: { terms: BookingTerms; people: readonly Joiner[] }): ReactNode {
  const extras = people.map(({ extraIds }) => terms.extras.filter((extra) => extraIds.includes(extra.id)));
  return (
    <Section title="Price">
      <Card>
        <AmountLines lines={priceLines(terms, extras)} currency={terms.currency} totalLabel="Total" />
      </Card>
      <PolicyNote policy={terms.cancellationPolicy} />
    </Section>
  );
}
