import type { ReactNode } from 'react';
import { Column } from '../layout/stack.tsx';
import { useTheme } from '../theme/theme.tsx';
import { type Tone, tones } from '../theme/tokens.ts';
import { Icon, type IconGlyph } from './icon.tsx';

/** Heads a row that is about a thing, as an Avatar does one about a person. */
export function IconDisc({ icon, tone, size = 40 }: { icon: IconGlyph; tone: Tone; size?: number }): ReactNode {
  const { colors, radius } = useTheme();
  const { color, ground } = tones[tone];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radius.round, backgroundColor: colors[ground] }}
    >
      <Icon icon={icon} color={color} size={size / 2} />
    </Column>
  );
}
