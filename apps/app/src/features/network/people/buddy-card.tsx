import { STYLE_LABELS } from '@scuba-social/core/accounts';
import type { BuddySuggestion } from '@scuba-social/core/people';
import type { Units } from '@scuba-social/core/units';
import Award from 'lucide-react-native/icons/award';
import Fish from 'lucide-react-native/icons/fish';
import Gauge from 'lucide-react-native/icons/gauge';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useUnits } from '../../../session/index.ts';
import { Card, Column, counted, Icon, type IconGlyph, Row, Text, useTheme } from '../../../ui/index.ts';
import { PersonRow } from '../../people/index.ts';
import { describeDistance } from '../../sites/index.ts';
import { aboutPerson } from './people-list.tsx';
import { RelationControls } from './relation-controls.tsx';

const DIAL = { size: 56, stroke: 5 };
const EXPERIENCE_REASONS = ['Same experience', 'Similar experience'];
const CERTIFICATION_REASONS = {
  same: 'Same certification level',
  similar: 'Similar certification level',
  unlike: null,
};

function reasonsOf({ reasons }: BuddySuggestion, units: Units): { icon: IconGlyph; text: string }[] {
  const { withinKm, levelsApart, sharedStyles, certification, mutualFriends } = reasons;
  const styles = sharedStyles.map((style) => STYLE_LABELS[style].toLowerCase()).join(', ');
  const all = [
    { icon: MapPin, text: withinKm !== null && `Lives within ${describeDistance(withinKm, units)}` },
    { icon: Fish, text: styles && `Also into ${styles}` },
    { icon: Gauge, text: EXPERIENCE_REASONS[levelsApart] },
    { icon: Award, text: CERTIFICATION_REASONS[certification] },
    { icon: Users, text: mutualFriends > 0 && counted(mutualFriends, 'mutual friend') },
  ];
  return all.flatMap(({ icon, text }) => (text ? { icon, text } : []));
}

function ScoreDial({ score }: { score: number }): ReactNode {
  const { colors } = useTheme();
  const middle = DIAL.size / 2;
  const ring = { cx: middle, cy: middle, r: middle - DIAL.stroke / 2, fill: 'none', strokeWidth: DIAL.stroke };
  const length = 2 * Math.PI * ring.r;
  return (
    <View accessible role="img" aria-label={`Match ${score} of 100`} style={styles.dial}>
      <Svg width={DIAL.size} height={DIAL.size} style={styles.ring}>
        <Circle {...ring} stroke={colors.sunken} />
        <Circle
          {...ring}
          stroke={colors.teal}
          strokeLinecap="round"
          strokeDasharray={[(length * score) / 100, length]}
        />
      </Svg>
      <Text variant="title" tabular maxFontSizeMultiplier={1.2}>
        {score}
      </Text>
    </View>
  );
}

export function BuddyCard({ suggestion }: { suggestion: BuddySuggestion }): ReactNode {
  const { person, score } = suggestion;
  const units = useUnits();
  return (
    <Card style={styles.fill}>
      <Column gap="md" role="article" aria-label={person.displayName} style={styles.fill}>
        <PersonRow person={person} detail={aboutPerson(person)} avatarSize={48}>
          <ScoreDial score={score} />
        </PersonRow>
        <Column gap="xs" style={styles.fill}>
          {reasonsOf(suggestion, units).map(({ icon, text }) => (
            <Row key={text} gap="sm">
              <Icon icon={icon} size={16} color="teal" />
              <Text variant="small">{text}</Text>
            </Row>
          ))}
        </Column>
        <RelationControls person={person} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  dial: { width: DIAL.size, height: DIAL.size, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
