import type { BookingPaymentKind, PaymentOption } from '@scuba-social/core/bookings';
import { formatMoney, TEST_CARDS } from '@scuba-social/core/money';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { $api, api, dataOf } from '../../../api/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { openHostedPage } from '../../../platform/hosted-page/index.ts';
import {
  Banner,
  Button,
  Card,
  errorMessage,
  type Option,
  QueryView,
  RadioList,
  Screen,
  Section,
} from '../../../ui/index.ts';
import { BookingView } from '../mine/booking-screen.tsx';
import { AmountLines, bookedLines } from '../parts/amount-lines.tsx';
import { DepartureHero } from '../parts/departure-hero.tsx';
import { PolicyNote } from '../parts/policy-note.tsx';
import { WithMyBooking } from '../parts/with-my-booking.tsx';
import { type HeldBooking, useRefreshBookings } from '../queries.ts';
import { peopleIn, seatedOrAll } from '../wording.ts';
import { CHECKOUT_NOTICES } from './checkout-notices.tsx';
import { HoldCountdown, PaymentNotice } from './payment-state.tsx';
import { TestCardForm, testCardSchema } from './test-card-form.tsx';
import { findProcessing } from './use-payment-polling.ts';

function describeOption(
  { kind, amountMinor }: PaymentOption,
  { share, terms }: HeldBooking,
): Option<BookingPaymentKind> {
  const money = (minor: number): string => formatMoney(minor, terms.currency);
  if (kind !== 'deposit')
    return { value: kind, label: `Pay in full, ${money(amountMinor)}`, description: 'Nothing more to pay.' };
  const description = `${money(share.balanceMinor - amountMinor)} is due before the start.`;
  const label = amountMinor > 0 ? `${terms.depositPct}% deposit, ${money(amountMinor)}` : 'Reserve now, pay later';
  return { value: kind, label, description };
}

function PayForm({ booking, firstOption }: { booking: HeldBooking; firstOption: PaymentOption }): ReactNode {
  const { id: bookingId, share, terms } = booking;
  const refresh = useRefreshBookings();
  const checkout = $api.useQuery('get', '/api/payments/checkout');
  const [kind, setKind] = useState(firstOption.kind);
  const [card, setCard] = useState<string>(TEST_CARDS.accepted);
  const [cardError, setCardError] = useState<string>();
  const due = share.options.find((option) => option.kind === kind) ?? firstOption;
  const paying = useMutation({
    async mutationFn(testCardLast4: string | undefined) {
      const request = { params: { path: { bookingId } }, body: { kind: due.kind, testCardLast4 } };
      const { payment } = await dataOf(api.POST('/api/bookings/{bookingId}/payments', request));
      await refresh();
      if (payment?.checkoutUrl) await openHostedPage(payment.checkoutUrl);
    },
    // The request may have arrived although its answer did not.
    onError: () => void refresh(),
  });

  function pay(): void {
    const typed =
      checkout.data?.style === 'test_card' && due.amountMinor > 0 ? testCardSchema.safeParse(card) : undefined;
    setCardError(typed?.error?.issues[0]?.message);
    if (!typed?.error) paying.mutate(typed?.data);
  }

  const processing = findProcessing(booking);
  const footer = (
    <>
      {paying.error && <Banner tone="danger" message={errorMessage(paying.error)} />}
      {paying.isPending || paying.error ? null : <PaymentNotice booking={booking} />}
      <Button
        label={due.amountMinor > 0 ? `Pay ${formatMoney(due.amountMinor, terms.currency)}` : 'Confirm booking'}
        variant="primary"
        loading={paying.isPending || (processing !== undefined && !processing.checkoutUrl)}
        disabled={checkout.isLoading}
        onPress={pay}
      />
    </>
  );
  const lines = bookedLines(booking, seatedOrAll(peopleIn(booking, share.participantIds)));
  const isBalance = due.kind === 'balance';

  return (
    <Screen
      title={isBalance ? 'Pay balance' : 'Pay'}
      hero={<DepartureHero departure={booking} standing={isBalance ? share : undefined} />}
      footer={footer}
    >
      <HoldCountdown booking={booking} />
      {share.options.length > 1 && (
        <Card padding="none">
          <RadioList
            label="How much to pay now"
            options={share.options.map((option) => describeOption(option, booking))}
            value={due.kind}
            onChange={setKind}
          />
        </Card>
      )}
      {due.amountMinor > 0 && (
        <Section title="Card">
          <QueryView query={checkout}>
            {({ style }) =>
              style === 'test_card' ? (
                <TestCardForm value={card} onChange={setCard} error={cardError} />
              ) : (
                CHECKOUT_NOTICES[style]
              )
            }
          </QueryView>
        </Section>
      )}
      <Section title="Price">
        <Card>
          <AmountLines lines={lines} currency={terms.currency} totalLabel="Total" />
        </Card>
        <PolicyNote policy={terms.cancellationPolicy} />
      </Section>
    </Screen>
  );
}

/** Moves on once what was due on arrival no longer is, however it came to be paid. */
function PayUntilSettled({ booking }: { booking: HeldBooking }): ReactNode {
  const navigator = useNavigator();
  const [firstOption] = useState(booking.share.options[0]);
  const due = booking.share.options.find((option) => option.kind === firstOption?.kind);
  const isSettled = firstOption !== undefined && !due;
  useEffect(() => {
    if (isSettled) navigator.replace('BookingConfirmation', { id: booking.id });
  }, [isSettled, navigator, booking.id]);
  if (isSettled) return <Screen title="Pay" />;
  return due ? <PayForm booking={booking} firstOption={due} /> : <BookingView booking={booking} />;
}

export function PayScreen(): ReactNode {
  return (
    <WithMyBooking id={useParams('Pay').id} title="Pay">
      {(booking) => <PayUntilSettled booking={booking} />}
    </WithMyBooking>
  );
}
