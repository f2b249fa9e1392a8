import { describeGear, type Inventory, type StockItem } from '@scuba-social/core/rentals';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  type ColorName,
  Column,
  formatWallClock,
  ListGroup,
  makeStyles,
  Row,
  TARGET_SIZE,
  Text,
  Touchable,
  useTheme,
} from '../../../ui/index.ts';

function shadeOf(free: number, usable: number): { color: ColorName; ground: ColorName } {
  if (free < 0) return { color: 'danger', ground: 'dangerTint' };
  if (free === 0) return { color: 'warning', ground: 'warningTint' };
  return free < usable ? { color: 'teal', ground: 'tealTint' } : { color: 'muted', ground: 'surface' };
}

function describeCounts({ quantity, outCount, inService }: StockItem): string {
  return [`${quantity} owned`, outCount > 0 && `${outCount} out`, inService > 0 && `${inService} in service`]
    .filter(Boolean)
    .join(' · ');
}

function ItemRow({ item, days, onPress }: { item: StockItem; days: string[]; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const cells = days.map((day, index) => ({ day, free: item.free[index] ?? 0 }));
  const spoken = cells.map(
    ({ day, free }) => `${formatWallClock(day, 'weekday')} ${free < 0 ? `${-free} short` : `${free} free`}`,
  );
  const label = `${describeGear(item)}, ${describeCounts(item)}. ${spoken.join(', ')}`;
  return (
    <Touchable role="button" aria-label={label} onPress={onPress} style={styles.row}>
      <Column style={styles.name}>
        <Text variant="label">{describeGear(item)}</Text>
        <Text variant="caption" color="muted">
          {describeCounts(item).replace(/(\d) /g, '$1\u00a0')}
        </Text>
      </Column>
      {cells.map(({ day, free }) => {
        const { color, ground } = shadeOf(free, item.quantity - item.inService);
        return (
          <View key={day} style={[styles.cell, { backgroundColor: colors[ground] }]}>
            <Text variant="label" tabular color={color}>
              {free}
            </Text>
          </View>
        );
      })}
    </Touchable>
  );
}

export function AvailabilityGrid({
  inventory: { days, items },
  onOpen,
}: {
  inventory: Inventory;
  onOpen: (item: StockItem) => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <ListGroup>
      <Row aria-hidden style={styles.row}>
        <View style={styles.name} />
        {days.map((day) => (
          <View key={day} style={styles.cell}>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {formatWallClock(day, 'weekday')}
            </Text>
            <Text variant="label">{Number(day.slice(8))}</Text>
          </View>
        ))}
      </Row>
      {items.map((item) => (
        <ItemRow key={item.id} item={item} days={days} onPress={() => onOpen(item)} />
      ))}
    </ListGroup>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: TARGET_SIZE,
    paddingVertical: space.xs,
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
  name: { flex: 3.2 },
  cell: { flex: 1, minHeight: 36, alignItems: 'center', justifyContent: 'center', borderRadius: space.xs },
}));
