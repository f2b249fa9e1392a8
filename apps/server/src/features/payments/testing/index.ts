import { AppError } from '@scuba-social/core/errors';
import type { Outcome, PaymentProvider, PaymentRequest, RefundRequest } from '../../../infra/index.ts';
import { systemClock } from '../../../infra/index.ts';
import { createLocalPaymentProvider } from '../../../infra/providers/payments/local-payment-provider.ts';

export type ScriptedProvider = ReturnType<typeof createScriptedProvider>;

/**
 * A hosted checkout that does nothing until the test says so, and counts the money that it really moved.
 * References are our own ids, and a webhook's body is the notice itself.
 */
export function createScriptedProvider() {
  const charges = new Map<string, PaymentRequest & { outcome: Outcome }>();
  const refunds = new Map<string, RefundRequest & { outcome: Outcome }>();
  /** `losesAnswers` acts on a request and then times out. `ignoresCancel` is a payer who is always just in time. */
  const faults = { isDown: false, losesAnswers: false, ignoresCancel: false, refusesRefunds: false };

  async function call<Result>(act: () => Result): Promise<Result> {
    if (faults.isDown) throw new Error('The provider timed out.');
    const result = act();
    if (faults.losesAnswers) throw new Error('The provider timed out.');
    return result;
  }
  function end(paymentId: string, outcome: Outcome): void {
    const charge = charges.get(paymentId);
    if (charge?.outcome.status === 'processing') charge.outcome = outcome;
  }
  const outcomeOf = (made: Map<string, { outcome: Outcome }>) => (ref: string) =>
    call((): Outcome => made.get(ref)?.outcome ?? { status: 'processing' });
  const total = (made: Iterable<{ outcome: Outcome; amountMinor: number }>): number =>
    [...made].reduce((sum, one) => sum + (one.outcome.status === 'succeeded' ? one.amountMinor : 0), 0);

  const provider: PaymentProvider = {
    ...createLocalPaymentProvider(systemClock),
    name: 'scripted',
    isTest: false,
    createPayment: (request) =>
      call(() => {
        const { paymentId } = request;
        if (!charges.has(paymentId)) charges.set(paymentId, { ...request, outcome: { status: 'processing' } });
        return { providerRef: paymentId, checkoutUrl: `https://checkout.example/${paymentId}` };
      }),
    getStatus: outcomeOf(charges),
    cancelPayment: (ref) =>
      call(() => {
        if (!faults.ignoresCancel) end(ref, { status: 'failed', failure: 'The checkout expired.' });
      }),
    createRefund: (request) =>
      call(() => {
        if (faults.refusesRefunds) throw new AppError('invalid_input');
        if (!refunds.has(request.refundId))
          refunds.set(request.refundId, { ...request, outcome: { status: 'succeeded' } });
        return { providerRef: request.refundId };
      }),
    getRefundStatus: outcomeOf(refunds),
    readWebhook: (body) => JSON.parse(body.toString()),
  };

  return {
    ...provider,
    charges,
    refunds,
    faults,
    confirm: (paymentId: string) => end(paymentId, { status: 'succeeded' }),
    decline: (paymentId: string) => end(paymentId, { status: 'failed', failure: 'Your card was declined.' }),
    /** What it took, less what it returned. */
    keptMinor: () => total(charges.values()) - total(refunds.values()),
  };
}
