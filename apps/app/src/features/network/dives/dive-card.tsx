import type { DiveSummary } from '@scuba-social/core/shared-dives';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useUnits } from '../../../session/index.ts';
import { Column, Figure, Row, radius, space, Text, Touchable, WaterBand } from '../../../ui/index.ts';
import { durationReading, readingOf, Sparkline, siteLabel, startLabel } from '../../logbook/index.ts';

interface DiveCardProps {
  dive: DiveSummary;
  href?: string;
  onPress?: () => void;
}

/** A dive as it is shared: its figures and its profile, on water. */
export function DiveCard({ dive, ...press }: DiveCardProps): ReactNode {
  const units = useUnits();
  const card = (
    <WaterBand style={styles.card}>
      <Column>
        <Text variant="strong">{siteLabel(dive)}</Text>
        <Text variant="caption" color="muted">
          {startLabel(dive)}
        </Text>
      </Column>
      <Row gap="xl" wrap>
        <Figure label="Max depth" {...readingOf('depth', dive.maxDepthM, units)} />
        <Figure label="Bottom time" {...durationReading(dive.durationS)} />
      </Row>
      {dive.sparkline ? <Sparkline sparkline={dive.sparkline} style={styles.profile} /> : null}
    </WaterBand>
  );
  if (!press.onPress) return card;
  return (
    <Touchable {...press} feedback="fade" style={styles.link}>
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.lg, borderRadius: radius.card },
  link: { borderRadius: radius.card },
  profile: { height: 84 },
});
