import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Campaign,
  type CampaignInput,
  type CampaignKind,
  campaignInputSchema,
} from '@scuba-social/core/marketing';
import { parseTypedAmount, plainAmount } from '@scuba-social/core/money';
import { type UseFormReturn, useForm } from 'react-hook-form';
import * as z from 'zod';
import type { Advertiser } from '../gate.tsx';

/** The budget is the text as typed, and a blank stands for no last day or no offering. */
export interface TypedCampaign extends Omit<CampaignInput, 'budgetMinor' | 'endAt' | 'offeringId'> {
  budgetMinor: string;
  endAt: string;
  offeringId: string;
}

export type CampaignForm = UseFormReturn<TypedCampaign, unknown, CampaignInput>;

function blank({ shop, wallet, prices, today }: Advertiser, kind: CampaignKind): TypedCampaign {
  const quoteMinor = kind === 'email' ? wallet.subscriberCount * (prices.email ?? 0) : 0;
  const budgetMinor = quoteMinor > 0 ? plainAmount(quoteMinor, shop.currency) : '';
  return {
    kind,
    name: '',
    budgetMinor,
    startAt: today,
    endAt: '',
    offeringId: '',
    countries: [],
    subject: '',
    body: '',
  };
}

export function useCampaignForm(
  advertiser: Advertiser,
  kind: CampaignKind,
  campaign: Campaign | undefined,
): CampaignForm {
  const { currency } = advertiser.shop;
  const schema = z
    .custom<TypedCampaign>()
    .transform(
      (typed): CampaignInput => ({
        ...typed,
        // Blank or unreadable, it is refused as 0 is, which lets the other fields' errors show at the same time.
        budgetMinor: parseTypedAmount(typed.budgetMinor, currency) || 0,
        endAt: typed.endAt || null,
        offeringId: typed.offeringId || null,
      }),
    )
    .pipe(campaignInputSchema);
  const defaultValues = campaign
    ? {
        ...campaign,
        budgetMinor: plainAmount(campaign.budgetMinor, currency),
        endAt: campaign.endAt ?? '',
        offeringId: campaign.offeringId ?? '',
      }
    : blank(advertiser, kind);
  return useForm({ resolver: zodResolver(schema), defaultValues });
}
