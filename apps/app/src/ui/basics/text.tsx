import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { useTheme } from '../theme/theme.tsx';
import { type ColorName, type TextVariant, typeScale } from '../theme/tokens.ts';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Lines digits up in columns. */
  tabular?: boolean;
  /** Marks the text as a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
}

const styles = StyleSheet.create({
  ...typeScale,
  base: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});

export function Text({
  variant = 'body',
  color = 'text',
  align,
  tabular,
  heading,
  style,
  ...rest
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        styles.base,
        styles[variant],
        tabular && styles.tabular,
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
