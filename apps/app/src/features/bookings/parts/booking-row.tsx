import type { Booking, Standing } from '@scuba-social/core/bookings';
import { formatMoney } from '@scuba-social/core/money';
import type { ReactNode } from 'react';
import { Column, formatInstant, makeStyles, Row, Text, Touchable, WaterBand } from '../../../ui/index.ts';
import { daysOf } from '../wording.ts';
import { StatusBadge } from './status-badge.tsx';

interface BookingRowProps {
  booking: Booking;
  standing: Standing;
  title: string;
  subtitle: string;
  selected?: boolean;
  link: { href?: string; onPress: () => void };
  /** More badges. */
  children?: ReactNode;
}

export function BookingRow({
  booking,
  standing,
  title,
  subtitle,
  selected,
  link,
  children,
}: BookingRowProps): ReactNode {
  const styles = useStyles();
  const { startAt, timeZone, terms } = booking;
  const isOwing = standing.status !== 'pending_payment' && standing.balanceMinor > 0;
  return (
    <Touchable {...link} role="link" style={[styles.row, selected && styles.selected]}>
      <WaterBand style={styles.tile}>
        <Text variant="overline" color="teal">
          {formatInstant(startAt, 'month', timeZone)}
        </Text>
        <Text variant="title" tabular>
          {Number(daysOf(booking).first.slice(8))}
        </Text>
      </WaterBand>
      <Column grow gap="xs">
        <Column>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        </Column>
        <Row gap="sm" wrap>
          <StatusBadge status={standing.status} />
          {children}
          {isOwing && (
            <Text variant="label" tabular>
              {formatMoney(standing.balanceMinor, terms.currency)} due
            </Text>
          )}
        </Row>
      </Column>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  selected: { backgroundColor: colors.tealTint },
  tile: {
    minWidth: 60,
    paddingVertical: space.sm,
    alignItems: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
}));
