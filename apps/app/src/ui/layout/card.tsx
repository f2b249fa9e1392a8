import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Touchable } from '../basics/touchable.tsx';
import { makeStyles } from '../theme/theme.tsx';
import { type Space, space } from '../theme/tokens.ts';

interface CardProps {
  children: ReactNode;
  /** `none` for a card of ListRows or one with a picture to its edges. */
  padding?: Space;
  gap?: Space;
  onPress?: () => void;
  href?: string;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  padding = 'lg',
  gap,
  onPress,
  href,
  accessibilityLabel,
  style,
}: CardProps): ReactNode {
  const cardStyle = [useStyles().card, { padding: space[padding], gap: gap && space[gap] }, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} href={href} aria-label={accessibilityLabel} feedback="fade" style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
