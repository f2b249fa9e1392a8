import { CAMPAIGN_TERMS, type Campaign, type CampaignKind, campaignKindSchema } from '@scuba-social/core/marketing';
import { parseTypedAmount } from '@scuba-social/core/money';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { api, dataOf } from '../../../api/index.ts';
import { useLeaveGuard, useNavigator, useParams } from '../../../navigation/index.ts';
import {
  Button,
  counted,
  FormDateField,
  FormNumberField,
  FormTextField,
  Row,
  Screen,
  Section,
  Text,
  useSubmit,
} from '../../../ui/index.ts';
import { type Advertiser, CampaignGate, MarketingGate } from '../gate.tsx';
import { useRefreshMarketing } from '../queries.ts';
import { describeRate, KIND_LOOKS } from '../wording.ts';
import { CountriesField, OfferingField } from './campaign-fields.tsx';
import { useCampaignForm } from './campaign-form.ts';
import { CampaignPreview } from './preview.tsx';

function budgetHint({ shop, prices, money }: Advertiser, kind: CampaignKind, typed: string): string | undefined {
  const priceMinor = prices[kind];
  if (priceMinor === undefined) return undefined;
  const rate = describeRate(kind, money(priceMinor));
  const units = Math.floor((parseTypedAmount(typed, shop.currency) ?? 0) / priceMinor);
  return units > 0
    ? `Up to ${counted(units, CAMPAIGN_TERMS[kind].unit)} at ${rate}.`
    : `The most that it may spend, at ${rate}.`;
}

function Editor({
  advertiser,
  kind,
  campaign,
}: {
  advertiser: Advertiser;
  kind: CampaignKind;
  campaign?: Campaign;
}): ReactNode {
  const { shop, wallet } = advertiser;
  const operatorId = shop.id;
  const navigator = useNavigator();
  const refresh = useRefreshMarketing();
  const form = useCampaignForm(advertiser, kind, campaign);
  const { control } = form;
  const [offeringId, subject, body, budget] = useWatch({
    control,
    name: ['offeringId', 'subject', 'body', 'budgetMinor'],
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const isDraft = !campaign || campaign.status === 'draft';

  const { submit, busy, failure } = useSubmit(form, async (input) => {
    const { id: campaignId } = await dataOf(
      campaign
        ? api.PUT('/api/operators/{operatorId}/campaigns/{campaignId}', {
            params: { path: { operatorId, campaignId: campaign.id } },
            body: input,
          })
        : api.POST('/api/operators/{operatorId}/campaigns', { params: { path: { operatorId } }, body: input }),
    );
    await refresh();
    allowLeaving();
    navigator.popTo('Campaign', { operatorId, campaignId });
  });

  return (
    <Screen
      title={campaign ? 'Edit campaign' : 'New campaign'}
      subtitle={CAMPAIGN_TERMS[kind].label}
      footer={
        <>
          {failure}
          <Button label={isDraft ? 'Save draft' : 'Save'} variant="primary" loading={busy} onPress={submit} />
        </>
      }
    >
      <Text color="muted">
        {KIND_LOOKS[kind].pitch}
        {kind === 'email' && isDraft && ` So far that is ${counted(wallet.subscriberCount, 'customer')}.`}
      </Text>
      <FormTextField control={control} name="name" label="Campaign name" hint="Only you see it." />
      {isDraft && kind === 'email' && (
        <>
          <FormTextField control={control} name="subject" label="Subject" />
          <FormTextField control={control} name="body" label="Message" hint="Sent as plain text." multiline />
        </>
      )}
      {isDraft && <OfferingField form={form} operatorId={operatorId} kind={kind} />}
      {kind === 'payg' && <CountriesField form={form} />}
      <Section title="Budget and dates">
        <FormNumberField
          control={control}
          name="budgetMinor"
          label="Budget"
          unit={shop.currency}
          hint={budgetHint(advertiser, kind, budget)}
        />
        <Row gap="md" align="flex-start">
          <FormDateField grow control={control} name="startAt" label="First day" />
          <FormDateField grow control={control} name="endAt" label="Last day" hint="Optional" />
        </Row>
      </Section>
      <CampaignPreview shop={shop} content={{ kind, offeringId: offeringId || null, subject, body }} />
    </Screen>
  );
}

export function CampaignEditorScreen(): ReactNode {
  const { operatorId, campaignId, kind } = useParams('CampaignEditor');
  return (
    <MarketingGate operatorId={operatorId} title="Campaign">
      {(advertiser) =>
        campaignId ? (
          <CampaignGate operatorId={operatorId} campaignId={campaignId}>
            {(campaign) => <Editor advertiser={advertiser} kind={campaign.kind} campaign={campaign} />}
          </CampaignGate>
        ) : (
          <Editor advertiser={advertiser} kind={campaignKindSchema.catch('payg').parse(kind)} />
        )
      }
    </MarketingGate>
  );
}
