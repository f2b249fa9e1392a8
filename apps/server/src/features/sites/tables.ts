import type { Current, Site, SiteChanges, SiteStatus, SiteValues } from '@scuba-social/core/sites';
import type { Species } from '@scuba-social/core/species';
import type { Generated } from 'kysely';
import type { Migrations } from '../../infra/index.ts';

declare module '../../infra/database/tables.ts' {
  interface Database {
    /** `ownerId` is set until the site is listed. From then on it belongs to the directory. */
    sites: Site & { status: Generated<SiteStatus>; hidden: Generated<boolean>; ownerId: string | null };
    /** What each outside record said when it was last imported. */
    siteSources: { key: string; source: string; siteId: string; imported: SiteValues };
    species: Species;
    siteSurveys: { siteId: string; radiusKm: number; surveyCount: number; species: string[]; seenCounts: number[] };
    directoryCredits: { text: string; url: string | null };
    /** `sites` and `species` change whenever that list does. `starter` is a hash of the starter lists last loaded. */
    directoryRevisions: { list: 'sites' | 'species' | 'starter'; revision: string };
    siteFavourites: { userId: string; siteId: string };
    /** A new site where `changes` is null, and otherwise a correction. */
    siteSuggestions: {
      id: string;
      siteId: string;
      authorId: string;
      changes: SiteChanges | null;
      note: string;
      status: Generated<'pending' | 'approved' | 'rejected'>;
      reason: string | null;
      decidedBy: string | null;
      decidedAt: Date | null;
      createdAt: Date;
    };
    /** `id` is that of the report or other record that gave the readings. */
    siteObservations: {
      id: string;
      siteId: string;
      authorId: string;
      source: 'report' | 'operator';
      waterTempC: number | null;
      visibilityM: number | null;
      current: Current | null;
      observedAt: Date;
    };
  }
}

export const migrations: Migrations = {
  '0050-sites': `
    create table sites (
      id uuid primary key,
      name text not null,
      other_names text[] not null,
      lat double precision not null,
      lng double precision not null,
      approx_position boolean not null,
      country text,
      region text,
      locality text,
      min_depth_m double precision,
      max_depth_m double precision check (max_depth_m >= min_depth_m),
      typical_depth_m double precision,
      difficulty text,
      kinds text[] not null,
      entry text,
      description text not null,
      safety_notes text not null,
      species text[] not null,
      model_labelled boolean not null,
      status text not null default 'listed',
      hidden boolean not null default false,
      owner_id uuid references users on delete cascade,
      check ((status = 'listed') = (owner_id is null))
    );
    create index on sites (owner_id) where owner_id is not null;
    create table site_sources (
      key text primary key,
      source text not null,
      site_id uuid not null references sites on delete cascade,
      imported jsonb not null
    );
    create index on site_sources (site_id);
    create table species (
      canonical_name text primary key,
      usage_key integer unique,
      scientific_name text not null,
      rank text not null,
      common_name text,
      other_names text[] not null
    );
    create table site_surveys (
      site_id uuid primary key references sites on delete cascade,
      radius_km double precision not null,
      survey_count integer not null,
      species text[] not null,
      seen_counts integer[] not null
    );
    create index on site_surveys using gin (species);
    create table directory_credits (text text primary key, url text);
    create table directory_revisions (list text primary key, revision text not null);
    create table site_favourites (
      user_id uuid not null references users on delete cascade,
      site_id uuid not null references sites on delete cascade,
      primary key (user_id, site_id)
    );
    create index on site_favourites (site_id);
    create table site_suggestions (
      id uuid primary key,
      site_id uuid not null references sites on delete cascade,
      author_id uuid not null references users on delete cascade,
      changes jsonb,
      note text not null,
      status text not null default 'pending',
      reason text,
      decided_by uuid references users on delete set null,
      decided_at timestamptz,
      created_at timestamptz not null
    );
    create index on site_suggestions (site_id);
    create index on site_suggestions (author_id);
    create index on site_suggestions (id) where status = 'pending';
    create table site_observations (
      id uuid primary key,
      site_id uuid not null references sites on delete cascade,
      author_id uuid not null references users on delete cascade,
      source text not null,
      water_temp_c double precision,
      visibility_m double precision,
      current text,
      observed_at timestamptz not null
    );
    create index on site_observations (site_id, observed_at);
    create index on site_observations (author_id)`,
  '0150-public-dives-by-site': `
    create index on dives (site_id, start_at) where visibility = 'public';
    create index on dive_sightings (scientific_name)`,
};
