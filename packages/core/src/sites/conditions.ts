import * as z from 'zod';

export const CURRENTS = ['none', 'light', 'moderate', 'strong'] as const;
export const currentSchema = z.enum(CURRENTS);
export type Current = z.infer<typeof currentSchema>;

/** Anything older says nothing about today. */
export const CONDITIONS_MAX_AGE_DAYS = 30;

/** What someone found in the water. */
export const readingsSchema = z.object({
  waterTempC: z.number('Enter a number.').min(-3, 'That is too cold.').max(45, 'That is too warm.').nullable(),
  visibilityM: z
    .number('Enter a number.')
    .min(0, 'Visibility cannot be negative.')
    .max(150, 'That is too far.')
    .nullable(),
  current: currentSchema.nullable(),
});
export type Readings = z.infer<typeof readingsSchema>;

const provenanceSchema = z.object({ source: z.enum(['report', 'dive', 'operator']), observedAt: z.iso.datetime() });
export type Observation = Readings & z.infer<typeof provenanceSchema>;

export const conditionsSchema = z.object({
  ...readingsSchema.shape,
  /** Of the newest reading. Null where there is none. */
  updatedAt: z.iso.datetime().nullable(),
  /** Where each reading came from, and when. */
  origins: z.partialRecord(readingsSchema.keyof(), provenanceSchema),
});
export type Conditions = z.infer<typeof conditionsSchema>;

/** The newest value of each reading, which may each come from another observation. */
export function latestConditions(observations: readonly Observation[]): Conditions {
  const conditions: Conditions = { waterTempC: null, visibilityM: null, current: null, updatedAt: null, origins: {} };
  const oldestFirst = [...observations].sort((a, b) => Date.parse(a.observedAt) - Date.parse(b.observedAt));
  for (const { source, observedAt, ...readings } of oldestFirst) {
    for (const reading of readingsSchema.keyof().options) {
      if (readings[reading] === null) continue;
      Object.assign(conditions, { [reading]: readings[reading], updatedAt: observedAt });
      conditions.origins[reading] = { source, observedAt };
    }
  }
  return conditions;
}
