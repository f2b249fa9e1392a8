import type { ReactNode } from 'react';
import { type FlexStyle, View, type ViewProps } from 'react-native';
import { useTheme } from '../theme/theme.tsx';
import { type Space, space } from '../theme/tokens.ts';

interface StackProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap, padding, align, justify, wrap, grow, style, ...rest }: StackProps): ReactNode {
  const layout: FlexStyle = {
    gap: gap && space[gap],
    padding: padding && space[padding],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : undefined,
    flex: grow ? 1 : undefined,
  };
  return <View {...rest} style={[layout, style]} />;
}

export function Row({ style, ...rest }: StackProps): ReactNode {
  return <Column align="center" {...rest} style={[{ flexDirection: 'row' }, style]} />;
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.line }} />;
}
