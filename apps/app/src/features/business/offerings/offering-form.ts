import { zodResolver } from '@hookform/resolvers/zod';
import { type CancellationPolicy, DEFAULT_CANCELLATION_POLICY } from '@scuba-social/core/bookings';
import { parseTypedAmount, plainAmount } from '@scuba-social/core/money';
import { type Offering, type OfferingInput, offeringInputSchema } from '@scuba-social/core/offerings';
import { parseTypedNumber } from '@scuba-social/core/units';
import { type UseFormReturn, useForm } from 'react-hook-form';
import * as z from 'zod';

export const NO_TIER = 'none';

/** Numbers are the text as typed, under the names that they are sent by, so that each error finds its field. */
export interface TypedOffering extends Pick<OfferingInput, 'kind' | 'title' | 'description' | 'photoIds' | 'siteId'> {
  siteName: string;
  priceMinor: string;
  depositPct: string;
  minCertLevel: string;
  cancellationPolicy: Record<keyof CancellationPolicy, string>;
  extras: { id: string; name: string; priceMinor: string }[];
}

export type OfferingForm = UseFormReturn<TypedOffering, unknown, OfferingInput>;

const typedPolicy = ({ freeUntilHours, lateRefundPct }: CancellationPolicy): TypedOffering['cancellationPolicy'] => ({
  freeUntilHours: String(freeUntilHours),
  lateRefundPct: String(lateRefundPct),
});

const BLANK: TypedOffering = {
  kind: 'trip',
  title: '',
  description: '',
  photoIds: [],
  siteId: null,
  siteName: '',
  priceMinor: '',
  depositPct: '25',
  minCertLevel: NO_TIER,
  cancellationPolicy: typedPolicy(DEFAULT_CANCELLATION_POLICY),
  extras: [],
};

function toTyped(offering: Offering): TypedOffering {
  const { currency } = offering;
  return {
    ...offering,
    siteName: offering.site?.name ?? '',
    priceMinor: plainAmount(offering.priceMinor, currency),
    depositPct: String(offering.depositPct),
    minCertLevel: String(offering.minCertLevel ?? NO_TIER),
    cancellationPolicy: typedPolicy(offering.cancellationPolicy),
    extras: offering.extras.map((extra) => ({ ...extra, priceMinor: plainAmount(extra.priceMinor, currency) })),
  };
}

/** What is blank or unreadable becomes NaN, which the schema refuses. */
const numberOf = (typed: string): number => parseTypedNumber(typed) ?? Number.NaN;

export function readPolicy({ freeUntilHours, lateRefundPct }: TypedOffering['cancellationPolicy']): CancellationPolicy {
  return { freeUntilHours: numberOf(freeUntilHours), lateRefundPct: numberOf(lateRefundPct) };
}

function toInput(typed: TypedOffering, currency: string): OfferingInput {
  const amountOf = (text: string): number => parseTypedAmount(text, currency) ?? Number.NaN;
  return {
    ...typed,
    priceMinor: amountOf(typed.priceMinor),
    depositPct: numberOf(typed.depositPct),
    minCertLevel: typed.minCertLevel === NO_TIER ? null : Number(typed.minCertLevel),
    cancellationPolicy: readPolicy(typed.cancellationPolicy),
    extras: typed.extras.map((extra) => ({ ...extra, priceMinor: amountOf(extra.priceMinor) })),
  };
}

export function useOfferingForm(currency: string, offering: Offering | undefined): OfferingForm {
  const schema = z
    .custom<TypedOffering>()
    .transform((typed) => toInput(typed, currency))
    .pipe(offeringInputSchema);
  return useForm({ resolver: zodResolver(schema), defaultValues: offering ? toTyped(offering) : BLANK });
}
