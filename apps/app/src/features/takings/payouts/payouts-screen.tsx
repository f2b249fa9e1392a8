import { formatMoney, type PaymentStatus, TEST_PAYMENTS_NOTICE } from '@scuba-social/core/money';
import type { Operator } from '@scuba-social/core/operators';
import type { Payout, PayoutBalance } from '@scuba-social/core/takings';
import { useInfiniteQuery } from '@tanstack/react-query';
import Landmark from 'lucide-react-native/icons/landmark';
import { type ReactNode, useState } from 'react';
import { $api, api, dataOf } from '../../../api/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import {
  Badge,
  Button,
  Column,
  EmptyState,
  Figure,
  formatInstant,
  ListRow,
  PagedList,
  Row,
  Screen,
  Text,
  type Tone,
} from '../../../ui/index.ts';
import { ShopGate } from '../../business/index.ts';
import { MONEY_QUERY } from '../queries.ts';
import { PayoutSheet } from './payout-sheet.tsx';

const MARKS: Record<PaymentStatus, { label: string; tone: Tone }> = {
  processing: { label: 'On its way', tone: 'info' },
  succeeded: { label: 'Paid', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};

function Balance({ balance, currency }: { balance: PayoutBalance; currency: string }): ReactNode {
  const { availableMinor, heldMinor, paidOutMinor, isTest } = balance;
  return (
    <Column gap="md">
      <Row role="group" aria-label="Balance" gap="xl" wrap align="flex-end">
        <Figure size="large" label="Available" value={formatMoney(availableMinor, currency)} />
        {heldMinor > 0 && <Figure size="small" label="Held for refunds" value={formatMoney(heldMinor, currency)} />}
        <Figure size="small" label="Paid out so far" value={formatMoney(paidOutMinor, currency)} />
      </Row>
      <Text variant="small" color="muted">
        Online card payments, less refunds and fees. Cash and terminal takings are already yours.
      </Text>
      {isTest && <Badge tone="warning" label={TEST_PAYMENTS_NOTICE} />}
    </Column>
  );
}

function PayoutRow({ payout, timeZone }: { payout: Payout; timeZone: string }): ReactNode {
  return (
    <ListRow
      icon={Landmark}
      title={formatMoney(payout.amountMinor, payout.currency)}
      subtitle={[formatInstant(payout.createdAt, 'dateTime', timeZone), payout.failure].filter(Boolean).join(' · ')}
      trailing={<Badge {...MARKS[payout.status]} />}
    />
  );
}

function Payouts({ shop }: { shop: Operator }): ReactNode {
  const { link } = useNavigator();
  const [isPaying, setPaying] = useState(false);
  const path = { operatorId: shop.id };
  const { data: balance } = $api.useQuery(
    'get',
    '/api/operators/{operatorId}/payouts/balance',
    { params: { path } },
    MONEY_QUERY,
  );
  const history = useInfiniteQuery({
    ...MONEY_QUERY,
    queryKey: ['payouts', shop.id],
    queryFn: ({ pageParam: cursor }) =>
      dataOf(api.GET('/api/operators/{operatorId}/payouts', { params: { path, query: { cursor } } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  const availableMinor = balance?.availableMinor ?? 0;
  const footer =
    shop.payoutStatus === 'active' ? (
      <Button label="Pay out" variant="primary" disabled={availableMinor <= 0} onPress={() => setPaying(true)} />
    ) : (
      <Button label="Set up payouts" variant="primary" {...link('PayoutAccount', path)} />
    );
  return (
    <Screen
      title="Payouts"
      scroll={false}
      hero={balance && <Balance balance={balance} currency={shop.currency} />}
      footer={footer}
    >
      <PagedList
        query={history}
        itemsOf={(page) => page.items}
        keyOf={({ id }) => id}
        empty={
          <EmptyState icon={Landmark} title="No payouts yet" message="You choose when your balance goes to the bank." />
        }
        renderItem={(payout) => <PayoutRow payout={payout} timeZone={shop.timeZone} />}
      />
      {isPaying && <PayoutSheet shop={shop} availableMinor={availableMinor} onClose={() => setPaying(false)} />}
    </Screen>
  );
}

export function PayoutsScreen(): ReactNode {
  return (
    <ShopGate operatorId={useParams('Payouts').operatorId} title="Payouts" ownerOnly>
      {(shop) => <Payouts shop={shop} />}
    </ShopGate>
  );
}
