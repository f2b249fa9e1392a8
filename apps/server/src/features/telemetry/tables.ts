import type { TelemetryEntry } from '@scuba-social/core/telemetry';
import type { Generated, JSONColumnType } from 'kysely';
import type { Migrations } from '../../infra/index.ts';

declare module '../../infra/database/tables.ts' {
  interface Database {
    telemetry: {
      id: Generated<number>;
      receivedAt: Date;
      platform: string;
      appVersion: string;
      entry: JSONColumnType<TelemetryEntry>;
    };
  }
}

export const migrations: Migrations = {
  '0003-telemetry': `
    create table telemetry (
      id bigint generated always as identity primary key,
      received_at timestamptz not null,
      platform text not null,
      app_version text not null,
      entry jsonb not null
    )`,
};
