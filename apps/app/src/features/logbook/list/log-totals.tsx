import type { ReactNode } from 'react';
import { useUnits } from '../../../session/index.ts';
import { Figure, Row } from '../../../ui/index.ts';
import type { LogTotals as Totals } from '../store/dive-table.ts';
import { readingOf, totalTimeReading } from '../wording.ts';

export function LogTotals({ diveCount, bottomTimeMin, deepestM }: Totals): ReactNode {
  const units = useUnits();
  return (
    <Row gap="xl" wrap>
      <Figure label="Dives" value={diveCount} />
      <Figure label="Bottom time" {...totalTimeReading(bottomTimeMin)} />
      <Figure label="Deepest" {...readingOf('depth', deepestM, units)} />
    </Row>
  );
}
