import type { Campaign } from '@scuba-social/core/marketing';
import type { Generated, Selectable } from 'kysely';
import type { Migrations } from '../../infra/index.ts';

interface CampaignsTable extends Campaign {
  /** The names of `countries`, as a home town ends in them. */
  countryNames: string[];
}

interface CampaignMailsTable {
  /** The secret in the message's links. */
  token: string;
  campaignId: string;
  /** Null once the account is deleted. */
  userId: string | null;
  /** `charged` is paid for and not yet accepted by the provider. `dropped` is given up, and costs nothing. */
  state: Generated<'waiting' | 'charged' | 'sent' | 'dropped'>;
  chargedMinor: Generated<number>;
  attempts: Generated<number>;
  /** Until then, a charged message belongs to the job that took it. */
  retryAt: Date | null;
}

export type CampaignRow = Selectable<CampaignsTable>;

declare module '../../infra/database/tables.ts' {
  interface Database {
    campaigns: CampaignsTable;
    campaignMails: CampaignMailsTable;
    /** Lets each diver count once a day, and ties a booking to a click. */
    campaignVisits: { campaignId: string; userId: string; day: string; action: 'views' | 'clicks' };
    /** Totals, which outlive the visits. Spend is in the ledger. */
    campaignDays: {
      campaignId: string;
      day: string;
      views: Generated<number>;
      clicks: Generated<number>;
      bookings: Generated<number>;
    };
    campaignBookings: { bookingId: string; campaignId: string };
    shopNewsConsents: { userId: string; operatorId: string; optedIn: boolean; changedAt: Date };
  }
}

export const migrations: Migrations = {
  '0700-marketing': `
    create table campaigns (
      id uuid primary key,
      operator_id uuid not null references operators,
      kind text not null,
      name text not null,
      status text not null,
      stop_reason text,
      budget_minor bigint not null check (budget_minor > 0),
      spent_minor bigint not null check (spent_minor >= 0),
      unit_price_minor bigint not null,
      start_at date not null,
      end_at date check (end_at >= start_at),
      paid_day date,
      offering_id uuid references offerings on delete set null,
      countries text[] not null,
      country_names text[] not null,
      subject text not null,
      body text not null
    );
    create index on campaigns (operator_id, id);
    create index on campaigns (kind) where status = 'active' or stop_reason = 'wallet';

    create table campaign_mails (
      token text primary key,
      campaign_id uuid not null references campaigns,
      user_id uuid references users on delete set null,
      state text not null default 'waiting',
      charged_minor bigint not null default 0,
      attempts integer not null default 0,
      retry_at timestamptz,
      unique (user_id, campaign_id)
    );
    create index on campaign_mails (campaign_id, state) where state in ('waiting', 'charged');

    create table campaign_visits (
      user_id uuid not null references users on delete cascade,
      campaign_id uuid not null references campaigns,
      day date not null,
      action text not null,
      primary key (user_id, campaign_id, day, action)
    );
    create table campaign_days (
      campaign_id uuid not null references campaigns,
      day date not null,
      views integer not null default 0,
      clicks integer not null default 0,
      bookings integer not null default 0,
      primary key (campaign_id, day)
    );
    create table campaign_bookings (
      booking_id uuid primary key references bookings,
      campaign_id uuid not null references campaigns
    );

    create table shop_news_consents (
      user_id uuid not null references users on delete cascade,
      operator_id uuid not null references operators,
      opted_in boolean not null,
      changed_at timestamptz not null,
      primary key (user_id, operator_id)
    );
    create index on shop_news_consents (operator_id) where opted_in`,
};
