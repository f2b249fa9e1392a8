import { telemetryBatchSchema } from '@scuba-social/core/telemetry';
import { type Api, anyone } from '../../access/index.ts';
import { HOUR_S, peerKey, type RateLimit, type Services } from '../../infra/index.ts';
import { recordTelemetry } from './service.ts';

export const BATCHES_PER_ADDRESS: RateLimit = { name: 'telemetry', max: 120, windowS: HOUR_S };
const MAX_BATCH_BYTES = 256 * 1024;

export function routes(api: Api, { db, clock, limiter }: Services): void {
  api.post(
    '/telemetry',
    {
      summary: 'Record crash reports and analytics events',
      access: anyone,
      body: telemetryBatchSchema,
      bodyLimit: MAX_BATCH_BYTES,
    },
    async ({ body, request }) => {
      await limiter.consume(BATCHES_PER_ADDRESS, peerKey(request.ip));
      await recordTelemetry(db, clock, body);
    },
  );
}
