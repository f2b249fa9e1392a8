import type { ReportInput } from './report.ts';

export const VERIFICATIONS_NEEDED = 3;
export const DANGER_REPORTS_PER_DAY = 3;
/** Someone who dived a site this recently is told of a danger there. */
export const RECENT_DIVE_DAYS = 90;
/** How long a danger that nobody resolves stays at the top of its site. */
export const DANGER_SHOWN_DAYS = 30;

export const isVerified = (verifyCount: number): boolean => verifyCount >= VERIFICATIONS_NEEDED;

/** Why this user may not verify the report, or null if they may. */
export function verifyRefusal(
  report: { authorId: string; resolvedAt: Date | string | null },
  userId: string,
): string | null {
  if (report.authorId === userId) return 'You cannot verify your own report.';
  return report.resolvedAt === null ? null : 'This report is resolved.';
}

const CLAIMS = ['type', 'severity', 'siteId', 'text', 'waterTempC', 'visibilityM', 'current'] as const;

/** Whether an edit changes what others have verified. Photos alone do not. */
export function changesSubstance(before: ReportInput, after: ReportInput): boolean {
  const moved = after.siteId === null && (before.lat !== after.lat || before.lng !== after.lng);
  return moved || CLAIMS.some((claim) => before[claim] !== after[claim]);
}
