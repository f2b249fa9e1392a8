import { newId } from '@scuba-social/core/common';
import { affordableUnits, type CampaignKind, type Placement, type PlacementQuery } from '@scuba-social/core/marketing';
import type { OfferingSearch } from '@scuba-social/core/offerings';
import { dayIn } from '@scuba-social/core/offerings';
import { type Expression, type SqlBool, sql } from 'kysely';
import type { Viewer } from '../../access/index.ts';
import { anyOf, type Db, type Services, transact } from '../../infra/index.ts';
import { fetchOfferings, matchesSearch } from '../offerings/index.ts';
import { findMemberRole } from '../operators/index.ts';
import { countVisit } from './results.ts';
import { enabledKinds } from './settings.ts';
import { hintOwner, lockWallet, requireCampaign, reviewCampaigns, spend } from './spending.ts';

/** How many of each kind a surface shows. Where more are running, they take turns at random. */
const PLACES: Record<PlacementQuery['surface'], Record<Placement['kind'], number>> = {
  explore: { featured: 0, payg: 1 },
  search: { featured: 2, payg: 1 },
  site: { featured: 2, payg: 0 },
};

/** For a query over `campaigns`: divers can book its offering, and would find it by `search`. */
export function isBookable(
  now: Date,
  search: OfferingSearch = {},
  also: Expression<SqlBool> = sql`true`,
): Expression<SqlBool> {
  return sql`exists (select from offerings join operators on operators.id = offerings.operator_id
    where offerings.id = campaigns.offering_id and ${also} and ${matchesSearch(search, now)})`;
}

/** For a query over `campaigns`. A featured day that was paid for is shown even after the wallet has run out. */
function isShownTo(
  viewer: Viewer | null,
  kinds: CampaignKind[],
  now: Date,
  search?: OfferingSearch,
): Expression<SqlBool> {
  const today = sql`(${now}::timestamptz at time zone operators.time_zone)::date`;
  const runsToday = sql<SqlBool>`case campaigns.kind
    when 'featured' then campaigns.paid_day = ${today}
    when 'payg' then campaigns.status = 'active'
      and ${today} between campaigns.start_at and coalesce(campaigns.end_at, 'infinity') end`;
  const home = sql`(select ', ' || region from users where id = ${viewer?.userId ?? null})`;
  return sql`campaigns.kind = any(${kinds}::text[]) and (campaigns.status = 'active' or campaigns.stop_reason = 'wallet')
    and (campaigns.countries = '{}'
      or exists (select from unnest(campaigns.country_names) country_name where ${home} ilike '%, ' || country_name))
    and ${isBookable(now, search, runsToday)}`;
}

/** Featured ones come first. An offering appears once, however many campaigns promote it. */
export async function choosePlacements(
  { db, clock, config }: Services,
  viewer: Viewer | null,
  { surface, ...filters }: PlacementQuery,
): Promise<Placement[]> {
  const now = clock.now();
  const places = PLACES[surface];
  const kinds = enabledKinds(config).filter((kind) => kind !== 'email' && places[kind] > 0);
  const search = surface === 'search' ? filters : {};
  const showcasesSite = sql`operator_id in (select operator_id from operator_sites where site_id = ${filters.siteId ?? null})`;
  const { rows } = await sql<Omit<Placement, 'offering'> & { offeringId: string }>`
    select campaign_id, kind, offering_id from (
      select *, row_number() over (partition by kind order by random()) as turn from (
        select distinct on (offering_id) id as campaign_id, kind, offering_id from campaigns
        where ${surface === 'site' ? showcasesSite : sql`true`} and ${isShownTo(viewer, kinds, now, search)}
        order by offering_id, kind = 'featured' desc, random()
      ) running
    ) shuffled
    where turn <= case kind when 'featured' then ${places.featured}::int else ${places.payg}::int end
    order by kind = 'featured' desc`.execute(db);
  if (rows.length === 0) return [];

  const chosen = sql<SqlBool>`offerings.id = ${anyOf(rows.map(({ offeringId }) => offeringId))}`;
  const { items } = await fetchOfferings(db, now, chosen, { ...search, limit: rows.length });
  return rows.flatMap(({ offeringId, ...campaign }) =>
    items.filter(({ id }) => id === offeringId).map((offering) => ({ ...campaign, offering })),
  );
}

/** The campaign's shop, if this diver could be shown it now and is not one of the shop's own people. */
async function findAdvertiser(
  db: Db,
  { clock, config }: Services,
  viewer: Viewer,
  campaignId: string,
): Promise<{ operatorId: string; timeZone: string } | undefined> {
  const shop = await db
    .selectFrom('campaigns')
    .innerJoin('operators as shop', 'shop.id', 'campaigns.operatorId')
    .select(['campaigns.operatorId', 'shop.timeZone'])
    .where('campaigns.id', '=', campaignId)
    .where(isShownTo(viewer, enabledKinds(config), clock.now()))
    .executeTakeFirst();
  return shop && !(await findMemberRole(db, shop.operatorId, viewer.userId)) ? shop : undefined;
}

export async function recordView(services: Services, viewer: Viewer, campaignId: string): Promise<void> {
  const shop = await findAdvertiser(services.db, services, viewer, campaignId);
  if (!shop) return;
  const day = dayIn(services.clock.now(), shop.timeZone);
  await transact(services.db, (tx) => countVisit(tx, { campaignId, userId: viewer.userId, day, action: 'views' }));
}

/** A click on a campaign that has stopped since it was shown is free, and is not counted. */
export async function recordClick(services: Services, viewer: Viewer, campaignId: string): Promise<void> {
  const shop = await findAdvertiser(services.db, services, viewer, campaignId);
  if (!shop) return;
  await transact(services.db, async (tx) => {
    const wallet = await lockWallet(tx, services, shop.operatorId);
    const campaign = await requireCampaign(tx, shop.operatorId, campaignId);
    const isCharged = campaign.kind === 'payg';
    if (isCharged && (campaign.status !== 'active' || affordableUnits(campaign, wallet.balanceMinor) < 1)) return;

    const visit = { campaignId, userId: viewer.userId, day: wallet.today };
    // Whoever clicks has seen it, even if the view was never reported.
    await countVisit(tx, { ...visit, action: 'views' });
    if (!(await countVisit(tx, { ...visit, action: 'clicks' }))) return;
    hintOwner(tx, services, wallet.shop);
    if (!isCharged) return;
    // The ledger outlives accounts, so the entry does not name the diver.
    await spend(tx, services, wallet, { campaignId, sourceId: newId(), amountMinor: campaign.unitPriceMinor });
    await reviewCampaigns(tx, services, wallet);
  });
}
