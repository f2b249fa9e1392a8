import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../theme/tokens.ts';
import { useIsWide } from './use-is-wide.ts';

/** The filters above a list. They scroll sideways on a phone, and wrap on a desk, since a mouse cannot swipe. */
export function ChipBar({ children }: { children: ReactNode }): ReactNode {
  const wide = useIsWide();
  return (
    <ScrollView
      horizontal={!wide}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={[styles.chips, wide && styles.wrapped]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
  chips: { columnGap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
