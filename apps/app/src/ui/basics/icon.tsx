import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/theme.tsx';
import type { ColorName } from '../theme/tokens.ts';

/** The default export of `lucide-react-native/icons/NAME`. */
export type IconGlyph = LucideIcon;

interface IconProps {
  icon: IconGlyph;
  size?: number;
  color?: ColorName;
  filled?: boolean;
  /** Only for an icon that says something which no text beside it says. */
  label?: string;
}

export function Icon({ icon: Glyph, size = 20, color = 'text', filled, label }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View {...(label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true })}>
      <Glyph size={size} color={colors[color]} fill={filled ? colors[color] : 'none'} />
    </View>
  );
}
