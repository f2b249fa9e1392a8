import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { type ColorName, makeStyles, TARGET_SIZE, Text, Touchable, useTheme } from '../../ui/index.ts';

interface PinProps {
  label: string;
  /** Shown in place of a plain dot. */
  count?: number | undefined;
  color?: ColorName | undefined;
  selected?: boolean;
  /** Writes the label under the pin. */
  named?: boolean;
  onPress: (() => void) | undefined;
}

export function Pin({ label, count, color = 'teal', selected, named, onPress }: PinProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[selected ? 'coral' : color];
  const face = (
    <>
      <View
        style={[styles.dot, selected && styles.selected, count !== undefined && styles.counted, { backgroundColor }]}
      >
        {count !== undefined && (
          <Text variant="label" color="onAccent" tabular allowFontScaling={false}>
            {count.toLocaleString()}
          </Text>
        )}
      </View>
      {named && (
        <View style={styles.nameSlot}>
          <Text variant="caption" numberOfLines={1} allowFontScaling={false} style={styles.name}>
            {label}
          </Text>
        </View>
      )}
    </>
  );
  // On a phone it is the native marker that takes the press.
  if (Platform.OS !== 'web' || !onPress) {
    return (
      <View
        accessible
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        onAccessibilityTap={onPress}
        style={styles.target}
      >
        {face}
      </View>
    );
  }
  return (
    <Touchable aria-label={label} feedback="fade" onPress={onPress} style={styles.target}>
      {face}
    </Touchable>
  );
}

const NAME_WIDTH = 140;

/** Whether a pin's name would cover another pin, or its name, at this offset from it. */
export function nameWouldCover({ x, y }: { x: number; y: number }): boolean {
  return Math.abs(x) < NAME_WIDTH && y > -20 && y < 54;
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  target: { minWidth: TARGET_SIZE, height: TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  dot: {
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.surface,
    boxShadow: '0 1px 3px rgba(6, 20, 31, 0.35)',
  },
  selected: { minWidth: 26, height: 26, borderWidth: 3 },
  counted: { minWidth: 34, height: 34, paddingHorizontal: space.xs + 2 },
  nameSlot: { position: 'absolute', top: 37, width: NAME_WIDTH, alignItems: 'center', pointerEvents: 'none' },
  name: {
    maxWidth: NAME_WIDTH,
    paddingHorizontal: space.xs + 2,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
}));
