import type { LogStatistics } from '@scuba-social/core/logbook';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { BarChart, formatWallClock, IconButton, Row, Section, Text } from '../../../ui/index.ts';

/** One year at a time, stepping through the years that have a dive. */
export function MonthlyDives({ years }: { years: LogStatistics['divesPerMonth'] }): ReactNode {
  const [yearsBack, setYearsBack] = useState(0);
  const newestFirst = [...years].sort(([a], [b]) => b - a);
  const shown = newestFirst[yearsBack] ?? newestFirst[0];
  if (!shown) return null;
  const [year, counts] = shown;
  const data = counts.map((value, month) => ({
    value,
    label: formatWallClock(`${year}-${String(month + 1).padStart(2, '0')}`, 'month'),
  }));
  return (
    <Section
      title="Dives per month"
      action={
        <Row>
          <IconButton
            icon={ChevronLeft}
            label="Earlier year"
            disabled={yearsBack >= newestFirst.length - 1}
            onPress={() => setYearsBack(yearsBack + 1)}
          />
          <Text variant="strong" tabular>
            {year}
          </Text>
          <IconButton
            icon={ChevronRight}
            label="Later year"
            disabled={yearsBack === 0}
            onPress={() => setYearsBack(yearsBack - 1)}
          />
        </Row>
      }
    >
      <BarChart label={`Dives per month in ${year}`} data={data} />
    </Section>
  );
}
