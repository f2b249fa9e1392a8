import {
  CAMPAIGN_KINDS,
  CAMPAIGN_TERMS,
  type CampaignDetail,
  type CampaignKind,
  unitPriceOf,
  type Wallet,
} from '@scuba-social/core/marketing';
import { formatMoney } from '@scuba-social/core/money';
import { dayIn } from '@scuba-social/core/offerings';
import type { Operator } from '@scuba-social/core/operators';
import type { ReactNode } from 'react';
import { $api } from '../../api/index.ts';
import { QueryView, Screen } from '../../ui/index.ts';
import { ShopGate } from '../business/index.ts';
import { useCampaign, useWallet } from './queries.ts';

/** What each of the owner's marketing screens works with. */
export interface Advertiser {
  shop: Operator;
  wallet: Wallet;
  /** The price of each kind that this server sells in the shop's currency. */
  prices: Partial<Record<CampaignKind, number>>;
  /** By the shop's clock. */
  today: string;
  money(amountMinor: number): string;
}

interface GateProps {
  title: string;
  /** Returns a whole `Screen`. */
  children: (advertiser: Advertiser) => ReactNode;
}

function WithWallet({ shop, title, children }: GateProps & { shop: Operator }): ReactNode {
  const settings = $api.useQuery('get', '/api/settings', {}, { staleTime: 0 });
  const wallet = useWallet(shop.id);
  if (!settings.data || !wallet.data) {
    return (
      <Screen title={title}>
        <QueryView query={wallet}>{() => <QueryView query={settings}>{() => null}</QueryView>}</QueryView>
      </Screen>
    );
  }
  const { flags, marketingPrices } = settings.data;
  const list = marketingPrices[shop.currency];
  const kinds = CAMPAIGN_KINDS.filter((kind) => flags[CAMPAIGN_TERMS[kind].flag]);
  return children({
    shop,
    wallet: wallet.data,
    prices: list ? Object.fromEntries(kinds.map((kind) => [kind, unitPriceOf(list, kind)])) : {},
    today: dayIn(new Date(), shop.timeZone),
    money: (amountMinor) => formatMoney(amountMinor, shop.currency),
  });
}

export function MarketingGate({ operatorId, ...gate }: GateProps & { operatorId: string }): ReactNode {
  return (
    <ShopGate operatorId={operatorId} title={gate.title} ownerOnly>
      {(shop) => <WithWallet shop={shop} {...gate} />}
    </ShopGate>
  );
}

interface CampaignGateProps {
  operatorId: string;
  campaignId: string;
  /** Returns a whole `Screen`. */
  children: (campaign: CampaignDetail) => ReactNode;
}

export function CampaignGate({ operatorId, campaignId, children }: CampaignGateProps): ReactNode {
  const query = useCampaign(operatorId, campaignId);
  if (query.data) return children(query.data);
  return (
    <Screen title="Campaign">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
