import { shiftDay, weeksOf } from '@scuba-social/core/offerings';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Card,
  formatWallClock,
  IconButton,
  makeStyles,
  Row,
  TARGET_SIZE,
  Text,
  Touchable,
  wallClockOf,
} from '../../../ui/index.ts';

interface MonthGridProps {
  /** YYYY-MM. */
  month: string;
  onMonthChange: (month: string) => void;
  selected: string;
  onSelect: (day: string) => void;
  /** What a day holds, in words. Only such a day is marked, and can be chosen. */
  markOf: (day: string) => string | undefined;
}

export function MonthGrid({ month, onMonthChange, selected, onSelect, markOf }: MonthGridProps): ReactNode {
  const styles = useStyles();
  const today = wallClockOf(new Date()).slice(0, 10);
  const weeks = weeksOf(month);
  const turn = (days: number) => (): void => onMonthChange(shiftDay(`${month}-15`, days).slice(0, 7));

  function renderDay(day: string): ReactNode {
    if (!day.startsWith(month)) return <View key={day} style={styles.cell} />;
    const mark = markOf(day);
    const number = (
      <View
        style={[
          styles.day,
          day === today && styles.today,
          mark !== undefined && styles.marked,
          day === selected && styles.selected,
        ]}
      >
        <Text variant={mark ? 'label' : 'small'} color={mark ? 'onAccent' : 'text'} tabular>
          {Number(day.slice(8))}
        </Text>
      </View>
    );
    if (!mark) {
      return (
        <View key={day} style={styles.cell}>
          {number}
        </View>
      );
    }
    return (
      <Touchable
        key={day}
        role="button"
        aria-label={`${formatWallClock(day, 'longDate')}, ${mark}`}
        style={styles.cell}
        onPress={() => onSelect(day)}
      >
        {number}
      </Touchable>
    );
  }

  return (
    <Card padding="sm">
      <Row justify="space-between">
        <IconButton icon={ChevronLeft} label="Previous month" onPress={turn(-30)} />
        <Text variant="heading" heading={2}>
          {formatWallClock(month, 'monthYear')}
        </Text>
        <IconButton icon={ChevronRight} label="Next month" onPress={turn(30)} />
      </Row>
      <Row aria-hidden>
        {weeks[0]?.map((day) => (
          <Text key={day} variant="caption" color="muted" align="center" style={styles.weekday}>
            {formatWallClock(day, 'weekday')}
          </Text>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]}>{week.map(renderDay)}</Row>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  weekday: { flex: 1, paddingVertical: space.xs },
  cell: {
    flex: 1,
    minHeight: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  day: { minWidth: 36, minHeight: 36, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  today: { borderWidth: 1, borderColor: colors.outline },
  marked: { backgroundColor: colors.teal },
  selected: { backgroundColor: colors.text },
}));
