import { OFFERING_STATUS_LABELS, type OfferingStatus } from '@scuba-social/core/offerings';
import type { ReactNode } from 'react';
import { Badge, type Tone } from '../../../ui/index.ts';

const TONES: Record<OfferingStatus, Tone> = { draft: 'warning', published: 'success', archived: 'neutral' };

export function StatusBadge({ status }: { status: OfferingStatus }): ReactNode {
  return <Badge label={OFFERING_STATUS_LABELS[status]} tone={TONES[status]} />;
}
