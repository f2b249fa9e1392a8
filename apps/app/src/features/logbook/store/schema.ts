/** The topic of every query on the logbook. */
export const LOGBOOK_TOPIC = 'logbook';

// `dive.position` orders dives by start (see dive-table.ts). The search index shares it as its row id, so that a search
// reads its newest matches first and stops at a page, however long the log is.
export const LOGBOOK_MIGRATIONS = [
  `create table dive (
     position integer primary key,
     id text not null unique,
     start_at text not null,
     shelf text not null check (shelf in ('log', 'drafts', 'bin')),
     favourite integer not null,
     trip text,
     duration_min integer,
     max_depth_m real,
     profile_id text,
     revision integer not null,
     binned_at text,
     doc text not null
   );
   create index dive_by_shelf on dive (shelf);
   create index dive_in_order on dive (shelf, start_at, id, duration_min, max_depth_m);
   create index dive_favourite on dive (shelf) where favourite;
   create index dive_by_trip on dive (trip, shelf) where trip is not null;
   create index dive_by_profile on dive (profile_id) where profile_id is not null;

   create table dive_rank (position integer primary key, rank integer not null);
   create table dive_tag (tag text not null, position integer not null, primary key (tag, position)) without rowid;
   create index dive_tag_by_dive on dive_tag (position);
   create virtual table dive_search using fts5 (
     words, content = '', contentless_delete = 1, tokenize = 'ascii', detail = 'none', prefix = '1 2 3'
   );

   create table dive_unconfirmed (id text primary key) without rowid;

   create table dive_profile (
     id text primary key,
     state text not null check (state in ('unsent', 'synced', 'wanted')),
     data text
   );
   create index dive_profile_by_state on dive_profile (state, id) where state <> 'synced';`,
];
