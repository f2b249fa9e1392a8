import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';
import { Text } from '../basics/text.tsx';
import { useTheme } from '../theme/theme.tsx';
import { typeScale } from '../theme/tokens.ts';
import { roundAxis } from './axis.ts';
import type { PlotProps } from './chart-props.ts';

const Y_AXIS_WIDTH = 40;
const X_LABEL_WIDTH = 48;
const MAX_BAR_WIDTH = 40;
const MAX_MARKED_POINTS = 40;

/** The only module that imports the chart library, so that the library stays in one lazy chunk. */
export default function Plot({ kind, data, width, height, formatValue }: PlotProps): ReactNode {
  const { colors, water } = useTheme();
  const { step, sections } = roundAxis(data.map((point) => point.value));
  const plotWidth = width - Y_AXIS_WIDTH;
  const slot = plotWidth / data.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, Math.ceil(slot * 0.66));
  const labelEvery = Math.ceil(X_LABEL_WIDTH / slot);
  const shared = {
    data: data.map(({ value }) => ({ value })),
    width: plotWidth,
    height: height - 44,
    maxValue: step * sections,
    noOfSections: sections,
    yAxisLabelTexts: Array.from({ length: sections + 1 }, (_, section) => formatValue(section * step)),
    yAxisLabelWidth: Y_AXIS_WIDTH,
    yAxisTextStyle: { ...typeScale.caption, color: colors.muted },
    yAxisThickness: 0,
    xAxisColor: colors.outline,
    xAxisLength: plotWidth,
    rulesColor: colors.line,
    rulesLength: plotWidth,
    rulesType: 'solid',
    endSpacing: 0,
    disableScroll: true,
  };

  return (
    <View style={{ height, overflow: 'hidden' }}>
      {kind === 'bar' ? (
        <BarChart
          {...shared}
          disablePress
          barWidth={barWidth}
          spacing={slot - barWidth}
          initialSpacing={(slot - barWidth) / 2}
          frontColor={colors.teal}
          barBorderTopLeftRadius={4}
          barBorderTopRightRadius={4}
        />
      ) : (
        <LineChart
          {...shared}
          areaChart
          spacing={slot}
          initialSpacing={slot / 2}
          thickness={2}
          color={colors.teal}
          dataPointsColor={colors.teal}
          hideDataPoints={data.length > MAX_MARKED_POINTS}
          startFillColor={water[0]}
          endFillColor={water[1]}
          startOpacity={0.4}
          endOpacity={0.03}
        />
      )}
      {/* The library cuts each label to its bar's width, so ours are laid over it. */}
      {[...data.keys()]
        .filter((index) => index % labelEvery === 0)
        .map((index) => (
          <Text
            key={index}
            variant="caption"
            color="muted"
            align="center"
            numberOfLines={1}
            style={{
              position: 'absolute',
              bottom: 8,
              left: Y_AXIS_WIDTH + (index + 0.5 - labelEvery / 2) * slot,
              width: labelEvery * slot,
            }}
          >
            {data[index]?.label}
          </Text>
        ))}
    </View>
  );
}
