import type { Campaign, CampaignStatus, StopReason } from './campaign.ts';

type Standing = Pick<Campaign, 'kind' | 'budgetMinor' | 'spentMinor' | 'unitPriceMinor' | 'endAt' | 'paidDay'>;

export interface Stop {
  status: Extract<CampaignStatus, 'paused' | 'ended'>;
  stopReason: StopReason;
}

/** How many more clicks, days or messages both the budget and the wallet can pay for. */
export function affordableUnits(
  { budgetMinor, spentMinor, unitPriceMinor }: Pick<Standing, 'budgetMinor' | 'spentMinor' | 'unitPriceMinor'>,
  balanceMinor: number,
): number {
  return Math.floor(Math.min(budgetMinor - spentMinor, balanceMinor) / unitPriceMinor);
}

/**
 * Why a campaign cannot stay active, if it cannot. An empty wallet comes before a spent budget, so a campaign that
 * meets both pauses. `today` is the shop's.
 */
export function findStop(campaign: Standing, balanceMinor: number, today: string): Stop | undefined {
  const { budgetMinor, spentMinor, unitPriceMinor, endAt, paidDay } = campaign;
  const isOver = endAt !== null && endAt < today;
  const hasPaidLastDay = endAt !== null && paidDay === endAt;
  if (balanceMinor < unitPriceMinor && !hasPaidLastDay) return { status: 'paused', stopReason: 'wallet' };
  if (isOver) return { status: 'ended', stopReason: 'date' };
  if (budgetMinor - spentMinor < unitPriceMinor && paidDay !== today) return { status: 'ended', stopReason: 'budget' };
  return undefined;
}
