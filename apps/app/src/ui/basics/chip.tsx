import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme.tsx';
import { TARGET_SIZE } from '../theme/tokens.ts';
import { Icon, type IconGlyph } from './icon.tsx';
import { Text } from './text.tsx';
import { Touchable } from './touchable.tsx';

interface ChipProps {
  label: string;
  icon?: IconGlyph;
  /** Given for a filter or a choice that is on or off. */
  selected?: boolean;
  onPress?: () => void;
  /** Shows a cross, and makes a press remove the chip. */
  onRemove?: () => void;
}

export function Chip({ label, icon, selected, onPress, onRemove }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = selected ? 'onAccent' : 'text';
  const pill = (
    <View style={[styles.pill, selected && styles.selected]}>
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="label" color={color} numberOfLines={1}>
        {label}
      </Text>
      {onRemove && <Icon icon={X} size={16} color={color} />}
    </View>
  );
  if (!onPress && !onRemove) return pill;
  return (
    <Touchable
      onPress={onRemove ?? onPress}
      aria-label={onRemove && `Remove ${label}`}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      feedback="fade"
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  target: { minHeight: TARGET_SIZE, maxWidth: '100%', justifyContent: 'center', borderRadius: radius.round },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 2,
    minHeight: 36,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.sunken,
  },
  selected: { backgroundColor: colors.teal },
}));
