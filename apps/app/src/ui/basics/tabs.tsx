import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { makeStyles } from '../theme/theme.tsx';
import { TARGET_SIZE } from '../theme/tokens.ts';
import { CountBadge } from './badge.tsx';
import { Text } from './text.tsx';
import { Touchable } from './touchable.tsx';

interface TabsProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between the views of one screen. For a value in a form, use SegmentedControl. */
export function Tabs<Value extends string>({ label, options, value, onChange }: TabsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} role="tablist" aria-label={label} style={styles.bar}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.tab, option.value === value && styles.selected]}
        >
          <Text variant="strong" color={option.value === value ? 'text' : 'muted'}>
            {option.label}
          </Text>
          <CountBadge count={option.count} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderColor: colors.line },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TARGET_SIZE,
    paddingHorizontal: space.lg,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.teal },
}));
