import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useSession } from '../../../session/index.ts';
import { Column, Logo, Row, Screen, space, Text, useIsWide, useTheme, WaterBand, water } from '../../../ui/index.ts';

/** A reef dive as its profile: a quick descent, a slow way up, and a safety stop. */
const DIVE =
  'M0 2C8 2 10 84 24 92S44 96 56 84S78 80 90 68S110 66 122 54S142 50 152 34S162 22 172 22H186C194 22 196 2 200 2';

function DiveCurve({ height }: { height: number }): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden style={{ height }}>
      <Svg width="100%" height="100%" viewBox="0 0 200 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={water[0]} />
            <Stop offset={0.55} stopColor={water[1]} />
            <Stop offset={1} stopColor={water[1]} stopOpacity={0.15} />
          </LinearGradient>
        </Defs>
        <Path d={`${DIVE}Z`} fill={`url(#${gradientId})`} />
        <Path d={DIVE} fill="none" stroke={water[0]} strokeWidth={2} vectorEffect="non-scaling-stroke" />
      </Svg>
    </View>
  );
}

function Greeting({ large }: { large: boolean }): ReactNode {
  return (
    <Column gap={large ? 'xxl' : 'md'} style={styles.greeting}>
      <Row gap="sm">
        <Logo size={large ? 44 : 32} />
        <Text variant={large ? 'title' : 'strong'}>Scuba Diving Social</Text>
      </Row>
      <Column gap="sm">
        <Text variant={large ? 'readout' : 'display'}>Keep every dive.</Text>
        <Text color="muted">Log it with no signal. Relive it at home.</Text>
      </Column>
      <DiveCurve height={large ? 220 : 88} />
    </Column>
  );
}

interface WelcomeFrameProps {
  title: string;
  intro?: string;
  /** The first screen opens with the greeting on a phone too. On a desk, it stands beside every screen. */
  first?: boolean;
  children: ReactNode;
}

/** The page around each step of signing in. */
export function WelcomeFrame({ title, intro, first = false, children }: WelcomeFrameProps): ReactNode {
  const wide = useIsWide();
  const hasSidebar = useSession((session) => session.status === 'signedIn');
  const beside = wide && !hasSidebar;
  const { colors } = useTheme();
  return (
    <Row grow style={{ backgroundColor: colors.background }} align="stretch">
      {beside && (
        <WaterBand style={styles.side}>
          <Greeting large />
        </WaterBand>
      )}
      <Column grow style={beside && !first && styles.lowered}>
        <Screen title={title} width="narrow" header={!first} hero={first && !wide && <Greeting large={false} />}>
          <Column gap="lg" style={first && wide && styles.centred}>
            {first && (
              <Text variant={wide ? 'display' : 'title'} heading={1}>
                {title}
              </Text>
            )}
            {intro ? <Text color="muted">{intro}</Text> : null}
            {children}
          </Column>
        </Screen>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  side: { width: '50%', alignItems: 'center', justifyContent: 'center', padding: space.xxl * 2 },
  greeting: { width: '100%', maxWidth: 520, paddingTop: space.lg },
  lowered: { paddingTop: '10%' },
  centred: { marginVertical: 'auto' },
});
