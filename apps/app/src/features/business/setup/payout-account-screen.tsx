import { TEST_PAYMENTS_NOTICE } from '@scuba-social/core/money';
import type { Operator, PayoutStatus } from '@scuba-social/core/operators';
import { COUNTRY_NAMES } from '@scuba-social/core/sites';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { $api, api, dataOf } from '../../../api/index.ts';
import { useParams } from '../../../navigation/index.ts';
import { openHostedPage } from '../../../platform/hosted-page/index.ts';
import { Badge, Banner, Button, errorMessage, ListGroup, ListRow, Screen, Text, type Tone } from '../../../ui/index.ts';
import { useRefreshShop } from '../queries.ts';
import { ShopGate } from '../shop-gate.tsx';

const STATUSES: Record<PayoutStatus, { label: string; tone: Tone; explanation: string; action?: string }> = {
  none: {
    label: 'Not set up',
    tone: 'neutral',
    explanation:
      'Divers pay through our payment provider, which pays you. You need an account there before you can publish. Your bank details go to the provider, and never reach us.',
    action: 'Set up payouts',
  },
  pending: {
    label: 'Pending',
    tone: 'warning',
    explanation:
      'The payment provider needs more details, or is still checking them. Until then your offerings cannot be booked.',
    action: 'Continue with the provider',
  },
  active: { label: 'Active', tone: 'success', explanation: 'You can publish offerings and take payments.' },
};

function PayoutAccount({ shop }: { shop: Operator }): ReactNode {
  const { label, tone, explanation, action } = STATUSES[shop.payoutStatus];
  const refresh = useRefreshShop();
  const isTest = $api.useQuery('get', '/api/payments/checkout').data?.style === 'test_card';
  const ask = (): Promise<{ onboardingUrl: string | null }> =>
    dataOf(api.POST('/api/operators/{operatorId}/payout-account', { params: { path: { operatorId: shop.id } } }));

  const { mutate: check } = useMutation({ mutationFn: ask, onSuccess: () => refresh() });
  const setUp = useMutation({
    async mutationFn() {
      const { onboardingUrl } = await ask();
      if (!onboardingUrl) return;
      await openHostedPage(onboardingUrl);
      // A phone's browser sheet has closed by now, while a web page is only starting to leave.
      if (Platform.OS !== 'web') await ask();
    },
    onSettled: () => refresh(),
  });

  // The provider sends the owner back here, possibly ahead of its webhook.
  const [openedPending] = useState(shop.payoutStatus === 'pending');
  useEffect(() => {
    if (openedPending) check();
  }, [openedPending, check]);

  return (
    <Screen title="Payout account" width="narrow">
      {isTest && <Banner tone="warning" message={TEST_PAYMENTS_NOTICE} />}
      <ListGroup>
        <ListRow title="Status" trailing={<Badge label={label} tone={tone} />} />
        <ListRow title="Country" value={COUNTRY_NAMES[shop.country]} />
        <ListRow title="Currency" value={shop.currency} />
      </ListGroup>
      <Text color="muted">{explanation}</Text>
      {setUp.error && <Banner tone="danger" message={errorMessage(setUp.error)} />}
      {action && <Button label={action} variant="primary" loading={setUp.isPending} onPress={() => setUp.mutate()} />}
    </Screen>
  );
}

export function PayoutAccountScreen(): ReactNode {
  return (
    <ShopGate operatorId={useParams('PayoutAccount').operatorId} title="Payout account" ownerOnly>
      {(shop) => <PayoutAccount shop={shop} />}
    </ShopGate>
  );
}
