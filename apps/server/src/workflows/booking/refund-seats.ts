import { sumMinor } from '@scuba-social/core/money';
import { markRefunded, refundableParts, type SeatPart } from '../../features/bookings/index.ts';
import { type RefundReason, refundPayment } from '../../features/payments/index.ts';
import type { Services, Tx } from '../../infra/index.ts';

/** Makes one refund for each payment, however many seats it covered. */
export async function refundParts(tx: Tx, services: Services, parts: SeatPart[], reason: RefundReason): Promise<void> {
  const owed = parts.filter((part) => part.amountMinor > 0);
  for (const part of owed) await markRefunded(tx, part);
  for (const paymentId of new Set(owed.map((part) => part.paymentId))) {
    const amountMinor = sumMinor(owed, (part) => (part.paymentId === paymentId ? part.amountMinor : 0));
    await refundPayment(tx, services, { paymentId, amountMinor, reason });
  }
}

/** Returns up to `refundMinor` of what was paid for each seat, from its latest payment backwards. */
export async function refundSeats(
  tx: Tx,
  services: Services,
  refunds: readonly { participantId: string; refundMinor: number }[],
  reason: RefundReason,
): Promise<void> {
  const parts: SeatPart[] = [];
  for (const { participantId, refundMinor } of refunds) {
    let leftMinor = refundMinor;
    for (const part of await refundableParts(tx, participantId)) {
      const amountMinor = Math.min(leftMinor, part.amountMinor);
      parts.push({ ...part, amountMinor });
      leftMinor -= amountMinor;
    }
  }
  await refundParts(tx, services, parts, reason);
}
