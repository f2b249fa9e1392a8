import { zodResolver } from '@hookform/resolvers/zod';
import type { Operator } from '@scuba-social/core/operators';
import { dayCloseInputSchema } from '@scuba-social/core/takings';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '../../../api/index.ts';
import { Button, Column, FormNumberField, FormTextField, useSubmit } from '../../../ui/index.ts';
import { useRefreshShop } from '../../business/index.ts';
import { typedAmountSchema } from '../typed-amount.ts';

export function CountForm({ shop, day }: { shop: Operator; day: string }): ReactNode {
  const refresh = useRefreshShop();
  const countedCashMinor = typedAmountSchema(shop.currency).pipe(dayCloseInputSchema.shape.countedCashMinor);
  const form = useForm({
    resolver: zodResolver(dayCloseInputSchema.extend({ countedCashMinor })),
    defaultValues: { countedCashMinor: '', note: '' },
  });
  const { submit, busy, failure } = useSubmit(form, async (body) => {
    const params = { path: { operatorId: shop.id, day } };
    await api.POST('/api/operators/{operatorId}/revenue/days/{day}/closes', { params, body });
    await refresh();
  });
  return (
    <Column gap="lg">
      <FormNumberField
        signed
        control={form.control}
        name="countedCashMinor"
        label="Cash counted"
        hint="What is in the drawer, less the float that you opened with."
        unit={shop.currency}
      />
      <FormTextField control={form.control} name="note" label="Note" />
      {failure}
      <Button label="Close the day" variant="primary" loading={busy} onPress={submit} />
    </Column>
  );
}
