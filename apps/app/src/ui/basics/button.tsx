import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from '../theme/theme.tsx';
import { type ColorName, radius, space, TARGET_SIZE } from '../theme/tokens.ts';
import { CountBadge } from './badge.tsx';
import { Icon, type IconGlyph } from './icon.tsx';
import { Text } from './text.tsx';
import { Touchable } from './touchable.tsx';

type ButtonVariant = 'primary' | 'secondary' | 'ghost' | 'danger' | 'dangerGhost';

const VARIANTS: Record<ButtonVariant, { text: ColorName; fill?: ColorName; edge?: ColorName }> = {
  primary: { text: 'onAccent', fill: 'coral' },
  secondary: { text: 'text', edge: 'outline' },
  ghost: { text: 'teal' },
  danger: { text: 'onAccent', fill: 'danger' },
  dangerGhost: { text: 'danger' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `primary` is the screen's one main action. */
  variant?: ButtonVariant;
  icon?: IconGlyph;
  compact?: boolean;
  loading?: boolean;
  disabled?: boolean;
  href?: string;
  /** A fuller name for screen readers, where several buttons share a label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'secondary', icon, compact, loading, disabled, href, style } = props;
  const { colors } = useTheme();
  const { text, fill, edge } = VARIANTS[variant];
  return (
    <Touchable
      // A busy button is not disabled, which would drop the keyboard's focus.
      onPress={loading ? undefined : onPress}
      disabled={disabled}
      href={href}
      aria-busy={loading}
      aria-label={props.accessibilityLabel}
      feedback={fill ? 'fade' : 'wash'}
      style={[
        styles.button,
        compact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        edge && { borderWidth: 1, borderColor: colors[edge] },
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !loading && <Icon icon={icon} color={text} size={compact ? 18 : 20} />}
      <Text variant={compact ? 'label' : 'strong'} color={text} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconGlyph;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** For a toggle, such as a favourite: fills the icon while on. */
  selected?: boolean;
  count?: number;
  disabled?: boolean;
  href?: string;
}

export function IconButton({ icon, label, color, selected, count, ...rest }: IconButtonProps): ReactNode {
  return (
    <Touchable
      {...rest}
      aria-label={count ? `${label}, ${count}` : label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      style={styles.iconButton}
    >
      <Icon icon={icon} size={22} color={color} filled={selected} />
      <View style={styles.count}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;
const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: TARGET_SIZE, paddingHorizontal: space.md },
  iconButton: { ...centred, width: TARGET_SIZE, height: TARGET_SIZE, borderRadius: radius.round },
  count: { position: 'absolute', top: 2, right: 0 },
});
