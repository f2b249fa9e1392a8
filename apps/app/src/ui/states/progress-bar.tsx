import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme.tsx';
import type { ColorName } from '../theme/tokens.ts';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  color?: ColorName;
}

export function ProgressBar({ label, value, color = 'teal' }: ProgressBarProps): ReactNode {
  const { colors, radius } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  const bar = { height: 8, borderRadius: radius.round };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[bar, { backgroundColor: colors.sunken }]}
    >
      <View style={[bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}
