import { CAMPAIGN_KINDS, CAMPAIGN_TERMS, type Campaign } from '@scuba-social/core/marketing';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useNavigator, useParams } from '../../navigation/index.ts';
import {
  Badge,
  Banner,
  Button,
  Figure,
  IconButton,
  IconDisc,
  ListGroup,
  ListRow,
  QueryView,
  Row,
  Screen,
  Section,
  Text,
} from '../../ui/index.ts';
import { type Advertiser, MarketingGate } from './gate.tsx';
import { useCampaigns } from './queries.ts';
import { TopUpButton, TopUpNotice } from './wallet/top-up.tsx';
import { describeRate, KIND_LOOKS, STATUS_BADGES } from './wording.ts';

function CampaignRow({ campaign, money }: { campaign: Campaign; money: Advertiser['money'] }): ReactNode {
  const { id: campaignId, operatorId, kind, name, status, spentMinor, budgetMinor } = campaign;
  return (
    <ListRow
      icon={KIND_LOOKS[kind].icon}
      title={name}
      subtitle={`${CAMPAIGN_TERMS[kind].label}\n${money(spentMinor)} of ${money(budgetMinor)}`}
      trailing={<Badge {...STATUS_BADGES[status]} />}
      {...useNavigator().link('Campaign', { operatorId, campaignId })}
    />
  );
}

function Campaigns({ shop, money }: Advertiser): ReactNode {
  const query = useCampaigns(shop.id);
  return (
    <Section title="Campaigns">
      <QueryView query={query}>
        {({ pages }) =>
          pages[0]?.items.length ? (
            <ListGroup>
              {pages
                .flatMap(({ items }) => items)
                .map((campaign) => (
                  <CampaignRow key={campaign.id} campaign={campaign} money={money} />
                ))}
            </ListGroup>
          ) : (
            <Text color="muted">None yet. A new campaign stays a draft, and costs nothing, until you start it.</Text>
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          label="Show older campaigns"
          variant="ghost"
          loading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Section>
  );
}

function NewCampaign({ shop, prices, money }: Advertiser): ReactNode {
  const { link } = useNavigator();
  const rows = CAMPAIGN_KINDS.flatMap((kind) => {
    const priceMinor = prices[kind];
    if (priceMinor === undefined) return [];
    return (
      <ListRow
        key={kind}
        leading={<IconDisc icon={KIND_LOOKS[kind].icon} tone="info" size={40} />}
        title={`${CAMPAIGN_TERMS[kind].label} · ${describeRate(kind, money(priceMinor))}`}
        subtitle={KIND_LOOKS[kind].pitch}
        {...link('CampaignEditor', { operatorId: shop.id, kind })}
      />
    );
  });
  if (rows.length === 0)
    return <Banner tone="neutral" message={`This server sells no campaigns in ${shop.currency} at the moment.`} />;
  return (
    <Section title="New campaign">
      <ListGroup>{rows}</ListGroup>
    </Section>
  );
}

function Marketing({ advertiser }: { advertiser: Advertiser }): ReactNode {
  const { shop, wallet, money } = advertiser;
  const { link } = useNavigator();
  return (
    <Screen
      title="Marketing"
      actions={
        <IconButton icon={ReceiptText} label="Wallet statement" {...link('WalletStatement', { operatorId: shop.id })} />
      }
      hero={
        <Row gap="md" wrap justify="space-between">
          <Figure size="large" label="Wallet balance" value={money(wallet.balanceMinor)} />
          <TopUpButton advertiser={advertiser} primary />
        </Row>
      }
    >
      <TopUpNotice advertiser={advertiser} />
      <Campaigns {...advertiser} />
      <NewCampaign {...advertiser} />
    </Screen>
  );
}

export function MarketingScreen(): ReactNode {
  return (
    <MarketingGate operatorId={useParams('Marketing').operatorId} title="Marketing">
      {(advertiser) => <Marketing advertiser={advertiser} />}
    </MarketingGate>
  );
}
