import * as z from 'zod';
import { nameSchema, textSchema } from '../common/index.ts';
import { JOB_TYPES, jobTypeSchema } from './job.ts';
import { languagesSchema } from './languages.ts';

export const MAX_POSITIONS = 20;

const YEAR_MESSAGE = 'Enter a year, such as 2021.';
const yearSchema = z.int(YEAR_MESSAGE).min(1940, YEAR_MESSAGE).max(2100, YEAR_MESSAGE);

const workSchema = z
  .object({
    role: nameSchema.trim().min(1, 'Name the role.'),
    employer: nameSchema.trim(),
    fromYear: yearSchema,
    toYear: yearSchema.nullable().describe('Null while it lasts'),
  })
  .refine(({ fromYear, toYear }) => toYear === null || fromYear <= toYear, {
    path: ['toYear'],
    error: 'The end is before the start.',
  });

export const jobProfileSchema = z.object({
  summary: textSchema(2000).trim(),
  experience: z.array(workSchema).max(MAX_POSITIONS, `List at most ${MAX_POSITIONS} positions.`),
  languages: languagesSchema,
  availableFrom: z.iso.date('Enter a valid date.').nullable(),
  availableFor: z.array(jobTypeSchema).max(Object.keys(JOB_TYPES).length),
  showDiveTotals: z.boolean(),
});
export type JobProfile = z.infer<typeof jobProfileSchema>;

/** The log is private, so its totals go to nobody until the diver says so. */
export const BLANK_JOB_PROFILE: JobProfile = {
  summary: '',
  experience: [],
  languages: [],
  availableFrom: null,
  availableFor: [],
  showDiveTotals: false,
};
