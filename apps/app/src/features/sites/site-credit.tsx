import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation/index.ts';
import { makeStyles, Text } from '../../ui/index.ts';

/** Goes over the corner of any map of the directory's sites, as their licence asks. */
export function SiteCredit(): ReactNode {
  const styles = useStyles();
  const navigator = useNavigator();
  return (
    <Text
      variant="caption"
      color="muted"
      role="link"
      style={styles.credit}
      onPress={() => navigator.navigate('DataSources')}
    >
      Sites © OpenStreetMap contributors
    </Text>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  credit: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    paddingHorizontal: space.xs + 2,
    borderTopRightRadius: space.xs,
    fontSize: 11,
    backgroundColor: colors.surface,
  },
}));
