import type { Booking } from '@scuba-social/core/bookings';
import { formatMoney } from '@scuba-social/core/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNavigator } from '../../../navigation/index.ts';
import { Badge, Column, counted, formatInstant, makeStyles, Text, Touchable, useIsWide } from '../../../ui/index.ts';
import { BookingRow } from '../parts/booking-row.tsx';
import { StatusBadge } from '../parts/status-badge.tsx';
import { isSeated, seatedOrAll } from '../wording.ts';

const partyOf = (booking: Booking): string => counted(seatedOrAll(booking.participants).length, 'person', 'people');

function CertificationBadge({ booking }: { booking: Booking }): ReactNode {
  const isUnconfirmed = booking.participants.some(
    (person) => isSeated(person) && person.certStatus === 'needs_confirmation',
  );
  return isUnconfirmed && <Badge tone="warning" label="Needs confirmation" />;
}

function TwoLines({ first, second, align }: { first: string; second: string; align?: 'right' }): ReactNode {
  return (
    <>
      <Text variant="label" numberOfLines={1} align={align} tabular>
        {first}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={1} align={align} tabular>
        {second}
      </Text>
    </>
  );
}

const COLUMNS: { label: string; flex: number; align?: 'right'; render: (booking: Booking) => ReactNode }[] = [
  {
    label: 'Departure',
    flex: 2,
    render: ({ startAt, timeZone }) => (
      <TwoLines first={formatInstant(startAt, 'date', timeZone)} second={formatInstant(startAt, 'time', timeZone)} />
    ),
  },
  {
    label: 'Booked by',
    flex: 4,
    render: ({ leadName, participants }) => (
      <TwoLines
        first={leadName}
        second={seatedOrAll(participants)
          .map((person) => person.name)
          .join(', ')}
      />
    ),
  },
  {
    label: 'Offering',
    flex: 4,
    render: (booking) => <TwoLines first={booking.terms.title} second={`${partyOf(booking)} · ${booking.groupCode}`} />,
  },
  {
    label: 'Status',
    flex: 3,
    render: (booking) => (
      <Column gap="xs" align="flex-start">
        <StatusBadge status={booking.status} />
        <CertificationBadge booking={booking} />
      </Column>
    ),
  },
  {
    label: 'Balance',
    flex: 2,
    align: 'right',
    render: ({ balanceMinor, totalMinor, terms: { currency } }) => (
      <TwoLines
        align="right"
        first={formatMoney(balanceMinor, currency)}
        second={`of ${formatMoney(totalMinor, currency)}`}
      />
    ),
  },
];

export function TableHead(): ReactNode {
  const styles = useStyles();
  if (!useIsWide()) return null;
  return (
    <View aria-hidden style={[styles.row, styles.head]}>
      {COLUMNS.map(({ label, flex, align }) => (
        <Text key={label} variant="overline" color="muted" align={align} style={{ flex }}>
          {label}
        </Text>
      ))}
    </View>
  );
}

/** A row of the table on a desk, and of a list on a phone. */
export function ManagerRow({ booking }: { booking: Booking }): ReactNode {
  const styles = useStyles();
  const link = useNavigator().link('ManagedBooking', { operatorId: booking.operatorId, bookingId: booking.id });
  if (!useIsWide()) {
    const subtitle = `${formatInstant(booking.startAt, 'time', booking.timeZone)} · ${booking.terms.title} · ${partyOf(booking)}`;
    return (
      <BookingRow booking={booking} standing={booking} title={booking.leadName} subtitle={subtitle} link={link}>
        <CertificationBadge booking={booking} />
      </BookingRow>
    );
  }
  return (
    <Touchable {...link} role="link" style={styles.row}>
      {COLUMNS.map(({ label, flex, render }) => (
        <View key={label} style={{ flex }}>
          {render(booking)}
        </View>
      ))}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  head: { paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colors.line },
}));
