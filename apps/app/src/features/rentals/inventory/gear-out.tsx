import { groupBy } from '@scuba-social/core/common';
import type { Operator } from '@scuba-social/core/operators';
import { describeGear, type Loan } from '@scuba-social/core/rentals';
import type { ReactNode } from 'react';
import { Avatar, Button, formatInstant, ListGroup, ListRow, Section } from '../../../ui/index.ts';
import { useTakeBack } from '../queries.ts';

function Borrower({ shop, first, loans }: { shop: Operator; first: Loan; loans: Loan[] }): ReactNode {
  const takeBack = useTakeBack(shop.id, first.participantId);
  return (
    <ListRow
      leading={<Avatar name={first.name} />}
      title={first.name}
      subtitle={`${loans.map(describeGear).join(', ')}\nDue ${formatInstant(first.dueAt, 'dateTime', shop.timeZone)}`}
      trailing={
        <Button
          compact
          label="Take back"
          accessibilityLabel={`Take back from ${first.name}`}
          loading={takeBack.isPending}
          onPress={() => takeBack.mutate(loans)}
        />
      }
    />
  );
}

export function GearOut({ title, shop, loans }: { title: string; shop: Operator; loans: Loan[] }): ReactNode {
  const people = [...groupBy(loans, (loan) => loan.participantId).values()];
  if (loans.length === 0) return null;
  return (
    <Section title={title}>
      <ListGroup>
        {people.map(
          ([first, ...others]) =>
            first && <Borrower key={first.participantId} shop={shop} first={first} loans={[first, ...others]} />,
        )}
      </ListGroup>
    </Section>
  );
}
