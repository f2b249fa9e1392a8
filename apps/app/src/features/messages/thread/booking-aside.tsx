import type { Conversation } from '@scuba-social/core/messages';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles } from '../../../ui/index.ts';
import { BookingSummary } from '../../bookings/index.ts';
import { isForShop } from '../wording.ts';

const ASIDE_WIDTH = 280;
const LEAST_THREAD_WIDTH = 340;

/** Puts the booking beside a shop's thread where both fit. Otherwise the link above the thread leads to it. */
export function WithBookingAside({
  conversation,
  children,
}: {
  conversation: Conversation;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const { shop, subject } = conversation;
  if (!shop || subject?.type !== 'booking' || !isForShop(conversation)) return children;
  return (
    <View style={styles.row} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <View style={styles.thread}>{children}</View>
      {width >= ASIDE_WIDTH + LEAST_THREAD_WIDTH && (
        <View role="complementary" aria-label="Booking" style={styles.aside}>
          <ScrollView>
            <BookingSummary operatorId={shop.id} bookingId={subject.id} />
          </ScrollView>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flex: 1, flexDirection: 'row' },
  thread: { flex: 1 },
  aside: { width: ASIDE_WIDTH, borderLeftWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
}));
