import { describeGear, type Gear, type Loan, type PackingList } from '@scuba-social/core/rentals';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { api } from '../../../api/index.ts';
import { Avatar, Badge, Button, Column, IconButton, Row, Text, type Tone } from '../../../ui/index.ts';
import { useShopAction } from '../../business/index.ts';
import { useTakeBack } from '../queries.ts';
import { PiecesSheet } from './pieces-sheet.tsx';

function markOf(loan: Loan): { label: string; tone: Tone } {
  if (loan.returnedAt) return { label: `${describeGear(loan)} back`, tone: 'success' };
  if (loan.isOverdue) return { label: `${describeGear(loan)} overdue`, tone: 'danger' };
  return { label: `${describeGear(loan)} out`, tone: 'info' };
}

export function PersonGear({
  operatorId,
  person,
}: {
  operatorId: string;
  person: PackingList['people'][number];
}): ReactNode {
  const { participantId, name, isAboard, owed, loans, state } = person;
  const [isChoosing, setChoosing] = useState(false);
  const out = loans.filter((loan) => loan.returnedAt === null);
  const takeBack = useTakeBack(operatorId, participantId);
  const handOut = useShopAction(async (gear: Gear[]) => {
    const params = { path: { operatorId, participantId } };
    await api.POST('/api/operators/{operatorId}/participants/{participantId}/loans', { params, body: { gear } });
    setChoosing(false);
  });
  const isOwed = state === 'to_hand_out';
  return (
    <Row role="group" aria-label={name} gap="md" padding="md" align="flex-start">
      <Avatar name={name} />
      <Column grow gap="sm" align="flex-start">
        <Text variant="strong">{name}</Text>
        {(state === 'none' || !isAboard) && (
          <Text variant="small" color="muted">
            {isAboard ? 'Brings their own gear' : 'No longer on this departure'}
          </Text>
        )}
        {state !== 'none' && (
          <Row gap="xs" wrap>
            {owed.map((gear) => (
              <Badge key={gear.type} label={describeGear(gear)} />
            ))}
            {loans.map((loan) => (
              <Badge key={loan.id} {...markOf(loan)} />
            ))}
          </Row>
        )}
        {(isOwed || out.length > 0) && (
          <Row gap="sm" wrap>
            {isOwed && (
              <Button
                compact
                label="Hand out"
                accessibilityLabel={`Hand out to ${name}`}
                loading={handOut.isPending}
                onPress={() => handOut.mutate(owed)}
              />
            )}
            {out.length > 0 && (
              <Button
                compact
                label="Take back"
                accessibilityLabel={`Take back from ${name}`}
                loading={takeBack.isPending}
                onPress={() => takeBack.mutate(out)}
              />
            )}
          </Row>
        )}
      </Column>
      <IconButton icon={SlidersHorizontal} label={`Choose gear for ${name}`} onPress={() => setChoosing(true)} />
      {isChoosing && (
        <PiecesSheet
          name={name}
          owed={owed}
          out={out}
          busy={handOut.isPending}
          onHandOut={handOut.mutate}
          onTakeBack={(loan) => takeBack.mutate([loan])}
          onClose={() => setChoosing(false)}
        />
      )}
    </Row>
  );
}
