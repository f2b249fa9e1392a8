import * as z from 'zod';
import { nameSchema, textSchema } from '../common/index.ts';

export const TELEMETRY_LIMITS = { entries: 20, properties: 20, messageLength: 1000, stackLength: 8000 } as const;

const labelSchema = z.string().regex(/^[\w.:-]{1,64}$/);

const crashSchema = z.object({
  kind: z.literal('crash'),
  message: textSchema(TELEMETRY_LIMITS.messageLength),
  stack: textSchema(TELEMETRY_LIMITS.stackLength).optional(),
  screen: nameSchema.optional(),
});

const eventSchema = z.object({
  kind: z.literal('event'),
  name: labelSchema,
  properties: z
    .record(labelSchema, z.union([nameSchema, z.number(), z.boolean()]))
    .refine((properties) => Object.keys(properties).length <= TELEMETRY_LIMITS.properties, 'Too many properties.')
    .optional(),
});

export const telemetryEntrySchema = z.discriminatedUnion('kind', [crashSchema, eventSchema]);
export type TelemetryEntry = z.infer<typeof telemetryEntrySchema>;

export const telemetryBatchSchema = z.object({
  platform: z.enum(['ios', 'android', 'web']),
  appVersion: textSchema(40),
  entries: z.array(telemetryEntrySchema).min(1).max(TELEMETRY_LIMITS.entries),
});
export type TelemetryBatch = z.infer<typeof telemetryBatchSchema>;
