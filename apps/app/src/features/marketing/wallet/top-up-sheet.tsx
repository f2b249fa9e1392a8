import { zodResolver } from '@hookform/resolvers/zod';
import { newId } from '@scuba-social/core/common';
import { topUpAmountSchema } from '@scuba-social/core/marketing';
import { parseTypedAmount, plainAmount, TEST_CARDS } from '@scuba-social/core/money';
import { type ReactNode, useRef } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { $api, api, dataOf } from '../../../api/index.ts';
import { openHostedPage } from '../../../platform/hosted-page/index.ts';
import { Button, Chip, FormNumberField, QueryView, Row, Sheet, Text, useSubmit } from '../../../ui/index.ts';
import { CHECKOUT_NOTICES, TestCardForm, testCardSchema } from '../../bookings/index.ts';
import type { Advertiser } from '../gate.tsx';
import { useRefreshMarketing } from '../queries.ts';

const PRESETS_IN_CLICKS = [40, 100, 200];

export function TopUpSheet({ advertiser, onClose }: { advertiser: Advertiser; onClose: () => void }): ReactNode {
  const { shop, prices, money } = advertiser;
  const refresh = useRefreshMarketing();
  const checkout = $api.useQuery('get', '/api/payments/checkout');
  const amountOf = (typed: string): number => parseTypedAmount(typed, shop.currency) ?? Number.NaN;
  const schema = z.object({
    amountMinor: z.string().transform(amountOf).pipe(topUpAmountSchema),
    card: testCardSchema,
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { amountMinor: '', card: TEST_CARDS.accepted as string },
  });
  const { control } = form;
  const typedMinor = amountOf(useWatch({ control, name: 'amountMinor' }));
  const attempt = useRef<{ id: string; amountMinor: number }>(undefined);

  const { submit, busy, failure } = useSubmit(form, async ({ amountMinor, card }) => {
    // Trying the same amount again is the same top-up, since the first request may have arrived.
    if (attempt.current?.amountMinor !== amountMinor) attempt.current = { id: newId(), amountMinor };
    const body = { ...attempt.current, testCardLast4: checkout.data?.style === 'test_card' ? card : undefined };
    const params = { path: { operatorId: shop.id } };
    const { checkoutUrl } = await dataOf(api.POST('/api/operators/{operatorId}/wallet/top-ups', { params, body }));
    await refresh();
    if (checkoutUrl) await openHostedPage(checkoutUrl);
    onClose();
  });

  const clickMinor = prices.payg;
  const footer = (
    <>
      {failure}
      <Button
        label={typedMinor > 0 ? `Pay ${money(typedMinor)}` : 'Pay'}
        variant="primary"
        loading={busy}
        disabled={!checkout.data || checkout.data.style === 'none'}
        onPress={submit}
      />
    </>
  );
  return (
    <Sheet visible title="Top up the wallet" onClose={onClose} footer={footer}>
      <FormNumberField control={control} name="amountMinor" label="Amount" unit={shop.currency} />
      {clickMinor !== undefined && (
        <Row gap="sm" wrap>
          {PRESETS_IN_CLICKS.map((clicks) => clicks * clickMinor).map((amountMinor) => (
            <Chip
              key={amountMinor}
              label={money(amountMinor)}
              selected={amountMinor === typedMinor}
              onPress={() =>
                form.setValue('amountMinor', plainAmount(amountMinor, shop.currency), { shouldValidate: true })
              }
            />
          ))}
        </Row>
      )}
      <QueryView query={checkout}>
        {({ style }) =>
          style === 'test_card' ? (
            <Controller
              control={control}
              name="card"
              render={({ field, fieldState }) => (
                <TestCardForm value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
              )}
            />
          ) : (
            CHECKOUT_NOTICES[style]
          )
        }
      </QueryView>
      <Text variant="caption" color="muted">
        The wallet pays for campaigns only. It cannot be paid out.
      </Text>
    </Sheet>
  );
}
