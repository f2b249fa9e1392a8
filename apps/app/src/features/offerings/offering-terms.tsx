import { describePolicy } from '@scuba-social/core/bookings';
import { tierLabel } from '@scuba-social/core/certifications';
import { formatMoney, percentOf } from '@scuba-social/core/money';
import type { Offering } from '@scuba-social/core/offerings';
import Award from 'lucide-react-native/icons/award';
import Undo from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { ListGroup, ListRow, Section } from '../../ui/index.ts';
import { describePrice } from './wording.ts';

function describeDeposit({ priceMinor, depositPct, currency }: Offering): string {
  if (depositPct === 0) return 'No deposit. Book now and pay later.';
  if (depositPct === 100) return 'In full, when you book.';
  return `${formatMoney(percentOf(priceMinor, depositPct, currency), currency)} (${depositPct}%) holds a seat. Pay the rest later.`;
}

function describeLevel(tier: number | null): string {
  return tier === null ? 'None needed.' : `${tierLabel(tier)} or above, from any agency.`;
}

export function OfferingTerms({ offering }: { offering: Offering }): ReactNode {
  const { priceMinor, minCertLevel, cancellationPolicy, extras, currency } = offering;
  return (
    <>
      <Section title="Before you book">
        <ListGroup>
          <ListRow icon={Award} title="Certification" subtitle={describeLevel(minCertLevel)} />
          {priceMinor > 0 && <ListRow icon={Wallet} title="Payment" subtitle={describeDeposit(offering)} />}
          <ListRow icon={Undo} title="Cancellation" subtitle={describePolicy(cancellationPolicy)} />
        </ListGroup>
      </Section>
      {extras.length > 0 && (
        <Section title="Extras, per person">
          <ListGroup>
            {extras.map(({ id, name, priceMinor }) => (
              <ListRow key={id} title={name} value={describePrice({ priceMinor, currency })} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
