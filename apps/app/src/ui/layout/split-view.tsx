import { type ReactNode, useContext, useMemo } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme.tsx';
import { ScreenPlaceContext } from './screen-context.ts';
import { useIsWide } from './use-is-wide.ts';

interface SplitViewProps {
  list: ReactNode;
  /** Shown beside the list on a desk. On a phone the list opens the detail as a screen of its own. */
  detail: ReactNode;
  listWidth?: number;
}

export function SplitView({ list, detail, listWidth = 400 }: SplitViewProps): ReactNode {
  const styles = useStyles();
  const wide = useIsWide();
  const place = useContext(ScreenPlaceContext);
  const pane = useMemo(() => ({ ...place, goBack: undefined, inPane: true }), [place]);
  return (
    <View style={styles.split}>
      <View style={wide ? [styles.list, { width: listWidth }] : styles.fill}>{list}</View>
      {wide && (
        <View style={styles.fill}>
          <ScreenPlaceContext value={pane}>{detail}</ScreenPlaceContext>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  split: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  fill: { flex: 1 },
  list: { maxWidth: '48%', borderRightWidth: 1, borderColor: colors.line },
}));
