import type { CardFace } from '@scuba-social/core/certifications';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Column, cardGrounds, formatWallClock, makeStyles, Row, Text, WaterBand, water } from '../../ui/index.ts';
import { StatusBadge } from './status-badge.tsx';

/** The proportions of a bank card. Large text makes it taller. */
const CARD_WIDTH = 360;
const CARD_HEIGHT = 224;

/** One ring for each tier above the lowest. */
function Rings({ tier }: { tier: number | null }): ReactNode {
  const styles = useStyles();
  const radii = Array.from({ length: (tier ?? 0) + 1 }, (_, ring) => 44 + ring * 22);
  return (
    <View aria-hidden style={styles.rings}>
      <Svg width={200} height={CARD_HEIGHT}>
        {radii.map((radius) => (
          <Circle
            key={radius}
            cx={186}
            cy={112}
            r={radius}
            fill={water[0]}
            fillOpacity={0.03}
            stroke={water[0]}
            strokeOpacity={0.16}
          />
        ))}
      </Svg>
    </View>
  );
}

/** A certification, drawn as the card that it is. */
export function CardFaceView({ card }: { card: Omit<CardFace, 'id'> }): ReactNode {
  const styles = useStyles();
  const backgroundColor = card.tier === null ? cardGrounds.specialty : cardGrounds.tiers[card.tier];
  return (
    <WaterBand style={[styles.card, { backgroundColor }]}>
      <Rings tier={card.tier} />
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="title" style={styles.agency}>
          {card.agency}
        </Text>
        <View>
          <StatusBadge status={card.verifyStatus} />
        </View>
      </Row>
      <Text variant="display">{card.level}</Text>
      <Column>
        <Text variant="strong">{card.holderName}</Text>
        <Row gap="sm" justify="space-between" wrap>
          <Text variant="small" tabular>
            {card.number && `No. ${card.number}`}
          </Text>
          <Text variant="small">{card.issuedOn && `Issued ${formatWallClock(card.issuedOn)}`}</Text>
        </Row>
      </Column>
    </WaterBand>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  card: {
    width: '100%',
    maxWidth: CARD_WIDTH,
    minHeight: CARD_HEIGHT,
    alignSelf: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    padding: space.lg + space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: 'rgba(255, 255, 255, 0.16)',
  },
  agency: { flexShrink: 1, letterSpacing: 1.5 },
  rings: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
}));
