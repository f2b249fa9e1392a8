import { VERIFY_STATUS_LABELS, type VerifyStatus } from '@scuba-social/core/certifications';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Badge, type IconGlyph, type Tone } from '../../ui/index.ts';

const LOOKS: Record<VerifyStatus, { tone: Tone; icon?: IconGlyph }> = {
  unverified: { tone: 'neutral' },
  pending: { tone: 'warning', icon: Clock },
  verified: { tone: 'success', icon: BadgeCheck },
  rejected: { tone: 'danger', icon: BadgeX },
};

export function StatusBadge({ status }: { status: VerifyStatus }): ReactNode {
  return <Badge label={VERIFY_STATUS_LABELS[status]} {...LOOKS[status]} />;
}
