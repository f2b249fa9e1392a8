import * as z from 'zod';
import { idSchema, latSchema, lngSchema, textSchema, tokenSchema } from '../common/index.ts';
import { personSchema } from '../people/index.ts';
import { type Readings, readingsSchema } from '../sites/conditions.ts';

export const REPORTS_TOPIC = 'reports';
export const MAX_REPORT_PHOTOS = 10;

export const REPORT_TYPES = ['marine_life', 'conditions', 'safety', 'equipment'] as const;
export const reportTypeSchema = z.enum(REPORT_TYPES, 'Choose what this is about.');
export type ReportType = z.infer<typeof reportTypeSchema>;

export const SEVERITIES = ['info', 'warning', 'danger'] as const;
export const severitySchema = z.enum(SEVERITIES);
export type Severity = z.infer<typeof severitySchema>;

export const hasReadings = ({ waterTempC, visibilityM, current }: Readings): boolean =>
  [waterTempC, visibilityM, current].some((reading) => reading !== null);

export const reportInputSchema = z
  .object({
    type: reportTypeSchema,
    severity: severitySchema,
    siteId: idSchema.nullable().default(null),
    lat: latSchema.nullable().default(null).describe("Where there is no site. Otherwise the site's own is used."),
    lng: lngSchema.nullable().default(null),
    text: textSchema().trim().default(''),
    photoIds: z.array(tokenSchema).max(MAX_REPORT_PHOTOS, `Add at most ${MAX_REPORT_PHOTOS} photos.`).default([]),
    waterTempC: readingsSchema.shape.waterTempC.default(null),
    visibilityM: readingsSchema.shape.visibilityM.default(null),
    current: readingsSchema.shape.current.default(null),
  })
  .superRefine((report, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (report.siteId === null && (report.lat === null || report.lng === null)) refuse('siteId', 'Say where it was.');
    if (report.type !== 'conditions' && hasReadings(report)) refuse('type', 'Only a conditions report has readings.');
    // Readings speak for themselves, but a warning must say what to beware of.
    if (report.text === '' && !(hasReadings(report) && report.severity === 'info')) refuse('text', 'Say what you saw.');
  });
export type ReportInput = z.output<typeof reportInputSchema>;

export const reportSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  author: personSchema,
  type: reportTypeSchema,
  severity: severitySchema,
  siteId: idSchema.nullable(),
  siteName: z.string().nullable(),
  lat: latSchema,
  lng: lngSchema,
  text: z.string(),
  photoIds: z.array(z.string()),
  ...readingsSchema.shape,
  revision: z.int().describe('Rises when its substance is edited'),
  verifyCount: z.int(),
  verifierIds: z.array(idSchema),
  verified: z.boolean(),
  commentCount: z.int(),
  hidden: z.boolean().describe('By a moderator. Only its author still sees it.'),
  resolvedAt: z.iso.datetime().nullable(),
  createdAt: z.iso.datetime(),
});
export type Report = z.infer<typeof reportSchema>;
