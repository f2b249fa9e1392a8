import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../theme/theme.tsx';
import { fonts, type Tone, tones } from '../theme/tokens.ts';
import { Icon, type IconGlyph } from './icon.tsx';
import { Text } from './text.tsx';

const MAX_COUNT = 99;

/** A short status, such as "Deposit paid". It cannot be pressed; a Chip can. */
export function Badge({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconGlyph }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { color, ground } = tones[tone];
  return (
    <View style={styles.slot}>
      <View style={[styles.badge, { backgroundColor: colors[ground] }]}>
        {icon && <Icon icon={icon} size={14} color={color} />}
        <Text variant="caption" color={color} style={styles.text}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** How many things wait, or nothing for none. */
export function CountBadge({ count }: { count: number | undefined }): ReactNode {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={styles.count}>
      <Text variant="caption" color="onAccent" align="center" style={styles.text} maxFontSizeMultiplier={1.2}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  // Keeps the badge at its own width in a column, without pinning it to the top of a row.
  slot: { flexDirection: 'row' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.round,
  },
  text: { fontFamily: fonts.strong },
  count: { minWidth: 18, paddingHorizontal: space.xs, borderRadius: radius.round, backgroundColor: colors.coral },
}));
