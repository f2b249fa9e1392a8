import { AppError } from '@scuba-social/core/errors';
import {
  CAMPAIGN_KINDS,
  CAMPAIGN_TERMS,
  type CampaignKind,
  DEFAULT_PRICES,
  type PriceList,
  type Prices,
} from '@scuba-social/core/marketing';
import { parseTypedAmount } from '@scuba-social/core/money';
import { type Config, isFlagOn, StartupError } from '../../infra/index.ts';

function readPriceEntry(entry: string): [string, Prices] {
  const [, currency = '', ...amounts] = /^([A-Z]{3}) *= *([\d.]+)\/([\d.]+)\/([\d.]+)$/.exec(entry) ?? [];
  const [clickMinor, emailMinor, featuredDayMinor] = amounts.map((amount) => parseTypedAmount(amount, currency));
  if (!clickMinor || !emailMinor || !featuredDayMinor) {
    throw new StartupError(`MARKETING_PRICES: "${entry}" must be three prices above 0, such as USD=0.25/0.02/2.00`);
  }
  return [currency, { clickMinor, emailMinor, featuredDayMinor }];
}

export function readPriceList({ env }: Pick<Config, 'env'>): PriceList {
  const entries = (env.MARKETING_PRICES ?? '').split(',').map((entry) => entry.trim());
  return { ...DEFAULT_PRICES, ...Object.fromEntries(entries.filter(Boolean).map(readPriceEntry)) };
}

export function enabledKinds(config: Config): CampaignKind[] {
  return CAMPAIGN_KINDS.filter((kind) => isFlagOn(config, CAMPAIGN_TERMS[kind].flag));
}

/** Refuses unless a shop in this currency can buy that kind of campaign or, with none named, some kind. */
export function requirePrices(config: Config, currency: string, kind?: CampaignKind): Prices {
  const kinds = enabledKinds(config);
  if (kind ? !kinds.includes(kind) : kinds.length === 0) {
    throw new AppError('not_allowed', 'These campaigns are switched off on this server.');
  }
  const prices = readPriceList(config)[currency];
  if (!prices) throw new AppError('not_set_up', `This server has no campaign prices in ${currency}.`);
  return prices;
}
