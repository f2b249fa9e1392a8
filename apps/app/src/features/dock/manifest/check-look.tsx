import type { Check } from '@scuba-social/core/departures';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Banknote from 'lucide-react-native/icons/banknote';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Phone from 'lucide-react-native/icons/phone';
import Shirt from 'lucide-react-native/icons/shirt';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';
import { Badge, Icon, type IconGlyph } from '../../../ui/index.ts';

const ICONS: Record<Check['kind'], IconGlyph> = {
  payment: Banknote,
  certification: BadgeCheck,
  waiver: Signature,
  medical: HeartPulse,
  rental: Shirt,
  contact: Phone,
};

export const CHECK_TONES = { done: 'success', open: 'warning', blocking: 'danger' } as const;

export function CheckIcon({ check, size, label }: { check: Check; size?: number; label?: string }): ReactNode {
  return <Icon icon={ICONS[check.kind]} color={CHECK_TONES[check.status]} size={size} label={label} />;
}

export function CheckBadge({ check }: { check: Check }): ReactNode {
  return <Badge icon={ICONS[check.kind]} tone={CHECK_TONES[check.status]} label={check.label} />;
}
