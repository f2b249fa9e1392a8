import type { Migrations } from '../infra/index.ts';

declare module '../infra/database/tables.ts' {
  interface Database {
    media: {
      ownerId: string;
      id: string;
      /** Names the files. Each upload has its own, so that no upload can overwrite or lose another's. */
      fileId: string;
      width: number;
      height: number;
      uploadedAt: Date;
      /** When the sweep next asks whether anything holds the photo. */
      checkAt: Date;
      /** From when the sweep may delete it, if nothing does. */
      keepUntil: Date;
    };
  }
}

// `owner_id` has no foreign key: a row must outlive its account until its files have been deleted.
export const migrations: Migrations = {
  '0002-media': `
    create table media (
      owner_id uuid not null,
      id text not null,
      file_id uuid not null unique,
      width integer not null,
      height integer not null,
      uploaded_at timestamptz not null,
      check_at timestamptz not null,
      keep_until timestamptz not null,
      primary key (owner_id, id)
    );
    create index on media (check_at)`,
};
