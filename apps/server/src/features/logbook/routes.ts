import { idSchema, LIMITS } from '@scuba-social/core/common';
import {
  MAX_PROFILES_PER_REQUEST,
  profileBatchSchema,
  syncRequestSchema,
  syncResponseSchema,
} from '@scuba-social/core/logbook';
import { z } from 'zod';
import { type Api, signedIn } from '../../access/index.ts';
import type { Services } from '../../infra/index.ts';
import { readProfiles, saveProfiles } from './profiles.ts';
import { syncLog } from './sync.ts';

export function routes(api: Api, services: Services): void {
  api.post(
    '/sync',
    {
      summary: "Apply a device's changes to its log, and read the changes since its cursor",
      access: signedIn,
      body: syncRequestSchema,
      bodyLimit: LIMITS.syncRequestBytes,
      response: syncResponseSchema,
    },
    ({ viewer, body }) => syncLog(services, viewer.userId, body),
  );

  api.put(
    '/dive-profiles',
    {
      summary: 'Upload packed samples',
      access: signedIn,
      body: profileBatchSchema,
      bodyLimit: LIMITS.syncRequestBytes,
    },
    ({ viewer, body }) => saveProfiles(services.db, services.clock, viewer.userId, body),
  );

  api.post(
    '/dive-profiles/download',
    {
      summary: 'Download your packed samples, in order of id and as many as fit one reply',
      access: signedIn,
      body: z.object({ ids: z.array(idSchema).max(MAX_PROFILES_PER_REQUEST) }),
      response: profileBatchSchema,
    },
    ({ viewer, body }) => readProfiles(services.db, viewer.userId, body.ids),
  );
}
