import { FAST_ASCENT_M_PER_MIN, type Sample } from '@scuba-social/core/logbook';
import { formatQuantity } from '@scuba-social/core/units';
import { Fragment, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path, Text as SvgText } from 'react-native-svg';
import { useUnits } from '../../../session/index.ts';
import { Column, fonts, Row, Text, useTheme } from '../../../ui/index.ts';
import { PLOT_MARGIN, type Plot, plotProfile } from './plot.ts';
import { withStandingReadings } from './readings.ts';
import { Scrubber } from './scrubber.tsx';
import { WaterFill } from './water-fill.tsx';

export const PROFILE_HEIGHT = 220;
const FAST_ASCENT_WIDTH = 4;

function Curve({ plot, width }: { plot: Plot; width: number }): ReactNode {
  const { colors } = useTheme();
  const label = { fill: colors.muted, fontFamily: fonts.regular, fontSize: 13 };
  return (
    <Svg aria-hidden width={width} height={PROFILE_HEIGHT}>
      {plot.depthTicks.map(({ at, label: text }) => (
        <Fragment key={text}>
          <Line x1={PLOT_MARGIN.left} x2={width} y1={at} y2={at} stroke={colors.line} />
          <SvgText {...label} x={PLOT_MARGIN.left - 6} y={at + 4} textAnchor="end">
            {text}
          </SvgText>
        </Fragment>
      ))}
      {plot.timeTicks.map(({ at, label: text }) => (
        <SvgText key={text} {...label} x={Math.min(at, width - 12)} y={PROFILE_HEIGHT - 4} textAnchor="middle">
          {text}
        </SvgText>
      ))}
      <WaterFill line={plot.line} strokeWidth={1.5} />
      {plot.fastAscentLines.map((line) => (
        <Path
          key={line}
          d={line}
          fill="none"
          stroke={colors.coral}
          strokeWidth={FAST_ASCENT_WIDTH}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}

/** Depth over time, scrubbed by finger, mouse or keyboard. It is meant for a band of deep water. */
export function DepthProfile({ samples: recorded }: { samples: readonly Sample[] }): ReactNode {
  const units = useUnits();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const samples = useMemo(() => withStandingReadings(recorded), [recorded]);
  const plot = useMemo(
    () => (width > 0 && samples.length > 0 ? plotProfile(samples, { width, height: PROFILE_HEIGHT }, units) : null),
    [samples, width, units],
  );
  return (
    <Column gap="xs">
      <View style={{ height: PROFILE_HEIGHT }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {plot && <Curve plot={plot} width={width} />}
        {plot && <Scrubber samples={samples} plot={plot} width={width} units={units} />}
      </View>
      {plot && plot.fastAscentLines.length > 0 && (
        <Row gap="sm">
          <View style={{ width: 16, height: FAST_ASCENT_WIDTH, borderRadius: 2, backgroundColor: colors.coral }} />
          <Text variant="caption" color="muted">
            Fast ascent, over {formatQuantity('depth', FAST_ASCENT_M_PER_MIN, units)} a minute
          </Text>
        </Row>
      )}
    </Column>
  );
}
