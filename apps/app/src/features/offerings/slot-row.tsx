import type { Slot } from '@scuba-social/core/offerings';
import type { ComponentProps, ReactNode } from 'react';
import { Column, counted, ListRow, ProgressBar, Text } from '../../ui/index.ts';
import { describeSlot } from './wording.ts';

const FEW_SEATS = 2;

function SeatMeter({
  slot: { booked, capacity, seatsLeft },
  audience,
}: Pick<SlotRowProps, 'slot' | 'audience'>): ReactNode {
  const forDiver = seatsLeft === 0 ? 'Full' : `${counted(seatsLeft, 'seat')} left`;
  const scarce = seatsLeft <= FEW_SEATS && booked > 0;
  return (
    <Column gap="xs" style={{ minWidth: 88 }}>
      <Text variant="small" align="right" tabular color={scarce ? 'warning' : 'muted'}>
        {audience === 'shop' ? `${booked} of ${capacity} taken` : forDiver}
      </Text>
      <Column aria-hidden>
        <ProgressBar label="Seats taken" value={booked / capacity} color={scarce ? 'warning' : 'teal'} />
      </Column>
    </Column>
  );
}

interface SlotRowProps extends Partial<ComponentProps<typeof ListRow>> {
  slot: Slot;
  /** A diver counts the seats left, and a shop those taken. */
  audience: 'diver' | 'shop';
}

export function SlotRow({ slot, audience, ...row }: SlotRowProps): ReactNode {
  const { days, hours } = describeSlot(slot);
  return <ListRow title={days} subtitle={hours} trailing={<SeatMeter slot={slot} audience={audience} />} {...row} />;
}
