import * as z from 'zod';
import { idSchema, nameSchema } from '../common/index.ts';
import { JOB_CATEGORIES, JOB_TYPES, jobCategorySchema, jobTypeSchema } from './job.ts';

export const MAX_SAVED_SEARCHES = 20;

export const jobFiltersSchema = z.object({
  q: nameSchema.trim().optional().describe('Words, or their starts, anywhere in the post'),
  location: nameSchema.trim().optional().describe('A town, a region or a country'),
  type: jobTypeSchema.optional(),
  category: jobCategorySchema.optional(),
  operatorId: idSchema.optional().describe('The company'),
});
export type JobFilters = z.infer<typeof jobFiltersSchema>;

export const savedSearchSchema = z.object({ id: idSchema, filters: jobFiltersSchema, label: z.string() });
export type SavedSearch = z.infer<typeof savedSearchSchema>;

export const employerSchema = z.object({ id: idSchema, name: z.string(), place: z.string() });
export type Employer = z.infer<typeof employerSchema>;

/** Such as `“liveaboard” · Seasonal · in Bali`. */
export function describeSearch({ q, type, category, location }: JobFilters, companyName: string | null): string {
  const parts = [
    q && `“${q}”`,
    type && JOB_TYPES[type],
    category && JOB_CATEGORIES[category],
    location && `in ${location}`,
    companyName && `at ${companyName}`,
  ];
  return parts.filter(Boolean).join(' · ') || 'All jobs';
}
