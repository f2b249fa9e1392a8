import { type Sample, sampleIndexAt } from '@scuba-social/core/logbook';
import type { Units } from '@scuba-social/core/units';
import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, Platform, type PointerEvent, StyleSheet, View } from 'react-native';
import { makeStyles, Text } from '../../../ui/index.ts';
import { PLOT_MARGIN, type Plot } from './plot.ts';
import { describeSample } from './readings.ts';

const DOT_SIZE = 12;
/** An arrow key moves about a hundredth of the dive, whatever the computer's interval. */
const ARROW_STEPS = 100;

interface ScrubberProps {
  samples: readonly Sample[];
  plot: Plot;
  width: number;
  units: Units;
}

/** Lies over the chart and holds all that moves, so that scrubbing never draws the curve again. */
export function Scrubber({ samples, plot, width, units }: ScrubberProps): ReactNode {
  const styles = useStyles();
  const [index, setIndex] = useState<number | null>(null);
  const last = samples.length - 1;
  const arrowStep = Math.ceil(samples.length / ARROW_STEPS);
  const moveBy = (count: number): void => setIndex((from) => Math.max(0, Math.min(last, (from ?? 0) + count)));
  const moveToX = (x: number): void => setIndex(sampleIndexAt(samples, plot.timeAt(x)));
  const follow = ({ nativeEvent }: GestureResponderEvent): void => moveToX(nativeEvent.locationX);

  const keyMoves: Record<string, number> = {
    ArrowLeft: -arrowStep,
    ArrowRight: arrowStep,
    PageDown: -10 * arrowStep,
    PageUp: 10 * arrowStep,
    Home: -last,
    End: last,
  };
  const pointerAndKeys = {
    tabIndex: 0 as const,
    onPointerMove: ({ nativeEvent }: PointerEvent) => moveToX(nativeEvent.offsetX),
    onPointerLeave: ({ nativeEvent }: PointerEvent) => nativeEvent.pointerType === 'mouse' && setIndex(null),
    onKeyDown(event: KeyboardEvent) {
      const move = keyMoves[event.key];
      if (move === undefined) return;
      event.preventDefault();
      moveBy(move);
    },
  };

  const sample = index === null ? undefined : samples[index];
  const [depth, ...details] = sample ? describeSample(sample, units) : [];
  const x = plot.x(sample?.tSec ?? 0);
  return (
    <View
      accessible
      role="slider"
      aria-label="Depth profile"
      aria-valuemin={0}
      aria-valuemax={last}
      aria-valuenow={index ?? 0}
      aria-valuetext={sample && [depth, ...details].join(', ')}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        moveBy(nativeEvent.actionName === 'increment' ? arrowStep : -arrowStep)
      }
      onStartShouldSetResponder={() => true}
      onResponderGrant={follow}
      onResponderMove={follow}
      {...(Platform.OS === 'web' && pointerAndKeys)}
      style={[
        StyleSheet.absoluteFill,
        Platform.OS === 'web' && ({ touchAction: 'pan-y', userSelect: 'none' } as object),
      ]}
    >
      {sample && (
        <View style={styles.marks}>
          <View style={[styles.rule, { left: x }]} />
          <View style={[styles.dot, { left: x - DOT_SIZE / 2, top: plot.y(sample.depthM) - DOT_SIZE / 2 }]} />
          <View style={[styles.tooltip, x < width / 2 ? { left: x + DOT_SIZE } : { right: width - x + DOT_SIZE }]}>
            <Text variant="title" tabular>
              {depth}
            </Text>
            <Text variant="caption" color="muted" tabular>
              {details.join('\n')}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  marks: { flex: 1, pointerEvents: 'none' },
  rule: {
    position: 'absolute',
    top: PLOT_MARGIN.top,
    bottom: PLOT_MARGIN.bottom,
    width: 1,
    backgroundColor: colors.text,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.deep,
    backgroundColor: colors.text,
  },
  tooltip: {
    position: 'absolute',
    top: PLOT_MARGIN.top + space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.background,
  },
}));
