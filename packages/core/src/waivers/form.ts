import * as z from 'zod';
import { idSchema, textSchema } from '../common/index.ts';

export const MAX_MEDICAL_QUESTIONS = 50;

export const waiverFormInputSchema = z.object({
  title: textSchema(120).trim().min(1, 'Enter a title.'),
  text: textSchema().trim().min(1, 'Enter the text that people sign.'),
  /** Each is answered yes or no, and a yes needs a doctor's clearance. */
  questions: z
    .array(textSchema(500).trim().min(1, 'Write this question, or remove it.'))
    .max(MAX_MEDICAL_QUESTIONS, `Ask at most ${MAX_MEDICAL_QUESTIONS} questions.`),
});
export type WaiverFormInput = z.infer<typeof waiverFormInputSchema>;

/** One version of a shop's waiver. It never changes. */
export const waiverFormSchema = z.object({
  id: idSchema,
  version: z.int(),
  ...waiverFormInputSchema.shape,
  publishedAt: z.iso.datetime(),
});
export type WaiverForm = z.infer<typeof waiverFormSchema>;

/** The newest version comes first. */
export const shopWaiverSchema = z.object({ isRequired: z.boolean(), versions: z.array(waiverFormSchema) });
export type ShopWaiver = z.infer<typeof shopWaiverSchema>;
