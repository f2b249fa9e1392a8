import * as z from 'zod';
import { tierSchema } from '../certifications/index.ts';
import { idSchema, nameSchema, textSchema } from '../common/index.ts';
import { amountMinorSchema, currencySchema } from '../money/index.ts';
import { countrySchema } from '../operators/index.ts';
import { languagesSchema } from './languages.ts';

/** Hints about a shop's posts, and about a user's applications, job profile and saved searches. */
export const JOBS_TOPIC = 'jobs';

export const jobPath = (id: string): string => `/jobs/${id}`;

export const JOB_TYPES = {
  full_time: 'Full-time',
  part_time: 'Part-time',
  seasonal: 'Seasonal',
  contract: 'Contract',
} as const;
export type JobType = keyof typeof JOB_TYPES;
export const jobTypeSchema = z.enum(Object.keys(JOB_TYPES) as JobType[], 'Choose a type.');

export const JOB_CATEGORIES = {
  instructor: 'Instructor',
  guide: 'Divemaster or guide',
  boat: 'Captain or boat crew',
  technician: 'Equipment technician',
  front_desk: 'Front desk or retail',
  management: 'Management',
  media: 'Photo and video',
  science: 'Science and conservation',
  commercial: 'Commercial diving',
  internship: 'Internship',
  other: 'Other',
} as const;
export type JobCategory = keyof typeof JOB_CATEGORIES;
export const jobCategorySchema = z.enum(Object.keys(JOB_CATEGORIES) as JobCategory[], 'Choose a category.');

export const HOUSING = { provided: 'Housing provided', help: 'Help with housing', none: 'No housing' } as const;
export type Housing = keyof typeof HOUSING;

export const PAY_PERIODS = ['hour', 'day', 'week', 'month', 'year'] as const;

const daySchema = z.iso.date('Enter a valid date.');

const termsSchema = z.object({
  title: nameSchema.trim().min(1, 'Give the job a title.'),
  category: jobCategorySchema,
  type: jobTypeSchema,
  location: nameSchema.trim().min(1, 'Say where the job is.'),
  country: countrySchema,
  description: textSchema().trim().min(1, 'Describe the job.'),
  startsOn: daySchema.nullable().default(null),
  endsOn: daySchema.nullable().default(null),
  payMinMinor: amountMinorSchema.nullable().default(null),
  payMaxMinor: amountMinorSchema.nullable().default(null),
  payPeriod: z.enum(PAY_PERIODS).default('month'),
  payNote: nameSchema.trim().default(''),
  housing: z.enum(Object.keys(HOUSING) as Housing[]).default('none'),
  languages: languagesSchema.default([]),
  minCertLevel: tierSchema.nullable().default(null),
});

const isInOrder = <Value extends string | number>(first: Value | null, last: Value | null): boolean =>
  first === null || last === null || first <= last;

export const jobInputSchema = termsSchema
  .refine((job) => isInOrder(job.startsOn, job.endsOn), { path: ['endsOn'], error: 'The end is before the start.' })
  .refine((job) => isInOrder(job.payMinMinor, job.payMaxMinor), {
    path: ['payMaxMinor'],
    error: 'This is below the lowest pay.',
  });
export type JobInput = z.infer<typeof jobInputSchema>;

export const jobSchema = termsSchema.extend({
  id: idSchema,
  operatorId: idSchema,
  operatorName: z.string(),
  currency: currencySchema.describe('The shop’s, when the pay was last saved'),
  postedAt: z.iso.datetime(),
  open: z.boolean().describe('False once it is closed, or its end date has passed'),
});
export type Job = z.infer<typeof jobSchema>;

/** As its employer sees it. */
export const postedJobSchema = jobSchema.extend({
  hidden: z.boolean().describe('By a moderator'),
  applicantCount: z.int(),
  newApplicantCount: z.int(),
});
export type PostedJob = z.infer<typeof postedJobSchema>;
