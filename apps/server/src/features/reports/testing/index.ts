import type { Report, ReportInput } from '@scuba-social/core/reports';
import type { TestUser } from '../../../testing/index.ts';

/** A sighting in open water, unless told otherwise. */
export function fileReport(author: Pick<TestUser, 'post'>, input: Partial<ReportInput> = {}): Promise<Report> {
  const sighting = { type: 'marine_life', severity: 'info', lat: 0, lng: 0, text: 'Two mantas feeding' };
  return author.post('/api/reports', { ...sighting, ...input });
}
