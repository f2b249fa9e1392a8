import { HOLD_MINUTES } from '@scuba-social/core/bookings';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useEffect, useState } from 'react';
import { openHostedPage } from '../../../platform/hosted-page/index.ts';
import { Banner, Card, Icon, ProgressBar, Row, Text } from '../../../ui/index.ts';
import { type HeldBooking, showFailure } from '../queries.ts';
import { findProcessing } from './use-payment-polling.ts';

const LAST_STRETCH_S = 120;

function useSecondsUntil(deadlineMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, Math.floor((deadlineMs - nowMs) / 1000));
}

function Countdown({ deadlineMs }: { deadlineMs: number }): ReactNode {
  const leftS = useSecondsUntil(deadlineMs);
  if (leftS === 0) {
    return (
      <Banner
        tone="warning"
        title="Your hold has lapsed"
        message="Paying takes the seats again if they are still free."
      />
    );
  }
  const color = leftS <= LAST_STRETCH_S ? 'warning' : 'teal';
  return (
    <Card gap="sm" padding="md">
      <Row role="timer" gap="sm">
        <Icon icon={Timer} color={color} />
        <Text style={{ flex: 1 }}>Time left to pay</Text>
        <Text variant="title" color={color} tabular>
          {Math.floor(leftS / 60)}:{String(leftS % 60).padStart(2, '0')}
        </Text>
      </Row>
      <ProgressBar label="Time left on the hold" value={leftS / (HOLD_MINUTES * 60)} color={color} />
    </Card>
  );
}

export function HoldCountdown({ booking: { share, serverAheadMs } }: { booking: HeldBooking }): ReactNode {
  if (!share.heldUntil) return null;
  if (share.options.length === 0)
    return <Banner tone="neutral" message="This date started before the booking was paid." />;
  return <Countdown deadlineMs={Date.parse(share.heldUntil) - serverAheadMs} />;
}

/** A payment that is under way, or the latest one if it failed and something is still due. */
export function PaymentNotice({ booking }: { booking: HeldBooking }): ReactNode {
  const processing = findProcessing(booking);
  const url = processing?.checkoutUrl;
  if (url) {
    const action = { label: 'Open checkout', onPress: () => openHostedPage(url).catch(showFailure) };
    return (
      <Banner
        icon={Hourglass}
        title="Payment processing"
        message="Finish it on the secure checkout page."
        action={action}
      />
    );
  }
  if (processing) {
    return (
      <Banner
        icon={Hourglass}
        title="Payment processing"
        message="Waiting for the payment service. This page updates by itself."
      />
    );
  }
  const failure = booking.share.options.length > 0 && booking.payments.at(-1)?.failure;
  return failure ? <Banner tone="danger" title="Payment failed" message={failure} /> : null;
}
