import type { Dive } from '@scuba-social/core/logbook';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUnits } from '../../../session/index.ts';
import { Column, Figure, Icon, makeStyles, Row, Seascape, Text, Touchable } from '../../../ui/index.ts';
import { Sparkline } from '../profile/sparkline.tsx';
import { durationReading, readingLabel, readingOf, siteLabel, startLabel } from '../wording.ts';

export interface DiveRowProps {
  dive: Pick<Dive, 'id' | 'siteName' | 'startAt' | 'timeKnown' | 'maxDepthM' | 'durationS' | 'favourite'> & {
    profile: { sparkline: string } | null;
  };
  number?: number | null;
  /** Badges after the date. */
  marks?: ReactNode;
  /** Before the picture, such as a tick. It must not be a control in a row that can be pressed. */
  leading?: ReactNode;
  selected?: boolean;
  href?: string;
  onPress?: () => void;
}

export function DiveRow({ dive, number, marks, leading, selected, ...press }: DiveRowProps): ReactNode {
  const styles = useStyles();
  const units = useUnits();
  const content = (
    <>
      {leading}
      {dive.profile?.sparkline ? (
        <View style={[styles.picture, styles.water]}>
          <Sparkline sparkline={dive.profile.sparkline} style={styles.fill} />
        </View>
      ) : (
        <Seascape seed={dive.id} style={styles.picture} />
      )}
      <Column grow>
        <Row gap="xs">
          <Text variant="strong" numberOfLines={1}>
            {number != null && <Text variant="strong" color="teal" tabular>{`#${number} `}</Text>}
            {siteLabel(dive)}
          </Text>
          {dive.favourite && <Icon icon={Star} size={14} color="warning" filled label="Favourite" />}
        </Row>
        <Row gap="xs" wrap>
          <Text variant="small" color="muted">
            {startLabel(dive)}
          </Text>
          {marks}
        </Row>
      </Column>
      <Column align="flex-end">
        <Figure size="small" align="right" {...readingOf('depth', dive.maxDepthM, units)} />
        <Text variant="small" color="muted" tabular>
          {readingLabel(durationReading(dive.durationS))}
        </Text>
      </Column>
    </>
  );
  if (!press.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...press} feedback={selected ? 'fade' : 'wash'} style={[styles.row, selected && styles.selected]}>
      {content}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  selected: { backgroundColor: colors.tealTint },
  picture: { width: 68, height: 52, overflow: 'hidden', borderRadius: radius.control },
  water: { paddingHorizontal: 6, paddingVertical: space.sm, backgroundColor: colors.deep },
  fill: { flex: 1 },
}));
