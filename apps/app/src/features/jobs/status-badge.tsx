import { APPLICATION_STATUSES, type ApplicationStatus } from '@scuba-social/core/jobs';
import type { ReactNode } from 'react';
import { Badge, type Tone } from '../../ui/index.ts';

const TONES: Record<ApplicationStatus, Tone> = {
  applied: 'info',
  shortlisted: 'warning',
  interview: 'warning',
  hired: 'success',
  declined: 'neutral',
  withdrawn: 'neutral',
};

export function ApplicationBadge({ status }: { status: ApplicationStatus }): ReactNode {
  return <Badge label={APPLICATION_STATUSES[status]} tone={TONES[status]} />;
}
