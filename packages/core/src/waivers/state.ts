import * as z from 'zod';
import { nameSchema, textSchema } from '../common/index.ts';

export const emergencyContactSchema = z.object({
  name: nameSchema.trim().min(1, 'Enter whom to call.'),
  phone: textSchema(40)
    .trim()
    .refine((phone) => phone.replace(/\D/g, '').length >= 5, 'Enter a phone number.'),
});

/** A person's paperwork at a glance, without their answers. */
export const waiverStateSchema = z.object({
  waiver: z.enum(['not_needed', 'missing', 'signed']),
  medical: z.enum(['not_needed', 'unanswered', 'clear', 'needs_clearance', 'cleared']),
  emergencyContact: z.object({ name: z.string(), phone: z.string() }).nullable(),
});
export type WaiverState = z.infer<typeof waiverStateSchema>;

export function medicalStateOf(answers: readonly boolean[], isCleared: boolean): WaiverState['medical'] {
  if (answers.length === 0) return 'not_needed';
  if (!answers.includes(true)) return 'clear';
  return isCleared ? 'cleared' : 'needs_clearance';
}
