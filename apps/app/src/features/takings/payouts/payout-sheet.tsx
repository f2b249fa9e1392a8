import { zodResolver } from '@hookform/resolvers/zod';
import { newId } from '@scuba-social/core/common';
import { formatMoney, plainAmount } from '@scuba-social/core/money';
import type { Operator } from '@scuba-social/core/operators';
import { payoutInputSchema } from '@scuba-social/core/takings';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api, dataOf } from '../../../api/index.ts';
import { Button, FormNumberField, Sheet, toast, useSubmit } from '../../../ui/index.ts';
import { useRefreshShop } from '../../business/index.ts';
import { typedAmountSchema } from '../typed-amount.ts';

interface PayoutSheetProps {
  shop: Operator;
  availableMinor: number;
  onClose: () => void;
}

export function PayoutSheet({
  shop: { id: operatorId, currency },
  availableMinor,
  onClose,
}: PayoutSheetProps): ReactNode {
  const refresh = useRefreshShop();
  const amountMinor = typedAmountSchema(currency).pipe(payoutInputSchema.shape.amountMinor);
  const form = useForm({
    resolver: zodResolver(payoutInputSchema.extend({ amountMinor })),
    defaultValues: { id: newId(), amountMinor: plainAmount(availableMinor, currency) },
  });
  const { submit, busy, failure } = useSubmit(form, async (body) => {
    const payout = await dataOf(
      api.POST('/api/operators/{operatorId}/payouts', { params: { path: { operatorId } }, body }),
    );
    await refresh();
    onClose();
    if (payout.failure) toast(payout.failure, { tone: 'danger' });
  });
  return (
    <Sheet
      visible
      title="Pay out to your bank"
      onClose={onClose}
      footer={<Button label="Confirm payout" variant="primary" loading={busy} onPress={submit} />}
    >
      <FormNumberField
        control={form.control}
        name="amountMinor"
        label="Amount"
        hint={`Up to ${formatMoney(availableMinor, currency)}. A later refund comes out of later card sales.`}
        unit={currency}
      />
      {failure}
    </Sheet>
  );
}
