import { CAMPAIGN_TERMS, type CampaignDetail } from '@scuba-social/core/marketing';
import { COUNTRY_NAMES } from '@scuba-social/core/sites';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import {
  Badge,
  Banner,
  Column,
  counted,
  Figure,
  formatWallClock,
  IconButton,
  ListGroup,
  ListRow,
  ProgressBar,
  Row,
  Screen,
  Section,
} from '../../../ui/index.ts';
import { type Advertiser, CampaignGate, MarketingGate } from '../gate.tsx';
import { TopUpButton, TopUpNotice } from '../wallet/top-up.tsx';
import { describeDates, describeRate, STATUS_BADGES } from '../wording.ts';
import { CampaignActions, describeQuote } from './campaign-actions.tsx';
import { CampaignPreview } from './preview.tsx';
import { CampaignResults } from './results.tsx';

interface CampaignProps {
  advertiser: Advertiser;
  campaign: CampaignDetail;
}

const ENDINGS = {
  owner: 'You ended this campaign.',
  budget: 'It ended when its budget was spent.',
  date: 'It ended after its last day.',
  sent: 'It has gone out to your customers.',
  wallet: 'It has ended.',
};

/** Why it stands as it does, and what can be done about it. */
function Standing({ advertiser, campaign }: CampaignProps): ReactNode {
  const { wallet, prices, today, money } = advertiser;
  const { kind, status, stopReason, startAt, paidDay, recipientsLeft } = campaign;
  const priceMinor = prices[kind];
  if (status === 'ended') return <Banner tone="neutral" message={ENDINGS[stopReason ?? 'owner']} />;
  if (priceMinor === undefined)
    return <Banner tone="warning" message="This kind of campaign is switched off, so nothing is shown or charged." />;
  if (status === 'active') {
    if (startAt > today) return <Banner message={`It starts on ${formatWallClock(startAt)}.`} />;
    return kind === 'email' && <Banner message={`Sending. ${counted(recipientsLeft, 'message')} to go.`} />;
  }
  if (wallet.balanceMinor >= priceMinor)
    return <Banner title="Quote" message={describeQuote(advertiser, campaign, priceMinor)} />;
  const paidFor =
    stopReason === 'wallet' && paidDay === today ? ' Today is paid for, so it stays up until midnight.' : '';
  return (
    <>
      <Banner
        tone="warning"
        title={stopReason === 'wallet' ? 'Paused: the wallet ran out' : 'Not enough in the wallet'}
        message={`It holds ${money(wallet.balanceMinor)}, and this campaign costs ${describeRate(kind, money(priceMinor))}.${paidFor}`}
      />
      <TopUpNotice advertiser={advertiser} />
      <TopUpButton advertiser={advertiser} />
    </>
  );
}

function CampaignPage({ advertiser, campaign }: CampaignProps): ReactNode {
  const { shop, wallet, prices, money } = advertiser;
  const { id: campaignId, operatorId, kind, name, status, spentMinor, budgetMinor, countries } = campaign;
  const { link } = useNavigator();
  const isOpen = status !== 'ended';
  const priceMinor = campaign.unitPriceMinor || prices[kind];
  const hero = (
    <Column gap="md">
      <Row gap="md" wrap justify="space-between">
        <Figure value={money(spentMinor)} label={`Spent of ${money(budgetMinor)}`} />
        <Badge {...STATUS_BADGES[status]} />
      </Row>
      <ProgressBar label="Budget spent" value={spentMinor / budgetMinor} />
    </Column>
  );
  return (
    <Screen
      title={name}
      subtitle={CAMPAIGN_TERMS[kind].label}
      hero={hero}
      actions={
        isOpen && (
          <IconButton icon={Pencil} label="Edit campaign" {...link('CampaignEditor', { operatorId, campaignId })} />
        )
      }
      footer={isOpen && <CampaignActions advertiser={advertiser} campaign={campaign} />}
    >
      <Standing advertiser={advertiser} campaign={campaign} />
      {status !== 'draft' && <CampaignResults campaign={campaign} money={money} />}
      <CampaignPreview shop={shop} content={campaign} />
      <Section title="Details">
        <ListGroup>
          <ListRow title="Dates" subtitle={describeDates(campaign)} />
          {kind === 'payg' && (
            <ListRow
              title="Shown to divers in"
              subtitle={countries.map((code) => COUNTRY_NAMES[code]).join(', ') || 'Every country'}
            />
          )}
          {priceMinor !== undefined && <ListRow title="Price" value={describeRate(kind, money(priceMinor))} />}
          <ListRow title="Wallet balance" value={money(wallet.balanceMinor)} />
        </ListGroup>
      </Section>
    </Screen>
  );
}

export function CampaignScreen(): ReactNode {
  const { operatorId, campaignId } = useParams('Campaign');
  return (
    <MarketingGate operatorId={operatorId} title="Campaign">
      {(advertiser) => (
        <CampaignGate operatorId={operatorId} campaignId={campaignId}>
          {(campaign) => <CampaignPage advertiser={advertiser} campaign={campaign} />}
        </CampaignGate>
      )}
    </MarketingGate>
  );
}
