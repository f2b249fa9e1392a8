import type { PlannedDeparture } from '@scuba-social/core/departures';
import type { ReactNode } from 'react';
import { Badge, Column, ProgressBar, Text } from '../../../ui/index.ts';
import { seatCount } from './days.ts';

/** How full one departure is, or a day of them. */
export function SeatMeter({ departures, terse }: { departures: PlannedDeparture[]; terse?: boolean }): ReactNode {
  const { booked, seats } = seatCount(departures);
  if (departures.every(({ cancelled }) => cancelled)) {
    return terse ? (
      <Text variant="caption" color="danger">
        Off
      </Text>
    ) : (
      <Badge label="Cancelled" tone="danger" />
    );
  }
  const isFull = booked === seats;
  return (
    <Column gap="xs">
      <Text variant="caption" tabular numberOfLines={1} color={isFull ? 'warning' : 'muted'}>
        {terse ? `${booked}/${seats}` : `${booked} of ${seats} seats`}
      </Text>
      <Column aria-hidden>
        <ProgressBar label="Seats taken" value={booked / seats} color={isFull ? 'warning' : 'teal'} />
      </Column>
    </Column>
  );
}
