import type { PlannedDeparture } from '@scuba-social/core/departures';
import type { ReactNode } from 'react';
import {
  Card,
  Column,
  counted,
  formatWallClock,
  makeStyles,
  Row,
  Text,
  Touchable,
  useIsWide,
} from '../../../ui/index.ts';
import { runningOn, seatCount } from './days.ts';
import { SeatMeter } from './seat-meter.tsx';

interface MonthViewProps {
  weeks: string[][];
  /** YYYY-MM. */
  month: string;
  today: string;
  departures: PlannedDeparture[];
  onOpenDay: (day: string) => void;
}

export function MonthView({ weeks, month, today, departures, onOpenDay }: MonthViewProps): ReactNode {
  const styles = useStyles();
  const wide = useIsWide();

  function renderDay(day: string): ReactNode {
    const running = runningOn(departures, day);
    const { booked, seats } = seatCount(running);
    const summary = counted(running.length, 'departure');
    return (
      <Touchable
        key={day}
        aria-label={`${formatWallClock(day, 'longDate')}, ${summary}, ${booked} of ${seats} seats`}
        style={[styles.cell, wide && styles.wideCell, day === today && styles.today]}
        onPress={() => onOpenDay(day)}
      >
        <Text
          variant={day.startsWith(month) ? 'strong' : 'small'}
          color={day.startsWith(month) ? 'text' : 'muted'}
          tabular
        >
          {Number(day.slice(8))}
        </Text>
        {running.length > 0 && (
          <Column>
            {wide && <Text variant="caption">{summary}</Text>}
            <SeatMeter departures={running} terse={!wide} />
          </Column>
        )}
      </Touchable>
    );
  }

  return (
    <Card padding="none">
      <Row aria-hidden>
        {weeks[0]?.map((day) => (
          <Text key={day} variant="caption" color="muted" style={[styles.weekday, wide && styles.wideWeekday]}>
            {formatWallClock(day, 'weekday')}
          </Text>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]} align="stretch" style={styles.week}>
          {week.map(renderDay)}
        </Row>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  weekday: { flex: 1, paddingHorizontal: space.xs, paddingVertical: space.sm },
  wideWeekday: { paddingHorizontal: space.md },
  week: { borderTopWidth: 1, borderColor: colors.line },
  cell: { flex: 1, minHeight: 72, padding: space.xs, justifyContent: 'space-between' },
  wideCell: { minHeight: 104, padding: space.md },
  today: { backgroundColor: colors.tealTint },
}));
